import { AggregateField } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { hasBowlTotals } from '../booking/slotLoads.js';
import { sumOf } from '../domain/booking/book.js';
import { BOWL_TYPES } from '../domain/bowls.js';
import { dateOf, datesFrom, isSunday } from '../domain/calendar.js';
import { COUNTED } from '../domain/statuses.js';

const DAYS_AHEAD = 14;

async function sumDeliveries(store, date, type) {
  const snapshot = await store
    .query('deliveries')
    .where('date', '==', date)
    .where('status', 'in', COUNTED)
    .where('type', '==', type)
    .aggregate({ bowls: AggregateField.sum('qty') })
    .get();
  return snapshot.data().bowls;
}

/** Reads the totals in the date's `loads`, or sums its deliveries if those are incomplete. */
async function countBowlsOn(store, date, loads) {
  const day = { date };
  for (const type of BOWL_TYPES) {
    day[type] = loads.every(hasBowlTotals)
      ? sumOf(loads, (load) => load[`${type}Bowls`] ?? 0)
      : await sumDeliveries(store, date, type);
  }
  return day;
}

export async function countBowlsAhead({ store, now }, { from }) {
  const dates = datesFrom(from ?? dateOf(now), DAYS_AHEAD).filter((date) => !isSunday(date));
  const loads = await store.find(store.query('slotLoads').where('date', 'in', dates));
  const getLoadsOn = (date) => loads.filter((load) => load.date === date);
  return { days: await pMap(dates, (date) => countBowlsOn(store, date, getLoadsOn(date))) };
}
