import { IN_KITCHEN, UNFINISHED } from '../domain/statuses.js';

const unfinishedOf = (store, riderId) =>
  store.find(
    store
      .query('deliveries')
      .where('riderId', '==', riderId)
      .where('status', 'in', UNFINISHED)
      .select('status'),
  );

const isWaiting = ({ status }) => IN_KITCHEN.includes(status);

const tally = (drops) => ({
  waiting: drops.filter(isWaiting).length,
  out: drops.filter(({ status }) => status === 'out_for_delivery').length,
});

/** How many of a rider's drops are `waiting` in the kitchen, and how many are `out`. */
export const countDrops = async (store, riderId) => tally(await unfinishedOf(store, riderId));

/** Takes a rider off the waiting drops. One that is out must have a rider, so it stays theirs. */
export async function releaseDrops({ store, now }, tx, riderId) {
  const ids = (await unfinishedOf(store, riderId)).map(({ id }) => id);
  const drops = (await tx.getMany('deliveries', ids)).filter((drop) => drop.riderId === riderId);
  for (const { id } of drops.filter(isWaiting)) {
    tx.update('deliveries', id, { riderId: null, riderName: null, updatedAt: now });
  }
  return tally(drops);
}
