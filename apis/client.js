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

// Offline, Firestore answers from its empty cache as if nothing existed. Only the server is believed.
const watcher = (target, convert) => (onData, onError) =>
  onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => snapshot.metadata.fromCache || onData(convert(snapshot)),
    onError,
  );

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
    watchOne: (name, id) => watcher(doc(db, name, id), toRecord),
    watchAll: (name, ...constraints) => watcher(matching(name, constraints), toRecords),
    readOne: (name, id) => getDocFromServer(doc(db, name, id)).then(toRecord),
    readAll: (name, ...constraints) =>
      getDocsFromServer(matching(name, constraints)).then(toRecords),
    update: (name, id, fields) => updateDoc(doc(db, name, id), fields),
  };
}
