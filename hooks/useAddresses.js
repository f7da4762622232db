import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

const defaultFirst = (addresses) =>
  [...addresses].sort((a, b) => b.isDefault - a.isDefault || a.createdAt - b.createdAt);

export function useAddresses() {
  const { addresses } = useApis();
  const { uid } = useAccount();
  return useLiveQuery({
    queryKey: ['addresses'],
    watch: () => addresses.watch(uid),
    select: defaultFirst,
    saved: true,
  });
}

export const useSaveAddress = () => useAction(useApis().addresses.save);
export const useDeleteAddress = () => useAction(useApis().addresses.remove);
export const useSetDefaultAddress = () => useAction(useApis().addresses.setDefault);
