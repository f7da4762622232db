import { pinOf } from '../../functions/src/domain/accounts/address.js';
import { dateOf } from '../../functions/src/domain/calendar.js';
import { CITY_CENTRE } from '../../functions/src/domain/city.js';
import { isOut, isPacked, isReady } from '../../functions/src/domain/fulfilment/drops.js';
import { inArrivalOrder } from '../../functions/src/domain/fulfilment/orders.js';
import { idsOf } from '../../functions/src/domain/fulfilment/prep.js';
import { LOGINS } from '../logins.js';
import { pointOnRoute } from '../route.js';
import { callerWith, tokenOf } from '../seed/people.js';

/** The earliest drop of `customerId`, else the demo customer's, else anyone's. */
function chooseDestination(drops, customerId) {
  const sorted = inArrivalOrder(drops);
  const findDrop = (uid) => sorted.find(({ userId }) => userId === uid);
  return findDrop(customerId) ?? findDrop(LOGINS.customer.uid) ?? sorted[0];
}

/**
 * Starts the demo rider's trip for one slot, and sets his position to `share` (0 to 1) of the route
 * to its destination. `point` is null if he has no drop that is packed or out.
 */
export async function driveRider(ctx, { share, customerId }) {
  const { store, now } = ctx;
  const query = store.query('deliveries').where('riderId', '==', LOGINS.rider.uid);
  const readyDrops = (await store.find(query.where('date', '==', dateOf(now)))).filter(isReady);
  if (!readyDrops.length) return { point: null };

  const destination = chooseDestination(readyDrops, customerId);
  const drops = readyDrops.filter((drop) => isOut(drop) || drop.slotId === destination.slotId);
  if (drops.some(isPacked)) {
    await callerWith(ctx, tokenOf(LOGINS.rider))('startTrip', { deliveryIds: idsOf(drops) });
  }

  const point = pointOnRoute(pinOf(destination.address) ?? CITY_CENTRE, share);
  const position = { ...point, at: Date.now(), otherDrops: drops.length - 1 };
  await store.batch((batch) =>
    drops.forEach(({ id }) => batch.set('riderLocations', id, { deliveryId: id, ...position })),
  );
  return { point, firstName: destination.firstName };
}
