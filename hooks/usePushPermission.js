import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/PlatformContext';

const PERMISSION = { queryKey: ['pushPermission'] };

/** `denied` follows the system settings, which `openSettings` opens. */
export function usePushPermission() {
  const { notifier } = useServices();
  const { uid } = useAccount();
  const { data, refetch } = useQuery({
    ...PERMISSION,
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

/** Ties this phone to the user while mounted, so that whoever signs in next gets none of their pushes. */
export function usePushRegistration() {
  const { notifier } = useServices();
  const client = useQueryClient();
  usePushPermission();
  useEffect(
    () => () => {
      notifier.unregister();
      client.invalidateQueries({ ...PERMISSION, refetchType: 'none' });
    },
    [client, notifier],
  );
}
