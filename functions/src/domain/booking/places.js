// A place is one drop in one slot on one date.
import { dateOf, DAY, HOUR, instantOf, isSunday } from '../calendar.js';
import { closureOn } from '../catalog/closedDays.js';
import { Refusal } from '../refusal.js';
import { shortDate, timeRange } from '../wording.js';
import { holdsPlace } from './book.js';

export const placeId = ({ date, slotId }) => `${date}_${slotId}`;

export const slotOf = ({ slots }, slotId) => slots.find((slot) => slot.id === slotId) ?? null;

export const cutoffOf = (date, slot) => instantOf(date, slot.start) - slot.cutoffHoursBefore * HOUR;

/** The first date whose cutoff for `slot` is after `instant`. */
export function firstOpenDate(slot, instant) {
  const earliestStart = instant + slot.cutoffHoursBefore * HOUR;
  const date = dateOf(earliestStart);
  return cutoffOf(date, slot) > instant ? date : dateOf(earliestStart + DAY);
}

function isFull({ slotLoads = [] }, date, slot) {
  const load = slotLoads.find((one) => one.date === date && one.slotId === slot.id);
  return (load?.count ?? 0) >= slot.capacity;
}

/** What the kitchen has against a place: 'retired', 'closed', 'full' or null. */
export function kitchenProblem(world, date, slot) {
  if (!slot.active) return 'retired';
  if (closureOn(world, date)) return 'closed';
  return isFull(world, date, slot) ? 'full' : null;
}

/** Why a place can't be booked now: 'sunday', 'too-late', a kitchen problem, or null. */
export function placeProblem(world, date, slot) {
  if (isSunday(date)) return 'sunday';
  return world.now >= cutoffOf(date, slot) ? 'too-late' : kitchenProblem(world, date, slot);
}

export function requireSlot(world, slotId) {
  const slot = slotOf(world, slotId);
  if (slot?.active) return slot;
  throw new Refusal('not-found', "That time slot isn't offered. Pick another.", {
    field: 'slotId',
  });
}

/** Gives the slot, or refuses with the reason. A fault of the date is shown beside `dateField`. */
export function requirePlace(world, date, slotId, dateField = 'date') {
  const slot = requireSlot(world, slotId);
  const problem = placeProblem(world, date, slot);
  if (!problem) return slot;
  const [day, times] = [shortDate(date), timeRange(slot)];
  const [field, message] = {
    sunday: [dateField, "We don't deliver on Sundays. Pick Monday to Saturday."],
    closed: [dateField, `The kitchen is closed on ${day} (${closureOn(world, date)?.reason}).`],
    'too-late': [dateField, `Too late to book ${times} on ${day}: its cutoff has passed.`],
    full: ['slotId', `Full: ${times} has no place left on ${day}.`],
  }[problem];
  throw new Refusal(problem, message, { field });
}

/** Sums `[{ date, slotId, count, saladBowls?, fruitBowls? }]` by place, omitting all-zero totals. */
export function tally(loads) {
  const totals = new Map();
  for (const { date, slotId, count, saladBowls = 0, fruitBowls = 0 } of loads) {
    const id = placeId({ date, slotId });
    const total = totals.get(id) ?? { id, date, slotId, count: 0, saladBowls: 0, fruitBowls: 0 };
    total.count += count;
    total.saladBowls += saladBowls;
    total.fruitBowls += fruitBowls;
    totals.set(id, total);
  }
  return [...totals.values()].filter(
    (total) => total.count || total.saladBowls || total.fruitBowls,
  );
}

/** The change in each place's drop `count` and bowl totals between two states of the same deliveries. */
export function placesMoved(before, after) {
  const toLoads = (deliveries, sign) =>
    deliveries.filter(holdsPlace).map(({ date, slotId, type, qty }) => ({
      date,
      slotId,
      count: sign,
      [`${type}Bowls`]: sign * qty,
    }));
  return tally([...toLoads(before, -1), ...toLoads(after, 1)]);
}

export const withPlaces = ({ slotLoads = [], ...world }, places) => ({
  ...world,
  slotLoads: tally([...slotLoads, ...places]),
});
