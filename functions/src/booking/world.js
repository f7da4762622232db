// What an operation must know beyond the book, when it may book or move a delivery.
import { addressIdsOf } from '../domain/booking/book.js';
import { placeId } from '../domain/booking/places.js';
import { placesWanted } from '../domain/booking/planner.js';
import { getPrefetchItemIds, readMenu } from './readMenu.js';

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

/**
 * Closed days and the menu are read under the transaction's lock, so a booking lands either before
 * the kitchen changes that day, where the kitchen's sweep finds it, or after, knowing of it.
 */
export async function readWorld(tx, { places, addressIds, userIds }) {
  const dates = places.map(({ date }) => date);
  const [{ slotLoads }, { menuDays, menuItems, ...records }] = await Promise.all([
    tx.peekEach({ slotLoads: places.map(placeId) }),
    tx.getEach({
      closedDays: dates,
      menuDays: dates,
      menuItems: getPrefetchItemIds(dates),
      addresses: addressIds,
      users: userIds,
    }),
  ]);
  return { ...records, slotLoads, menu: await readMenu(tx, menuDays, menuItems) };
}
