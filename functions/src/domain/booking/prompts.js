// What a customer should know or do about their passes and schedules.
import {
  holdsPlace,
  inDateOrder,
  isLive,
  isPausedOn,
  KITCHEN_CANCEL_REASONS,
  lastDateOf,
  livePasses,
  mealsToGo,
  pauseOf,
  scheduleOf,
  sumOf,
} from './book.js';
import { forecastOf } from './forecast.js';
import { bowlsInWords, creditsAre, datesInWords } from './planWords.js';
import { canBookBy } from './suggestions.js';
import { cancelReasonInWords, forecastInWords } from './words.js';
import { BOWL_NAMES, BOWL_TYPES } from '../bowls.js';
import { dateOf } from '../calendar.js';
import { isUnfinished } from '../statuses.js';
import { counted, shortDate } from '../wording.js';

const FEW_MEALS = 3;
const MOST_PRESSING_FIRST = ['cancelled', 'unscheduled', 'paused', 'lapsing', 'low', 'ended'];

const lastBought = ({ passes }, type) =>
  passes
    .filter((pass) => pass.type === type && !pass.isMakeGood)
    .sort((a, b) => b.purchasedAt - a.purchasedAt)[0] ?? null;

const renewalInWords = (schedule) =>
  schedule?.active ? 'Renew, and your schedule carries on.' : 'Renew, and pick your days.';

/** The deliveries of one type from `today` on, in date order. */
const aheadOf = ({ deliveries }, type, today) =>
  inDateOrder(deliveries.filter((one) => one.type === type && one.date >= today));

/** Accounts for the bowls that would have come before the next one, had the kitchen sent them. */
function cancelledPrompt(book, type, today) {
  const ahead = aheadOf(book, type, today);
  const next = ahead.find(isUnfinished);
  const lost = ahead.filter(
    ({ date, cancelReason }) =>
      KITCHEN_CANCEL_REASONS.includes(cancelReason) &&
      (!next || date < next.date) &&
      !ahead.some((other) => other.date === date && holdsPlace(other)),
  );
  if (!lost.length) return null;
  const reasons = [...new Set(lost.map(cancelReasonInWords))].join('. ');
  return {
    kind: 'cancelled',
    title: `No ${BOWL_NAMES[type].one} on ${datesInWords(lost)}`,
    message: `${reasons}. ${creditsAre(sumOf(lost, ({ qty }) => qty))} back on a make-good pass.`,
    deliveryId: lost[0].id,
  };
}

function pausePrompt(book, type, today) {
  const schedule = scheduleOf(book, type);
  const pause = schedule && pauseOf(schedule, today);
  if (!pause) return null;
  const { many } = BOWL_NAMES[type];
  const [from, to] = [shortDate(pause.from), shortDate(pause.to)];
  const hasBegun = pause.from <= today;
  const days = hasBegun ? `until after ${to}` : from === to ? `on ${to}` : `from ${from} to ${to}`;
  // A pause reaches neither extras nor what is past its cutoff.
  const spared = aheadOf(book, type, today).filter(
    (one) => isUnfinished(one) && isPausedOn(schedule, one.date),
  );
  const except = spared.length ? `, except on ${datesInWords(spared)}` : '';
  return {
    kind: 'paused',
    title: `Your ${many} ${hasBegun ? 'are paused' : 'will pause'}`,
    message: `None will come ${days}${except}. They start again by themselves.`,
  };
}

function endedPrompt(book, type, now) {
  const schedule = scheduleOf(book, type);
  const hasNothing = BOWL_TYPES.every((each) => mealsToGo(book, each, now) === 0);
  const isMissed = schedule?.active || (hasNothing && book.passes.some((one) => one.type === type));
  if (!isMissed) return null;

  const pass = lastBought(book, type);
  const isUsedUp = pass && isLive(pass, now);
  const lapsed = pass ? pass.creditsLapsed + pass.creditsLeft : 0;
  const loss = lapsed
    ? `${counted(lapsed, 'meal')} lapsed on ${shortDate(lastDateOf(pass))}. `
    : '';
  return {
    kind: 'ended',
    title: `Your ${type} pass ${isUsedUp ? 'is used up' : 'has ended'}`,
    message: loss + renewalInWords(schedule),
    pass,
  };
}

/** The prompt for a type whose meals are few or gone, or null. */
export function renewalPrompt(book, type, now) {
  const meals = mealsToGo(book, type, now);
  if (meals === 0) return endedPrompt(book, type, now);

  const schedule = scheduleOf(book, type);
  if (meals > Math.max(FEW_MEALS, schedule?.qty ?? 0)) return null;
  return {
    kind: 'low',
    title: `Only ${bowlsInWords(meals, type)} to go`,
    message: renewalInWords(schedule),
    pass: lastBought(book, type),
  };
}

/** Meals that nothing can save. With a later pass in hand there is nothing to do about them. */
function lastDayPrompt(book, type, { lapsing, lapsesOn, endsOn }) {
  if (lapsesOn < endsOn) return null;
  return {
    kind: 'low',
    title: `Your ${type} pass ends on ${shortDate(endsOn)}`,
    message: `No day is left to book ${counted(lapsing, 'unused meal')}. ${renewalInWords(scheduleOf(book, type))}`,
    pass: lastBought(book, type),
  };
}

/** Names the earliest expiry that a booking can still beat, since `lapsesOn` is the latest. */
function getUnscheduledPrompt(book, world, type, { lapsing, lapsesOn }) {
  const [expiryDate = lapsesOn] = livePasses(book, type, world.now)
    .filter(({ creditsLeft }) => creditsLeft > 0)
    .map(lastDateOf)
    .filter((date) => canBookBy(world, date));
  const passLabel = expiryDate < lapsesOn ? 'first pass' : 'pass';
  return {
    kind: 'unscheduled',
    title: `${bowlsInWords(lapsing, type)} to book`,
    message: `Pick your days before your ${passLabel} ends on ${shortDate(expiryDate)}.`,
  };
}

function creditsPrompt(book, world, type) {
  const schedule = scheduleOf(book, type);
  const forecast = forecastOf(book, world, type);
  if (forecast.lapsing && !canBookBy(world, forecast.lapsesOn)) {
    return lastDayPrompt(book, type, forecast);
  }
  if (forecast.lapsing && !schedule?.active)
    return getUnscheduledPrompt(book, world, type, forecast);
  if (forecast.lapsing) {
    const title = `Don't lose your ${BOWL_NAMES[type].many}`;
    return { kind: 'lapsing', title, message: forecastInWords(forecast) };
  }
  return renewalPrompt(book, type, world.now);
}

/**
 * Each is `{ kind, type, title, message }`. 'low' and 'ended' add the `pass` to buy again, or null,
 * and 'cancelled' its `deliveryId`.
 */
export const promptsOf = (book, world) =>
  BOWL_TYPES.flatMap((type) =>
    [
      cancelledPrompt(book, type, dateOf(world.now)),
      pausePrompt(book, type, dateOf(world.now)),
      creditsPrompt(book, world, type),
    ]
      .filter(Boolean)
      .map((prompt) => ({ ...prompt, type })),
  ).sort((a, b) => MOST_PRESSING_FIRST.indexOf(a.kind) - MOST_PRESSING_FIRST.indexOf(b.kind));
