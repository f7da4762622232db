import { isLive, lastDateOf } from '#domain/booking/book';
import { dateOf, daysBetween } from '#domain/calendar';
import { fullDate, shortDate } from '#domain/wording';

const LAST_DAYS = ['Ends today', 'Ends tomorrow'];
const SOON_DAYS = 7;

export function validityInWords(pass, now) {
  if (pass.voidedAt) return `Refunded ${fullDate(dateOf(pass.voidedAt))}`;
  const lastDate = lastDateOf(pass);
  return isLive(pass, now) ? `Good till ${shortDate(lastDate)}` : `Ended ${fullDate(lastDate)}`;
}

/** The props of the badge that counts a pass's days down. */
export function countdownOf(pass, now) {
  if (!isLive(pass, now)) return { label: 'Past pass', tone: 'neutral' };
  const days = daysBetween(dateOf(now), lastDateOf(pass));
  const label = LAST_DAYS[days] ?? `${days} days to go`;
  const isAtRisk = days <= SOON_DAYS && pass.creditsLeft > 0;
  return isAtRisk ? { label, tone: 'warning', icon: 'hourglass' } : { label, tone: pass.type };
}

export const originInWords = ({ isMakeGood, purchasedAt }) =>
  isMakeGood ? 'Free credits, for bowls we owe you' : `Bought on ${fullDate(dateOf(purchasedAt))}`;
