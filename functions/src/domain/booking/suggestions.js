// What the booking forms open with, so that most people only have to confirm.
import { BOWL_TYPES } from '../bowls.js';
import {
  dateOf,
  datesFrom,
  instantOf,
  isSunday,
  laterOf,
  mondayOf,
  weekdayOf,
} from '../calendar.js';
import { holdsPlace, livePasses, scheduleOf } from './book.js';
import { settingsOf } from './inputs.js';
import { firstOpenDate, placeProblem, slotOf } from './places.js';
import { WINDOW_DAYS } from './planner.js';
import { isSlotFull } from './scheduleChanges.js';

const USUAL_TIME = { salad: '13:00', fruit: '16:00' };

export const likelyType = (book, now) =>
  BOWL_TYPES.find((type) => livePasses(book, type, now).length) ?? BOWL_TYPES[0];

/** The id of a slot that `isFree`: `slotId` if it is, or else the one nearest to mealtime. */
function bestSlotId({ slots, now }, { type, slotId }, isFree) {
  const at = (time) => instantOf(dateOf(now), time);
  const distance = ({ id, start }) =>
    id === slotId ? -1 : Math.abs(at(start) - at(USUAL_TIME[type]));
  const ranked = slots.filter(({ active }) => active).sort((a, b) => distance(a) - distance(b));
  return (ranked.find(isFree) ?? ranked[0])?.id;
}

/** `addressId` while that address exists, or else the default one's, if there is any. */
export const usableAddressId = ({ addresses }, addressId) =>
  (addresses.find(({ id }) => id === addressId) ?? addresses.find(({ isDefault }) => isDefault))
    ?.id;

/** The running schedule's settings, or else a first schedule that recalls a stopped one. */
export function suggestedSchedule(book, world, type) {
  const last = scheduleOf(book, type);
  if (last?.active) return settingsOf(last);
  const settings = settingsOf({
    type,
    days: [],
    qty: 1,
    ...last,
    addressId: usableAddressId(world, last?.addressId),
    addressByDay: {},
    startDate: dateOf(world.now),
  });
  const hasRoom = (slot) => !isSlotFull(book, world, { ...settings, slotId: slot.id });
  return { ...settings, slotId: bestSlotId(world, settings, hasRoom) };
}

/** The first Monday-to-Saturday date whose cutoff for `slotId` has not passed. */
export function getEarliestStartDate(world, slotId) {
  const slot = slotOf(world, slotId);
  const date = slot ? firstOpenDate(slot, world.now) : dateOf(world.now);
  return laterOf(date, mondayOf(date));
}

/** Why no slot can be booked on `date`, as `placeProblem` says it, or null when one can. */
export function dateProblem(world, date) {
  const problems = world.slots
    .filter(({ active }) => active)
    .map((slot) => placeProblem(world, date, slot));
  if (problems.includes(null)) return null;
  return problems.find((problem) => problem !== 'too-late') ?? problems[0] ?? 'retired';
}

/** The coming Mondays to Saturdays, from the first whose cutoffs have not all passed. */
export const comingDates = (world) =>
  datesFrom(dateOf(world.now), WINDOW_DAYS).filter(
    (date) => !isSunday(date) && dateProblem(world, date) !== 'too-late',
  );

/** Whether anything can still be booked for a day up to `lastDate`. */
export function canBookBy(world, lastDate) {
  const coming = comingDates(world);
  return (
    lastDate > coming.at(-1) || coming.some((date) => date <= lastDate && !dateProblem(world, date))
  );
}

function firstEmptyDate(book, world, type) {
  const coming = comingDates(world);
  const free = coming.filter((date) => !dateProblem(world, date));
  const taken = book.deliveries.filter((one) => one.type === type && holdsPlace(one));
  return free.find((date) => !taken.some((one) => one.date === date)) ?? free[0] ?? coming[0];
}

/** Completes a `wish` for an extra, of which only `type` is needed. Its slot gives way if taken. */
export function suggestedExtra(book, world, wish) {
  const { type, date = firstEmptyDate(book, world, type) } = wish;
  const usual = suggestedSchedule(book, world, type);
  const isFree = (slot) => !placeProblem(world, date, slot);
  return {
    qty: 1,
    addressId: usual.addressByDay[weekdayOf(date)] ?? usual.addressId,
    riderNote: usual.riderNote,
    ...wish,
    date,
    slotId: bestSlotId(world, { type, slotId: wish.slotId ?? usual.slotId }, isFree),
  };
}
