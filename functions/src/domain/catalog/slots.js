import * as v from 'valibot';
import { cutoffOf } from '../booking/places.js';
import { dateOf, datesFrom, daysBetween, instantOf, isSunday, timeOf } from '../calendar.js';
import { form, id, optional, requestId, text, typedNumber } from '../fields.js';
import { clockTime, DAWN } from '../wording.js';
import { revision } from './revisions.js';

const DAYS_AHEAD = 14;
const LATEST_END = '23:45';
// A slot's times are the same every day, so any date serves for working with them.
const ANY_DATE = '2027-01-04';

const slotId = id('Choose a time slot');
const time = (message) => v.pipe(v.string(message), v.isoTime(message));

export const slotFields = {
  label: text('the name', 20),
  start: time('Pick when it starts'),
  end: time('Pick when it ends'),
  capacity: typedNumber('the drops', { min: 1, max: 5000 }),
  cutoffHoursBefore: typedNumber('the hours', { min: 1, max: 48 }),
};

export const slotInput = v.pipe(
  form({ id: optional(slotId), ...slotFields, requestId, revision }),
  v.forward(
    v.partialCheck(
      [['start'], ['end']],
      ({ start, end }) => start < end,
      'A slot must end after it starts',
    ),
    ['end'],
  ),
);

export const slotChoiceInput = form({ slotId });
export const slotRetirementInput = form({ slotId, replacementId: optional(slotId) });

/** "9 pm the day before", "12:30 am the night before", "4 am the same day" */
export function slotCutoffInWords(slot) {
  const cutoff = cutoffOf(ANY_DATE, slot);
  const days = daysBetween(dateOf(cutoff), ANY_DATE);
  const cutoffTime = timeOf(cutoff);
  // Beside a 12:30 pm slot, "12:30 am the same day" is misread as midday.
  if (days === 0 && cutoffTime < DAWN) return `${clockTime(cutoffTime)} the night before`;
  const day = ['the same day', 'the day before'][days] ?? `${days} days before`;
  return `${clockTime(cutoffTime)} ${day}`;
}

/** The end that keeps a slot as long as it was, when it starts at `newStart`. */
export function endAfterMove({ start, end }, newStart) {
  const at = (clock) => instantOf(ANY_DATE, clock);
  if (end <= start) return end;
  return timeOf(Math.min(at(newStart) + at(end) - at(start), at(LATEST_END)));
}

/** `{ date, count, closed }` for each delivery day of the coming fortnight. */
export const comingLoadsOf = (slot, { slotLoads, closedDays }, today) =>
  datesFrom(today, DAYS_AHEAD)
    .filter((date) => !isSunday(date))
    .map((date) => ({
      date,
      count: slotLoads.find((load) => load.date === date && load.slotId === slot.id)?.count ?? 0,
      closed: closedDays.some((day) => day.date === date),
    }));

/** On how many days `replacement` would be over its capacity, with the drops of `slot` added. */
export function daysOverfilled(slot, replacement, loadsOf, now) {
  const [moving, staying] = [loadsOf(slot), loadsOf(replacement)];
  const canMove = (date) => now < Math.min(cutoffOf(date, slot), cutoffOf(date, replacement));
  return moving.filter(
    ({ date, count }, i) =>
      count > 0 && canMove(date) && count + staying[i].count > replacement.capacity,
  ).length;
}
