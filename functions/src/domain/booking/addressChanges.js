import { isOpen } from '../statuses.js';
import { addressIdsOf } from './book.js';
import { addressFields } from './delivery.js';
import { settingsOf } from './inputs.js';
import { operation } from './operation.js';

const openAt = ({ deliveries }, addressId, now) =>
  deliveries.filter((delivery) => delivery.addressId === addressId && isOpen(delivery, now));

export const isAddressInUse = (book, addressId, now) =>
  openAt(book, addressId, now).length > 0 ||
  book.schedules.some((schedule) => schedule.active && addressIdsOf(schedule).includes(addressId));

/** Sends what was going to `addressId` to `replacement`, which may be that address, edited. */
export const replaceAddress = operation((draft, { now }, { addressId, replacement }) => {
  const swap = (id) => (id === addressId ? replacement.id : id);
  for (const schedule of draft.schedules) {
    const addressByDay = Object.fromEntries(
      Object.entries(schedule.addressByDay).map(([day, id]) => [day, swap(id)]),
    );
    const swapped = { ...schedule, addressId: swap(schedule.addressId), addressByDay };
    Object.assign(schedule, settingsOf(swapped));
  }
  const updated = openAt(draft, addressId, now);
  updated.forEach((delivery) => Object.assign(delivery, addressFields(replacement)));
  return { updatedDates: updated.map(({ date }) => date).sort() };
});
