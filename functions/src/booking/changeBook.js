import { tally, withPlaces } from '../domain/booking/places.js';
import { lostRace } from '../platform/store.js';
import { anyIsStale, readBooks, writeBook } from './books.js';
import { writeSlotLoads } from './slotLoads.js';
import { readSlots, readWorld } from './world.js';

async function applyTo(loaded, tx, base, { operation, input, needs }) {
  const books = needs ? loaded.map(({ book }) => book) : [];
  const wanted = books.map((book) => needs(book, base));
  const checked = wanted.flatMap(({ places }) => places);
  const { addresses, users, ...shared } = await readWorld(tx, {
    places: checked,
    addressIds: wanted.flatMap(({ addressIds }) => addressIds),
    userIds: books.map(({ userId }) => userId),
  });

  let moved = [];
  const reports = loaded.map((before) => {
    const { userId } = before.book;
    const world = {
      ...base,
      ...withPlaces(shared, moved),
      customer: users.find(({ id }) => id === userId),
      addresses: addresses.filter((address) => address.userId === userId),
    };
    const outcome = operation(before.book, world, input);
    writeBook(tx, base.now, before, outcome);
    moved = tally([...moved, ...outcome.places]);
    return outcome.report;
  });
  writeSlotLoads(tx, moved, checked);
  return reports;
}

/**
 * Loads the books in `scopes`, runs a pure `operation` on each in turn, commits the difference with
 * `tx`, and gives the reports. `needs(book, world)` names the places and addresses it may ask about.
 * `slots` may be a promise, which is awaited alongside the books.
 */
export async function changeBooks({ now, store }, tx, { scopes, slots, ...change }) {
  const [loaded, slotList] = await Promise.all([
    readBooks({ getMany: tx.peekMany, getEach: tx.peekEach }, scopes),
    slots,
  ]);
  try {
    return await applyTo(loaded, tx, { now, slots: slotList, newId: store.newId }, change);
  } catch (error) {
    // A book that changed while it was being read is no ground for a refusal.
    throw (await anyIsStale(store, loaded)) ? lostRace() : error;
  }
}

/** The same for one book. A transaction can't read its own writes, so it may change a book once. */
export async function changeBook(ctx, tx, { scope, ...change }) {
  const slots = change.needs ? readSlots(ctx.store) : [];
  const [report] = await changeBooks(ctx, tx, { ...change, scopes: [scope], slots });
  return report;
}
