import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { httpsCallableFromURL } from 'firebase/functions';
import { mapLeaves } from '#domain/mapLeaves';

const toMillis = (value) => (value instanceof Timestamp ? value.toMillis() : value);
const toRecord = (snapshot) =>
  snapshot.exists() ? { ...mapLeaves(snapshot.data(), toMillis), id: snapshot.id } : null;
const toRecords = (snapshot) => snapshot.docs.map(toRecord);

/** Follows one listener's snapshots, converting only the documents that changed. */
function changesToRecords() {
  const known = new Map();
  return (snapshot) => {
    for (const { type, doc: changed } of snapshot.docChanges()) {
      if (type === 'removed') known.delete(changed.id);
      else known.set(changed.id, toRecord(changed));
    }
    return snapshot.docs.map(({ id }) => known.get(id));
  };
}

// Offline, Firestore answers from its empty cache as if nothing existed. Only the server is believed.
const watcher = (target, makeConverter, onCached) => (onData, onError) => {
  const convert = makeConverter();
  function onAnswer(snapshot) {
    const data = convert(snapshot);
    if (snapshot.metadata.fromCache) onCached();
    else onData(data);
  }
  return onSnapshot(target, { includeMetadataChanges: true }, onAnswer, onError);
};

export const ownedBy = (uid) => where('userId', '==', uid);

/** What `createConnection` takes. The ping travels on the stream that feeds every listener. */
export const lineTo = ({ db }) => ({
  // Nobody may read this path, and the refusal is the answer: it needs no sign-in and no document.
  ping: () =>
    getDocFromServer(doc(db, 'ping', 'ping')).catch((error) => {
      if (error.code === 'unavailable') throw error;
    }),
  // Left alone, Firestore keeps a dead stream and waits up to a minute between attempts.
  redial: () => Promise.all([disableNetwork(db), enableNetwork(db)]),
});

/** What every resource is built from. A `watch…` gives the `watch` that `useLiveQuery` takes. */
export function createClient({ db, functions, functionsUrl }, connection, onServerTime) {
  const { doubt, expect, send } = connection;
  const matching = (name, constraints) => query(collection(db, name), ...constraints);
  return {
    async call(name, data = {}, { timeoutMs } = {}) {
      const callable = httpsCallableFromURL(functions, `${functionsUrl}/${name}`);
      const { serverNow, ...result } = (await send(() => callable(data), timeoutMs)).data;
      onServerTime(serverNow);
      return result;
    },
    watchOne: (name, id) => watcher(doc(db, name, id), () => toRecord, doubt),
    watchAll: (name, ...constraints) =>
      watcher(matching(name, constraints), changesToRecords, doubt),
    readOne: (name, id) => expect(getDocFromServer(doc(db, name, id))).then(toRecord),
    readAll: (name, ...constraints) =>
      expect(getDocsFromServer(matching(name, constraints))).then(toRecords),
    send,
    update: (name, id, fields) => send(() => updateDoc(doc(db, name, id), fields)),
  };
}
