// The item ids that this process last read for each date. They decide only what is prefetched:
// the menu itself always comes from the days and items that the transaction reads.
const lastItemIdsByDate = new Map();

/** The menu items to read in the same round trip as the menu days of `dates`. */
export const getPrefetchItemIds = (dates) =>
  dates.flatMap((date) => lastItemIdsByDate.get(date) ?? []);

/** Returns `{ date: menu items }` for `days`. It reads only the items not in `prefetchedItems`. */
export async function readMenu(tx, days, prefetchedItems) {
  days.forEach(({ date, itemIds }) => lastItemIdsByDate.set(date, itemIds));
  const prefetchedIds = new Set(prefetchedItems.map(({ id }) => id));
  const missingIds = days.flatMap((day) => day.itemIds).filter((id) => !prefetchedIds.has(id));
  const { menuItems: missingItems } = await tx.getEach({ menuItems: missingIds });
  const items = [...prefetchedItems, ...missingItems];
  return Object.fromEntries(
    days.map((day) => [day.date, items.filter(({ id }) => day.itemIds.includes(id))]),
  );
}
