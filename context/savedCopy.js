import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

const STORAGE_KEY = 'katori.saved';
// Raise it when a saved query's data changes shape; see docs/data-model.md.
const FORMAT = 1;

export const isSaved = ({ meta, state }) => Boolean(meta?.saved) && state.data !== undefined;

const withoutFailure = (query) => ({
  ...query,
  state: { ...query.state, status: 'success', error: null },
});

/**
 * The phone's one saved copy. It is stamped with its account and its format, and restoring
 * erases a copy with any other stamp. Nothing is written except between `open()` and its undoing.
 */
export function createSavedCopy(storage, uid) {
  let isOpen = false;
  let written = null;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can fall due after sign-out.
      setItem: (key, value) => isOpen && storage.setItem(key, value),
    },
  });

  // Every query's every move asks for a write, though few of them change what is saved.
  function persistClient(copy) {
    const { queries } = copy.clientState;
    const edition = queries.map(({ state }) => state.dataUpdateCount).join();
    if (edition === written) return;
    written = edition;
    persister.persistClient({ ...copy, clientState: { queries: queries.map(withoutFailure) } });
  }

  return {
    open() {
      isOpen = Boolean(uid);
      return () => void (isOpen = false);
    },
    persistOptions: {
      persister: { ...persister, persistClient },
      buster: `${uid} format ${FORMAT}`,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: { shouldDehydrateQuery: isSaved, shouldDehydrateMutation: () => false },
    },
  };
}
