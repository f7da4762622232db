// What a customer can do to one delivery. Doing any of them twice changes nothing more.
import { weekdayOf } from '../calendar.js';
import { clashOf } from '../menu/clashes.js';
import { Refusal } from '../refusal.js';
import { IN_KITCHEN, isOpen } from '../statuses.js';
import { shortDate } from '../wording.js';
import { holdsPlace, isPausedOn, scheduleOf } from './book.js';
import {
  addDelivery,
  addressFields,
  cancel,
  dishOnMenu,
  requireAddress,
  requireDelivery,
  setStatus,
  slotFields,
} from './delivery.js';
import { operation } from './operation.js';
import { cancelAndRepay } from './ourFault.js';
import { requirePlace } from './places.js';
import { bowlsInWords, creditsAre } from './planWords.js';
import { afford } from './shortfall.js';

function requireOpen(delivery, now, verb) {
  if (delivery.status === 'cancelled') {
    throw new Refusal('cancelled', 'This delivery was cancelled.');
  }
  if (!isOpen(delivery, now)) throw new Refusal('too-late', `Too late to ${verb}`);
}

const reportOn = ({ id, qty }, message, { offer = null, warnings = [] } = {}) => ({
  deliveryId: id,
  qty,
  message,
  offer,
  warnings,
});

const bookedReport = (delivery, afforded) =>
  reportOn(
    delivery,
    `${bowlsInWords(delivery.qty, delivery.type)} booked for ${shortDate(delivery.date)}.`,
    afforded,
  );

const returnedReport = (delivery, verb) =>
  reportOn(delivery, `${verb} ${shortDate(delivery.date)}. ${creditsAre(delivery.qty)} back.`);

export const skipDelivery = operation((draft, { now }, { deliveryId }) => {
  const delivery = requireDelivery(draft, deliveryId);
  if (delivery.status !== 'skipped') {
    requireOpen(delivery, now, 'skip');
    setStatus(delivery, 'skipped', now);
  }
  return returnedReport(delivery, 'Skipped');
});

/** A skip outlives a pause, a dropped day and a stop, so its schedule may have moved on. */
function rejoinSchedule(schedule, delivery) {
  const { date } = delivery;
  if (isPausedOn(schedule, date)) {
    const message = `Your schedule is paused on ${shortDate(date)}. Resume it, or add an extra.`;
    throw new Refusal('paused', message);
  }
  const { active, days, startDate } = schedule;
  if (!active || !days.includes(weekdayOf(date)) || date < startDate) delivery.changedByHand = true;
}

export const unskipDelivery = operation((draft, world, { deliveryId, whenShort }) => {
  const delivery = requireDelivery(draft, deliveryId);
  if (holdsPlace(delivery)) return bookedReport(delivery);
  const { type, date, qty } = delivery;
  requireOpen(delivery, world.now, 'unskip');
  if (!delivery.isExtra) rejoinSchedule(scheduleOf(draft, type), delivery);
  requirePlace(world, date, delivery.slotId);
  const afforded = afford(draft, world.now, { type, date, qty, delivery, whenShort });
  setStatus(delivery, 'scheduled', world.now);
  Object.assign(delivery, dishOnMenu(world, delivery), { qty: afforded.qty });
  return bookedReport(delivery, afforded);
});

/** `input.deliveryId`, when given, names the new delivery, which is how a retry finds it. */
export const addExtraDelivery = operation((draft, world, input) => {
  const { deliveryId: id, type, date, riderNote } = input;
  const earlier = draft.deliveries.find((delivery) => delivery.id === id);
  if (earlier) return bookedReport(earlier);
  const address = requireAddress(world, input.addressId);
  const slot = requirePlace(world, date, input.slotId);
  const afforded = afford(draft, world.now, input);
  const details = { id, type, date, qty: afforded.qty, slot, address, riderNote, scheduleId: null };
  return bookedReport(addDelivery(draft, world, details), afforded);
});

const CHANGEABLE = ['slotId', 'qty', 'addressId', 'riderNote'];

export const changeDelivery = operation((draft, world, input) => {
  const delivery = requireDelivery(draft, input.deliveryId);
  const { type, date } = delivery;
  requireOpen(delivery, world.now, 'change');
  if (delivery.status === 'skipped') {
    throw new Refusal('skipped', 'This delivery is skipped. Unskip it to change it.');
  }
  const before = { ...delivery };
  const isNew = (field) => input[field] !== undefined && input[field] !== before[field];
  const afforded = isNew('qty')
    ? afford(draft, world.now, { ...input, type, date, delivery })
    : { qty: delivery.qty };
  Object.assign(
    delivery,
    { qty: afforded.qty },
    isNew('slotId') && slotFields(date, requirePlace(world, date, input.slotId, 'slotId')),
    isNew('addressId') && addressFields(requireAddress(world, input.addressId)),
    isNew('riderNote') && { riderNote: input.riderNote },
  );
  if (CHANGEABLE.some((field) => delivery[field] !== before[field])) delivery.changedByHand = true;
  return reportOn(delivery, `${shortDate(date)} is updated.`, afforded);
});

/** A dish that `person` avoids, set when it was too late to skip, is ours to put right. */
export const canCancelForClash = (delivery, person) =>
  IN_KITCHEN.includes(delivery.status) &&
  delivery.dishSetAt >= delivery.cutoffAt &&
  clashOf(delivery.dish, person) !== null;

/** Cancels an open extra, or a delivery whose late dish clashes with what `person` avoids. */
export const cancelDelivery = operation((draft, { now }, { deliveryId, person }) => {
  const delivery = requireDelivery(draft, deliveryId);
  if (canCancelForClash(delivery, person)) {
    cancelAndRepay(draft, now, delivery, { reason: 'dish_clash' });
  } else if (delivery.status !== 'cancelled') {
    requireOpen(delivery, now, 'cancel');
    if (!delivery.isExtra) {
      throw new Refusal('not-extra', 'This delivery is part of your schedule. Skip it instead.');
    }
    cancel(delivery, now, 'extra_cancelled');
  }
  return returnedReport(delivery, 'Cancelled');
});
