import {
  heldFrom,
  isBooked,
  lastDateOf,
  livePasses,
  scheduledFor,
  sumOf,
} from '../booking/book.js';
import { bowlsInWords } from '../booking/planWords.js';
import { dateProblem } from '../booking/suggestions.js';
import { BOWL_TYPES } from '../bowls.js';
import { closureOn } from '../catalog/closedDays.js';
import { isUnfinished } from '../statuses.js';

/** A date's closure or its dishes, salad first, and the customer's deliveries on it. */
export function menuOn(date, { menuDays, items, closedDays, deliveries }) {
  const onDate = (record) => record.date === date;
  const closed = closedDays.find(onDate) ?? null;
  const itemIds = closed ? [] : (menuDays.find(onDate)?.itemIds ?? []);
  const dishes = BOWL_TYPES.flatMap((type) =>
    items.filter((item) => item.type === type && itemIds.includes(item.id)),
  );
  return { date, closed, dishes, deliveries: deliveries.filter(onDate) };
}

/** "2 salads booked" or "1 salad delivered", for each type that has either among `deliveries`. */
export const bookingMarks = (deliveries) =>
  BOWL_TYPES.flatMap((type) => {
    const bowls = (counts) =>
      sumOf(deliveries, (one) => (one.type === type && counts(one) ? one.qty : 0));
    const [booked, delivered] = [
      bowls(isUnfinished),
      bowls(({ status }) => status === 'delivered'),
    ];
    const label = `${bowlsInWords(booked || delivered, type)} ${booked ? 'booked' : 'delivered'}`;
    return booked || delivered ? [{ type, label }] : [];
  });

/** The dates from `today` on when the kitchen is open and makes `item`. */
export const servingDatesOf = (item, { menuDays, closedDays }, today) =>
  menuDays
    .filter(({ date, itemIds }) => date >= today && itemIds.includes(item.id))
    .map(({ date }) => date)
    .filter((date) => !closureOn({ closedDays }, date));

/** The `wanted` date if it is among `dates` and can still be booked, else the next that can, or null. */
export function dateToBook(dates, world, wanted) {
  const open = dates.filter((date) => !dateProblem(world, date));
  return open.includes(wanted) ? wanted : (open[0] ?? null);
}

/** Whether a pass good on `date` has a credit that is free, or that the schedule could give up. */
export function hasUsablePass(book, { type, date }, now) {
  const scheduled = scheduledFor(book, type).filter((delivery) => isBooked(delivery, now));
  return livePasses(book, type, now).some(
    (pass) => lastDateOf(pass) >= date && pass.creditsLeft + heldFrom(pass.id, scheduled) > 0,
  );
}

/** Each dish that is planned from `today` on, once, in the order of its first day. */
export function dishesToCome(menuDays, items, today) {
  const ids = menuDays.filter(({ date }) => date >= today).flatMap(({ itemIds }) => itemIds);
  return [...new Set(ids)].flatMap((id) => items.find((item) => item.id === id) ?? []);
}

export const factsAbout = ({ fruitNames }, facts) =>
  [...new Set(fruitNames.map((name) => name.toLowerCase()))].flatMap((fruit) =>
    facts.filter(({ name }) => name.toLowerCase() === fruit),
  );
