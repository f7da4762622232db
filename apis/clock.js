/** The server's time, as this phone's clock plus an offset that every answer corrects. */
export function createServerClock(storage, storageKey) {
  const listeners = new Set();
  let offset = null;

  function setOffset(next) {
    offset = next;
    listeners.forEach((listener) => listener());
  }

  storage.getItem(storageKey).then((saved) => setOffset(offset ?? (Number(saved) || 0)));

  return {
    now: () => Date.now() + (offset ?? 0),
    learn(serverNow) {
      setOffset(serverNow - Date.now());
      storage.setItem(storageKey, String(offset));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
