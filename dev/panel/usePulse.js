import { useEffect, useState } from 'react';
import { useApis } from '../../context/PlatformContext';
import { SECOND } from '../../functions/src/domain/calendar';
import { useOnline } from '../../hooks/useOnline';

const BEAT = 1.5 * SECOND;
const TEXT_SHOWS_FOR = 15 * SECOND;
const CLOCK_WAS_MOVED = 10 * SECOND;

/** Follows a dev clock that another tab moved, and gives the text message that just arrived, if any. */
export function usePulse(functionsUrl) {
  const { clock } = useApis();
  const online = useOnline();
  const [text, setText] = useState(null);

  useEffect(() => {
    let running = online;
    async function beat() {
      const { lastText, now } = await (await fetch(`${functionsUrl}/devPulse`)).json();
      setText(Date.now() - lastText?.order < TEXT_SHOWS_FOR ? lastText.body : null);
      if (Math.abs(now - clock.now()) > CLOCK_WAS_MOVED) await clock.sync();
    }
    // The emulators may be restarting, so a missed beat is only a reason for the next.
    const later = () => setTimeout(loop, BEAT);
    const loop = () => running && beat().then(later, later);
    loop();
    return () => {
      running = false;
    };
  }, [clock, functionsUrl, online]);

  return text;
}
