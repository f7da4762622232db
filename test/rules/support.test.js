import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();
const owned = { userId: 'owner' };

const RECORDS = [
  ['reports/one', { ...owned, status: 'open' }, ['owner', 'kitchen']],
  ['dishRatings/one', { count: 1, stars: 5 }, ['kitchen']],
  ['creditNotes/one', owned, ['owner']],
  ['creditNoteCounters/26-27', { last: 1 }, []],
  ['payments/flagged', { ...owned, needsReview: true }, ['owner', 'kitchen']],
  ['payments/settled', { ...owned, needsReview: false }, ['owner']],
  ['reports/of-someone-leaving', { userId: 'leaving' }, ['kitchen']],
];

for (const [path, record, readers] of RECORDS) {
  test(`${path} is read by ${readers.join(' and ') || 'nobody'}, and written by nobody`, async () => {
    await put({ [path]: record });
    await Promise.all(
      Object.entries(as).map(([who, db]) =>
        (readers.includes(who) ? assertSucceeds : assertFails)(db.doc(path).get()),
      ),
    );
    for (const db of [as.owner, as.kitchen]) {
      await assertFails(db.doc(`${path}-new`).set(record));
      await assertFails(db.doc(path).update(record));
      await assertFails(db.doc(path).delete());
    }
  });
}

test('the kitchen lists only the payments under review, and a customer only their own reports', async () => {
  const flagged = (db) => db.collection('payments').where('needsReview', '==', true).get();
  await assertSucceeds(flagged(as.kitchen));
  await assertFails(flagged(as.owner));
  await assertFails(as.kitchen.collection('payments').where('userId', '==', 'owner').get());

  const about = as.owner.collection('reports').where('deliveryId', '==', 'none-yet');
  await assertSucceeds(about.where('userId', '==', 'owner').get());
  await assertFails(about.get());
});
