// Firestore as the areas use it: plain records in, plain records out.
import pRetry from 'p-retry';
import { toRecord, toStored } from './records.js';

const ALREADY_EXISTS = 6;
const FAILED_PRECONDITION = 9;

const LOST_A_RACE = {
  retries: 80,
  minTimeout: 15,
  maxTimeout: 400,
  factor: 1.5,
  randomize: true,
  maxRetryTime: 12_000,
  shouldRetry: ({ error }) => [ALREADY_EXISTS, FAILED_PRECONDITION].includes(error.code),
};

/** Thrown inside `transact`, it reruns the work. */
export const lostRace = () =>
  Object.assign(new Error('What was peeked has changed'), { code: FAILED_PRECONDITION });

const fieldsOf = ({ id, ...fields }) => toStored(fields);

export function createStore(db) {
  const ref = (name, id) => db.collection(name).doc(id);
  const refsIn = (name, ids) => ids.map((id) => ref(name, id));
  const snapshotsFrom = async (source, refs) => (refs.length ? source.getAll(...refs) : []);

  async function readEach(read, idsByCollection) {
    const lists = Object.entries(idsByCollection);
    const snapshots = await read(lists.flatMap(([name, ids]) => refsIn(name, [...new Set(ids)])));
    const found = Object.fromEntries(lists.map(([name]) => [name, []]));
    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      found[snapshot.ref.parent.id].push(toRecord(snapshot));
    }
    return found;
  }

  const readsFrom = (source, runQuery) => ({
    /** A Firestore query to refine and hand to `find`. Compare instants with `new Date(ms)`. */
    query: (name) => db.collection(name),
    newId: () => db.collection('ids').doc().id,
    get: async (name, id) => toRecord((await snapshotsFrom(source, [ref(name, id)]))[0]),
    getMany: async (name, ids) => (await snapshotsFrom(source, refsIn(name, ids))).map(toRecord),
    /** Turns `{ collection: ids }` into `{ collection: the records that exist }`, in one round trip. */
    getEach: (ids) => readEach((refs) => snapshotsFrom(source, refs), ids),
    find: async (query) => (await runQuery(query)).docs.map(toRecord),
  });

  const writesTo = (apply) => ({
    create: (name, id, data) => apply((batch) => batch.create(ref(name, id), fieldsOf(data))),
    set: (name, id, data) => apply((batch) => batch.set(ref(name, id), fieldsOf(data))),
    merge: (name, id, data) =>
      apply((batch) => batch.set(ref(name, id), fieldsOf(data), { merge: true })),
    update: (name, id, data) => apply((batch) => batch.update(ref(name, id), fieldsOf(data))),
    remove: (name, id) => apply((batch) => batch.delete(ref(name, id))),
  });

  async function runInTransaction(transaction, work) {
    // Writes wait until the end, so that steps which each read and then write can share one commit.
    const writes = [];
    const peekedVersions = new Map();

    async function peekAt(refs) {
      const snapshots = await snapshotsFrom(db, refs);
      for (const {
        ref: { path },
        updateTime,
      } of snapshots) {
        if (!peekedVersions.has(path)) peekedVersions.set(path, updateTime);
      }
      return snapshots;
    }
    const peekMany = async (name, ids) => (await peekAt(refsIn(name, ids))).map(toRecord);

    const result = await work({
      ...readsFrom(transaction, (query) => transaction.get(query)),
      ...writesTo((write) => void writes.push(write)),
      /** Reads shared counters without locking them, since locks on a hot document stall everyone. */
      peekMany,
      peekEach: (ids) => readEach(peekAt, ids),
      peek: async (name, id) => (await peekMany(name, [id]))[0],
      /** Writes a peeked document, once. If anyone else changed it, the whole transaction reruns. */
      swap(name, id, data) {
        const target = ref(name, id);
        if (!peekedVersions.has(target.path)) throw new Error(`${target.path} was not peeked`);
        const lastUpdateTime = peekedVersions.get(target.path);
        // Ahead of any plain write to the same document, which would count as a change.
        writes.unshift((batch) =>
          lastUpdateTime
            ? batch.update(target, fieldsOf(data), { lastUpdateTime })
            : batch.create(target, fieldsOf(data)),
        );
      },
    });
    writes.forEach((write) => write(transaction));
    return result;
  }

  // If those who lost a race all reran at once, all but one would lose again.
  let reruns = Promise.resolve();
  function rerunInTurn(run) {
    const result = reruns.then(run);
    reruns = Promise.allSettled([result]);
    return result;
  }

  return {
    ...readsFrom(db, (query) => query.get()),
    ...writesTo((write) => write(db.batch()).commit()),
    count: async (query) => (await query.count().get()).data().count,

    /** Commits the writes that `fill` makes, all or none. */
    async batch(fill) {
      const batch = db.batch();
      fill(writesTo((write) => void write(batch)));
      await batch.commit();
    },

    /** `work` may run more than once, so it must do nothing but read and write through its argument. */
    transact(work) {
      const run = () => db.runTransaction((transaction) => runInTransaction(transaction, work));
      return pRetry((attempt) => (attempt === 1 ? run() : rerunInTurn(run)), LOST_A_RACE);
    },

    /** Yields a query's records a page at a time, so that a job's memory stays flat. */
    async *pages(query, size = 200) {
      let page = await query.limit(size).get();
      while (!page.empty) {
        yield page.docs.map(toRecord);
        if (page.size < size) return;
        page = await query.startAfter(page.docs.at(-1)).limit(size).get();
      }
    },
  };
}
