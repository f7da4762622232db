// Plays the kitchen and its rider, so that one person can watch a customer's days go by.
import { dateOf, HOUR, instantOf } from '../../functions/src/domain/calendar.js';
import { idsOf } from '../../functions/src/domain/fulfilment/prep.js';
import { Refusal } from '../../functions/src/domain/refusal.js';
import { UNFINISHED } from '../../functions/src/domain/statuses.js';
import { PATH } from '../../functions/src/domain/fulfilment/statusPath.js';
import { LOGINS } from '../logins.js';
import { callerWith, tokenOf } from '../seed/people.js';

const dueAt = ({ date, slot, cutoffAt }) => Math.max(cutoffAt, instantOf(date, slot.start) - HOUR);

const unfinished = (store) => store.query('deliveries').where('status', 'in', UNFINISHED);

/** Sets the clock to an hour before the next slot that has a delivery. */
export async function goToNextDelivery({ store, providers, now }) {
  const times = (await store.find(unfinished(store))).map(dueAt).filter((at) => at > now);
  if (!times.length) throw new Refusal('not-found', 'No later delivery is booked.');
  await providers.clock.set(Math.min(...times));
}

export async function deliverWhatIsDue(ctx) {
  const { store, now } = ctx;
  const call = callerWith(ctx, tokenOf(LOGINS.kitchen));
  const soFar = await store.find(unfinished(store).where('date', '<=', dateOf(now)));
  const due = soFar.filter((delivery) => dueAt(delivery) <= now);
  if (!due.length) throw new Refusal('not-found', 'Nothing is due yet.');

  const unassigned = idsOf(due.filter(({ riderId }) => !riderId));
  if (unassigned.length) {
    await call('assignRider', { deliveryIds: unassigned, riderId: LOGINS.rider.uid });
  }
  let outcome;
  for (const to of PATH.slice(1))
    outcome = await call('moveOrders', { deliveryIds: idsOf(due), to });
  return { delivered: outcome.moved.length };
}
