import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOf } from '#domain/calendar';
import { progressTo } from '../../dev/seed/historyDrops.js';
import { seedMenu } from '../../dev/seed/menu.js';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { jan } from '../support/paperBook.js';

test('a schedule books six deliveries, each with its own copy of what it needs', async () => {
  const kitchen = await openKitchen();
  await seedMenu(kitchen.store, THURSDAY);
  const asha = await addCustomer(kitchen, ['salad-20']);
  const addressByDay = { 5: await asha.addAddress({ label: 'Home' }) };
  await asha.schedule({ days: [5, 1, 3, 1], addressByDay, riderNote: '  Ring\n twice ' });

  const deliveries = await asha.deliveries();
  assert.deepEqual(
    deliveries.map(({ date, address, dish }) => [date, address.label, Boolean(dish)]),
    [
      [jan(8), 'Home', true],
      [jan(11), 'Office', true],
      [jan(13), 'Office', true],
      [jan(15), 'Home', true],
      [jan(18), 'Office', false],
      [jan(20), 'Office', false],
    ],
  );
  const [{ firstName, riderNote, cutoffAt, menuItemId, dish }] = deliveries;
  const item = await kitchen.store.get('menuItems', menuItemId);
  assert.deepEqual(
    [firstName, riderNote, cutoffAt, item.type, dish.name],
    ['Asha', 'Ring twice', instantOf(jan(8), '00:30'), 'salad', item.name],
  );
  assert.equal(await asha.creditsLeft(), 14);
  await assertBooksBalance(kitchen);
});

test('a skip works at 00:29 India time and is too late at 00:31', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await kitchen.setClock(jan(8), '00:29');
  await asha.act('skipDelivery', jan(8));
  await kitchen.setClock(jan(11), '00:31');
  await assert.rejects(asha.act('skipDelivery', jan(11)), { message: 'Too late to skip' });
  assert.equal(await asha.creditsLeft(), 15);
});

test('an extra confirmed after the cutoff is refused, but a retry of one made in time is not', async () => {
  const { kitchen, asha } = await openWithSchedule();
  const { deliveryId } = await asha.extra(jan(9), { requestId: 'first' });
  await kitchen.setClock(jan(9), '00:31');
  await assert.rejects(asha.extra(jan(9)), { reason: 'too-late' });
  assert.equal((await asha.extra(jan(9), { requestId: 'first' })).deliveryId, deliveryId);
  assert.equal(await asha.creditsLeft(), 13);
});

test('a late retry does not bring back an extra that was cancelled', async () => {
  const { asha } = await openWithSchedule();
  await asha.extra(jan(9), { requestId: 'first', qty: 2 });
  await asha.act('cancelDelivery', jan(9));
  await asha.act('cancelDelivery', jan(9));
  await asha.extra(jan(9), { requestId: 'first', qty: 2 });
  assert.equal(await asha.creditsLeft(), 14);
});

test('a skipped Wednesday stays skipped, once, through a new slot and the daily job', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await asha.act('skipDelivery', jan(13));
  await asha.schedule({ slotId: 'evening' });
  await kitchen.setClock(jan(8), '06:00');
  await kitchen.runJobs('bookSchedules');
  const wednesdays = await asha.deliveries({ date: jan(13) });
  assert.deepEqual(
    wednesdays.map(({ status }) => status),
    ['skipped'],
  );
  await assertBooksBalance(kitchen);
});

test('skipping three bowls twice and then dropping the day returns exactly three credits', async () => {
  const { kitchen, asha } = await openWithSchedule({ qty: 3 });
  const { deliveryId } = await asha.act('skipDelivery', jan(13));
  await asha.act('skipDelivery', jan(13));
  await asha.schedule({ qty: 3, days: [1, 5] });
  const lines = await kitchen.all('creditEntries', { deliveryId });
  assert.deepEqual(lines.map(({ delta }) => delta).sort(), [-3, 3]);
  await assertBooksBalance(kitchen);
});

test('the daily job books a freed place and tells the customer, however often it runs', async () => {
  const { kitchen, asha } = await openWithSchedule({ days: [3] });
  await kitchen.store.update('timeSlots', 'lunch', { capacity: 1 });
  const bina = await addCustomer(kitchen, ['salad-20']);
  assert.match((await bina.schedule()).warnings[0], /^Full on Wed 13 Jan and Wed 20 Jan/);
  await asha.act('skipDelivery', jan(13));

  await kitchen.setClock(jan(8), '06:00');
  const run = async () => (await kitchen.runJobs('bookSchedules')).bookSchedules.booked;
  assert.deepEqual([await run(), await run()], [2, 0]);
  assert.deepEqual(
    (await kitchen.all('outbox')).map(({ userId, title }) => [userId, title]),
    [[bina.uid, 'A place freed up on Wed 13 Jan']],
  );
  await assert.rejects(asha.act('unskipDelivery', jan(13)), { reason: 'full' });
  await assertBooksBalance(kitchen);
});

test('one broken book holds up no other in the daily job', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await (await addCustomer(kitchen, ['salad-20'])).schedule();
  await kitchen.store.remove('addresses', asha.addressId);
  await kitchen.setClock(jan(8), '06:00');
  const { bookSchedules } = await kitchen.runJobs('bookSchedules');
  assert.deepEqual(bookSchedules, { done: 1, failed: 1, booked: 1 });
});

test('expiry lapses what is left, makes good what was never sent, and empties the book', async () => {
  const kitchen = await openKitchen();
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.schedule({ days: [1] });
  const eaten = await asha.on(jan(11));
  await kitchen.store.update('deliveries', eaten.id, progressTo('delivered', eaten));

  await kitchen.setClock(jan(23), '00:05');
  await kitchen.runJobs('expirePasses', 'expirePasses');
  const [[bought], [makeGood]] = [
    await asha.passes({ isMakeGood: false }),
    await asha.passes({ isMakeGood: true }),
  ];
  assert.deepEqual([bought.status, bought.creditsLapsed, makeGood.creditsLeft], ['expired', 3, 1]);
  assert.deepEqual((await kitchen.store.get('books', asha.uid)).salad, {
    passIds: [makeGood.id],
    deliveryIds: [],
  });
  await assertBooksBalance(kitchen);
});
