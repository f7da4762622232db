// Where a rider is, and when they should arrive. A position is dated in real time, as the rules
// demand, while an arrival is told on the server's clock.
import { pinOf } from '../accounts/address.js';
import { instantOf, MINUTE, SECOND, timeOf } from '../calendar.js';
import { isInCity } from '../city.js';

export const SHARE_EVERY = 15 * SECOND;
const FRESH_FOR = 2 * MINUTE;

const KM_PER_DEGREE = 111.2;
const ROAD_FACTOR = 1.4;
const KM_PER_HOUR = 18;
const CLOSE_KM = 0.15;
const SPREAD_MINUTES = { least: 5, perOtherDrop: 4, most: 45 };

/** In a straight line. Across one city the earth is flat enough. */
export function kmBetween(a, b) {
  const narrowing = Math.cos(((a.lat + b.lat) * Math.PI) / 360);
  return KM_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * narrowing);
}

/**
 * When a fix was taken, in real time. Its stamp comes from the phone's clock, which may be wrong,
 * or from the satellites', so its age goes by whichever of the two it is nearer to.
 */
export const realTimeOf = (stamp, { phoneNow, realNow }) =>
  realNow - Math.min(Math.abs(phoneNow - stamp), Math.abs(realNow - stamp));

/** Whether a position can be shown. One outside the city is a bad fix. */
export const isFresh = (position, realNow) =>
  Boolean(position) && realNow - position.at <= FRESH_FOR && isInCity(position);

/** `{ label, start, end, km? }`: a range from the `rider`'s fresh position, or else the slot's. */
export function arrivalOf({ date, slot, address }, rider, now) {
  const desk = pinOf(address);
  if (!rider || !desk) {
    const label = now > instantOf(date, slot.end) ? 'Was due' : 'Expected';
    return { label, start: slot.start, end: slot.end };
  }
  const km = kmBetween(rider, desk) * ROAD_FACTOR;
  const { least, perOtherDrop, most } = SPREAD_MINUTES;
  const spread = Math.min(least + perOtherDrop * (rider.otherDrops ?? 0), most);
  const soonest = now + Math.max(1, Math.round((km / KM_PER_HOUR) * 60)) * MINUTE;
  return { label: 'Arriving', start: timeOf(soonest), end: timeOf(soonest + spread * MINUTE), km };
}

/** "Imran is 2.4 km away" */
export function riderInWords(riderName, km) {
  if (km === undefined) return `${riderName} has your order`;
  if (km < CLOSE_KM) return `${riderName} is almost there`;
  const tenths = Math.round(km * 10);
  return `${riderName} is ${tenths < 10 ? `${tenths * 100} m` : `${tenths / 10} km`} away`;
}
