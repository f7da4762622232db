// As much of Firebase as the screens need on opening, answered from the version 1 snapshot.
import answers from '../../formats/1/answers.json';
import database from '../../formats/1/database.json';

const documents = JSON.parse(JSON.stringify(database.documents), (key, value) =>
  value?.$time ? Date.parse(value.$time) : value,
);

export const recordsIn = (name) =>
  Object.entries(documents)
    .filter(([path]) => path.startsWith(`${name}/`))
    .map(([path, data]) => ({ ...data, id: path.split('/')[1] }));

const COMPARISONS = {
  '==': (a, b) => a === b,
  '!=': (a, b) => a !== b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  in: (a, list) => list.includes(a),
};

const passing = (records, steps) => steps.reduce((left, step) => step(left), records);
const snapshotOf = (id, data) => ({
  id,
  exists: () => Boolean(data),
  data: () => data,
  metadata: {},
});

// A document is its path, and a query is the records that match it.
function read(target) {
  if (typeof target === 'string') return snapshotOf(target.split('/')[1], documents[target]);
  const docs = target.map((record) => snapshotOf(record.id, record));
  return { docs, docChanges: () => docs.map((doc) => ({ type: 'added', doc })), metadata: {} };
}

export const firestore = {
  Timestamp: class {
    static fromMillis = (instant) => instant;
  },
  getFirestore: () => ({}),
  doc: (db, name, id) => `${name}/${id}`,
  collection: (db, name) => recordsIn(name),
  query: (records, ...steps) => passing(records, steps),
  where: (field, comparison, value) => (records) =>
    records.filter((record) => COMPARISONS[comparison](record[field], value)),
  and:
    (...steps) =>
    (records) =>
      passing(records, steps),
  or:
    (...steps) =>
    (records) =>
      records.filter((one) => steps.some((step) => step([one]).length)),
  orderBy: (field, direction) => (records) =>
    [...records].sort((a, b) => (a[field] < b[field] ? -1 : 1) * (direction === 'desc' ? -1 : 1)),
  limit: (count) => (records) => records.slice(0, count),
  getDocFromServer: async (path) => read(path),
  getDocsFromServer: async (records) => read(records),
  getCountFromServer: async ({ length }) => ({ data: () => ({ count: length }) }),
  disableNetwork: async () => {},
  enableNetwork: async () => {},
  onSnapshot: jest.fn((target, options, onAnswer) => {
    const timer = setTimeout(() => onAnswer(read(target)));
    return () => clearTimeout(timer);
  }),
};

export const functions = {
  getFunctions: () => ({}),
  httpsCallableFromURL: (_, url) => async () => {
    const name = url.split('/').at(-1);
    const answer = { ...answers, getServerTime: { realNow: database.now } }[name];
    if (!answer)
      console.error(`Add ${name} to test/formats/questions.js, and run npm run snapshot`);
    return { data: { ...answer, serverNow: database.now } };
  },
};

const session = { currentUser: null, authStateReady: async () => {} };

export const auth = {
  getReactNativePersistence: () => ({}),
  initializeAuth: () => session,
  onIdTokenChanged({ currentUser }, onUser) {
    onUser(currentUser);
    return () => {};
  },
};

export function signInAs(uid) {
  const { phoneNumber = '+919825012345', customClaims = {} } = database.accounts[uid] ?? {};
  const getIdTokenResult = async () => ({ claims: customClaims });
  session.currentUser = uid && { uid, phoneNumber, providerData: [], getIdTokenResult };
}
