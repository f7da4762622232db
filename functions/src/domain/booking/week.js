import { holdsPlace, isPausedOn } from './book.js';
import { dateProblem } from './suggestions.js';
import { addDays, dateOf, weekdayOf, weekOf } from '../calendar.js';
import { closureOn } from '../catalog/closedDays.js';
import { inArrivalOrder } from '../fulfilment/orders.js';

function dayOf(book, world, date) {
  const own = inArrivalOrder(book.deliveries.filter((delivery) => delivery.date === date));
  const bowls = own.filter(holdsPlace);
  if (bowls.length) return { kind: 'bowls', deliveries: bowls };
  if (closureOn(world, date)) return { kind: 'closed' };

  const skipped = own.filter(({ status }) => status === 'skipped');
  if (skipped.length) return { kind: 'skipped', deliveries: skipped };

  const paused = book.schedules.find(
    (schedule) => isPausedOn(schedule, date) && schedule.days.includes(weekdayOf(date)),
  );
  if (paused) return { kind: 'paused', type: paused.type };
  return { kind: dateProblem(world, date) ? 'gone' : 'free' };
}

/**
 * Monday to Saturday as `{ date, kind }`: 'bowls' or 'skipped' with their `deliveries`, 'paused'
 * with the schedule's `type`, 'closed', 'free' while an extra can be booked, and then 'gone'.
 * Returns the next week when every day of the current one is 'gone'.
 */
export function getHomeWeek(book, world) {
  const getDays = (dateInWeek) =>
    weekOf(dateInWeek).map((date) => ({ date, ...dayOf(book, world, date) }));
  const today = dateOf(world.now);
  const days = getDays(today);
  return days.every(({ kind }) => kind === 'gone') ? getDays(addDays(today, 7)) : days;
}
