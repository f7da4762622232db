import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf } from '#domain/fulfilment/prep';
import { fillDay, FRIDAY, openFriday } from '../support/day.js';
import { assertBooksBalance } from '../support/ledger.js';
import { DESK } from '../support/ride.js';

const start = (rider, drops) => rider.call('startTrip', { deliveryIds: idsOf(drops) });
const deliver = (rider, { id }, deliveredTo) =>
  rider.call('markDelivered', { deliveryId: id, deliveredTo });
const fail = (rider, { id }, failReason) =>
  rider.call('markFailed', { deliveryId: id, failReason });

const statusesOf = async ({ store }, drops) =>
  (await store.getMany('deliveries', idsOf(drops))).map(({ status }) => status);

test("Start trip takes the rider's own packed drops, and a retry gives the same answer", async () => {
  const { kitchen, imran, kajal, order, assign, pack } = await openFriday();
  const [unpacked, kajals] = await fillDay(kitchen, FRIDAY, 2);
  const all = [order, unpacked, kajals];
  await pack([order, kajals]);
  await assign([order, unpacked]);
  await assign([kajals], kajal);

  await assert.rejects(start(imran, [unpacked]), { message: 'Still scheduled.' });
  await assert.rejects(start(imran, [kajals]), { reason: 'not-found' });
  await assert.rejects(start(imran, []), { reason: 'bad-input' });
  for (const { started, leftOut } of [await start(imran, all), await start(imran, all)]) {
    assert.deepEqual([started, leftOut], [1, 2]);
  }
  assert.deepEqual(await statusesOf(kitchen, all), ['out_for_delivery', 'scheduled', 'packed']);
});

test('Delivered is kept as first sent, erases the position, and cannot become Failed', async () => {
  const { kitchen, asha, imran, order, sendOut } = await openFriday();
  await sendOut([order]);
  await kitchen.store.set('riderLocations', order.id, DESK);
  await deliver(imran, order, 'reception');
  const first = await asha.on(FRIDAY);
  assert.deepEqual([first.status, first.deliveredTo], ['delivered', 'reception']);
  assert.deepEqual(await kitchen.all('riderLocations'), []);

  await kitchen.setClock(FRIDAY, '10:05');
  await deliver(imran, order, 'desk');
  await assert.rejects(fail(imran, order, 'damaged'), { message: 'Already delivered.' });
  assert.deepEqual(await asha.on(FRIDAY), first);
});

for (const [failReason, credits] of Object.entries({ damaged: 20, not_there: 18 })) {
  test(`Failed as ${failReason}, sent three times at once, leaves ${credits} credits`, async () => {
    const { kitchen, asha, imran, order, sendOut } = await openFriday();
    await sendOut([order]);
    await Promise.all([1, 2, 3].map(() => fail(imran, order, failReason)));
    assert.equal((await asha.on(FRIDAY)).failReason, failReason);
    assert.equal(await asha.creditsLeft(), credits);
    await assertBooksBalance(kitchen);
  });
}

test('a drop is ended only once it is out, and with a known reason', async () => {
  const { kitchen, imran, order, assign, sendOut } = await openFriday();
  const [neverLeft] = await fillDay(kitchen, FRIDAY, 1);
  await assign([neverLeft]);
  await sendOut([order]);

  for (const reason of [undefined, 'bored'])
    await assert.rejects(fail(imran, order, reason), { message: 'Choose why it failed' });
  await assert.rejects(deliver(imran, order, 'roof'), { message: 'Choose where it was left' });
  await kitchen.setClock('2027-01-09', '09:00');
  await assert.rejects(deliver(imran, neverLeft), { message: 'Start the trip first.' });
  assert.deepEqual(await statusesOf(kitchen, [order, neverLeft]), [
    'out_for_delivery',
    'scheduled',
  ]);
});

test("the day's tally leaves out cancelled drops, other riders' and other days'", async () => {
  const { kitchen, imran, kajal, order, act, assign, sendOut } = await openFriday();
  const drops = await fillDay(kitchen, FRIDAY, 5);
  await assign(await fillDay(kitchen, '2027-01-09', 1));
  await sendOut([order, ...drops]);
  await deliver(imran, drops[0]);
  await deliver(imran, drops[1]);
  await fail(imran, drops[2], 'refused');
  await assign([drops[3]], kajal);
  await act('cancelOrders', [order]);

  const { serverNow, ...tally } = await imran.call('countMyDrops');
  assert.deepEqual(tally, { date: FRIDAY, total: 4, delivered: 2, failed: 1 });
  await assert.rejects(deliver(imran, order), { message: 'Already cancelled.' });
});
