// Ways to stand between the server's code and its store's writes.
const SINGLE_WRITES = ['create', 'set', 'merge', 'update', 'remove'];
const WRITES = [...SINGLE_WRITES, 'swap'];
const COMMITS = [...SINGLE_WRITES, 'batch', 'transact'];

const replacing = (names, writer, replacementFor) => ({
  ...writer,
  ...Object.fromEntries(names.map((name) => [name, replacementFor(writer[name])])),
});

/** From now on, `onWrite(collection, id)` hears of each write that `store` attempts. */
export function watchWrites(store, onWrite) {
  const watched = (writer) =>
    replacing(WRITES, writer, (write) => (collection, id, data) => {
      onWrite(collection, id);
      return write(collection, id, data);
    });

  const { batch, transact } = store;
  Object.assign(store, watched(store), {
    batch: (fill) => batch((writer) => fill(watched(writer))),
    transact: (work) => transact((tx) => work(watched(tx))),
  });
}

/**
 * A store that changes no record. What it commits goes to a scrap collection, so Firestore still has
 * to accept the data, and `written` lists the collections that it was meant for.
 */
export function rehearsalOn(store) {
  const written = [];
  const diverted = (writer, log) =>
    replacing(WRITES, writer, () => (collection, _id, data) => {
      log.push(collection);
      return writer.set('scraps', store.newId(), data ?? {});
    });

  return {
    ...diverted(store, written),
    written,
    batch: (fill) => store.batch((writer) => fill(diverted(writer, written))),
    async transact(work) {
      let pending;
      const result = await store.transact((tx) => work(diverted(tx, (pending = []))));
      written.push(...pending);
      return result;
    },
  };
}

/** A store that fails each commit for which `fails(count)` holds, counting from 1. */
export function failingOn(store, fails) {
  let count = 0;
  return replacing(COMMITS, store, (commit) => async (...what) => {
    if (fails((count += 1))) throw new Error('Cut off by the test');
    return commit(...what);
  });
}
