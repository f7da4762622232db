import { skipToken, useIsFetching, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { SECOND } from '#domain/calendar';
import { useOnline } from '../../../hooks/useOnline';

const LULL = 5 * SECOND;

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
