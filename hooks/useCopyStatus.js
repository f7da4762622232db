import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE } from '#domain/calendar';
import { isSaved } from '../context/savedCopy';

const STALLED = {
  type: 'active',
  predicate: ({ meta, state }) => Boolean(meta?.watch && state.error) && state.data !== undefined,
};

/** What `read` makes of the query cache, as the cache changes and as time passes. */
function useCacheReading(read) {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange) => {
      const timer = setInterval(onChange, MINUTE / 4);
      const unsubscribe = cache.subscribe(notifyManager.batchCalls(onChange));
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [cache],
  );
  return useSyncExternalStore(subscribe, () => read(cache));
}

function ageInWords(cache) {
  const inUse = cache.findAll({ type: 'active', predicate: isSaved });
  if (!inUse.length) return null;
  const savedAt = Math.min(...inUse.map(({ state }) => state.dataUpdatedAt));
  if (Date.now() - savedAt < MINUTE) return 'just now';
  return formatDistanceToNowStrict(savedAt, { addSuffix: true, roundingMethod: 'floor' });
}

/** The age of the oldest saved data in use, such as "3 hours ago". Null when there is none. */
export const useAgeOfCopy = () => useCacheReading(ageInWords);

/** Whether anything on show has lost its listener, and the way to listen again. */
export function useStalled() {
  const client = useQueryClient();
  const stalled = useCacheReading((cache) => cache.findAll(STALLED).length > 0);
  return { stalled, retry: () => client.refetchQueries(STALLED) };
}
