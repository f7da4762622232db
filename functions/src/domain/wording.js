// Dates, times and money as a person says them, for screens, messages and PDFs alike.
import { dateOf, DAY, daysBetween, mondayOf, timeOf, weekdayOf } from './calendar.js';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const NEAR_WEEKS = { '-7': 'Last week', 0: 'This week', 7: 'Next week' };
export const DAWN = '04:00';
const DUSK = '19:00';

const monthName = (date) => MONTHS[Number(date.slice(5, 7)) - 1];
const nearDay = (date, today) => NEAR_DAYS[daysBetween(today, date)];

/** "Monday" */
export const weekdayName = (weekday) => WEEKDAYS[weekday];
/** "Mon" */
export const weekdayShort = (weekday) => WEEKDAYS[weekday].slice(0, 3);
/** "Fri 8" */
export const weekdayAndDay = (date) => `${weekdayShort(weekdayOf(date))} ${Number(date.slice(8))}`;
/** "8 Jan" */
export const dayAndMonth = (date) => `${Number(date.slice(8))} ${monthName(date).slice(0, 3)}`;
/** "Fri 8 Jan" */
export const shortDate = (date) => `${weekdayShort(weekdayOf(date))} ${dayAndMonth(date)}`;
/** "8 Jan 2027" */
export const fullDate = (date) => `${dayAndMonth(date)} ${date.slice(0, 4)}`;
/** "January 2027" */
export const monthAndYear = (date) => `${monthName(date)} ${date.slice(0, 4)}`;
/** "Tomorrow", or "Mon 11 Jan" */
export const relativeDate = (date, today) => nearDay(date, today) ?? shortDate(date);
/** "Tomorrow, Fri 8 Jan", or "Mon 11 Jan" */
export const namedDate = (date, today, separator = ', ') =>
  [nearDay(date, today), shortDate(date)].filter(Boolean).join(separator);

/** The week that `date` is in: "Last week", or "Week of 21 Dec" */
export function weekInWords(date, today) {
  const monday = mondayOf(date);
  return NEAR_WEEKS[daysBetween(mondayOf(today), monday)] ?? `Week of ${dayAndMonth(monday)}`;
}

function clockFace(time) {
  const [hours, minutes] = time.split(':');
  const digits = `${Number(hours) % 12 || 12}${minutes === '00' ? '' : `:${minutes}`}`;
  return { digits, half: Number(hours) < 12 ? 'am' : 'pm' };
}

/** "12:30 pm", "9 am" */
export function clockTime(time) {
  const { digits, half } = clockFace(time);
  return `${digits} ${half}`;
}

/** "12:30 – 1:30 pm", "11:30 am – 12:30 pm" */
export function timeRange({ start, end }) {
  const from = clockFace(start);
  return `${from.half === clockFace(end).half ? from.digits : clockTime(start)} – ${clockTime(end)}`;
}

/** "Today, 11:32 am", "Mon 4 Jan, 6 am" */
export const moment = (instant, now) =>
  `${relativeDate(dateOf(instant), dateOf(now))}, ${clockTime(timeOf(instant))}`;

/** "12:30 am tonight", "9 pm tomorrow", "4 am on Mon 11 Jan". The small hours count as tonight. */
export function deadline(instant, now) {
  const time = timeOf(instant);
  const days = daysBetween(dateOf(now), dateOf(instant));
  const comingSmallHours = time < DAWN && days === (timeOf(now) < DAWN ? 0 : 1);
  if (comingSmallHours || (days === 0 && time >= DUSK)) return `${clockTime(time)} tonight`;
  const near = NEAR_DAYS[days]?.toLowerCase();
  return `${clockTime(time)} ${near ?? `on ${shortDate(dateOf(instant))}`}`;
}

/** "9 pm on Monday", or "12:30 am on Mon night", since "12:30 am on Tuesday" is read as lunchtime. */
export function timeOnWeekday(instant) {
  const day =
    timeOf(instant) < DAWN
      ? `${weekdayShort(weekdayOf(dateOf(instant - DAY)))} night`
      : weekdayName(weekdayOf(dateOf(instant)));
  return `${clockTime(timeOf(instant))} on ${day}`;
}

/** A deadline beside its delivery's date, where the small hours must not be taken for midday. */
export function cutoffInWords(instant, now) {
  const words = deadline(instant, now);
  const isClear = instant <= now || timeOf(instant) >= DAWN || words.endsWith('tonight');
  return isClear ? words : timeOnWeekday(instant);
}

/** "₹1,23,450", "₹2,699.10" */
export function rupees(paise) {
  const digits = paise % 100 === 0 ? 0 : 2;
  const amount = (Math.abs(paise) / 100).toLocaleString('en-IN', { minimumFractionDigits: digits });
  return `${paise < 0 ? '−' : ''}₹${amount}`;
}

/** "1 credit", "6 deliveries" */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "Mon, Wed and Fri" */
export const listed = (words) =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

export const firstNameOf = (name) => name.split(' ')[0];
