// What the kitchen does next with a set of orders, and who takes them.
import * as v from 'valibot';
import { date, form, id, line, optional } from '../fields.js';
import { areasOf, slotsOf } from './prep.js';
import { isUnfinished, UNFINISHED } from '../statuses.js';
import { deliveredTo, failReason, isOverdue, nextStatusOf, PATH } from './statusPath.js';

const MOST_MOVED = 5000;
// Each of these changes a customer's credits, which takes a commit of its own.
const MOST_REPAID = 100;
const upTo = (most) => `Choose up to ${most} orders at a time`;

export const deliveryIds = (most) =>
  v.pipe(
    v.array(id('Choose an order'), 'Choose an order'),
    v.nonEmpty('Choose an order'),
    v.maxLength(most, upTo(most)),
  );

const failingNeeds = (holds, field, message) =>
  v.forward(
    v.check((move) => move.to !== 'failed' || holds(move[field]), message),
    [field],
  );

export const moveInput = v.pipe(
  form({
    deliveryIds: deliveryIds(MOST_MOVED),
    to: v.picklist([...PATH.slice(1), 'failed'], 'Choose a later status'),
    deliveredTo: optional(deliveredTo),
    failReason: optional(failReason),
  }),
  failingNeeds(Boolean, 'failReason', failReason.message),
  failingNeeds((ids) => ids.length <= MOST_REPAID, 'deliveryIds', upTo(MOST_REPAID)),
);

export const assignInput = form({
  deliveryIds: deliveryIds(MOST_MOVED),
  riderId: id('Choose a rider'),
});

export const cancelInput = form({
  deliveryIds: deliveryIds(MOST_REPAID),
  note: optional(line('the reason', 120)),
});

export const fortnightInput = form({ from: optional(date()) });

export const prepSheetInput = form({ date: date(), slotId: optional(id('Choose a time slot')) });

/** `{ to, orders }`: the move for those that are furthest behind and past their cutoff, or null. */
export function nextStepOf(orders, now) {
  const ready = orders.filter((order) => isUnfinished(order) && now >= order.cutoffAt);
  if (!ready.length) return null;
  if (isOverdue(ready[0], now)) return { to: 'delivered', orders: ready };
  const status = UNFINISHED.find((one) => ready.some((order) => order.status === one));
  return { to: nextStatusOf({ status }), orders: ready.filter((order) => order.status === status) };
}

export const needsRider = (order) => isUnfinished(order) && !order.riderId;

const pincodeOf = ({ orders }) => orders[0].address.pincode;

/**
 * Splits orders into `count` rounds, each slot evenly. A building is never split, and a round takes
 * buildings that follow each other by pincode and area.
 */
export function shareOut(orders, count) {
  const rounds = Array.from({ length: count }, () => []);
  for (const slot of count ? slotsOf(orders) : []) {
    const areas = areasOf(slot.orders).sort((a, b) => pincodeOf(a) - pincodeOf(b));
    let given = 0;
    for (const { orders: own } of areas.flatMap(({ buildings }) => buildings)) {
      rounds[Math.floor(((given + own.length / 2) * count) / slot.drops)].push(...own);
      given += own.length;
    }
  }
  return rounds;
}

export const isLeftTo = (riderId) => (order) => order.riderId === riderId && isUnfinished(order);

/** The slots in which a rider still has drops to make. */
export const loadOf = (riderId, orders) => slotsOf(orders.filter(isLeftTo(riderId)));

/** Several `{ moved, already, stuck }` as one. */
export function joinOutcomes(outcomes) {
  const all = (key) => outcomes.flatMap((outcome) => outcome[key]);
  return { moved: all('moved'), already: all('already'), stuck: all('stuck') };
}
