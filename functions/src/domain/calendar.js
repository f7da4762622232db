// A date is 'YYYY-MM-DD' in India, a time is 'HH:mm' in India, an instant is epoch milliseconds.
import { addDays as addLocalDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDay } from 'date-fns/getDay';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DELIVERY_WEEKDAYS = [1, 2, 3, 4, 5, 6];

// India has no daylight saving, so a fixed offset is exact and Hermes needs no zone data.
const INDIA_OFFSET = 5.5 * HOUR;
const indiaIso = (instant) => new Date(instant + INDIA_OFFSET).toISOString();

export const dateOf = (instant) => indiaIso(instant).slice(0, 10);
export const timeOf = (instant) => indiaIso(instant).slice(11, 16);
export const instantOf = (date, time = '00:00') => Date.parse(`${date}T${time}:00Z`) - INDIA_OFFSET;
export const endOfDate = (date) => instantOf(date) + DAY - 1;

// This century only: sums on a year like 0000 or 9999 give dates that no longer sort as text.
export const isDate = (text) => /^20\d\d-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
export const addDays = (date, days) =>
  formatISO(addLocalDays(parseISO(date), days), { representation: 'date' });
export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));
export const datesFrom = (first, length) => Array.from({ length }, (_, i) => addDays(first, i));
export const laterOf = (a, b) => (a > b ? a : b);

/** 0 is Sunday, 6 is Saturday. */
export const weekdayOf = (date) => getDay(parseISO(date));
export const isSunday = (date) => weekdayOf(date) === 0;

/** On a Sunday, "this week" is the one that starts tomorrow. */
export const mondayOf = (date) => addDays(date, 1 - weekdayOf(date));
export const weekOf = (date) => datesFrom(mondayOf(date), DELIVERY_WEEKDAYS.length);
