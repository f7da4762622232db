import { dateOf, daysBetween, DELIVERY_WEEKDAYS, weekdayOf } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { isOpen, isUnfinished } from '../statuses.js';
import { counted, shortDate, timeRange } from '../wording.js';
import {
  creditsIn,
  isBooked,
  isPausedOn,
  livePasses,
  scheduledFor,
  scheduleOf,
  sumOf,
} from './book.js';
import { addressOn, bookPlan } from './bookPlan.js';
import { addressFields, cancel, requireAddress, slotFields } from './delivery.js';
import { settingsOf } from './inputs.js';
import { operation } from './operation.js';
import { kitchenProblem, placeProblem, requireSlot, slotOf } from './places.js';
import { chosenDates, placesWanted } from './planner.js';
import { creditsAre, keptInWords, planWarnings } from './planWords.js';
import { sparePurse } from './purse.js';

const FURTHEST_START_DAYS = 365;

const bookedFor = (draft, type, now) =>
  scheduledFor(draft, type).filter((delivery) => isBooked(delivery, now));

/** The deliveries that are still to come, whatever the customer does now. */
const pastCutoff = (draft, type, now) =>
  scheduledFor(draft, type)
    .filter((one) => isUnfinished(one) && !isOpen(one, now) && one.date >= dateOf(now))
    .map(({ date }) => ({ date, reason: 'past-cutoff' }));

/**
 * Whether every date that these settings choose is full, or every date at all while they choose
 * none. A place the schedule holds is not.
 */
export function isSlotFull(book, world, { days, ...others }) {
  const settings = { ...others, days: days.length ? days : DELIVERY_WEEKDAYS };
  const slot = slotOf(world, settings.slotId);
  const wanted = placesWanted(book, world, settings).map(({ date }) => date);
  const problems = chosenDates(settings, slot, world.now).map(
    (date) => wanted.includes(date) && kitchenProblem(world, date, slot),
  );
  return problems.includes('full') && problems.every(Boolean);
}

/** What the schedule of `type` has booked, and the credits that leaves. */
export function standingOf(book, now, type) {
  const upcoming = bookedFor(book, type, now).map(({ date, qty }) => ({ date, qty }));
  const creditsLeft = creditsIn(sparePurse(book, type, now).pockets);
  const message = `${counted(upcoming.length, 'delivery', 'deliveries')} now, ${counted(creditsLeft, 'credit')} left`;
  return { upcoming, creditsLeft, message };
}

/** Plans again after an edit, and reports on the schedule as it now stands. */
function replan(draft, world, schedule, { bookedBefore, kept = [] }) {
  const result = { ...bookPlan(draft, world, schedule, { reorder: true }), kept };
  return {
    ...result,
    ...standingOf(draft, world.now, schedule.type),
    cancelledDates: bookedBefore.filter((one) => !isBooked(one, world.now)).map(({ date }) => date),
    warnings: planWarnings(result, schedule.qty),
  };
}

function checkSettings(draft, world, settings) {
  const { type, slotId, addressId, addressByDay, startDate } = settings;
  const current = scheduleOf(draft, type);
  const slot = requireSlot(world, slotId);
  requireAddress(world, addressId);
  Object.values(addressByDay).forEach((id) => requireAddress(world, id, 'addressByDay'));
  if (!current?.active && !livePasses(draft, type, world.now).length) {
    throw new Refusal('no-pass', `Buy a ${type} pass to start a schedule.`, { field: 'type' });
  }
  if (daysBetween(dateOf(world.now), startDate) > FURTHEST_START_DAYS) {
    throw new Refusal('bad-input', 'Pick a start date within a year', { field: 'startDate' });
  }
  const joinsSlot = !current?.active || current.slotId !== slotId;
  if (joinsSlot && isSlotFull(draft, world, settings)) {
    const message = `Full: ${timeRange(slot)} has no place left on those days.`;
    throw new Refusal('full', message, { field: 'slotId' });
  }
}

