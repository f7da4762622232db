import { useEffect, useState } from 'react';
import { SECOND } from '#domain/calendar';

const BLIP = 2 * SECOND;

/** Whether `condition` has held for longer than a blip, or ever since the component appeared. */
export function useLasting(condition) {
  const [lasting, setLasting] = useState(condition);
  if (lasting && !condition) setLasting(false);

  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasting(true), BLIP);
    return () => clearTimeout(timer);
  }, [condition]);

  return lasting;
}
