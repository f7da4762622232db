// Ways to read a customer's book: `{ userId, passes, schedules, deliveries }`.
import { dateOf } from '../calendar.js';
import { isOpen, isUnfinished } from '../statuses.js';

export const sumOf = (list, amountOf) => list.reduce((sum, entry) => sum + amountOf(entry), 0);

const compare = (a, b) => Number(a > b) - Number(a < b);

export const inDateOrder = (deliveries) =>
  [...deliveries].sort(
    (a, b) => compare(a.date, b.date) || compare(a.isExtra, b.isExtra) || compare(a.id, b.id),
  );

/** Open and not skipped: its bowls will come unless the customer says otherwise. */
export const isBooked = (delivery, now) => delivery.status === 'scheduled' && isOpen(delivery, now);

export const holdsPlace = ({ status }) => status !== 'skipped' && status !== 'cancelled';

/** The kitchen cancelled this one drop, so the schedule must not quietly book its date again. */
export const isCalledOff = ({ cancelReason }) => cancelReason === 'kitchen';

/** Its customer left after the cutoff, so it is cancelled but its credits stay spent. */
export const isForfeited = ({ cancelReason }) => cancelReason === 'account_closed_late';

/** Why the kitchen may cancel a delivery that is still to come. */
export const KITCHEN_CANCEL_REASONS = ['kitchen', 'closed_day'];

export const creditsIn = (draws) => sumOf(draws, (draw) => draw.credits);

/** How many of a pass's credits these deliveries hold. */
export const heldFrom = (passId, deliveries) =>
  sumOf(deliveries, ({ draws }) => creditsIn(draws.filter((draw) => draw.passId === passId)));

/** Its credits can no longer come back by a skip. */
export const hasSpentCredits = (delivery, now) => holdsPlace(delivery) && !isBooked(delivery, now);

/** A voided pass with no `creditsRefunded` field had spent nothing. */
const countRefunded = ({ voidedAt, creditsRefunded, creditsTotal, creditsLapsed }) =>
  voidedAt ? (creditsRefunded ?? creditsTotal - creditsLapsed) : 0;

/** How many of a pass's credits went on deliveries that are past skipping. */
export function spentFrom(pass, deliveries, now) {
  const { id, creditsTotal, creditsLeft, creditsLapsed } = pass;
  const booked = deliveries.filter((delivery) => isBooked(delivery, now));
  return creditsTotal - creditsLeft - creditsLapsed - countRefunded(pass) - heldFrom(id, booked);
}

/** The last date that a pass is good on. */
export const lastDateOf = (pass) => dateOf(pass.expiresAt);

export const isLive = (pass, now) => pass.status !== 'expired' && now <= pass.expiresAt;

/** In the order they are drawn on: soonest expiry first. */
export const livePasses = ({ passes }, type, now) =>
  passes
    .filter((pass) => pass.type === type && isLive(pass, now))
    .sort(
      (a, b) => a.expiresAt - b.expiresAt || a.purchasedAt - b.purchasedAt || compare(a.id, b.id),
    );

/** Where each of a pass's credits is. The five add up to `creditsTotal`. */
export function creditsOf(pass, deliveries, now) {
  const left = isLive(pass, now) ? pass.creditsLeft : 0;
  const lapsed = pass.creditsLapsed + pass.creditsLeft - left;
  const booked = heldFrom(pass.id, deliveries.filter(isUnfinished));
  const refunded = countRefunded(pass);
  // The app hears of a pass and of its deliveries a moment apart.
  const used = Math.max(0, pass.creditsTotal - left - booked - lapsed - refunded);
  return { left, booked, used, lapsed, refunded };
}

/** The meals of one type still to come, booked or not. */
export const mealsToGo = (book, type, now) =>
  sumOf(livePasses(book, type, now), (pass) => {
    const { left, booked } = creditsOf(pass, book.deliveries, now);
    return left + booked;
  });

export const scheduleOf = ({ schedules }, type) =>
  schedules.find((schedule) => schedule.type === type) ?? null;

/** A schedule's deliveries that are not cancelled: at most one per date. */
export const scheduledFor = ({ deliveries }, type) =>
  inDateOrder(
    deliveries.filter((one) => one.type === type && !one.isExtra && one.status !== 'cancelled'),
  );

/** The pause that is running or still to come, as `{ from, to }`, or null. */
export const pauseOf = ({ pause }, today) => (pause && pause.to >= today ? pause : null);

export const isPausedOn = ({ pause }, date) =>
  Boolean(pause) && pause.from <= date && date <= pause.to;

export const addressIdsOf = ({ addressId, addressByDay }) => [
  addressId,
  ...Object.values(addressByDay),
];
