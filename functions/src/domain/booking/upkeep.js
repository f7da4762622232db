// Changes to a whole book that its customer isn't watching.
import { dateOf, daysBetween } from '../calendar.js';
import { IN_KITCHEN, isOpen } from '../statuses.js';
import { timeRange } from '../wording.js';
import { pauseOf } from './book.js';
import { bookPlanUnwatched } from './bookPlan.js';
import { cancel, slotFields } from './delivery.js';
import { operation } from './operation.js';
import { cancelAndRepay } from './ourFault.js';
import { cutoffOf, withPlaces } from './places.js';
import { turnOff } from './scheduleChanges.js';

const IDLE_DAYS = 14;

function turnOffIdle(draft, schedule) {
  const { type, busyUntil } = turnOff(schedule);
  draft.messages.push({
    key: `schedule-off_${type}_${busyUntil}`,
    kind: 'account',
    title: `Your ${type} schedule is off`,
    body: 'It had no credits for two weeks. Your days are saved for when you come back.',
    link: `schedule?type=${type}`,
  });
}

/** The morning's work: idle schedules turn off, and the others book what their window now holds. */
export const dailyRun = operation((draft, world) => {
  const today = dateOf(world.now);
  const taken = [];
  for (const schedule of draft.schedules.filter(({ active }) => active)) {
    if (schedule.busyUntil < today && daysBetween(schedule.busyUntil, today) > IDLE_DAYS) {
      turnOffIdle(draft, schedule);
      continue;
    }
    schedule.pause = pauseOf(schedule, today);
    const { bookedDates } = bookPlanUnwatched(draft, withPlaces(world, taken), schedule);
    taken.push(...bookedDates.map((date) => ({ date, slotId: schedule.slotId, count: 1 })));
  }
  return { booked: taken.length };
});

/**
 * Moves schedules and open deliveries from a retired slot to the slot `replacement`. Nobody is
 * evicted, so its capacity is not asked. A delivery stays where the replacement's cutoff has passed.
 */
export const moveOffSlot = operation((draft, { now }, { slotId, replacement }) => {
  const schedules = draft.schedules.filter((schedule) => schedule.slotId === slotId);
  schedules.forEach((schedule) => Object.assign(schedule, { slotId: replacement.id }));
  const open = draft.deliveries.filter((one) => one.slotId === slotId && isOpen(one, now));
  const moved = open.filter(({ date }) => now < cutoffOf(date, replacement));
  moved.forEach((delivery) => Object.assign(delivery, slotFields(delivery.date, replacement)));
  if (moved.length || schedules.some(({ active }) => active)) {
    draft.messages.push({
      key: `slot-retired_${slotId}_${dateOf(now)}`,
      kind: 'delivery',
      title: `Your bowls now come ${timeRange(replacement)}`,
      body: 'The kitchen no longer offers your old time slot. You can pick another at any time.',
      link: 'orders',
    });
  }
  return { moved: moved.length, kept: open.length - moved.length };
});

/**
 * For a deletion request. As with a skip, credits go back to their passes only before the cutoff.
 * A delivery still scheduled after its date is the kitchen's fault, as it is when its pass expires.
 */
export const closeBook = operation((draft, { now }, { statuses = IN_KITCHEN } = {}) => {
  draft.schedules.forEach(turnOff);
  const cancelled = draft.deliveries.filter(({ status }) => statuses.includes(status));
  for (const delivery of cancelled) {
    const wasNeverSent = delivery.status === 'scheduled' && delivery.date < dateOf(now);
    if (wasNeverSent) cancelAndRepay(draft, now, delivery, { reason: 'never_sent' });
    else cancel(delivery, now, isOpen(delivery, now) ? 'account_closed' : 'account_closed_late');
  }
  return { cancelledIds: cancelled.map(({ id }) => id) };
});