/** Brings the open deliveries into line with new settings. Gives those kept as they were. */
function carryOver(draft, world, schedule, previous) {
  const { now } = world;
  const slot = slotOf(world, schedule.slotId);
  const windowEnd = chosenDates(schedule, slot, now).at(-1);

  function isDropped({ date, changedByHand }) {
    const isChosen = ({ days }) => days.includes(weekdayOf(date));
    if (changedByHand) return isChosen(previous) && !isChosen(schedule);
    // What a later start had booked would hold credits that the dates in between need first.
    const isStranded = date > windowEnd && schedule.startDate < previous.startDate;
    return !isChosen(schedule) || date < schedule.startDate || isStranded;
  }

  function reasonToKeep({ date, slotId, changedByHand }) {
    if (changedByHand) return 'by-hand';
    return slotId === slot.id ? null : placeProblem(world, date, slot);
  }

  function follow(delivery) {
    if (delivery.slotId !== slot.id) Object.assign(delivery, slotFields(delivery.date, slot));
    Object.assign(delivery, addressFields(addressOn(world, schedule, delivery.date)));
    delivery.riderNote = schedule.riderNote;
    if (delivery.status === 'skipped') delivery.qty = schedule.qty;
  }

  const kept = [];
  for (const delivery of scheduledFor(draft, schedule.type).filter((one) => isOpen(one, now))) {
    const isSkipped = delivery.status === 'skipped';
    const reason = reasonToKeep(delivery);
    if (!isSkipped && isDropped(delivery)) cancel(delivery, now, 'schedule_changed');
    else if (!reason) follow(delivery);
    else if (!isSkipped) kept.push({ date: delivery.date, reason });
  }
  return kept;
}

/** What a schedule asks for on `date`, as text to compare. */
function termsOn({ days, startDate, slotId, qty, addressId, addressByDay, riderNote }, date) {
  const day = weekdayOf(date);
  const delivers = days.includes(day) && date >= startDate;
  return JSON.stringify(delivers && [slotId, qty, addressByDay[day] ?? addressId, riderNote]);
}

export const saveSchedule = operation((draft, world, input) => {
  const settings = settingsOf(input);
  const { type } = settings;
  const { userId } = draft;
  checkSettings(draft, world, settings);
  if (!scheduleOf(draft, type)) {
    draft.schedules.push({ id: `${userId}_${type}`, userId, pause: null, ...settings });
  }
  const schedule = scheduleOf(draft, type);
  const previous = { ...schedule };
  const bookedBefore = bookedFor(draft, type, world.now);
  Object.assign(schedule, settings, { active: true, busyUntil: dateOf(world.now) });
  const locked = pastCutoff(draft, type, world.now)
    .filter(({ date }) => termsOn(previous, date) !== termsOn(schedule, date))
    .map(({ date }) => ({ date, reason: 'locked' }));
  const kept = [...locked, ...carryOver(draft, world, schedule, previous)];
  return replan(draft, world, schedule, { bookedBefore, kept });
});

function setPause(draft, world, type, pause) {
  const schedule = scheduleOf(draft, type);
  if (!schedule?.active) {
    throw new Refusal('not-found', `You have no ${type} schedule running.`, { field: 'type' });
  }
  schedule.pause = pause;
  const bookedBefore = bookedFor(draft, type, world.now);
  bookedBefore
    .filter(({ date }) => isPausedOn(schedule, date))
    .forEach((delivery) => cancel(delivery, world.now, 'paused'));
  const kept = pastCutoff(draft, type, world.now).filter(({ date }) => isPausedOn(schedule, date));
  return replan(draft, world, schedule, { bookedBefore, kept });
}

/** A schedule has one pause, so this replaces any other. */
export const pauseSchedule = operation((draft, world, { type, from, to }) => {
  if (to < dateOf(world.now)) {
    throw new Refusal('bad-input', 'Those days have already passed', { field: 'to' });
  }
  const days = from === to ? `on ${shortDate(to)}` : `from ${shortDate(from)} to ${shortDate(to)}`;
  return { ...setPause(draft, world, type, { from, to }), message: `Paused ${days}` };
});

export const resumeSchedule = operation((draft, world, { type }) =>
  setPause(draft, world, type, null),
);

export const turnOff = (schedule) =>
  Object.assign(schedule, { active: false, pause: null, unbooked: [] });

export const stopSchedule = operation((draft, { now }, { type }) => {
  const schedule = scheduleOf(draft, type);
  if (!schedule) throw new Refusal('not-found', `You have no ${type} schedule.`, { field: 'type' });
  const cancelled = schedule.active ? bookedFor(draft, type, now) : [];
  cancelled.forEach((delivery) => cancel(delivery, now, 'stopped'));
  turnOff(schedule);
  const creditsBack = sumOf(cancelled, ({ qty }) => qty);
  return {
    cancelledDates: cancelled.map(({ date }) => date),
    creditsBack,
    message: `Schedule stopped.${creditsBack ? ` ${creditsAre(creditsBack)} back.` : ''}`,
    warnings: keptInWords(pastCutoff(draft, type, now)),
  };
});
