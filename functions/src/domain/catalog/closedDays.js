import { sumOf } from '../booking/book.js';
import { addDays, isSunday } from '../calendar.js';
import { date, form, text } from '../fields.js';
import { Refusal } from '../refusal.js';
import { IN_KITCHEN } from '../statuses.js';
import { shortDate } from '../wording.js';

export const closeDayInput = form({ date: date('Pick a day'), reason: text('a reason', 60) });

export const reopenDayInput = form({ date: date('Pick a day') });

export const closureOn = ({ closedDays = [] }, date) => closedDays.find((day) => day.date === date);

/** Says why `date` has no deliveries, or returns null if the kitchen is open on it. */
export function getClosedMessage(date, closedDays) {
  const closure = closureOn({ closedDays }, date);
  if (closure) return `The kitchen is closed (${closure.reason}).`;
  return isSunday(date) ? "We don't deliver on Sundays." : null;
}

/** The kitchen can plan or close any delivery day from today up to this one. */
export const lastDayToPlan = (today) => addDays(today, 366);

export function requireComingDay(day, today, field = 'date') {
  const message =
    (isSunday(day) && 'There are no deliveries on Sundays.') ||
    (day < today && `${shortDate(day)} has passed.`) ||
    (day > lastDayToPlan(today) && 'Pick a day within the coming year.');
  if (message) throw new Refusal('bad-input', message, { field });
}

/** What closing does to a day's `deliveries`. Those `sent` have left the kitchen, and are spared. */
export function effectOfClosing(deliveries) {
  const refunded = deliveries.filter(({ status }) => IN_KITCHEN.includes(status));
  return {
    deliveries: refunded.length,
    customers: new Set(refunded.map(({ userId }) => userId)).size,
    credits: sumOf(refunded, ({ qty, madeGoodAt }) => (madeGoodAt ? 0 : qty)),
    sent: deliveries.filter(({ status }) => status === 'out_for_delivery').length,
  };
}
