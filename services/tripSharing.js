import { realTimeOf, SHARE_EVERY } from '#domain/fulfilment/arrival';
import { dateOf, SECOND } from '#domain/calendar';

// iOS reports every second. Android keeps the pace itself, and a fix a moment early must still count.
const SHORTEST_GAP = SHARE_EVERY - 0.9 * SECOND;
const OFF = { mode: 'off', shared: null };

/**
 * Sends a `tracker`'s fixes to the customers whose drops are out. It needs no screen, and stops by
 * itself when no drop is out or no rider is signed in. Each entry creates it at module scope.
 */
export function createTripSharing({ clock, realClock, drops, session }, tracker) {
  const listeners = new Set();
  let state = OFF;
  let triedAt = -Infinity;
  let switching = Promise.resolve();

  function report(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  // In turn, so that a slow stop can't undo the start after it.
  function switchTo(change) {
    triedAt = -Infinity;
    switching = switching.then(change).catch(() => report({ mode: 'failed' }));
    return switching;
  }
  const start = () => switchTo(() => tracker.start().then(() => report({ mode: 'on' })));
  const stop = () => switchTo(() => tracker.stop().then(() => report(OFF)));

  async function share({ lat, lng, stamp }) {
    const lastSwitch = switching;
    // Offline this read fails, so no writes pile up behind a lost connection.
    const out = await drops.readOut(dateOf(clock.now()));
    if (!out.length) return lastSwitch === switching && stop();
    const at = realTimeOf(stamp, { phoneNow: Date.now(), realNow: realClock.now() });
    const position = { lat, lng, at, otherDrops: out.length - 1 };
    const writes = await Promise.allSettled(out.map(({ id }) => drops.setPosition(id, position)));
    if (writes.some(({ status }) => status === 'fulfilled')) report({ shared: position });
  }

  tracker.onFix(async (fix) => {
    if (Math.abs(Date.now() - triedAt) < SHORTEST_GAP) return;
    triedAt = Date.now();
    // The next fix is the retry, and the rider is told once the last one shared grows old.
    await share(fix).catch(() => {});
  });
  session.watch((account) => account?.claimedRole !== 'rider' && stop());

  return {
    start,
    stop,
    /** Its `mode` ('off', 'on' or 'failed'), and the last position `shared` with the server. */
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
