// A day can hold more deliveries than one commit, so an edit leaves a note of the dates it touched.
// The note goes once their deliveries have followed, and until then every edit and the job take it up.
import { catchUp, FOLLOWING, isBehind } from '../domain/menuEditing/following.js';
import { queueMessage } from '../platform/outbox.js';
import { sweep, sweepPages } from '../platform/sweep.js';

export const noteMenuChange = (tx, dates) =>
  tx.create('menuChanges', tx.newId(), { dates: [...new Set(dates)].sort() });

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

function followDay(ctx, date) {
  const { store } = ctx;
  const following = store
    .query('deliveries')
    .where('date', '==', date)
    .where('status', 'in', FOLLOWING)
    .select();
  return sweepPages(store, { name: 'followMenu', query: following }, (page) => {
    const deliveryIds = page.map(({ id }) => id);
    return store.transact((tx) => updateDeliveries(ctx, tx, date, deliveryIds));
  });
}

export function followMenu(ctx) {
  const { store } = ctx;
  return sweep(store, { name: 'followMenu', query: store.query('menuChanges') }, async (note) => {
    let behind = 0;
    for (const date of note.dates) behind += (await followDay(ctx, date)).failed;
    if (behind) throw new Error(`${behind} of its deliveries have yet to follow`);
    await store.remove('menuChanges', note.id);
  });
}
