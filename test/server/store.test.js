import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Timestamp } from 'firebase-admin/firestore';
import { checkDailyCaps } from '../../functions/src/platform/dailyCaps.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';

const { store } = await openKitchen({ catalogue: false });

test('instants are stored as timestamps and read back as milliseconds', async () => {
  const data = { paidAt: THURSDAY, steps: [{ at: THURSDAY }], lat: 23, endedAt: null };
  await store.set('things', 'one', data);
  const raw = (await store.query('things').doc('one').get()).data();
  assert.ok(raw.paidAt instanceof Timestamp && raw.steps[0].at instanceof Timestamp);
  assert.equal(raw.lat, 23);
  assert.deepEqual(await store.get('things', 'one'), { ...data, id: 'one' });
});

test('a transaction may read after it writes, and a throw undoes it all', async () => {
  const failing = store.transact(async (tx) => {
    tx.set('things', 'two', { n: 2 });
    await tx.get('things', 'three');
    throw new Error('changed my mind');
  });
  await assert.rejects(failing, /changed my mind/);
  assert.equal(await store.get('things', 'two'), null);
});

test('of 20 callers at once, exactly a cap’s limit get through', async () => {
  const use = (now) =>
    store.transact(async (tx) => {
      const count = await checkDailyCaps(tx, now, [{ key: 'k', limit: 5, message: 'Enough' }]);
      count();
    });
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => use(THURSDAY)));
  const refusals = results.flatMap(({ reason }) => reason?.message ?? []);
  assert.deepEqual(refusals, Array(15).fill('Enough'));
  await assert.doesNotReject(use(THURSDAY + 24 * 3600_000));
});

test('pages cover a query once, in order', async () => {
  await store.batch((batch) => [1, 2, 3, 4].forEach((n) => batch.set('rows', `r${n}`, { n })));
  const seen = [];
  for await (const page of store.pages(store.query('rows').orderBy('n'), 2)) {
    seen.push(page.map(({ n }) => n));
  }
  assert.deepEqual(seen, [
    [1, 2],
    [3, 4],
  ]);
});
