// What happened to a credit, as a person says it.
import { daysBetween } from '../calendar.js';
import { counted, shortDate } from '../wording.js';
import { heldFrom, holdsPlace, isForfeited } from './book.js';
import { creditsAre, datesInWords } from './planWords.js';

const ENTRY_TITLES = {
  bought: 'Pass bought',
  booked: 'Booked',
  skipped: 'Skipped',
  cancelled: 'Cancelled',
  moved: 'Moved',
  made_good: 'Made good',
  expired: 'Expired',
  extended: 'Pass extended',
  voided: 'Pass refunded',
};

const RESIZE_TITLES = { more_bowls: 'More bowls for', fewer_bowls: 'Fewer bowls for' };

const CANCEL_REASONS = {
  extra_cancelled: 'You cancelled this extra',
  schedule_changed: 'You took this day off your schedule',
  paused: 'You paused your schedule',
  stopped: 'You stopped your schedule',
  credits_moved: 'You needed its credits for another day',
  pass_refunded: 'Its pass was refunded',
  account_closed: 'You asked to delete your account',
  account_closed_late: 'You asked to delete your account after its cutoff',
  closed_day: 'The kitchen is closed that day',
  kitchen: 'The kitchen had to cancel it',
  dish_clash: 'The dish changed to one you avoid',
  never_sent: 'We never sent it out',
};

// By a line's cause, or by its reason when it has none.
const ENTRY_DETAILS = {
  ...CANCEL_REASONS,
  bought: 'One credit for each bowl',
  schedule: 'By your schedule',
  extra: 'An extra delivery',
  unskipped: 'You undid a skip',
  more_bowls: 'The quantity went up',
  fewer_bowls: 'The quantity went down',
  skipped: 'You skipped before the cutoff',
  failed_drop: "We couldn't deliver it",
  problem: 'The kitchen put a problem right',
  expired: 'Unused when the pass ended',
  extended: 'Lapsed credits came back',
  voided: 'The kitchen returned your money',
};

/** A ledger line as `{ title, detail }`: "Skipped Fri 8 Jan", "You skipped before the cutoff". */
export function entryInWords({ reason, cause, delta, deliveryDate }) {
  const what = RESIZE_TITLES[cause] ?? ENTRY_TITLES[reason];
  const moved = delta > 0 ? 'Another pass pays for it now' : 'This pass pays, in place of another';
  return {
    title: deliveryDate ? `${what} ${shortDate(deliveryDate)}` : what,
    detail: reason === 'moved' ? moved : ENTRY_DETAILS[cause ?? reason],
  };
}

/** "You paused your schedule", "The kitchen is closed that day (Uttarayan)" */
export const cancelReasonInWords = ({ cancelReason, cancelNote }) =>
  `${CANCEL_REASONS[cancelReason]}${cancelNote ? ` (${cancelNote.replace(/\.$/, '')})` : ''}`;

/** What became of a delivery's credits, or null when they simply paid for its bowls. */
export function creditFateInWords(delivery) {
  const { status, qty, madeGoodAt, cancelReason } = delivery;
  const credits = counted(qty, 'credit');
  if (madeGoodAt) return `${credits} came back on a make-good pass`;
  const creditsWere = counted(qty, 'credit was', 'credits were');
  if (status === 'failed' || isForfeited(delivery)) return `${creditsWere} used`;
  if (cancelReason === 'pass_refunded') return `${creditsWere} part of the refund`;
  return holdsPlace(delivery) ? null : `${credits} went back to your pass`;
}

function marginInWords(days) {
  if (days === 0) return 'the day the pass ends';
  const span = days < 14 ? counted(days, 'day') : `${Math.floor(days / 7)} weeks`;
  return `${span} before the pass ends`;
}

/** One sentence for a forecast, or null when no meal is left to speak of. */
export function forecastInWords({ lastBowlDate, endsOn, lapsing, lapsesOn }) {
  if (lapsing > 0) {
    const lapse = `${counted(lapsing, 'meal')} would lapse by ${shortDate(lapsesOn)}.`;
    return `${lastBowlDate ? 'At this pace' : 'With nothing booked,'} ${lapse}`;
  }
  if (!lastBowlDate) return null;
  const margin = marginInWords(daysBetween(lastBowlDate, endsOn));
  return `At this pace your last bowl comes on ${shortDate(lastBowlDate)}, ${margin}.`;
}

/** Explains the credits of `pass` that count as used but were made good, or returns null. */
export function getMadeGoodNote(pass, deliveries) {
  const madeGood = deliveries.filter(
    (delivery) => delivery.madeGoodAt && heldFrom(pass.id, [delivery]) > 0,
  );
  if (!madeGood.length) return null;
  const creditCount = heldFrom(pass.id, madeGood);
  return `“Used” includes ${datesInWords(madeGood)}, for which ${creditsAre(creditCount)} back on a make-good pass.`;
}
