import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/PlatformContext';

/** Registers this phone for pushes. `denied` follows the system settings, which `openSettings` opens. */
export function usePushPermission() {
  const { notifier } = useServices();
  const { uid } = useAccount();
  const { data, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => notifier.register(uid),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  });
  useEffect(
    () => notifier.watchSettings(() => refetch({ cancelRefetch: false })),
    [notifier, refetch],
  );
  return { denied: data === 'denied', openSettings: notifier.openSettings };
}
