import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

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
