import { useDeferredValue } from 'react';

/** Mounts `children` in an interruptible second render, so off-screen content can't delay the first. */
export default function Deferred({ children }) {
  const isAfterFirstRender = useDeferredValue(true, false);
  return isAfterFirstRender ? children : null;
}
