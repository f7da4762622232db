import { useSyncExternalStore } from 'react';
import { SECOND } from '#domain/calendar';

function tick(onTick) {
  const timer = setInterval(onTick, SECOND / 4);
  return () => clearInterval(timer);
}

/** Whole seconds until `endsAt` on the phone's clock, so time spent in another app counts too. */
export const useCountdown = (endsAt) =>
  useSyncExternalStore(tick, () => Math.max(0, Math.ceil((endsAt - Date.now()) / SECOND)));
