import { onlineManager, QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useAccount } from './AccountContext';
import { useApis, useServices } from './PlatformContext';
import { createSavedCopy } from './savedCopy';

const defaultOptions = {
  queries: { retry: false, refetchOnWindowFocus: false },
  // Money and credits are never queued: offline, a call fails at once.
  mutations: { networkMode: 'always' },
};

// Launch goes from the splash screen straight to the saved copy, with no skeleton drawn between.
const OnceRestored = ({ children }) => !useIsRestoring() && children;

function Cache({ uid, children }) {
  const { signInStorage } = useServices();
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  const [copy] = useState(() => createSavedCopy(signInStorage, uid));
  useEffect(() => copy.open(), [copy]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={copy.persistOptions}>
      <OnceRestored>{children}</OnceRestored>
    </PersistQueryClientProvider>
  );
}

/** Gives each account a cache and a saved copy of its own, and tells queries when they are offline. */
export function AccountQueries({ children }) {
  const { connection } = useApis();
  const { network } = useServices();
  const uid = useAccount()?.uid;

  useEffect(
    () => onlineManager.setEventListener((setOnline) => connection.watch(network, setOnline)),
    [connection, network],
  );

  return (
    <Cache key={uid} uid={uid}>
      {children}
    </Cache>
  );
}
