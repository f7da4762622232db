import { closeBook } from '../booking/upkeep.js';
import { DAY } from '../domain/calendar.js';
import { canKeep, KEEP_DAYS } from '../domain/privacy.js';
import { UNFINISHED } from '../domain/statuses.js';
import { sweep } from '../platform/sweep.js';
import { holdings } from './holdings.js';

/** From this commit on the account can't be kept. False if its owner got there first. */
const begin = (ctx, userId) =>
  ctx.store.transact(async (tx) => {
    const user = await tx.peek('users', userId);
    if (!user?.deletionRequestedAt || canKeep(user, ctx.now)) return false;
    if (user.removalStartedAt) return true;
    // A booking from another phone may have crossed with the request, or a drop never been ended.
    await closeBook(ctx, tx, { userId, statuses: UNFINISHED });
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

export function removeAccounts(ctx) {
  const askedBefore = new Date(ctx.now - KEEP_DAYS * DAY);
  const query = ctx.store.query('users').where('deletionRequestedAt', '<', askedBefore);
  return sweep(ctx.store, { name: 'removeAccounts', query }, ({ id }) => removeAccount(ctx, id));
}
