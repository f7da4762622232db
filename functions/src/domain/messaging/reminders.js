// The messages that come with the time of day, and not with any change.
import { isLive, lastDateOf, livePasses } from '../booking/book.js';
import { forecastOf } from '../booking/forecast.js';
import { bowlsInWords } from '../booking/planWords.js';
import { BOWL_NAMES, BOWL_TYPES, dishNameOf } from '../bowls.js';
import { dateOf, daysBetween, weekdayOf } from '../calendar.js';
import { clashOf } from '../menu/clashes.js';
import { aboutDelivery } from './inbox.js';
import { renewalPrompt } from '../booking/prompts.js';
import { counted, shortDate, timeOnWeekday, timeRange, weekdayName } from '../wording.js';

export const REMINDER_TIME = '19:00';

/** How many days before a pass ends its owner is warned, nearest first. */
export const LAPSE_WARNINGS = [2, 7];

// Never "tomorrow", which would mislead whoever reads it the next morning.
const dayOf = (date) => weekdayName(weekdayOf(date));

export function cutoffReminder(delivery, customer) {
  const { id, type, date, qty, slot, address, dish, cutoffAt } = delivery;
  const clash = clashOf(dish, customer);
  const facts = clash
    ? `${dish.name}: ${clash}`
    : `${bowlsInWords(qty, type)} to ${address.label}, ${timeRange(slot)}`;
  return {
    ...aboutDelivery(delivery),
    key: `reminder_${id}_${cutoffAt}`,
    title: clash
      ? `${dayOf(date)}'s ${BOWL_NAMES[type].one} may not suit you`
      : `${dishNameOf(delivery)} on ${dayOf(date)}`,
    body: `${facts}. Free to skip until ${timeOnWeekday(cutoffAt)}.`,
    staleAt: cutoffAt,
  };
}

function lapseWarning(book, world, pass) {
  const lastDate = lastDateOf(pass);
  const daysLeft = daysBetween(dateOf(world.now), lastDate);
  // Not only on the very day: a skip five days before the end can be what strands a meal.
  const warning = LAPSE_WARNINGS.find((days) => daysLeft <= days);
  const lapsing = warning && forecastOf(book, world, pass.type, pass.id).lapsing;
  if (!lapsing) return null;
  return {
    key: `lapsing_${pass.id}_${lastDate}_${warning}`,
    title: `${counted(lapsing, 'meal')} will lapse on ${shortDate(lastDate)}`,
    body: `${pass.name} ends that night. Add a day, or share a bowl with a colleague.`,
    link: `passes/${pass.id}`,
  };
}

function renewalWarning(book, type, now) {
  const { title, message, pass } = renewalPrompt(book, type, now) ?? {};
  if (!pass || !isLive(pass, now)) return null;
  return { key: `low_${pass.id}`, title, body: message, link: `passes/${pass.id}` };
}

/** What is true of a book today. Each keeps its key from day to day, so it is told once. */
export const creditWarnings = (book, world) =>
  BOWL_TYPES.flatMap((type) => [
    ...livePasses(book, type, world.now).map((pass) => lapseWarning(book, world, pass)),
    renewalWarning(book, type, world.now),
  ])
    .filter(Boolean)
    .map((message) => ({ ...message, userId: book.userId, kind: 'account' }));
