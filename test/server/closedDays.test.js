import assert from 'node:assert/strict';
import { test } from 'node:test';
import { progressTo } from '../../dev/seed/historyDrops.js';
import { addCustomer, openWithSchedule } from '../support/booking.js';
import { assertBooksBalance } from '../support/ledger.js';
import { addChef, cutOffAfter } from '../support/menuEditor.js';
import { jan } from '../support/paperBook.js';

async function open() {
  const { kitchen, asha } = await openWithSchedule({ qty: 2 });
  const chef = await addChef(kitchen);
  const close = (day) => chef.call('closeDay', { date: jan(day), reason: 'Heavy rain' });
  const stillBooked = (day) => kitchen.all('deliveries', { date: jan(day), status: 'scheduled' });
  return { kitchen, asha, chef, close, stillBooked };
}

const madeGood = async (customer) =>
  (await customer.passes({ isMakeGood: true })).map(({ creditsLeft }) => creditsLeft).sort();

test('closing refunds what is still in the kitchen, once, and tells those customers', async () => {
  const { kitchen, asha, close } = await open();
  await asha.grant('fruit-5');
  await asha.extra(jan(8), { type: 'fruit', slotId: 'evening' });
  const others = {};
  for (const status of ['packed', 'out_for_delivery']) {
    others[status] = await addCustomer(kitchen, ['salad-5']);
    await others[status].extra(jan(8));
    const delivery = await others[status].on(jan(8));
    await kitchen.store.update('deliveries', delivery.id, progressTo(status, delivery));
  }
  await kitchen.setClock(jan(8), '12:20');

  const [first, second] = await Promise.all([close(8), close(8)]);
  assert.equal(first.refunded + second.refunded, 3);
  assert.equal((await close(8)).refunded, 0);

  assert.deepEqual(await madeGood(asha), [1, 2]);
  assert.deepEqual(await madeGood(others.packed), [1]);
  assert.equal((await others.out_for_delivery.on(jan(8))).status, 'out_for_delivery');
  const told = await kitchen.all('outbox', { kind: 'delivery' });
  assert.equal(told.length, 3);
  told.forEach(({ body }) => assert.match(body, /closed that day \(Heavy rain\).*make-good/));
  assert.equal((await kitchen.all('staffActions')).length, 1);
  await assertBooksBalance(kitchen);
});

test('a closed day takes no booking until it reopens, and then schedules fill it', async () => {
  const { kitchen, asha, chef, close, stillBooked } = await open();
  await close(13);
  await assert.rejects(asha.extra(jan(13)), /closed on Wed 13 Jan \(Heavy rain\)/);
  await kitchen.runJobs('bookSchedules');
  assert.deepEqual(await stillBooked(13), []);

  await chef.call('reopenDay', { date: jan(13) });
  await kitchen.runJobs('bookSchedules', 'refundClosedDays');
  assert.equal((await stillBooked(13)).length, 1);
  await assertBooksBalance(kitchen);
});

test('a past day, a Sunday and a blank reason are refused', async () => {
  const { kitchen, chef, close } = await open();
  await assert.rejects(close(6), /has passed/);
  await assert.rejects(close(10), /Sundays/);
  await assert.rejects(chef.call('closeDay', { date: jan(8), reason: ' ' }), /Enter a reason/);
  assert.deepEqual(await kitchen.all('closedDays'), []);
});

test('a booking that races with the closing is refused or refunded', async () => {
  const { kitchen, close, stillBooked } = await open();
  const customers = await Promise.all([1, 2, 3, 4].map(() => addCustomer(kitchen, ['salad-5'])));
  const bookings = Promise.allSettled(customers.map((customer) => customer.extra(jan(11))));
  await close(11);
  for (const [i, { reason: refusal }] of (await bookings).entries()) {
    if (refusal) assert.equal(refusal.reason, 'closed');
    else assert.deepEqual(await madeGood(customers[i]), [1]);
  }
  assert.deepEqual(await stillBooked(11), []);
  await assertBooksBalance(kitchen);
});

test('the job finishes a closing that died midway', async (t) => {
  const { kitchen, close, stillBooked } = await open();
  const office = await addCustomer(kitchen);
  await office.grant('salad-20', { meals: 60 });
  for (let desk = 0; desk < 50; desk += 1) await office.extra(jan(11));

  const recover = cutOffAfter(t, kitchen, 2);
  const { refunded, warnings } = await close(11);
  assert.deepEqual(
    [refunded, warnings],
    [50, ['We are still making good 1 delivery, which can take a few minutes.']],
  );

  recover();
  await kitchen.runJobs('refundClosedDays');
  assert.deepEqual(await stillBooked(11), []);
  assert.equal(await office.creditsLeft(), 60);
  await assertBooksBalance(kitchen);
});
