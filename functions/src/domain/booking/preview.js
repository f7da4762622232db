// The app's questions about what would happen, answered by the operations that the server runs.
import { BOWL_TYPES } from '../bowls.js';
import { datesFrom, DELIVERY_WEEKDAYS } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { listed, weekdayName, weekdayShort } from '../wording.js';
import { holdsPlace, scheduledFor, scheduleOf, sumOf } from './book.js';
import { forecastOf, yetToBook } from './forecast.js';
import { MAX_QTY, settingsOf } from './inputs.js';
import { grantPass } from './passChanges.js';
import { firstOpenDate, placeProblem, withPlaces } from './places.js';
import { saveSchedule } from './scheduleChanges.js';

/** Gives the `{ book, world, report }` that an operation would leave, or `{ refusal }`. */
export function preview(operation, book, world, input) {
  try {
    const outcome = operation(book, world, input);
    return { book: outcome.book, world: withPlaces(world, outcome.places), report: outcome.report };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.details };
    throw error;
  }
}

const lapsingIn = ({ book, world }) =>
  sumOf(BOWL_TYPES, (type) => forecastOf(book, world, type).lapsing);

/** How many more meals would lapse after an operation, such as a skip or a pause. */
export function lapseCausedBy(operation, book, world, input) {
  const after = preview(operation, book, world, input);
  return after.refusal ? 0 : Math.max(0, lapsingIn(after) - lapsingIn({ book, world }));
}

/** Every way to add weekdays or bowls, from the fewest bowls a week to the most. */
function biggerSchedules(settings) {
  const additions = DELIVERY_WEEKDAYS.filter((day) => !settings.days.includes(day)).reduce(
    (sets, day) => [...sets, ...sets.map((set) => [...set, day])],
    [[]],
  );
  const quantities = Array.from({ length: MAX_QTY - settings.qty + 1 }, (_, i) => settings.qty + i);
  return quantities
    .flatMap((qty) =>
      additions.map((added) => ({ ...settings, qty, days: [...settings.days, ...added].sort() })),
    )
    .sort((a, b) => a.qty * a.days.length - b.qty * b.days.length || a.qty - b.qty)
    .slice(1);
}

function fixInWords(settings, { days, qty }) {
  const added = days.filter((day) => !settings.days.includes(day));
  if (!added.length) return `Get ${qty} bowls each time`;
  const add = `Add ${listed(added.map(added.length > 1 ? weekdayShort : weekdayName))}`;
  return qty > settings.qty ? `${add}, with ${qty} bowls each time` : add;
}

/**
 * The least change to a running schedule that saves the most meals from lapsing, or null:
 * `{ label, settings, lapsing }`, with `settings` ready for `saveSchedule`.
 */
export function smallestFix(book, world, type) {
  const schedule = scheduleOf(book, type);
  const { lapsing: asItIs } = forecastOf(book, world, type);
  if (!schedule?.active || asItIs === 0) return null;

  function lapsingWith(settings) {
    const after = preview(saveSchedule, book, world, settings);
    return after.refusal ? asItIs : forecastOf(after.book, after.world, type).lapsing;
  }

  const candidates = biggerSchedules(settingsOf(schedule));
  const lapsing = candidates.length ? lapsingWith(candidates.at(-1)) : asItIs;
  if (lapsing >= asItIs) return null;
  const settings = candidates.find((candidate) => lapsingWith(candidate) === lapsing);
  return { label: fixInWords(schedule, settings), settings, lapsing };
}

/** What paying for `product` now would book: the report of `grantPass`, and the `forecast`. */
export function previewPurchase(book, world, product) {
  const input = { passId: 'new-pass', paymentId: null, product, watched: true };
  const after = preview(grantPass, book, world, input);
  if (after.refusal) return after;
  return { ...after.report, forecast: forecastOf(after.book, after.world, product.type) };
}

/** Whether any slot has a free place in the seven days from its first open date. */
export const hasFreePlaceThisWeek = (world) =>
  world.slots.some((slot) =>
    datesFrom(firstOpenDate(slot, world.now), 7).some((date) => !placeProblem(world, date, slot)),
  );

/** Whether the schedule of `type` brings bowls on `date`, booked already or still to be. */
export const scheduleDeliversOn = (book, world, type, date) =>
  [...scheduledFor(book, type).filter(holdsPlace), ...yetToBook(book, world, type, date)].some(
    (bowls) => bowls.date === date,
  );
