// A day's deliveries as the kitchen counts and packs them.
import { holdsPlace, sumOf } from '../booking/book.js';
import { BOWL_TYPES, dishNameOf } from '../bowls.js';
import { laterOf, mondayOf } from '../calendar.js';
import { counted } from '../wording.js';

const { compare } = new Intl.Collator('en', { numeric: true });

/** Lists of the records that share a key, in order of first appearance. */
export function groupsOf(records, keyOf) {
  const groups = new Map();
  for (const record of records) {
    const key = keyOf(record);
    if (groups.has(key)) groups.get(key).push(record);
    else groups.set(key, [record]);
  }
  return [...groups.values()];
}

/** `date` itself, or the Monday after a Sunday. */
export const workingDayFrom = (date) => laterOf(date, mondayOf(date));

export const idsOf = (records) => records.map(({ id }) => id);

/** Quantities add up, extras included. Skipped and cancelled deliveries count for nothing. */
export function countOf(deliveries) {
  const orders = deliveries.filter(holdsPlace);
  return { bowls: sumOf(orders, ({ qty }) => qty), drops: orders.length };
}

/** "5 bowls, 2 drops" */
export const countInWords = ({ bowls, drops }) =>
  `${counted(bowls, 'bowl')}, ${counted(drops, 'drop')}`;

/** Each slot that has orders, earliest first, with its count and the last of their cutoffs. */
export const slotsOf = (deliveries) =>
  groupsOf(deliveries.filter(holdsPlace), ({ slotId }) => slotId)
    .map((orders) => ({
      ...orders[0].slot,
      ...countOf(orders),
      id: orders[0].slotId,
      cutoffAt: Math.max(...orders.map(({ cutoffAt }) => cutoffAt)),
      orders,
    }))
    .sort((a, b) => compare(a.start, b.start));

/** Nobody can skip or add to it any more. */
export const isFinal = ({ cutoffAt }, now) => now >= cutoffAt;

/** Each dish, salads first, with its `bowls` in all and `bySlot`. */
export const dishesOf = (deliveries) =>
  groupsOf(deliveries.filter(holdsPlace), ({ type, menuItemId }) => `${type} ${menuItemId}`)
    .map((orders) => {
      const [{ type, menuItemId, dish }] = orders;
      return {
        id: `${type} ${menuItemId}`,
        type,
        name: dishNameOf(orders[0]),
        photoUrl: dish?.photoUrl,
        bowls: countOf(orders).bowls,
        bySlot: Object.fromEntries(slotsOf(orders).map(({ id, bowls }) => [id, bowls])),
      };
    })
    .sort((a, b) => BOWL_TYPES.indexOf(a.type) - BOWL_TYPES.indexOf(b.type) || b.bowls - a.bowls);

// Colleagues type one building in several ways.
const placeKeyOf = (typed) => typed.toLowerCase().replace(/[\s.,'’-]/g, '');

const placesOf = (orders, field) =>
  groupsOf(orders, ({ address }) => placeKeyOf(address[field]))
    .map((own) => ({ name: own[0].address[field], orders: own }))
    .sort((a, b) => compare(a.name, b.name));

const byDesk = (a, b) => compare(a.address.floorDesk, b.address.floorDesk);

/** `[{ name, orders, buildings: [{ name, orders }] }]` by name, each building's orders by desk. */
export const areasOf = (orders) =>
  placesOf(orders, 'area').map((area) => ({
    ...area,
    buildings: placesOf(area.orders, 'line1').map((building) => ({
      ...building,
      orders: building.orders.sort(byDesk),
    })),
  }));
