import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();
const { owner, ...everyoneElse } = as;

for (const collection of ['dataRequests', 'exportParts']) {
  const [own, leavers] = [`${collection}/own`, `${collection}/leavers`];
  await put({ [own]: { userId: 'owner' }, [leavers]: { userId: 'leaving' } });

  test(`${collection}: only the owner reads, and not once they have asked to be deleted`, async () => {
    await assertSucceeds(owner.doc(own).get());
    await Promise.all(Object.values(everyoneElse).map((db) => assertFails(db.doc(own).get())));
    await assertFails(as.leaving.doc(leavers).get());
  });

  test(`${collection}: not even the owner writes`, async () => {
    await assertFails(owner.collection(collection).add({ userId: 'owner', status: 'pending' }));
    await assertFails(owner.doc(own).update({ fileUrl: 'exportParts/leavers' }));
    await assertFails(owner.doc(own).delete());
  });
}

test('people list only their own requests, and nobody lists the parts of files', async () => {
  const ownersIn = (db, collection) =>
    db.collection(collection).where('userId', '==', 'owner').get();
  await assertSucceeds(ownersIn(owner, 'dataRequests'));
  await assertFails(owner.collection('dataRequests').get());
  await assertFails(ownersIn(as.kitchen, 'dataRequests'));
  await assertFails(ownersIn(owner, 'exportParts'));
});
