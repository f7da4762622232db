import { useApis } from '../context/PlatformContext';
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
