// A customer's deliveries as they follow them: what comes next, what is over, and how each went.
import { dateOf, instantOf } from '../calendar.js';
import { isOpen, isUnfinished } from '../statuses.js';
import { PATH, timeFieldOf } from './statusPath.js';

const startOf = ({ date, slot }) => instantOf(date, slot.start);

export const inArrivalOrder = (deliveries) =>
  [...deliveries].sort((a, b) => startOf(a) - startOf(b) || a.isExtra - b.isExtra);

/**
 * `[next, ...others]`: the next delivery, the rest of its day, and the first that can still be
 * skipped, when none of those can.
 */
export function nextDeliveries(deliveries, now) {
  const coming = inArrivalOrder(
    deliveries.filter((one) => isUnfinished(one) && one.date >= dateOf(now)),
  );
  const firstOpen = coming.find((one) => isOpen(one, now));
  return coming.filter((one) => one.date === coming[0].date || one === firstOpen);
}

/** Today's order is past once nothing more can happen to it. */
export function isPast(delivery, now) {
  const today = dateOf(now);
  if (delivery.date !== today) return delivery.date < today;
  return !isUnfinished(delivery) && !isOpen(delivery, now);
}

/**
 * Its steps as `{ status, at, state }`, where `state` is 'done', 'current' or 'ahead'. A delivery
 * that left the path keeps the steps it took, and ends with how it left.
 */
export function timelineOf({ status, statusTimes }) {
  const timeOf = (step) => statusTimes[timeFieldOf(step)];
  const steps = PATH.includes(status) ? PATH : [...PATH.filter(timeOf), status];
  const reached = steps.indexOf(status);
  return steps.map((step, i) => ({
    status: step,
    at: timeOf(step),
    state: i === reached ? 'current' : i < reached ? 'done' : 'ahead',
  }));
}
