import { tally, withPlaces } from '../domain/booking/places.js';
import { readBooks, writeBook } from './books.js';
import { readSlots, readWorld, writePlaces } from './world.js';

/**
 * Loads the books in `scopes`, runs a pure `operation` on each in turn, commits the difference with
 * `tx`, and gives the reports. `needs(book, world)` names the places and addresses it may ask about.
 * `slots` may be a promise, which is awaited alongside the books.
 */
export async function changeBooks(ctx, tx, { scopes, operation, input, slots, needs }) {
  const { now, store } = ctx;
  const [loaded, slotList] = await Promise.all([readBooks(tx, scopes), slots]);
  const base = { now, slots: slotList, newId: store.newId };
  const wanted = needs
    ? loaded.map(({ book }) => ({ userId: book.userId, ...needs(book, base) }))
    : [];
  const checked = wanted.flatMap(({ places }) => places);
  const { addresses, customers, ...shared } = await readWorld(tx, {
    places: checked,
    addressIds: wanted.flatMap(({ addressIds }) => addressIds),
    userIds: wanted.map(({ userId }) => userId),
  });

  let moved = [];
  const reports = loaded.map((before) => {
    const { userId } = before.book;
    const world = {
      ...base,
      ...withPlaces(shared, moved),
      customer: customers.find(({ id }) => id === userId),
      addresses: addresses.filter((address) => address.userId === userId),
    };
    const outcome = operation(before.book, world, input);
    writeBook(tx, now, before, outcome);
    moved = tally([...moved, ...outcome.places]);
    return outcome.report;
  });
  writePlaces(tx, moved, { checked, slotLoads: shared.slotLoads });
  return reports;
}

/** The same for one book. A transaction can't read its own writes, so it may change a book once. */
export async function changeBook(ctx, tx, { scope, ...change }) {
  const slots = change.needs ? readSlots(ctx.store) : [];
  const [report] = await changeBooks(ctx, tx, { ...change, scopes: [scope], slots });
  return report;
}
