/** A running clock that can be set. Its offset is stored, since workers share no memory. */
export const createSettableClock = (store) => ({
  now: async () => Date.now() + ((await store.get('devState', 'clock'))?.offsetMs ?? 0),
  set: (instant) => store.set('devState', 'clock', { offsetMs: instant - Date.now() }),
});

/** A clock that stands still until it is set, for seeding history and for tests. */
export function createStillClock(startAt) {
  let current = startAt;
  return { now: async () => current, set: (instant) => void (current = instant) };
}
