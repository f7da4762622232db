// What an operation must know beyond the book, when it may book or move a delivery.
import { FieldValue } from 'firebase-admin/firestore';
import { addressIdsOf } from '../domain/booking/book.js';
import { placeId } from '../domain/booking/places.js';
import { placesWanted } from '../domain/booking/planner.js';
import { getExisting } from './books.js';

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

async function readMenu(tx, dates) {
  const days = await getExisting(tx, 'menuDays', dates);
  const itemIds = days.flatMap((day) => day.itemIds);
  const items = await getExisting(tx, 'menuItems', itemIds);
  return Object.fromEntries(
    days.map((day) => [day.date, items.filter(({ id }) => day.itemIds.includes(id))]),
  );
}

/**
 * Closed days and the menu are read under the transaction's lock, so a booking lands either before
 * the kitchen changes that day, where the kitchen's sweep finds it, or after, knowing of it.
 */
export async function readWorld(tx, { places, addressIds, userIds }) {
  const dates = places.map(({ date }) => date);
  const [loads, closedDays, menu, addresses, customers] = await Promise.all([
    tx.peekMany('slotLoads', [...new Set(places.map(placeId))]),
    getExisting(tx, 'closedDays', dates),
    readMenu(tx, dates),
    getExisting(tx, 'addresses', addressIds),
    getExisting(tx, 'users', userIds),
  ]);
  return { slotLoads: loads.filter(Boolean), closedDays, menu, addresses, customers };
}

/**
 * A place that was taken because there was room commits only if its count hasn't moved since.
 * Any other change is right whatever the count, so it never has to wait or rerun.
 */
export function writePlaces(tx, moved, { checked, slotLoads }) {
  const checkedIds = new Set(checked.map(placeId));
  for (const place of moved) {
    if (place.count > 0 && checkedIds.has(place.id)) {
      const seen = slotLoads.find(({ id }) => id === place.id)?.count ?? 0;
      tx.swap('slotLoads', place.id, { ...place, count: seen + place.count });
    } else {
      tx.merge('slotLoads', place.id, { ...place, count: FieldValue.increment(place.count) });
    }
  }
}
