import { dateOf, DAY, instantOf } from '../calendar.js';
import { isUnfinished } from '../statuses.js';
import { creditsIn, inDateOrder, isBooked, scheduleOf } from './book.js';
import { DAILY_RUN_TIME, NOTICE, plan } from './planner.js';
import { fullPurse } from './purse.js';

function nextDailyRun(now) {
  const todays = instantOf(dateOf(now), DAILY_RUN_TIME);
  return todays > now ? todays : todays + DAY;
}

/** The bowls that the coming daily runs will add up to `until`, as `[{ date, qty }]`. */
export function yetToBook(book, world, type, until) {
  const schedule = scheduleOf(book, type);
  if (!schedule?.active) return [];
  return plan(book, world, schedule, { cutoffAfter: nextDailyRun(world.now) + NOTICE, until })
    .map(({ date, qty, delivery }) => ({ date, qty: qty - (delivery?.qty ?? 0) }))
    .filter(({ qty }) => qty > 0);
}

/**
 * How the passes of one type, or only `passId`, will end if the customer does nothing more:
 * `{ lastBowlDate, endsOn, lapsing, lapsesOn }`. A date that doesn't apply is null.
 */
export function forecastOf(book, world, type, passId) {
  const { now } = world;
  const purse = fullPurse(book, type, now);
  const pockets = purse.pockets.filter((pocket) => !passId || pocket.passId === passId);
  const unfinished = book.deliveries.filter((one) => one.type === type && isUnfinished(one));
  const toPay = inDateOrder([
    ...unfinished.filter((delivery) => isBooked(delivery, now)),
    ...yetToBook(book, world, type, purse.pockets.at(-1)?.lastDate),
  ]);
  const bowls = [
    ...unfinished.filter((delivery) => !isBooked(delivery, now)),
    ...toPay.map(({ date, qty }) => ({ date, draws: purse.draw(date, qty) })),
  ];
  const isCounted = (draw) => pockets.some((pocket) => pocket.passId === draw.passId);
  const dates = bowls.filter(({ draws }) => draws.some(isCounted)).map(({ date }) => date);
  const unused = pockets.filter(({ credits }) => credits > 0);
  return {
    lastBowlDate: dates.sort().at(-1) ?? null,
    endsOn: pockets.at(-1)?.lastDate ?? null,
    lapsing: creditsIn(unused),
    lapsesOn: unused.at(-1)?.lastDate ?? null,
  };
}
