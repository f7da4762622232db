import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

/** `name` is 'business' or 'serviceArea'. Its data is null until the kitchen fills it in. */
export function useSettings(name) {
  const { settings } = useApis();
  return useLiveQuery({
    queryKey: ['settings', name],
    watch: () => settings.watch(name),
    saved: true,
  });
}

/** `{ soldThisMonth, customers, takingOffers }`, read again whenever the screen comes into view. */
export const useKitchenFigures = () =>
  useQuery({
    queryKey: ['figures'],
    queryFn: useApis().settings.figures,
    subscribed: useIsFocused(),
  });

export const useSaveBusiness = () => useAction(useApis().settings.saveBusiness);
export const useAddPincodes = () => useAction(useApis().settings.addPincodes);
export const useRemovePincodes = () => useAction(useApis().settings.removePincodes);
