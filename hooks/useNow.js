import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { dateOf, MINUTE, SECOND } from '#domain/calendar';
import { useApis } from '../context/PlatformContext';
import { subscribeToForeground } from '../utils/appState';
import { useOnline } from './useOnline';

const tickListeners = new Set();
let tickTimer;

/** Calls `listener` every second. All listeners share one timer, so a new minute is one render. */
function subscribeToTicks(listener) {
  if (!tickListeners.size) {
    tickTimer = setInterval(() => tickListeners.forEach((notify) => notify()), SECOND);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (!tickListeners.size) clearInterval(tickTimer);
  };
}

function useClock(clock, read) {
  const subscribe = useCallback(
    (onChange) => {
      const unsubscribeFromTicks = subscribeToTicks(onChange);
      const unsubscribeFromClock = clock.subscribe(onChange);
      return () => {
        unsubscribeFromTicks();
        unsubscribeFromClock();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** The server's time to the minute. Cutoffs fall on whole minutes, so none is seen late. */
export const useNow = () => useClock(useApis().clock, (now) => now - (now % MINUTE));

export const useToday = () => useClock(useApis().clock, dateOf);

/** What `read` makes of real time, by which a rider's positions are dated. */
export const useRealClock = (read) => useClock(useApis().realClock, read);

/** Asks the server the time whenever the phone's own clock may have been changed. */
export function useClockSync() {
  const { clock } = useApis();
  const online = useOnline();

  useEffect(() => {
    if (!online) return;
    // On failure the last offset stands until any other call answers.
    const sync = () => clock.sync().catch(() => {});
    sync();
    return subscribeToForeground(sync);
  }, [clock, online]);
}
