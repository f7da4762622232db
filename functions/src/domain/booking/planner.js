import { dateOf, DAY, instantOf, laterOf, weekdayOf } from '../calendar.js';
import { creditsIn, holdsPlace, isBooked, isCalledOff, isPausedOn, scheduledFor } from './book.js';
import { firstOpenDate, kitchenProblem, slotOf } from './places.js';
import { sparePurse } from './purse.js';

export const WINDOW_DAYS = 14;
export const DAILY_RUN_TIME = '06:00';

/** A run that nobody is watching leaves at least this long to skip what it books. */
export const NOTICE = DAY;

/** The schedule's weekdays inside its window, or as far as `until` when that is later. */
export function chosenDates({ days, startDate }, slot, now, until) {
  const first = laterOf(startDate, firstOpenDate(slot, now));
  const [start, weekday] = [instantOf(first), weekdayOf(first)];
  const length = Math.max(WINDOW_DAYS, until ? (instantOf(until) - start) / DAY + 1 : 0);
  const dates = [];
  for (let i = 0; i < length; i += 1) {
    if (days.includes((weekday + i) % 7)) dates.push(dateOf(start + i * DAY));
  }
  return dates;
}

const withDatesOf = (deliveries, dates) =>
  [...new Set([...deliveries.map(({ date }) => date), ...dates])].sort();

/** The places that planning or saving `schedule` may ask for, beyond those it holds. */
export function placesWanted(book, world, schedule) {
  const { type, slotId } = schedule;
  const slot = slotOf(world, slotId);
  if (!slot) return [];
  const own = scheduledFor(book, type);
  const booked = own.filter((delivery) => isBooked(delivery, world.now));
  const held = own.filter((delivery) => holdsPlace(delivery) && delivery.slotId === slotId);
  return withDatesOf(booked, chosenDates(schedule, slot, world.now))
    .filter((date) => !held.some((delivery) => delivery.date === date))
    .map((date) => ({ date, slotId }));
}

/**
 * Shares the credits out over a schedule's dates, in order, and changes nothing. Each step is
 * `{ date, qty }`, with any `delivery` that is already there, and a `reason` when `qty` is 0.
 *
 * - `reorder`: later deliveries give up their credits to earlier dates. Otherwise none shrinks.
 * - `cutoffAfter`: only dates whose cutoff is after this instant get more bowls.
 * - `until`: looks beyond the window, for the forecast.
 */
export function plan(book, world, schedule, { reorder, cutoffAfter = world.now, until }) {
  const { now } = world;
  const slot = slotOf(world, schedule.slotId);
  if (!slot) return [];
  const own = scheduledFor(book, schedule.type);
  const byDate = new Map(own.map((delivery) => [delivery.date, delivery]));
  const following = own.filter(
    (delivery) => isBooked(delivery, now) && !delivery.changedByHand && delivery.slotId === slot.id,
  );
  const calledOff = book.deliveries
    .filter((delivery) => delivery.scheduleId === schedule.id && isCalledOff(delivery))
    .map(({ date }) => date);
  const purse = sparePurse(book, schedule.type, now, reorder ? following : []);
  const firstBookable = firstOpenDate(slot, cutoffAfter);

  const lackOfCredits = () => (creditsIn(purse.pockets) ? 'pass-ends' : 'no-credits');

  function refill(delivery) {
    const kept = reorder ? 0 : delivery.qty;
    const wanted = delivery.cutoffAt > cutoffAfter ? schedule.qty - kept : 0;
    const qty = kept + creditsIn(purse.draw(delivery.date, wanted));
    return { date: delivery.date, qty, delivery, reason: qty ? null : lackOfCredits() };
  }

  function obstacleOn(date) {
    if (purse.spareOn(date) === 0) return lackOfCredits();
    return kitchenProblem(world, date, slot) ?? (date < firstBookable ? 'too-soon' : null);
  }

  function fill(date) {
    const reason = obstacleOn(date);
    return { date, qty: reason ? 0 : creditsIn(purse.draw(date, schedule.qty)), reason };
  }

  return withDatesOf(following, chosenDates(schedule, slot, now, until)).flatMap((date) => {
    const delivery = byDate.get(date);
    if (delivery) return following.includes(delivery) ? [refill(delivery)] : [];
    return isPausedOn(schedule, date) || calledOff.includes(date) ? [] : [fill(date)];
  });
}
