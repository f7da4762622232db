import assert from 'node:assert/strict';
import { test } from 'node:test';
import { progressTo } from '../../dev/seed/historyDrops.js';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { assertBooksBalance } from '../support/ledger.js';
import { addChef, cutOffAfter, tablePhoto } from '../support/menuEditor.js';
import { jan } from '../support/paperBook.js';

async function open() {
  const { kitchen, asha } = await openWithSchedule();
  const dishesOn = (...days) =>
    Promise.all(days.map(async (day) => (await asha.on(jan(day))).dish?.name ?? null));
  return { kitchen, asha, chef: await addChef(kitchen), dishesOn };
}

test('scheduled and skipped deliveries follow every kind of edit', async () => {
  const { kitchen, asha, chef, dishesOn } = await open();
  await asha.act('skipDelivery', jan(11));

  const id = await chef.save({ addDates: [jan(8)], requestId: 'once' });
  assert.equal(await chef.save({ addDates: [jan(8)], requestId: 'once' }), id);
  await chef.plan(jan(11), id);
  assert.deepEqual(await dishesOn(8, 11, 13), ['Sprout Chaat', 'Sprout Chaat', null]);

  await chef.save({ id, name: 'Moong' });
  await chef.call('copyWeek', { from: jan(11), to: jan(18) });
  assert.deepEqual(await dishesOn(8, 11, 18), ['Moong', 'Moong', 'Moong']);

  await chef.plan(jan(8), null);
  await assert.rejects(chef.call('deleteDish', { itemId: id }), { reason: 'in-use' });
  await chef.call('deleteDish', { itemId: id, replacementId: await chef.save({ name: 'Rajma' }) });
  assert.deepEqual(await dishesOn(8, 11, 18), [null, 'Rajma', 'Rajma']);

  const recorded = await kitchen.all('staffActions', { staffId: chef.uid });
  assert.deepEqual(
    new Set(recorded.map(({ action }) => action)),
    new Set(['saveDish', 'planDish', 'copyWeek', 'deleteDish']),
  );
  await assertBooksBalance(kitchen);
});

test('a booking gets the current dish, not the one prefetched for its date', async () => {
  const { kitchen, chef } = await open();
  await chef.save({ name: 'Moong', addDates: [jan(8)] });
  const earlierCustomer = await addCustomer(kitchen, ['salad-20']);
  await earlierCustomer.schedule();

  await chef.plan(jan(8), await chef.save({ name: 'Rajma' }));
  const laterCustomer = await addCustomer(kitchen, ['salad-20']);
  await laterCustomer.schedule();
  assert.equal((await laterCustomer.on(jan(8))).dish.name, 'Rajma');
});

test('no edit changes what is being prepared or was served', async () => {
  const { kitchen, asha, chef, dishesOn } = await open();
  const photo = await tablePhoto();
  const photoUrl = await chef.upload(photo);
  const id = await chef.save({ photoUrl, addDates: [8, 11, 13].map(jan) });
  const other = await chef.save({ name: 'Rajma' });
  for (const [day, status] of Object.entries({ 8: 'delivered', 11: 'preparing' })) {
    const delivery = await asha.on(jan(Number(day)));
    await kitchen.store.update('deliveries', delivery.id, progressTo(status, delivery));
  }
  await kitchen.setClock(jan(11), '10:30');
  const frozen = () => Promise.all([asha.on(jan(8)), asha.on(jan(11))]);
  const before = await frozen();

  await chef.save({ id, calories: 500, photoUrl: await chef.upload(photo) });
  await chef.call('copyWeek', { from: jan(4), to: jan(11) });
  await chef.call('deleteDish', { itemId: id, replacementId: other });

  assert.deepEqual(await frozen(), before);
  assert.deepEqual(await dishesOn(13, 15), ['Rajma', 'Rajma']);
  assert.equal(before[0].dish.photoUrl, photoUrl);
  assert.equal((await kitchen.store.get('photos', photoUrl.split('/')[1])).removeAt, null);
});

test('whoever avoids a dish set after their cutoff is told once, and is made good', async () => {
  const { kitchen, asha, chef } = await open();
  await (await addCustomer(kitchen, ['salad-5'])).extra(jan(8));
  await kitchen.store.update('users', asha.uid, { avoid: ['nuts'] });
  await kitchen.setClock(jan(8), '07:00');

  const id = await chef.save({ allergens: ['nuts'], addDates: [jan(8), jan(11)] });
  await kitchen.setClock(jan(8), '07:01');
  await chef.plan(jan(8), id);

  const [told, ...others] = await kitchen.all('outbox', { kind: 'delivery' });
  assert.deepEqual([told.userId, others], [asha.uid, []]);
  assert.match(told.body, /Contains nuts.*you can cancel/);
  await asha.act('cancelDelivery', jan(8));
  assert.equal((await asha.passes({ isMakeGood: true }))[0].creditsLeft, 1);
  await assertBooksBalance(kitchen);
});

test('bookings that race with edits all end with the last dish', async () => {
  const { kitchen, chef } = await open();
  const id = await chef.save();
  const customers = await Promise.all([1, 2, 3, 4].map(() => addCustomer(kitchen, ['salad-5'])));
  await Promise.all([
    chef.plan(jan(12), id),
    ...customers.map((customer) => customer.extra(jan(12))),
    chef.save({ id, name: 'Moong' }),
  ]);
  const booked = await kitchen.all('deliveries', { date: jan(12) });
  assert.deepEqual(
    booked.map(({ dish }) => dish?.name),
    Array(4).fill('Moong'),
  );
});

test('the job finishes an edit that died midway', async (t) => {
  const { kitchen, chef, dishesOn } = await open();
  const recover = cutOffAfter(t, kitchen, 2);
  await chef.save({ addDates: [jan(8), jan(11)] });
  assert.deepEqual(await dishesOn(8, 11), ['Sprout Chaat', null]);

  recover();
  await kitchen.runJobs('followMenu');
  assert.deepEqual(await dishesOn(11), ['Sprout Chaat']);
  assert.deepEqual(await kitchen.all('menuChanges'), []);
});

test('a fruit has one fact, which can be edited and deleted', async () => {
  const { kitchen, chef } = await open();
  const save = (changes) =>
    chef.call('saveFruitFact', { name: 'kiwi', fact: 'A berry.', requestId: 'a', ...changes });
  const { factId } = await save();
  await save();
  await assert.rejects(save({ name: ' KIWI', requestId: 'b' }), /already has a fact/);
  await save({ id: factId, season: 'Winter', requestId: 'c' });
  assert.deepEqual(await kitchen.all('fruitFacts'), [
    { id: factId, name: 'Kiwi', fact: 'A berry.', season: 'Winter', revision: 'c' },
  ]);
  await chef.call('deleteFruitFact', { factId });
  assert.deepEqual(await kitchen.all('fruitFacts'), []);
});
