// `slotLoads/{date}_{slotId}` counts the drops that hold a place, and their bowls by type.
import { FieldValue } from 'firebase-admin/firestore';
import { placeId } from '../domain/booking/places.js';

/** False when some of the drops were counted by a release that kept no bowl totals. */
export const hasBowlTotals = ({ count, totalledDrops = 0 }) => totalledDrops === count;

/**
 * Applies `changes`, as returned by `placesMoved`. A place taken after a capacity check, listed in
 * `checkedPlaces`, commits only if its counter is unchanged since it was peeked. Any other change
 * is valid at any count, so it has no precondition.
 */
export function writeSlotLoads(writer, changes, checkedPlaces = []) {
  const checkedIds = new Set(checkedPlaces.map(placeId));
  for (const { id, date, slotId, count, saladBowls, fruitBowls } of changes) {
    const write = count > 0 && checkedIds.has(id) ? writer.swap : writer.merge;
    write('slotLoads', id, {
      date,
      slotId,
      count: FieldValue.increment(count),
      totalledDrops: FieldValue.increment(count),
      saladBowls: FieldValue.increment(saladBowls),
      fruitBowls: FieldValue.increment(fruitBowls),
    });
  }
}
