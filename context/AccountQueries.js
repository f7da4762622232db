import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useAccount } from './AccountContext';
import { useServices } from './PlatformContext';

const SAVED_COPY_PREFIX = 'katori.saved.';
const SAVED_COPY_FORMAT = '1';

function createCache(storage, key) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: false, refetchOnWindowFocus: false },
      // Money and credits are never queued: offline, a call fails at once.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  const persistOptions = {
    persister: createAsyncStoragePersister({ storage, key }),
    buster: SAVED_COPY_FORMAT,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.saved) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
  return { client, persistOptions };
}

function Cache({ storageKey, children }) {
  const { storage } = useServices();
  const [cache] = useState(() => createCache(storage, storageKey));

  useEffect(() => {
    const isSomeoneElses = (key) => key.startsWith(SAVED_COPY_PREFIX) && key !== storageKey;
    storage
      .getAllKeys()
      .then((keys) => keys.filter(isSomeoneElses).forEach((key) => storage.removeItem(key)));
  }, [storage, storageKey]);

  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}

/** Gives each account a cache and a saved copy of its own, and erases anyone else's. */
export function AccountQueries({ children }) {
  const { network } = useServices();
  const storageKey = SAVED_COPY_PREFIX + (useAccount()?.uid ?? 'signed-out');

  useEffect(() => onlineManager.setEventListener(network.watch), [network]);

  return (
    <Cache key={storageKey} storageKey={storageKey}>
      {children}
    </Cache>
  );
}
