// Carries the planner's steps out on a draft.
import { BOWL_NAMES } from '../bowls.js';
import { weekdayOf } from '../calendar.js';
import { clockTime, shortDate } from '../wording.js';
import { scheduledFor } from './book.js';
import { addDelivery, requireAddress, resize } from './delivery.js';
import { slotOf } from './places.js';
import { NOTICE, plan } from './planner.js';
import { bowlsInWords, datesInWords, unbookedInWords } from './planWords.js';

export const addressOn = (world, { addressId, addressByDay }, date) =>
  requireAddress(world, addressByDay[weekdayOf(date)] ?? addressId);

/** Gives `{ bookedDates, toppedUpDates, capped, unbooked }`. `options` are the planner's. */
export function bookPlan(draft, world, schedule, options = {}) {
  const { id: scheduleId, type, riderNote } = schedule;
  const slot = slotOf(world, schedule.slotId);
  const result = { bookedDates: [], toppedUpDates: [], capped: [], unbooked: [] };
  for (const { date, qty, delivery, reason } of plan(draft, world, schedule, options)) {
    if (reason) result.unbooked.push({ date, reason });
    else if (qty < schedule.qty) result.capped.push({ date, qty });

    if (delivery) {
      if (qty > delivery.qty) result.toppedUpDates.push(date);
      resize(delivery, qty, world.now, 'credits_moved');
    } else if (qty > 0) {
      const address = addressOn(world, schedule, date);
      addDelivery(draft, world, { type, date, qty, slot, address, riderNote, scheduleId });
      result.bookedDates.push(date);
    }
  }
  schedule.unbooked = result.unbooked;
  return result;
}

const lacksPlace = ({ reason }) => reason === 'full' || reason === 'closed';
const lacksCredits = ({ reason }) => reason === 'no-credits' || reason === 'pass-ends';

function tellOfGaps(draft, { type }, known, unbooked) {
  // Running out of credits is news once, not again for each date that enters the window.
  const isNews = (gap) =>
    !known.some((told) => (lacksCredits(told) ? lacksCredits(gap) : told.date === gap.date));
  const gaps = unbooked.filter(isNews);
  if (!gaps.length) return;
  draft.messages.push({
    key: `unbooked_${type}_${gaps[0].date}_${gaps[0].reason}`,
    kind: 'delivery',
    title: `No ${BOWL_NAMES[type].one} booked for ${datesInWords(gaps)}`,
    body: unbookedInWords(gaps).join(' '),
    link: `schedule?type=${type}`,
  });
}

function tellOfFreedPlace(draft, { id, type, date, qty, slot }) {
  draft.messages.push({
    key: `place-freed_${id}`,
    kind: 'delivery',
    title: `A place freed up on ${shortDate(date)}`,
    body: `We booked ${bowlsInWords(qty, type)} for ${clockTime(slot.start)}. Skip it if your plans have changed.`,
    link: `orders/${id}`,
  });
}

/** Books for a customer who isn't looking: with time to skip, and with word of any surprise. */
export function bookPlanUnwatched(draft, world, schedule) {
  const known = schedule.unbooked;
  const hadNoPlace = ({ date }) => known.find((gap) => gap.date === date && lacksPlace(gap));
  const result = bookPlan(draft, world, schedule, { cutoffAfter: world.now + NOTICE });
  schedule.unbooked = result.unbooked.map((gap) => hadNoPlace(gap) ?? gap);
  tellOfGaps(draft, schedule, known, result.unbooked);
  scheduledFor(draft, schedule.type)
    .filter((delivery) => result.bookedDates.includes(delivery.date) && hadNoPlace(delivery))
    .forEach((delivery) => tellOfFreedPlace(draft, delivery));
  return result;
}
