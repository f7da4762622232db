import {
  collection,
  doc,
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
import { PATIENCE_MS } from '../utils/problem';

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
const watcher = (target, makeConverter) => (onData, onError) => {
  const convert = makeConverter();
  function onAnswer(snapshot) {
    const data = convert(snapshot);
    if (!snapshot.metadata.fromCache) onData(data);
  }
  return onSnapshot(target, { includeMetadataChanges: true }, onAnswer, onError);
};

export const ownedBy = (uid) => where('userId', '==', uid);

/** What every resource is built from. A `watch…` gives the `watch` that `useLiveQuery` takes. */
export function createClient({ db, functions, functionsUrl }, onServerTime) {
  const matching = (name, constraints) => query(collection(db, name), ...constraints);
  return {
    async call(name, data = {}) {
      const callable = httpsCallableFromURL(functions, `${functionsUrl}/${name}`, {
        timeout: PATIENCE_MS,
      });
      const { serverNow, ...result } = (await callable(data)).data;
      onServerTime(serverNow);
      return result;
    },
    watchOne: (name, id) => watcher(doc(db, name, id), () => toRecord),
    watchAll: (name, ...constraints) => watcher(matching(name, constraints), changesToRecords),
    readOne: (name, id) => getDocFromServer(doc(db, name, id)).then(toRecord),
    readAll: (name, ...constraints) =>
      getDocsFromServer(matching(name, constraints)).then(toRecords),
    update: (name, id, fields) => updateDoc(doc(db, name, id), fields),
  };
}
