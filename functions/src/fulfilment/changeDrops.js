import pMap from 'p-map';
import { joinOutcomes } from '../domain/fulfilment/dispatch.js';
import { recordStaffAction } from '../platform/audit.js';

const DROPS_PER_COMMIT = 500;
const COMMITS_AT_ONCE = 4;
const NOT_FOUND = { reason: 'not-found', message: "We couldn't find that delivery" };

const isHiddenFrom = (caller, delivery) =>
  !delivery || (caller?.role === 'rider' && delivery.riderId !== caller.uid);

async function commit(ctx, tx, ids, { isDone, problemOf, write, deed }) {
  const outcome = { moved: [], already: [], stuck: [] };
  const changed = [];
  for (const [i, delivery] of (await tx.peekMany('deliveries', ids)).entries()) {
    const deliveryId = ids[i];
    const hidden = isHiddenFrom(ctx.caller, delivery);
    const problem = hidden ? NOT_FOUND : problemOf(delivery);
    if (!hidden && isDone(delivery)) outcome.already.push(deliveryId);
    else if (problem) outcome.stuck.push({ deliveryId, ...problem });
    else changed.push(delivery);
  }
  for (const delivery of changed) {
    await write(tx, delivery);
    outcome.moved.push(delivery.id);
    // Whatever happens to a drop that is out, its rider is no longer on the way with it.
    if (delivery.status === 'out_for_delivery') tx.remove('riderLocations', delivery.id);
  }
  if (changed.length && ctx.caller?.role === 'kitchen') {
    const customerId = changed.length === 1 ? changed[0].userId : null;
    recordStaffAction(tx, ctx, { ...deed(changed), customerId });
  }
  return outcome;
}

/**
 * Changes many deliveries in few commits, and gives their ids as `moved`, `already` so, or `stuck`
 * with a `{ deliveryId, reason, message }`. A rider reaches only their own. `write` must swap the
 * delivery: then of two calls that overlap, one reruns and finds the work done.
 */
export async function changeDrops(ctx, { deliveryIds, perCommit = DROPS_PER_COMMIT, ...change }) {
  const ids = [...new Set(deliveryIds)];
  const batches = [];
  while (ids.length) batches.push(ids.splice(0, perCommit));
  const outcomes = await pMap(
    batches,
    (batch) => ctx.store.transact((tx) => commit(ctx, tx, batch, change)),
    { concurrency: COMMITS_AT_ONCE },
  );
  return joinOutcomes(outcomes);
}
