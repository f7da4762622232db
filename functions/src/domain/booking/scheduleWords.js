// A schedule, and what a pause or a stop would do to it, said before the customer decides.
import { isUnfinished } from '../statuses.js';
import { counted, listed, shortDate, weekdayShort } from '../wording.js';
import { isPausedOn, scheduledFor, sumOf } from './book.js';
import { planWarnings } from './planWords.js';

/** "Mon, Wed, Fri", "5 days a week", "Paused" */
export function rhythmInWords(schedule, today) {
  if (!schedule?.active) return 'No schedule';
  if (isPausedOn(schedule, today)) return 'Paused';
  const { days } = schedule;
  return days.length > 3 ? `${days.length} days a week` : days.map(weekdayShort).join(', ');
}

/** "Office, but Home on Wed and Sat", or null when every day has the same address. */
export function describeAddresses(addresses, { days, addressId, addressByDay }) {
  const exceptions = addresses.flatMap(({ id, label }) => {
    const addressDays = days.filter((day) => addressByDay[day] === id);
    return addressDays.length ? [`${label} on ${listed(addressDays.map(weekdayShort))}`] : [];
  });
  const mainAddress = addresses.find(({ id }) => id === addressId);
  return exceptions.length ? `${mainAddress.label}, but ${exceptions.join(', ')}` : null;
}

/** "Mon 11 Jan to Fri 15 Jan" */
export const spanInWords = ({ from, to }) => [...new Set([from, to])].map(shortDate).join(' to ');

/** What the `cancelledDates` of a previewed report would give back to `book`. */
export function returnInWords(book, type, { cancelledDates }) {
  const lost = scheduledFor(book, type).filter(({ date }) => cancelledDates.includes(date));
  if (!lost.length) return 'No booked delivery is cancelled';
  const credits = sumOf(lost, ({ qty }) => qty);
  return `Cancels ${counted(lost.length, 'delivery', 'deliveries')} and returns ${counted(credits, 'credit')}`;
}

/** Names what a pause of the `type` schedule does not stop, or returns null if there is nothing. */
export function getPauseScopeWarning({ schedules, deliveries }, type) {
  const unaffected = schedules
    .filter((schedule) => schedule.active && schedule.type !== type)
    .map((schedule) => `your ${schedule.type} schedule`);
  if (deliveries.some((delivery) => delivery.isExtra && isUnfinished(delivery))) {
    unaffected.push('your extras');
  }
  return unaffected.length ? `This won't pause ${unaffected.join(' or ')}.` : null;
}

/** What else a previewed pause would do: the days it can't reach, and those it books instead. */
export const pauseNotesInWords = ({ kept, bookedDates }) =>
  [
    ...planWarnings({ kept, capped: [], unbooked: [] }),
    bookedDates.length ? `We'll book ${listed(bookedDates.map(shortDate))}.` : null,
    'Your schedule carries on by itself afterwards.',
  ]
    .filter(Boolean)
    .join(' ');
