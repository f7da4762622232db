// A day can hold more deliveries than one commit, so an edit records its dates in `menuChanges`.
// The record is removed once their deliveries are updated, by the edit's own call or by the job.
import { catchUp, FOLLOWING, isBehind } from '../domain/menuEditing/following.js';
import { queueMessage } from '../platform/outbox.js';
import { sweep, sweepPages } from '../platform/sweep.js';

export function recordMenuChange(tx, dates) {
  const menuChange = { id: tx.newId(), dates: [...new Set(dates)].sort() };
  tx.create('menuChanges', menuChange.id, menuChange);
  return menuChange;
}

async function updateDeliveries({ store, now }, tx, date, deliveryIds) {
  // Read under lock, so that a slow run can't put back a dish that a later edit replaced.
  const day = await tx.get('menuDays', date);
  const [{ menuItems: dishes }, { deliveries }] = await Promise.all([
    tx.getEach({ menuItems: day.itemIds }),
    tx.peekEach({ deliveries: deliveryIds }),
  ]);
  const behind = deliveries.filter((delivery) => isBehind(delivery, dishes));
  const { users } = await store.getEach({ users: behind.map(({ userId }) => userId) });

  for (const delivery of behind) {
    const { id, userId } = delivery;
    const customer = users.find((user) => user.id === userId);
    const { fields, message } = catchUp(delivery, dishes, customer, now);
    tx.swap('deliveries', id, { ...fields, updatedAt: now });
    if (message) queueMessage(tx, now, { ...message, userId });
  }
}

function followDay(ctx, date, signal) {
  const { store } = ctx;
  const following = store
    .query('deliveries')
    .where('date', '==', date)
    .where('status', 'in', FOLLOWING)
    .select();
  return sweepPages(store, { name: 'followMenu', query: following, signal }, (page) => {
    const deliveryIds = page.map(({ id }) => id);
    return store.transact((tx) => updateDeliveries(ctx, tx, date, deliveryIds));
  });
}

/** Updates the deliveries of a menu change until `signal` aborts. Returns whether all were updated. */
export async function applyMenuChange(ctx, { id, dates }, signal) {
  let failedCount = 0;
  for (const date of dates) {
    const { failed, aborted } = await followDay(ctx, date, signal);
    if (aborted) return false;
    failedCount += failed;
  }
  if (failedCount) return false;
  await ctx.store.remove('menuChanges', id);
  return true;
}

export function followMenu(ctx) {
  const query = ctx.store.query('menuChanges');
  return sweep(ctx.store, { name: 'followMenu', query }, async (menuChange) => {
    const isComplete = await applyMenuChange(ctx, menuChange);
    if (!isComplete) throw new Error(`Some deliveries of ${menuChange.dates} were not updated`);
  });
}
