import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { BOWL_TYPES } from '#domain/bowls';
import { MINUTE } from '#domain/calendar';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

/** `[{ date, type, bowls }]` still to be delivered on `dates`, kept fresh while the screen is in view. */
export function useBookedBowls(dates) {
  const { menuEditor } = useApis();
  const counted = async (bowl) => ({ ...bowl, bowls: await menuEditor.bowlsBooked(bowl) });
  return useQuery({
    queryKey: ['bookedBowls', dates],
    queryFn: () =>
      Promise.all(dates.flatMap((date) => BOWL_TYPES.map((type) => counted({ date, type })))),
    refetchInterval: MINUTE,
    enabled: useIsFocused(),
  });
}

export function useMenuDaysFrom(date) {
  const { menu } = useApis();
  return useLiveQuery({ queryKey: ['menu', 'days', date], watch: () => menu.watchDaysFrom(date) });
}

export const usePlanDish = () => useAction(useApis().menuEditor.planDish);
export const useCopyWeek = () => useAction(useApis().menuEditor.copyWeek);
export const useSaveDish = () => useAction(useApis().menuEditor.saveDish);
export const useDeleteDish = () => useAction(useApis().menuEditor.deleteDish);
export const useUploadPhoto = () => useAction(useApis().menuEditor.uploadPhoto);
export const useSaveFruitFact = () => useAction(useApis().menuEditor.saveFruitFact);
export const useDeleteFruitFact = () => useAction(useApis().menuEditor.deleteFruitFact);
