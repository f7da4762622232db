import { randomUUID } from 'node:crypto';
import { toRecord } from '../../functions/src/platform/records.js';

export const askForExport = (person, requestId = randomUUID()) =>
  person.call('requestExport', { requestId });

/** A ready export's text, read along its chain of parts. */
export async function textOfExport({ store }, exportId) {
  let text = '';
  for (let url = (await store.get('dataRequests', exportId)).fileUrl; url;) {
    const part = await store.get(...url.split('/'));
    [text, url] = [text + part.text, part.nextUrl];
  }
  return text;
}

/**
 * Every record in Auth and Firestore as `{ collection, record, json }`. It asks the database which
 * collections there are, and leaves out only the stand-in providers' own.
 */
export async function everythingIn({ store, auth }) {
  const collections = await store.query('users').firestore.listCollections();
  const found = await Promise.all(
    collections
      .filter(({ id }) => !/^dev[A-Z]/.test(id))
      .map(async (collection) => [collection.id, (await collection.get()).docs.map(toRecord)]),
  );
  return [['Auth', (await auth.listUsers()).users], ...found].flatMap(([collection, records]) =>
    records.map((record) => ({ collection, record, json: JSON.stringify(record) })),
  );
}

/** Those of `everything` in which any of `marks` appears. */
export const mentioning = (everything, marks) =>
  everything.filter(({ json }) => marks.some((mark) => json.includes(mark)));

export const collectionsOf = (found) => [...new Set(found.map((one) => one.collection))].sort();

/** The backend with a store whose `method` fails on its `nth` use. */
export function failingOnce(backend, method, nth) {
  let uses = 0;
  const fragile = (...args) =>
    (uses += 1) === nth
      ? Promise.reject(new Error('Out of service'))
      : backend.store[method](...args);
  return { ...backend, store: { ...backend.store, [method]: fragile } };
}
