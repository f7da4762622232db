import { SECOND } from '#domain/calendar';
import { problemOf } from '../utils/problem';
import { withTimeout } from '../utils/timeout';

const HEARTBEAT = 30 * SECOND;
const REDIAL_AFTER = 3 * SECOND;
const SLOW_RESPONSE_MS = 2 * SECOND;
const PING_TIMEOUT_MS = 10 * SECOND;

const createOfflineError = () => Object.assign(new Error('Offline'), { code: 'offline' });

/**
 * Online means that the phone has a network and the server answers. `ping()` resolves if it does,
 * and `redial()` drops the line and opens a new one.
 */
export function createConnection({ ping, redial }) {
  let online = true;
  let checkNow = null;

  /** Something suggests that the server has gone, so don't wait for the next heartbeat. */
  const doubt = () => void (online && checkNow?.());

  function watch(network, onChange) {
    let asking = null;
    let timer = null;

    function settle(isOnline) {
      clearTimeout(timer);
      asking = null;
      online = isOnline;
      onChange(online);
    }

    async function check() {
      if (asking) return;
      const question = withTimeout(online ? ping() : redial().then(ping), PING_TIMEOUT_MS);
      asking = question;
      const [{ status }] = await Promise.allSettled([question]);
      if (asking !== question) return;
      // The first silence is often just a dead socket, which redialling at once mends.
      const pause = online ? 0 : REDIAL_AFTER;
      settle(status === 'fulfilled');
      timer = setTimeout(check, online ? HEARTBEAT : pause);
    }

    checkNow = check;
    const unwatch = network.watch((hasNetwork) => (hasNetwork ? check() : settle(false)));
    return () => {
      unwatch();
      clearTimeout(timer);
      asking = checkNow = null;
    };
  }

  /** Awaits `response` for up to `timeoutMs`. A slow or failed one triggers a connection check. */
  async function expect(response, timeoutMs) {
    const slowTimer = setTimeout(doubt, SLOW_RESPONSE_MS);
    try {
      return await withTimeout(response, timeoutMs);
    } catch (error) {
      if (problemOf(error).canRetry) doubt();
      throw error;
    } finally {
      clearTimeout(slowTimer);
    }
  }

  /** Calls `write` only while online, so that nothing is queued to run later. */
  const send = (write, timeoutMs) =>
    online ? expect(write(), timeoutMs) : Promise.reject(createOfflineError());

  return { doubt, expect, send, watch };
}
