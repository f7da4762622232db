import {
  notifyManager,
  skipToken,
  useIsFetching,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { MINUTE, SECOND } from '#domain/calendar';
import { isSaved } from '../context/savedCopy';
import { useOnline } from './useOnline';

const LULL = 5 * SECOND;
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

/** A `part` of the copy is `due` at the first lull after its `edition` changes, until `markFilled()`. */
export function useFilling(part, edition) {
  const client = useQueryClient();
  const { data: filled } = useQuery({
    queryKey: ['filled', part],
    queryFn: skipToken,
    meta: { saved: true },
  });
  const [begun, setBegun] = useState(null);
  const isBusy = useIsFetching() > 0;
  const isWanted = useOnline() && filled !== edition;

  useEffect(() => {
    if (isBusy || !isWanted) return;
    const timer = setTimeout(() => setBegun(edition), LULL);
    return () => clearTimeout(timer);
  }, [edition, isBusy, isWanted]);

  const markFilled = useCallback(
    () => void client.setQueryData(['filled', part], edition),
    [client, edition, part],
  );
  return { due: isWanted && begun === edition, markFilled };
}

/** Calls `onFresh` once the server has answered every one of `queries`. */
export function useWhenFresh(queries, onFresh) {
  const client = useQueryClient();
  const report = useEffectEvent(onFresh);
  const isIdle = useIsFetching() === 0;
  const isLoaded = queries.every(({ data, isError }) => data !== undefined && !isError);

  useEffect(() => {
    // On the first render the old copy looks loaded and idle, for the queries have yet to start.
    if (isIdle && isLoaded && !client.isFetching()) report();
  }, [client, isIdle, isLoaded]);
}
