// Making and editing the deliveries of a draft.
import { dishOf } from '../bowls.js';
import { Refusal } from '../refusal.js';
import { firstNameOf } from '../wording.js';
import { cutoffOf } from './places.js';

export function requireDelivery({ deliveries }, deliveryId) {
  const delivery = deliveries.find(({ id }) => id === deliveryId);
  if (delivery) return delivery;
  throw new Refusal('not-found', "We couldn't find that delivery.", { field: 'deliveryId' });
}

export function requireAddress({ addresses }, addressId, field = 'addressId') {
  const address = addresses.find(({ id }) => id === addressId);
  if (address) return address;
  throw new Refusal('not-found', 'Pick one of your saved addresses.', { field });
}

export function addressFields({ id, label, line1, floorDesk, area, pincode, lat, lng }) {
  return { addressId: id, address: { label, line1, floorDesk, area, pincode, lat, lng } };
}

export function slotFields(date, slot) {
  const { id, label, start, end } = slot;
  return { slotId: id, slot: { label, start, end }, cutoffAt: cutoffOf(date, slot) };
}

/** What a delivery says of its dish. With no `item` it is the chef's pick. */
export const dishFields = (item, now) => ({
  menuItemId: item?.id ?? null,
  dish: item ? dishOf(item) : null,
  dishSetAt: item ? now : null,
});

export function dishOnMenu({ menu = {}, now }, { date, type }) {
  const item = menu[date]?.find((one) => one.type === type);
  return dishFields(item, now);
}

export function addDelivery(draft, world, details) {
  const { id = draft.newId(), type, date, qty, slot, address, riderNote, scheduleId } = details;
  const delivery = {
    id,
    userId: draft.userId,
    firstName: firstNameOf(world.customer?.name ?? ''),
    type,
    date,
    qty,
    status: 'scheduled',
    statusTimes: {
      scheduledAt: world.now,
      skippedAt: null,
      cancelledAt: null,
      preparingAt: null,
      packedAt: null,
      outAt: null,
      deliveredAt: null,
      failedAt: null,
    },
    passId: null,
    draws: [],
    scheduleId,
    isExtra: !scheduleId,
    changedByHand: false,
    ...slotFields(date, slot),
    ...addressFields(address),
    ...dishOnMenu(world, details),
    riderNote: riderNote ?? null,
    riderId: null,
    riderName: null,
    deliveredTo: null,
    failReason: null,
    cancelReason: null,
    cancelNote: null,
    madeGoodAt: null,
  };
  draft.deliveries.push(delivery);
  return delivery;
}

/** `status` is scheduled, skipped or cancelled. The later ones belong to the kitchen and riders. */
export function setStatus(delivery, status, now) {
  delivery.status = status;
  delivery.statusTimes = { ...delivery.statusTimes, [`${status}At`]: now };
}

export function cancel(delivery, now, cancelReason, cancelNote = null) {
  setStatus(delivery, 'cancelled', now);
  Object.assign(delivery, { cancelReason, cancelNote });
}

/** Sets the number of bowls. With none left the delivery is cancelled, for `cancelReason`. */
export function resize(delivery, qty, now, cancelReason) {
  if (qty > 0) delivery.qty = qty;
  else cancel(delivery, now, cancelReason);
}
