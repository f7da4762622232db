import { dateOf } from '../domain/calendar.js';
import { deliveredInput, dropInput, failedInput, tripInput } from '../domain/fulfilment/drops.js';
import { Refusal } from '../domain/refusal.js';
import { COUNTED, IN_KITCHEN } from '../domain/statuses.js';
import { callCustomer } from './maskedCall.js';
import { moveDeliveries, moveDelivery } from './moveDeliveries.js';

/** A drop that was cancelled or reassigned a moment ago holds up none of the others. */
async function startTrip(ctx, { deliveryIds }) {
  const to = 'out_for_delivery';
  const { moved, already, stuck } = await moveDeliveries(ctx, { deliveryIds, to });
  const started = moved.length + already.length;
  if (!started) throw new Refusal(stuck[0].reason, `${stuck[0].message}.`);
  return { started, leftOut: stuck.length };
}

const endDropAs = (to) => async (ctx, ending) => {
  // Only the kitchen may end a past day's delivery that never left.
  const drop = await ctx.store.get('deliveries', ending.deliveryId);
  if (drop?.riderId === ctx.caller.uid && IN_KITCHEN.includes(drop.status)) {
    throw new Refusal('not-ready', 'Start the trip first.');
  }
  await moveDelivery(ctx, { ...ending, to });
};

/** The rules hide a drop from its rider once it ends, so the day's progress is counted here. */
async function countMyDrops({ store, caller, now }) {
  const date = dateOf(now);
  const own = store
    .query('deliveries')
    .where('riderId', '==', caller.uid)
    .where('date', '==', date);
  const [total, delivered, failed] = await Promise.all(
    [COUNTED, ['delivered'], ['failed']].map((statuses) =>
      store.count(own.where('status', 'in', statuses)),
    ),
  );
  return { date, total, delivered, failed };
}

const access = ['rider'];

export const riderCalls = {
  startTrip: { access, input: tripInput, run: startTrip },
  markDelivered: { access, input: deliveredInput, run: endDropAs('delivered') },
  markFailed: { access, input: failedInput, run: endDropAs('failed') },
  callCustomer: { access, input: dropInput, run: callCustomer },
  countMyDrops: { access, run: countMyDrops },
};
