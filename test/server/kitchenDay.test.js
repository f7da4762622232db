import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOf } from '#domain/calendar';
import { idsOf } from '#domain/fulfilment/prep';
import { fillDay, FRIDAY, openFriday } from '../support/day.js';
import { assertBooksBalance } from '../support/ledger.js';
import { jan } from '../support/paperBook.js';

const whyStuck = ({ stuck }) => stuck.map(({ message }) => message);

const toldOf = async (kitchen, { id }) =>
  (await kitchen.all('outbox', { link: `orders/${id}` }))
    .map((m) => `${m.title}: ${m.body}`)
    .sort();

const placeRider = ({ store }, { id }) => store.set('riderLocations', id, { lat: 23, lng: 72.5 });

const madeGood = async (customer) =>
  (await customer.passes({ isMakeGood: true })).map(({ creditsTotal }) => creditsTotal);

test('an order goes from the kitchen to reception, with its times and messages', async () => {
  const { kitchen, asha, order, nirav, move, sendOut } = await openFriday();
  await sendOut([order]);
  await placeRider(kitchen, order);
  await kitchen.setClock(FRIDAY, '12:40');
  await move([order], 'delivered', { deliveredTo: 'reception' });

  const { status, riderName, statusTimes } = await asha.on(FRIDAY);
  const { preparingAt, packedAt, outAt, deliveredAt } = statusTimes;
  assert.deepEqual([status, riderName], ['delivered', 'Imran']);
  assert.deepEqual(
    [preparingAt, packedAt, outAt, deliveredAt],
    ['10:00', '10:00', '10:00', '12:40'].map((time) => instantOf(FRIDAY, time)),
  );
  assert.deepEqual(await toldOf(kitchen, order), [
    'Your 2 salads are on the way: Your rider has left the kitchen for Shivalik Shilp.',
    'Your 2 salads have arrived: Left at reception, Shivalik Shilp. Enjoy!',
  ]);
  assert.deepEqual(await kitchen.all('riderLocations'), []);
  assert.equal((await kitchen.all('staffActions', { staffId: nirav.uid })).length, 5);
});

test('a bulk move takes what it can, and says why it left the rest', async () => {
  const { kitchen, asha, order, move, assign, pack, sendOut } = await openFriday();
  const [riderless, uncooked, gone] = await fillDay(kitchen, FRIDAY, 3);
  await asha.extra(jan(9));
  await pack([order, riderless]);
  await assign([order]);
  await sendOut([gone]);

  const orders = [
    order,
    order,
    riderless,
    uncooked,
    gone,
    await asha.on(jan(9)),
    { id: 'nothing' },
  ];
  const outcome = await move(orders, 'out_for_delivery');
  assert.deepEqual([outcome.moved, outcome.already], [[order.id], [gone.id]]);
  assert.deepEqual(whyStuck(outcome), [
    'Needs a rider',
    'Still scheduled',
    'The customer can skip until 12:30 am tonight',
    "We couldn't find that delivery",
  ]);
  assert.deepEqual(whyStuck(await move([order], 'packed')), ['Already out for delivery']);
});

test('operators who move 600 orders at once move each just once, and none backwards', async () => {
  const { kitchen, move } = await openFriday();
  const orders = await fillDay(kitchen, FRIDAY, 600);
  const rivals = await Promise.all([
    move(orders, 'preparing'),
    move(orders.toReversed(), 'preparing'),
  ]);
  assert.deepEqual(rivals.flatMap(({ moved }) => moved).sort(), idsOf(orders).sort());

  const [, stale] = await Promise.all([move(orders, 'packed'), move(orders, 'preparing')]);
  assert.deepEqual(stale.moved, []);
  assert.equal((await kitchen.all('deliveries', { status: 'packed' })).length, 600);
});

test("a failure of ours is made good once, and the customer's is not", async () => {
  const { kitchen, asha, move, sendOut } = await openFriday();
  for (const slotId of ['morning', 'lunch', 'evening']) await asha.extra(jan(9), { slotId });
  await kitchen.setClock(jan(9), '10:00');
  const [missed, ...damaged] = await asha.deliveries({ date: jan(9) });
  await sendOut([missed, ...damaged]);

  await move([missed], 'failed', { failReason: 'not_there' });
  assert.deepEqual(await madeGood(asha), []);
  assert.match(
    (await toldOf(kitchen, missed))[0],
    /Nobody was there to take it. 1 credit was used/,
  );

  await Promise.all([1, 2].map(() => move(damaged, 'failed', { failReason: 'damaged' })));
  assert.deepEqual(await madeGood(asha), [2]);
  await assertBooksBalance(kitchen);
});

test('of a delivery, a failure and a cancellation at once, exactly one stands', async () => {
  const { kitchen, asha, order, act, move, sendOut } = await openFriday();
  await sendOut([order]);
  const outcomes = await Promise.all([
    act('cancelOrders', [order]),
    move([order], 'failed', { failReason: 'too_late' }),
    move([order], 'delivered'),
  ]);
  const winners = ['cancelled', 'failed', 'delivered'].filter((_, i) => outcomes[i].moved.length);
  assert.deepEqual(winners, [(await asha.on(FRIDAY)).status]);
  assert.deepEqual(await madeGood(asha), winners[0] === 'delivered' ? [] : [2]);
  await assertBooksBalance(kitchen);
});

test("reassigning or cancelling a drop that is out takes its rider's position away", async () => {
  const { kitchen, asha, order, kajal, act, assign, sendOut } = await openFriday();
  await sendOut([order]);
  await placeRider(kitchen, order);
  await assign([order]);
  assert.equal((await kitchen.all('riderLocations')).length, 1);
  await assign([order], kajal);
  assert.deepEqual(await kitchen.all('riderLocations'), []);

  await placeRider(kitchen, order);
  await act('cancelOrders', [order], { note: ' Flat  tyre ' });
  assert.deepEqual((await act('cancelOrders', [order])).already, [order.id]);
  assert.deepEqual(await kitchen.all('riderLocations'), []);
  assert.match((await toldOf(kitchen, order)).join(), /had to cancel it \(Flat tyre\)/);
  assert.deepEqual(await madeGood(asha), [2]);
  assert.deepEqual(whyStuck(await assign([order], kajal)), ['Already cancelled']);
  await assertBooksBalance(kitchen);
});

test("yesterday's forgotten drop is ended from where it stood, with no stale news", async () => {
  const { kitchen, order, move, pack } = await openFriday();
  await pack([order]);
  await kitchen.setClock(jan(9), '08:00');
  assert.deepEqual(whyStuck(await move([order], 'out_for_delivery')), ['Its day has passed']);
  assert.deepEqual((await move([order], 'delivered')).moved, [order.id]);
  assert.deepEqual(await toldOf(kitchen, order), []);
});

test("the kitchen's calls say what is wrong with their input", async () => {
  const { asha, order, move, assign } = await openFriday();
  await assert.rejects(move([order], 'scheduled'), { message: 'Choose a later status' });
  await assert.rejects(move([order], 'failed'), { message: 'Choose why it failed' });
  await assert.rejects(move([], 'packed'), { message: 'Choose an order' });
  await assert.rejects(move(Array(5001).fill(order), 'packed'), /up to 5000 orders/);
  await assert.rejects(assign([order], asha), /no longer a rider/);
  assert.deepEqual(await asha.on(FRIDAY), order);
});
