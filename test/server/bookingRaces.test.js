import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { jan } from '../support/paperBook.js';

/** How many of the calls worked, and how many were refused for each reason. */
async function outcomesOf(calls) {
  const counts = {};
  for (const { reason: error } of await Promise.allSettled(calls)) {
    const outcome = error ? (error.reason ?? error.message) : 'done';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function openWithQueue(length, capacity) {
  const kitchen = await openKitchen();
  await kitchen.store.update('timeSlots', 'lunch', { capacity });
  const queue = [];
  while (queue.length < length) queue.push(await addCustomer(kitchen, ['salad-5']));
  return { kitchen, queue };
}

test('50 customers rush for 10 places: exactly 10 are booked and 40 told Full', async () => {
  const { kitchen, queue } = await openWithQueue(50, 10);
  const outcomes = await outcomesOf(queue.map((customer) => customer.extra(jan(11))));
  assert.deepEqual(outcomes, { done: 10, full: 40 });
  assert.equal((await kitchen.all('deliveries')).length, 10);
  await assertBooksBalance(kitchen);
});

test('of two schedules after the last place, one is booked and the other keeps its credits', async () => {
  const { kitchen, queue } = await openWithQueue(2, 1);
  const outcomes = await outcomesOf(queue.map((customer) => customer.schedule({ days: [1] })));
  assert.deepEqual(outcomes, { done: 1, full: 1 });
  const credits = await Promise.all(queue.map((customer) => customer.creditsLeft()));
  assert.deepEqual(credits.sort(), [3, 5]);
  await assertBooksBalance(kitchen);
});

test('a save retried while the daily job runs leaves 6 deliveries and 14 credits', async () => {
  const kitchen = await openKitchen();
  const asha = await addCustomer(kitchen, ['salad-20']);
  const saves = [asha.schedule(), asha.schedule()];
  await Promise.all([...saves, Promise.race(saves).then(() => kitchen.runJobs('bookSchedules'))]);
  assert.deepEqual([(await asha.deliveries()).length, await asha.creditsLeft()], [6, 14]);
  await assertBooksBalance(kitchen);
});

test('a save and the daily job book a new date once between them', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await kitchen.setClock(jan(8), '06:00');
  await Promise.all([asha.schedule(), kitchen.runJobs('bookSchedules')]);
  assert.equal((await asha.deliveries({ date: jan(22) })).length, 1);
  await assertBooksBalance(kitchen);
});

test('two taps on Skip at once return one credit', async () => {
  const { kitchen, asha } = await openWithSchedule();
  await Promise.all([asha.act('skipDelivery', jan(8)), asha.act('skipDelivery', jan(8))]);
  assert.equal(await asha.creditsLeft(), 15);
  await assertBooksBalance(kitchen);
});

test('two extras at once cannot spend the same credits', async () => {
  const { kitchen, queue } = await openWithQueue(1, 10);
  const extras = [11, 12].map((day) => queue[0].extra(jan(day), { qty: 5 }));
  assert.deepEqual(await outcomesOf(extras), { done: 1, 'no-credits': 1 });
  await assertBooksBalance(kitchen);
});
