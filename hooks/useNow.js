import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dateOf, MINUTE, SECOND } from '#domain/calendar';
import { useApis } from '../context/PlatformContext';
import { useOnline } from './useOnline';

function useClock(clock, read) {
  const subscribe = useCallback(
    (onChange) => {
      const timer = setInterval(onChange, SECOND);
      const unsubscribe = clock.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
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
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && sync(),
    );
    return () => subscription.remove();
  }, [clock, online]);
}
