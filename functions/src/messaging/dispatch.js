// This runs after the change behind a message is committed, so nothing here can fail that change.
import { DAY } from '../domain/calendar.js';
import { INBOX_DAYS } from '../domain/messaging/inbox.js';
import { contextOf } from '../platform/invoke.js';
import { sweep, sweepPages } from '../platform/sweep.js';
import { claimTry, push } from './push.js';
import { welcomeAmong } from './welcome.js';

const NO_PUSH = { pushTries: 0, pushAt: null };

/** An inbox entry can be created only once, and only the run that creates it gets it back. */
const moveToInbox = ({ store, now }, ids) =>
  store.transact(async (tx) => {
    const { outbox, notifications } = await store.getEach({ outbox: ids, notifications: ids });
    const told = new Set(notifications.map(({ id }) => id));
    const untold = outbox.filter(({ id }) => !told.has(id));
    const entries = (await welcomeAmong(store, untold)).map(({ bundleId, ...message }) => ({
      ...message,
      ...(now < message.staleAt ? claimTry(now) : NO_PUSH),
      read: false,
    }));
    entries.forEach((entry) => tx.create('notifications', entry.id, entry));
    outbox.forEach(({ id }) => tx.remove('outbox', id));
    return entries.filter(({ pushTries }) => pushTries > 0);
  });

export async function sendBundle(backend, bundleId) {
  const { store } = backend;
  const bundle = store.query('outbox').where('bundleId', '==', bundleId).select();
  const job = { name: 'sendMessages', query: bundle };
  const { failed } = await sweepPages(store, job, async (page) => {
    // The clock is read for each page, or a slow run's later claims would have lapsed already.
    const ctx = await contextOf(backend);
    const ids = page.map(({ id }) => id);
    await push(ctx, await moveToInbox(ctx, ids));
  });
  if (failed) throw new Error(`${failed} of the bundle's messages have yet to be sent`);
  await store.remove('outboxBundles', bundleId);
}

/** Sends the bundles whose trigger failed or never came. */
export function sendLeftovers(ctx) {
  const query = ctx.store.query('outboxBundles');
  return sweep(ctx.store, { name: 'sendLeftovers', query, concurrency: 4 }, ({ id }) =>
    sendBundle(ctx, id),
  );
}

export function clearOldMessages({ store, now }) {
  const keptFrom = new Date(now - INBOX_DAYS * DAY);
  const old = store.query('notifications').where('createdAt', '<', keptFrom).select('createdAt');
  return sweepPages(store, { name: 'clearOldMessages', query: old, size: 500 }, (page) =>
    store.batch((batch) => page.forEach(({ id }) => batch.remove('notifications', id))),
  );
}
