import { readBooks } from '../booking/books.js';
import { readSlots } from '../booking/world.js';
import { MAX_QTY } from '../domain/booking/inputs.js';
import { addDays, dateOf, DAY, endOfDate } from '../domain/calendar.js';
import { creditWarnings, cutoffReminder, LAPSE_WARNINGS } from '../domain/messaging/reminders.js';
import { queueMessage } from '../platform/outbox.js';
import { sweepPages } from '../platform/sweep.js';

const queueAll = ({ store, now }, messages) =>
  store.batch((batch) => messages.forEach((message) => queueMessage(batch, now, message)));

export function remindOfCutoffs(ctx) {
  const { store, now } = ctx;
  const closingSoon = store
    .query('deliveries')
    .where('status', '==', 'scheduled')
    .where('cutoffAt', '>', new Date(now))
    .where('cutoffAt', '<=', new Date(now + DAY));
  return sweepPages(store, { name: 'remindOfCutoffs', query: closingSoon }, async (page) => {
    const userIds = page.map(({ userId }) => userId);
    const customers = await store.getMany('users', userIds);
    const reminders = page.flatMap((delivery, i) =>
      customers[i] ? [cutoffReminder(delivery, customers[i])] : [],
    );
    await queueAll(ctx, reminders);
  });
}

export async function warnOfCredits(ctx) {
  const { store, now } = ctx;
  const today = dateOf(now);
  const findUpcoming = (collection) =>
    store.find(store.query(collection).where('date', '>=', today));
  const [closedDays, slotLoads, slots] = await Promise.all([
    findUpcoming('closedDays'),
    findUpcoming('slotLoads'),
    readSlots(store),
  ]);
  const world = { now, closedDays, slotLoads, slots };

  // A pass with time and credits to spare can give no warning, so its book isn't read.
  const soon = endOfDate(addDays(today, LAPSE_WARNINGS.at(-1)));
  const isNearItsEnd = ({ expiresAt, creditsLeft }) => expiresAt <= soon || creditsLeft <= MAX_QTY;
  const live = store
    .query('passes')
    .where('expiresAt', '>=', new Date(now))
    .select('userId', 'expiresAt', 'creditsLeft');

  return sweepPages(store, { name: 'warnOfCredits', query: live }, async (page) => {
    const userIds = new Set(page.filter(isNearItsEnd).map(({ userId }) => userId));
    const scopes = [...userIds].map((userId) => ({ userId }));
    const books = await readBooks(store, scopes);
    const warnings = books.flatMap(({ book }) => creditWarnings(book, world));
    await queueAll(ctx, warnings);
  });
}
