import { kmBetween } from '../functions/src/domain/fulfilment/arrival.js';

/** Where the dev panel's ride has got to, so that a rider's own tab reports the same place. */
export const RIDE_KEY = 'katori.dev.ride';

export const KITCHEN = { lat: 23.0455, lng: 72.484 };
const TO_THE_HIGHWAY = [KITCHEN, { lat: 23.044, lng: 72.497 }, { lat: 23.039, lng: 72.512 }];

/** The point that is `share` (0 to 1) of the way from the demo kitchen to `desk`. */
export function pointOnRoute(desk, share) {
  const legs = TO_THE_HIGHWAY.map((from, i) => {
    const to = TO_THE_HIGHWAY[i + 1] ?? desk;
    return { from, to, km: kmBetween(from, to) };
  });
  let ridden = share * legs.reduce((sum, { km }) => sum + km, 0);
  for (const { from, to, km } of legs) {
    if (ridden < km) {
      const along = (axis) => from[axis] + ((to[axis] - from[axis]) * ridden) / km;
      return { lat: along('lat'), lng: along('lng') };
    }
    ridden -= km;
  }
  return desk;
}
