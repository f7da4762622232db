import { warn as logWarning } from 'firebase-functions/logger';
import pMap from 'p-map';
import pTimeout from 'p-timeout';
import { MINUTE, SECOND } from '../domain/calendar.js';
import { contextOf } from '../platform/invoke.js';
import { sweepPages } from '../platform/sweep.js';
import { welcomeAmong } from './welcome.js';

const PATIENCE = { milliseconds: 5 * SECOND };
const PUSHES_AT_ONCE = 50;
const MOST_TRIES = 6;
// Longer than a page of pushes can hang, so that two tries never overlap.
const FIRST_WAIT = 2 * MINUTE;

/** The fields that claim a try. They book the next one first, in case this run dies. */
export const claimTry = (now, triesSoFar = 0) => ({
  pushTries: triesSoFar + 1,
  pushAt: triesSoFar + 1 < MOST_TRIES ? now + FIRST_WAIT * 2 ** triesSoFar : null,
});

/** Pushes inbox entries whose try this run has claimed. */
export async function push({ store, providers }, entries) {
  const settled = [];
  async function attempt({ id, userId, kind, title, body, link, staleAt }) {
    try {
      const sending = providers.notifier.send(userId, kind, { id, title, body, link, staleAt });
      await pTimeout(sending, PATIENCE);
      settled.push(id);
    } catch (error) {
      if (error.reason === 'not-set-up') settled.push(id);
      else logWarning(`The notifier did not take ${id}`, error);
    }
  }
  await pMap(entries, attempt, { concurrency: PUSHES_AT_ONCE });
  if (!settled.length) return;
  // An entry that was removed meanwhile must not get the rest sent again.
  await store.transact(async (tx) => {
    const { notifications } = await tx.peekEach({ notifications: settled });
    notifications.forEach(({ id }) => tx.swap('notifications', id, { pushAt: null }));
  });
}

const claimRetries = ({ store, now }, ids) =>
  store.transact(async (tx) => {
    const entries = await tx.peekMany('notifications', ids);
    const due = entries.filter((entry) => entry?.pushAt && entry.pushAt <= now);
    const stillNews = due.filter(({ read, staleAt }) => !read && now < staleAt);
    const claimed = await welcomeAmong(store, stillNews);
    for (const entry of due) {
      const fields = claimed.includes(entry) ? claimTry(now, entry.pushTries) : { pushAt: null };
      tx.swap('notifications', entry.id, fields);
    }
    return claimed;
  });

export function retryPushes(backend) {
  const { store, now } = backend;
  const due = store.query('notifications').where('pushAt', '<=', new Date(now));
  return sweepPages(store, { name: 'retryPushes', query: due }, async (page) => {
    const ctx = await contextOf(backend);
    const ids = page.map(({ id }) => id);
    await push(ctx, await claimRetries(ctx, ids));
  });
}
