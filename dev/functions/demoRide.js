import { pinOf } from '../../functions/src/domain/accounts/address.js';
import { dateOf } from '../../functions/src/domain/calendar.js';
import { CITY_CENTRE } from '../../functions/src/domain/city.js';
import { isPacked, isReady } from '../../functions/src/domain/fulfilment/drops.js';
import { idsOf } from '../../functions/src/domain/fulfilment/prep.js';
import { LOGINS } from '../logins.js';
import { pointOnRoute } from '../route.js';
import { callerWith, tokenOf } from '../seed/people.js';

/**
 * Starts the demo rider's trip, and sets his position to `share` (0 to 1) of the route to a drop:
 * that of `customerId`, else the demo customer's, else the first. `point` is null if he has no drop.
 */
export async function driveRider(ctx, { share, customerId }) {
  const { store, now } = ctx;
  const own = store.query('deliveries').where('riderId', '==', LOGINS.rider.uid);
  const drops = (await store.find(own.where('date', '==', dateOf(now)))).filter(isReady);
  if (!drops.length) return { point: null };
  if (drops.some(isPacked)) {
    await callerWith(ctx, tokenOf(LOGINS.rider))('startTrip', { deliveryIds: idsOf(drops) });
  }

  const findDrop = (uid) => drops.find(({ userId }) => userId === uid);
  const destination = findDrop(customerId) ?? findDrop(LOGINS.customer.uid) ?? drops[0];
  const point = pointOnRoute(pinOf(destination.address) ?? CITY_CENTRE, share);
  const position = { ...point, at: Date.now(), otherDrops: drops.length - 1 };
  await store.batch((batch) =>
    drops.forEach(({ id }) => batch.set('riderLocations', id, { deliveryId: id, ...position })),
  );
  return { point, firstName: destination.firstName };
}
