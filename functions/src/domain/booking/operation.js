import { dateOf, laterOf } from '../calendar.js';
import { holdsPlace, isBooked, lastDateOf, livePasses, scheduledFor } from './book.js';
import { settleCredits } from './ledger.js';
import { placesMoved } from './places.js';

const copies = (records) => records.map((record) => ({ ...record }));

function previewIds({ passes, deliveries }) {
  let count = passes.length + deliveries.length;
  return () => `new-${(count += 1)}`;
}

function followCredits(draft, schedule, now) {
  const { type } = schedule;
  const today = dateOf(now);
  const withCredits = livePasses(draft, type, now).filter((pass) => pass.creditsLeft > 0);
  const next = scheduledFor(draft, type).find((delivery) => isBooked(delivery, now));
  schedule.passId = withCredits[0]?.id ?? next?.passId ?? null;
  schedule.busyUntil = draft.deliveries
    .filter((delivery) => delivery.type === type && holdsPlace(delivery))
    .map(({ date }) => date)
    .concat(withCredits.map(lastDateOf))
    .reduce(laterOf, schedule.busyUntil < today ? schedule.busyUntil : today);
}

/**
 * Makes a pure `(book, world, input) => { book, entries, places, messages, report }` out of `edit`,
 * which says what happens to a draft of the book and gives the report. It never moves a booked
 * credit or a place itself: both are worked out here, from what it did to the deliveries.
 */
export const operation = (edit) => (book, world, input) => {
  const next = {
    userId: book.userId,
    passes: copies(book.passes),
    schedules: copies(book.schedules),
    deliveries: copies(book.deliveries),
  };
  const draft = { ...next, entries: [], messages: [], newId: world.newId ?? previewIds(book) };
  const report = edit(draft, world, input);
  settleCredits(draft, world.now);
  draft.schedules.forEach((schedule) => followCredits(draft, schedule, world.now));
  const places = placesMoved(book.deliveries, next.deliveries);
  return { book: next, entries: draft.entries, places, messages: draft.messages, report };
};
