import { onlineManager, useQuery } from '@tanstack/react-query';
import { SECOND } from '#domain/calendar';
import { problemOf } from '../utils/problem';
import { createTimeoutError, REQUEST_TIMEOUT_MS } from '../utils/timeout';

const RETRY_AFTER = 30 * SECOND;

const stopByQuery = new WeakMap();

/** Resolves with the first answer, then keeps the cache current while anyone is looking. */
function listen({ client, queryKey, meta, signal }) {
  const cache = client.getQueryCache();
  const query = cache.find({ queryKey });
  const cleanups = [];
  function stop() {
    cleanups.splice(0).forEach((cleanup) => cleanup());
    if (stopByQuery.get(query) === stop) stopByQuery.delete(query);
  }
  stopByQuery.get(query)?.();
  stopByQuery.set(query, stop);
  signal.addEventListener('abort', stop);

  return new Promise((resolve, reject) => {
    let answered = false;
    let watching = null;
    // The listener outlives the time-out, so a late answer still replaces the error.
    const timer = setTimeout(() => reject(createTimeoutError()), REQUEST_TIMEOUT_MS);

    function onData(data) {
      answered = true;
      clearTimeout(timer);
      resolve(client.setQueryData(queryKey, data));
    }
    function onError(error) {
      stop();
      if (answered) query.setState({ status: 'error', error });
      else reject(error);
    }
    function follow({ watch, from }) {
      watching?.unwatch();
      watching = { from, unwatch: watch()(onData, onError) };
    }
    function onQueryEvent({ type }) {
      if (!query.getObserversCount()) stop();
      else if (type === 'observerOptionsUpdated' && query.meta.from !== watching.from) {
        follow(query.meta);
      }
    }
    // However long ago it last changed, the data was true until the connection went.
    function dateData(online) {
      if (answered && !online) client.setQueryData(queryKey, query.state.data);
    }

    cleanups.push(
      () => clearTimeout(timer),
      () => watching?.unwatch(),
      cache.subscribe((event) => event.query === query && onQueryEvent(event)),
      onlineManager.subscribe(dateData),
    );
    follow(meta);
  });
}

/**
 * A query fed by one shared Firestore listener. `watch()` gives an api's watcher.
 * With `saved`, its data also goes into the copy that is shown at launch and offline.
 * `from` is a date that `watch` uses but the key leaves out, so that an older copy is still found.
 */
export function useLiveQuery({ watch, from, saved = false, ...options }) {
  return useQuery({
    queryFn: listen,
    meta: { watch, from, saved },
    staleTime: (query) => (stopByQuery.has(query) ? Infinity : 0),
    refetchInterval: ({ state: { error } }) =>
      Boolean(error) && problemOf(error).canRetry && RETRY_AFTER,
    ...(saved && { gcTime: Infinity }),
    ...options,
  });
}
