import { closeBook } from '../booking/upkeep.js';
import { DAY } from '../domain/calendar.js';
import { canKeep, KEEP_DAYS, keepUntil } from '../domain/accounts/privacy.js';
import { UNFINISHED } from '../domain/statuses.js';
import { sweep } from '../platform/sweep.js';
import { holdings } from './holdings.js';

const SIGN_INS_A_PAGE = 1000;

/** From this commit on the account can't be kept. False if its owner got there first. */
const begin = (ctx, userId) =>
  ctx.store.transact(async (tx) => {
    const user = await tx.peek('users', userId);
    if (!user?.deletionRequestedAt || canKeep(user, ctx.now)) return false;
    if (user.removalStartedAt) return true;
    // A booking from another phone may have crossed with the request, or a drop never been ended.
    const { cancelledIds } = await closeBook(ctx, tx, { userId, statuses: UNFINISHED });
    cancelledIds.forEach((deliveryId) => tx.remove('riderLocations', deliveryId));
    tx.swap('users', userId, { removalStartedAt: ctx.now });
    return true;
  });

function unlessAlreadyGone(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

/** Every step can be repeated and the profile goes last, so the next run finishes a broken one. */
async function removeAccount(ctx, userId) {
  const { store, auth, now } = ctx;
  if (!(await begin(ctx, userId))) return;
  await auth.deleteUser(userId).catch(unlessAlreadyGone);

  const erasable = holdings().filter((holding) => holding.erase);
  for (const { collection, pages, erase } of erasable.reverse()) {
    for await (const page of pages(store, userId)) {
      await store.batch((batch) => {
        for (const record of page) {
          const fields = erase(record, now);
          if (fields) batch.update(collection, record.id, fields);
          else batch.remove(collection, record.id);
        }
      });
    }
  }
}

const lastSeenAt = ({ creationTime, lastSignInTime, lastRefreshTime }) =>
  Math.max(...[creationTime, lastSignInTime, lastRefreshTime].filter(Boolean).map(Date.parse));

/** Someone who signed in but never gave their name has no Settings from which to ask for this. */
async function removeAbandonedSignIns({ store, auth, now }) {
  let page;
  do {
    page = await auth.listUsers(SIGN_INS_A_PAGE, page?.pageToken);
    const ids = page.users
      .filter(({ metadata }) => now > keepUntil(lastSeenAt(metadata)))
      .map(({ uid }) => uid);
    const { users, staffInvites } = await store.getEach({ users: ids, staffInvites: ids });
    const known = new Set([...users, ...staffInvites].map(({ id }) => id));
    await auth.deleteUsers(ids.filter((id) => !known.has(id)));
  } while (page.pageToken);
}

export async function removeAccounts(ctx) {
  const askedBefore = new Date(ctx.now - KEEP_DAYS * DAY);
  const query = ctx.store.query('users').where('deletionRequestedAt', '<', askedBefore);
  const tally = await sweep(ctx.store, { name: 'removeAccounts', query }, ({ id }) =>
    removeAccount(ctx, id),
  );
  await removeAbandonedSignIns(ctx);
  return tally;
}
