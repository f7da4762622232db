// Every later release must pass these on the version 1 snapshot, migrating it first if need be.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#domain/calendar';
import { LOGINS } from '../../dev/logins.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { DATA_FORMAT } from '../../functions/src/platform/dataFormat.js';
import { askAsScreensDo } from '../formats/questions.js';
import { openSnapshot, readFormat } from '../formats/snapshot.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';

const { customer, kitchen: operator, rider } = LOGINS;

async function runEveryJob(kitchen) {
  const results = Object.entries(await kitchen.runJobs());
  assert.deepEqual(
    results.filter(([, tally]) => tally?.failed),
    [],
  );
}

test('everyone carries on from version 1 data, and the books still balance', async () => {
  const kitchen = await openSnapshot(1);
  const [hetal, nirav, imran] = [customer, operator, rider].map(({ uid }) => kitchen.callAs(uid));
  const hers = async (name, equals) =>
    (await kitchen.all(name, { userId: customer.uid, ...equals }))[0];
  await assertBooksBalance(kitchen);

  const before = await hers('passes', { type: 'salad' });
  await hetal('unskipDelivery', {
    deliveryId: (await hers('deliveries', { status: 'skipped' })).id,
  });
  assert.equal((await hers('passes', { type: 'salad' })).creditsLeft, before.creditsLeft - 1);

  const { id: deliveryId } = await hers('deliveries', { status: 'out_for_delivery' });
  await imran('markDelivered', { deliveryId, deliveredTo: 'desk' });
  await hetal('rateDelivery', { deliveryId, stars: 4 });
  const [{ count, stars }] = await kitchen.all('dishRatings');
  assert.deepEqual([count, stars], [2, 9]);

  const [report] = await kitchen.all('reports');
  await nirav('answerReport', { deliveryId: report.id, makeGood: true, reply: 'Sorry.' });
  assert.ok((await kitchen.store.get('deliveries', report.id)).madeGoodAt);

  const { invoiceId } = await buyPass(kitchen, { call: hetal }, 'salad-10', {
    couponCode: 'TEAM200',
  });
  assert.match((await kitchen.store.get('invoices', invoiceId)).number, /0005$/);
  assert.equal((await kitchen.store.get('coupons', 'TEAM200')).used, 2);
  await assertBooksBalance(kitchen);
});

test('the jobs finish what version 1 left half done, and see its passes out', async () => {
  const kitchen = await openSnapshot(1);
  const sizes = (...names) =>
    Promise.all(names.map(async (name) => (await kitchen.all(name)).length));
  await runEveryJob(kitchen);
  assert.deepEqual(await sizes('outbox', 'announcementSteps', 'menuChanges'), [0, 0, 0]);
  assert.deepEqual(await sizes('invoices', 'invoiceFiles'), [4, 4]);
  assert.equal((await kitchen.all('deliveries', { date: '2027-01-19' })).length, 2);
  await assertBooksBalance(kitchen);

  await kitchen.setClock('2027-02-10', '06:00');
  await runEveryJob(kitchen);
  assert.deepEqual(await kitchen.all('passes', { status: 'active', isMakeGood: false }), []);
  assert.deepEqual(await sizes('users', 'exportParts'), [4, 0]);
  await assertBooksBalance(kitchen);
});

test('an app of version 1 still gets every field of the answers that it knows', async () => {
  const answers = await askAsScreensDo(await openSnapshot(1));
  for (const [name, known] of Object.entries(readFormat(1, 'answers'))) {
    assert.deepEqual(
      Object.keys(known).filter((field) => !(field in answers[name])),
      [],
      name,
    );
  }
});

test('version 1 data gives the bowl counts that version 1 gave', async () => {
  const kitchen = await openSnapshot(1);
  const { days } = await kitchen.callAs(operator.uid)('countBowlsAhead');
  assert.deepEqual(days, readFormat(1, 'answers').countBowlsAhead.days);
});

test('version 1 data gives the kitchen figures that version 1 gave', async () => {
  const kitchen = await openSnapshot(1);
  const { serverNow, ...figures } = await kitchen.callAs(operator.uid)('getKitchenFigures');
  assert.deepEqual(figures, { soldThisMonth: 4, customers: 2, takingOffers: 1 });
});

test('the server stamps an empty database, and stops within a minute of a newer stamp', async (t) => {
  const { backend, store } = await openKitchen({ catalogue: false });
  const { getServerTime, expirePasses, sendInvoice } = createFunctions(backend);
  const call = () => getServerTime.run({ rawRequest: new Map() });
  await call();
  assert.equal((await store.get('settings', 'format')).version, DATA_FORMAT);

  await store.set('settings', 'format', { version: DATA_FORMAT + 1 });
  const { now } = Date;
  t.mock.method(Date, 'now', () => now() + MINUTE);
  const beingUpdated = /Katori is being updated/;
  await assert.rejects(call(), beingUpdated);
  await assert.rejects(expirePasses.run({}), beingUpdated);
  await assert.rejects(sendInvoice.run({ params: { id: 'any' } }), beingUpdated);
  assert.equal((await store.get('settings', 'format')).version, DATA_FORMAT + 1);
});
