// What must hold after every step, worked out from the raw records.
import assert from 'node:assert/strict';
import { dateOf } from '#domain/calendar';
import { COUNTED, IN_KITCHEN, isOpen } from '#domain/statuses';
import { assertBooksBalance } from '../support/ledger.js';
import { assertSalesBalance } from '../support/sales.js';

const assertNone = (records, fault) => assert.ok(!records.length, `${records[0]?.id} ${fault}`);
const withId = (records, id) => records.find((record) => record.id === id);

function assertNothingIsStranded({ deliveries, schedules, closedDays, users }) {
  const isLeaving = ({ userId }) => withId(users, userId)?.deletionRequestedAt !== null;
  const waiting = deliveries.filter(({ status }) => IN_KITCHEN.includes(status));
  const running = schedules.filter(({ active }) => active);
  assertNone([...waiting, ...running].filter(isLeaving), 'is for someone who has left');
  assertNone(
    waiting.filter(({ date }) => withId(closedDays, date)),
    'is on a closed day',
  );
}

function assertCopiesAreCurrent({ deliveries, addresses, menuDays, menuItems }, now) {
  for (const one of deliveries.filter((delivery) => isOpen(delivery, now))) {
    const desk = withId(addresses, one.addressId)?.floorDesk;
    assert.equal(one.address.floorDesk, desk, `${one.id} goes to an old address`);
    const itemIds = withId(menuDays, one.date)?.itemIds ?? [];
    const itemId = itemIds.find((id) => withId(menuItems, id).type === one.type) ?? null;
    assert.equal(one.menuItemId, itemId, `${one.id} has an old dish`);
  }
}

function assertRatingsAddUp({ deliveries, dishRatings, menuItems }) {
  for (const { id } of menuItems) {
    const rated = deliveries.filter(({ menuItemId, rating }) => menuItemId === id && rating);
    const { count = 0, stars = 0 } = withId(dishRatings, id) ?? {};
    const given = rated.reduce((sum, { rating }) => sum + rating, 0);
    assert.deepEqual([count, stars], [rated.length, given], `${id} miscounts its ratings`);
  }
}

function assertBowlTotals({ deliveries, slotLoads }) {
  const counted = deliveries.filter(({ status }) => COUNTED.includes(status));
  for (const load of slotLoads) {
    const drops = counted.filter(
      ({ date, slotId }) => date === load.date && slotId === load.slotId,
    );
    const sumBowls = (type) =>
      drops.filter((drop) => drop.type === type).reduce((sum, { qty }) => sum + qty, 0);
    assert.deepEqual(
      [load.totalledDrops, load.saladBowls, load.fruitBowls],
      [load.count, sumBowls('salad'), sumBowls('fruit')],
      `slotLoads/${load.id} has wrong bowl totals`,
    );
  }
}

/** Only the kitchen may overfill a slot, by lowering its capacity or retiring another into it. */
function assertNoneOverbooked({ slotLoads, timeSlots }, before) {
  if (timeSlots !== before.timeSlots) return;
  const risen = slotLoads.filter(
    ({ id, count }) => count > (withId(before.slotLoads, id)?.count ?? 0),
  );
  assertNone(
    risen.filter(({ slotId, count }) => count > withId(timeSlots, slotId).capacity),
    'is overbooked',
  );
}

export async function assertNothingIsLost(records, before, now) {
  const copy = { all: (collection) => records[collection] };
  await assertBooksBalance(copy);
  await assertSalesBalance(copy);
  assertNothingIsStranded(records);
  assertCopiesAreCurrent(records, now);
  assertRatingsAddUp(records);
  assertBowlTotals(records);
  assertNoneOverbooked(records, before);
}

/** Holds once the payment jobs have run. */
export function assertMoneyIsKnown({ payments, devOrders }) {
  const taken = payments.filter((one) => withId(devOrders, one.gatewayOrderId)?.status === 'paid');
  assertNone(
    taken.filter(({ receivedPaise }) => !receivedPaise),
    'was paid at the provider, and we never noticed',
  );
}

/** Holds once the night's jobs have run. */
export const assertPassesEnded = ({ passes }, now) =>
  assertNone(
    passes.filter(({ status, expiresAt }) => status !== 'expired' && expiresAt < now),
    `should have ended before ${dateOf(now)}`,
  );
