// A snapshot is `{ now, accounts, documents }`. It goes past the store, whose conversions may change.
import { readFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { mapLeaves } from '#domain/mapLeaves';
import { callerWith, tokenOf } from '../../dev/seed/people.js';
import { openKitchen } from '../support/kitchen.js';

export const fileOf = (format, name) => new URL(`${format}/${name}.json`, import.meta.url);
export const readFormat = (format, name) => JSON.parse(readFileSync(fileOf(format, name)), revive);

function revive(key, value) {
  if (value?.$time) return new Date(value.$time);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

function tag(value) {
  if (value instanceof Timestamp) return { $time: value.toDate().toISOString() };
  return Buffer.isBuffer(value) ? { $bytes: value.toString('base64') } : value;
}

export async function takeSnapshot({ store, auth, providers }, collections) {
  const documents = {};
  for (const name of collections) {
    const { docs } = await store.query(name).get();
    if (!docs.length) throw new Error(`story.js leaves nothing in ${name}`);
    docs.forEach((doc) => (documents[doc.ref.path] = mapLeaves(doc.data(), tag)));
  }
  const { users } = await auth.listUsers();
  const accounts = users.map(({ uid, phoneNumber, customClaims }) => [
    uid,
    { phoneNumber, customClaims },
  ]);
  return { now: await providers.clock.now(), accounts: Object.fromEntries(accounts), documents };
}

/** Today's server over a format's snapshot. `callAs(uid)` gives that person's `call`. */
export async function openSnapshot(format) {
  const { now, accounts, documents } = readFormat(format, 'database');
  const kitchen = await openKitchen({ catalogue: false });
  await kitchen.providers.clock.set(now);
  await kitchen.auth.importUsers(Object.entries(accounts).map(([uid, one]) => ({ uid, ...one })));
  const { firestore } = kitchen.store.query('users');
  const batch = firestore.batch();
  Object.entries(documents).forEach(([path, data]) => batch.create(firestore.doc(path), data));
  await batch.commit();

  function callAs(uid) {
    const { phoneNumber, customClaims } = accounts[uid];
    return callerWith(kitchen.backend, tokenOf({ uid, phone: phoneNumber, ...customClaims }));
  }
  return { ...kitchen, callAs };
}
