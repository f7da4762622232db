// What an operation must know beyond the book, when it may book or move a delivery.
import { addressIdsOf } from '../domain/booking/book.js';
import { placeId } from '../domain/booking/places.js';
import { placesWanted } from '../domain/booking/planner.js';

export const readSlots = (store) => store.find(store.query('timeSlots'));

/** The `{ places, addressIds }` that planning these schedules needs: by default the running ones. */
export const planningNeeds = (
  book,
  world,
  schedules = book.schedules.filter(({ active }) => active),
) => ({
  places: schedules.flatMap((schedule) => placesWanted(book, world, schedule)),
  addressIds: schedules.flatMap(addressIdsOf),
});

async function menuOf(tx, days) {
  const { menuItems } = await tx.getEach({ menuItems: days.flatMap((day) => day.itemIds) });
  return Object.fromEntries(
    days.map((day) => [day.date, menuItems.filter(({ id }) => day.itemIds.includes(id))]),
  );
}

/**
 * Closed days and the menu are read under the transaction's lock, so a booking lands either before
 * the kitchen changes that day, where the kitchen's sweep finds it, or after, knowing of it.
 */
export async function readWorld(tx, { places, addressIds, userIds }) {
  const dates = places.map(({ date }) => date);
  const [{ slotLoads }, { menuDays, ...records }] = await Promise.all([
    tx.peekEach({ slotLoads: places.map(placeId) }),
    tx.getEach({ closedDays: dates, menuDays: dates, addresses: addressIds, users: userIds }),
  ]);
  return { ...records, slotLoads, menu: await menuOf(tx, menuDays) };
}
