// Random things for a customer to do, for the property tests of the pure core and of the server.
import * as fc from 'fast-check';
import { inDateOrder } from '#domain/booking/book';
import * as deliveryChanges from '#domain/booking/deliveryChanges';
import * as scheduleChanges from '#domain/booking/scheduleChanges';
import { addDays, dateOf, DELIVERY_WEEKDAYS } from '#domain/calendar';

export const OPERATIONS = { ...scheduleChanges, ...deliveryChanges };

const WEIGHTS = {
  saveSchedule: 5,
  skipDelivery: 3,
  unskipDelivery: 3,
  addExtraDelivery: 3,
  changeDelivery: 2,
  cancelDelivery: 1,
  pauseSchedule: 2,
  resumeSchedule: 1,
  stopSchedule: 1,
  buy: 3,
  wait: 3,
  crowd: 2,
};

/** A step is a `name` and a handful of dice. `moreWeights` adds names of the test's own. */
export const anyStep = (moreWeights) =>
  fc.noBias(
    fc.record({
      name: fc.constantFrom(
        ...Object.entries({ ...WEIGHTS, ...moreWeights }).flatMap(([name, weight]) =>
          Array(weight).fill(name),
        ),
      ),
      type: fc.constantFrom('salad', 'salad', 'salad', 'fruit'),
      days: fc.subarray(DELIVERY_WEEKDAYS, { minLength: 1 }),
      slotId: fc.constantFrom('morning', 'lunch', 'lunch', 'evening'),
      qty: fc.constantFrom(1, 1, 1, 2, 3, 5),
      whenShort: fc.constantFrom('cap', 'ask', 'take'),
      ahead: fc.nat(16),
      size: fc.integer({ min: 2, max: 20 }),
      pick: fc.nat(99),
    }),
  );

export const pickFrom = (list, { pick }) => list[pick % list.length];

const SUITS = {
  unskipDelivery: ({ status }) => status === 'skipped',
  cancelDelivery: ({ isExtra }) => isExtra,
};

/** One input that serves whichever of the customer's calls the step names. */
export function inputFor(step, book, world) {
  const { name, type, days, slotId, qty, whenShort, ahead, size, pick } = step;
  const today = dateOf(world.now);
  const date = addDays(today, ahead);
  const suits = SUITS[name] ?? (({ status }) => status === 'scheduled');
  return {
    ...{ type, days, slotId, qty, whenShort, date },
    addressId: pickFrom(world.addresses, step).id,
    deliveryId:
      name === 'addExtraDelivery'
        ? `extra-${book.deliveries.length}`
        : (pickFrom(inDateOrder(book.deliveries).filter(suits), step)?.id ?? 'none'),
    startDate: pick % 4 ? today : date,
    from: date,
    to: addDays(date, size),
    person: { avoid: [], jainOnly: false },
  };
}
