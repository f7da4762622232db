import { instantOf, MINUTE } from '../../functions/src/domain/calendar.js';
import { firstNameOf } from '../../functions/src/domain/wording.js';
import { LOGINS } from '../logins.js';

// When each step is taken on an ordinary day, in minutes from the start of the slot.
const STEPS = [
  { status: 'preparing', field: 'preparingAt', minutes: -150 },
  { status: 'packed', field: 'packedAt', minutes: -75 },
  { status: 'out_for_delivery', field: 'outAt', minutes: -12 },
  { status: 'delivered', field: 'deliveredAt', minutes: 14 },
];

/** The fields of a delivery that the kitchen and its rider have taken as far as `status`. */
export function progressTo(status, { date, slot, statusTimes }) {
  const times = STEPS.slice(0, STEPS.findIndex((step) => step.status === status) + 1).map(
    ({ field, minutes }) => [field, instantOf(date, slot.start) + minutes * MINUTE],
  );
  const rider = { riderId: LOGINS.rider.uid, riderName: firstNameOf(LOGINS.rider.name) };
  return {
    status,
    statusTimes: { ...statusTimes, ...Object.fromEntries(times) },
    updatedAt: times.at(-1)[1],
    ...(status !== 'preparing' && rider),
  };
}
