import { useQuery } from '@tanstack/react-query';
import { PATIENCE_MS, tooSlow } from '../utils/problem';

const stopByQuery = new WeakMap();

/** Resolves with the first answer, then keeps the cache current while anyone is looking. */
function listen(watch, { client, queryKey, signal }) {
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
    // The listener outlives the time-out, so a late answer still replaces the error.
    const timer = setTimeout(() => reject(tooSlow()), PATIENCE_MS);
    function onData(data) {
      answered = true;
      clearTimeout(timer);
      resolve(client.setQueryData(queryKey, data));
    }
    function onError(error) {
      stop();
      if (answered) client.invalidateQueries({ queryKey, exact: true });
      else reject(error);
    }
    cleanups.push(
      () => clearTimeout(timer),
      cache.subscribe((event) => event.query === query && !query.getObserversCount() && stop()),
    );
    cleanups.push(watch()(onData, onError));
  });
}

/**
 * A query fed by one shared Firestore listener. `watch()` gives an api's watcher.
 * With `saved`, its data also goes into the copy that is shown at launch and offline.
 */
export function useLiveQuery({ watch, saved = false, ...options }) {
  return useQuery({
    queryFn: (context) => listen(watch, context),
    staleTime: (query) => (stopByQuery.has(query) ? Infinity : 0),
    ...(saved && { meta: { saved }, gcTime: Infinity }),
    ...options,
  });
}
