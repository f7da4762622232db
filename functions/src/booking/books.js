// `books/{uid}` lists, by bowl type, the passes and deliveries that still matter, so a book is read
// by id alone and the reads don't grow with history. Every change swaps it for the next version:
// of two that overlap one reruns at once, where locks would leave each waiting for the other.
import { isDeepStrictEqual } from 'node:util';
import { creditsIn, heldFrom, isBooked, isCalledOff } from '../domain/booking/book.js';
import { BOWL_TYPES } from '../domain/bowls.js';
import { dateOf } from '../domain/calendar.js';
import { isUnfinished } from '../domain/statuses.js';
import { queueMessage } from '../platform/outbox.js';

const BLANK_INDEX = {
  version: 0,
  ...Object.fromEntries(BOWL_TYPES.map((type) => [type, { passIds: [], deliveryIds: [] }])),
};

function contentsOf({ userId, type, passIds = [], deliveryIds = [] }, index) {
  const listsAll = (one) => deliveryIds.every((id) => index[one].deliveryIds.includes(id));
  const onlyType = type ?? (deliveryIds.length > 0 && BOWL_TYPES.find(listsAll));
  const types = onlyType ? [onlyType] : BOWL_TYPES;
  return {
    userId,
    index,
    types,
    passes: [...passIds, ...types.flatMap((one) => index[one].passIds)],
    schedules: types.map((one) => `${userId}_${one}`),
    deliveries: [...deliveryIds, ...types.flatMap((one) => index[one].deliveryIds)],
  };
}

/**
 * Reads a `{ book, index, types }` for each scope, through a transaction or the store. A scope is
 * `{ userId, type?, passIds?, deliveryIds? }`: `type` narrows it, and the ids add older records.
 */
export async function readBooks(reader, scopes) {
  const userIds = scopes.map(({ userId }) => userId);
  const indexes = await reader.getMany('books', userIds);
  const contents = scopes.map((scope, i) => contentsOf(scope, indexes[i] ?? BLANK_INDEX));
  const listedIn = (collection) => contents.flatMap((listed) => listed[collection]);
  const { passes, schedules, deliveries } = await reader.getEach({
    passes: listedIn('passes'),
    schedules: listedIn('schedules'),
    deliveries: listedIn('deliveries'),
  });
  const loaded = new Set(listedIn('passes'));
  const endedPassIds = deliveries
    .flatMap(({ draws }) => draws.map(({ passId }) => passId))
    .filter((passId) => !loaded.has(passId));
  passes.push(...(await reader.getEach({ passes: endedPassIds })).passes);

  return contents.map(({ userId, index, types }) => {
    const own = (records) => records.filter((record) => record.userId === userId);
    return {
      index,
      types,
      book: { userId, passes: own(passes), schedules: own(schedules), deliveries: own(deliveries) },
    };
  });
}

/** Whether any of these books has changed since it was read. */
export async function anyIsStale(store, loaded) {
  const userIds = loaded.map(({ book }) => book.userId);
  const indexes = await store.getMany('books', userIds);
  return loaded.some(({ index }, i) => index.version !== (indexes[i] ?? BLANK_INDEX).version);
}

// Only changed fields are written, so a caller may update the same record in the same commit.
function writeChanges(tx, collection, before, after, { stamp, update = tx.update } = {}) {
  for (const record of after[collection]) {
    const old = before[collection].find(({ id }) => id === record.id);
    if (!old) {
      tx.create(collection, record.id, { ...record, ...stamp });
      continue;
    }
    const changes = Object.entries(record).filter(
      ([field, value]) => !isDeepStrictEqual(value, old[field]),
    );
    if (changes.length) {
      update(collection, record.id, { ...Object.fromEntries(changes), ...stamp });
    }
  }
}

function indexOf({ passes, deliveries }, type, today) {
  const ids = (records) => records.filter((one) => one.type === type).map(({ id }) => id);
  const current = deliveries.filter(
    (one) =>
      isUnfinished(one) || (one.date >= today && (one.status !== 'cancelled' || isCalledOff(one))),
  );
  const inUse = passes.filter(({ id, status }) => status !== 'expired' || heldFrom(id, current));
  return { passIds: ids(inUse).sort(), deliveryIds: ids(current).sort() };
}

/** Commits the difference between a book that `tx` peeked and an operation's outcome. */
export function writeBook(tx, now, { book: before, index, types }, { book, entries, messages }) {
  const { userId } = book;
  const unpaid = book.deliveries.find(
    (delivery) => isBooked(delivery, now) && creditsIn(delivery.draws) !== delivery.qty,
  );
  if (unpaid) throw new Error(`The passes of ${userId} don't cover delivery ${unpaid.id}`);

  writeChanges(tx, 'passes', before, book);
  writeChanges(tx, 'schedules', before, book);
  // The kitchen and riders write deliveries too, without going through the book.
  writeChanges(tx, 'deliveries', before, book, { stamp: { updatedAt: now }, update: tx.swap });
  entries.forEach((entry) => tx.create('creditEntries', entry.id, entry));
  messages.forEach((message) => queueMessage(tx, now, { ...message, userId }));

  const next = { ...index, userId, version: index.version + 1 };
  for (const type of types) next[type] = indexOf(book, type, dateOf(now));
  tx.swap('books', userId, next);
}
