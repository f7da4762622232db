// What happens when a customer asks for more bowls than their free credits cover.
import { Refusal } from '../refusal.js';
import { counted, listed, shortDate } from '../wording.js';
import { creditsIn, isBooked, lastDateOf, livePasses, scheduledFor } from './book.js';
import { resize } from './delivery.js';
import { cappedInWords, creditsAre, datesInWords } from './planWords.js';
import { sparePurse } from './purse.js';

function requirePassOn(draft, now, { type, date }) {
  const longest = livePasses(draft, type, now).at(-1);
  if (!longest) {
    const message = `You have no ${type} credits. Buy a pass to book this.`;
    throw new Refusal('no-pass', message, { field: 'type' });
  }
  if (lastDateOf(longest) < date) {
    const message = `Your ${type} pass expires on ${shortDate(lastDateOf(longest))}, before that day.`;
    throw new Refusal('pass-ends', message, { field: 'date' });
  }
}

/** The schedule's deliveries, last first, that can free credits good on `date`, and how many. */
function findDonors(draft, now, { type, date, qty, delivery }, spare) {
  const donors = [];
  const candidates = scheduledFor(draft, type).filter(
    (one) => isBooked(one, now) && one !== delivery,
  );
  for (const donor of candidates.reverse()) {
    const freed = [delivery, donor, ...donors.map((earlier) => earlier.donor)];
    const reach = Math.min(qty, sparePurse(draft, type, now, freed).spareOn(date));
    const credits = reach - spare - creditsIn(donors);
    if (credits <= 0) break;
    donors.unshift({ donor, date: donor.date, credits, qtyLeft: donor.qty - credits });
  }
  return donors;
}

const OFFER_VERBS = { reduced: 'would get', cancelled: 'would be', cancelledPlural: 'would be' };
const RESULT_VERBS = { reduced: 'gets', cancelled: 'is', cancelledPlural: 'are' };

function describeEffect(donors, verbs) {
  const clauses = donors
    .filter(({ qtyLeft }) => qtyLeft > 0)
    .map(({ date, qtyLeft }) => `${shortDate(date)} ${verbs.reduced} ${counted(qtyLeft, 'bowl')}`);
  const cancelledDates = donors.filter(({ qtyLeft }) => qtyLeft === 0).map(({ date }) => date);
  if (cancelledDates.length) {
    const verb = cancelledDates.length === 1 ? verbs.cancelled : verbs.cancelledPlural;
    clauses.push(`${listed(cancelledDates.map(shortDate))} ${verb} cancelled`);
  }
  return listed(clauses);
}

const offerFrom = (donors, spare) => ({
  qty: spare + creditsIn(donors),
  dates: donors.map(({ date }) => date),
  question: `Take ${counted(creditsIn(donors), 'credit')} from ${datesInWords(donors)}?`,
  effect: `${describeEffect(donors, OFFER_VERBS)}.`,
});

/**
 * Finds the credits for `wish`: `{ type, date, qty, whenShort }`, and its `delivery` if it has one.
 * Gives `{ qty, offer, warnings }`, with as many bowls as can be paid for. Short of credits,
 * 'take' takes them from the end of the schedule, 'ask' refuses with that offer, and 'cap' (the
 * default) settles for fewer bowls.
 */
export function afford(draft, now, wish) {
  const { type, date, delivery, whenShort } = wish;
  requirePassOn(draft, now, wish);
  const spare = sparePurse(draft, type, now, [delivery]).spareOn(date);
  if (spare >= wish.qty) return { qty: wish.qty, offer: null, warnings: [] };

  const donors = findDonors(draft, now, wish, spare);
  const offer = donors.length ? offerFrom(donors, spare) : null;
  const capped = (qty) => (qty < wish.qty ? [cappedInWords({ date, qty }, wish.qty)] : []);
  if (offer && whenShort === 'take') {
    donors.forEach(({ donor, qtyLeft }) => resize(donor, qtyLeft, now, 'credits_moved'));
    const taken = `To pay for it, ${describeEffect(donors, RESULT_VERBS)}.`;
    return { qty: offer.qty, offer: null, warnings: [taken, ...capped(offer.qty)] };
  }
  if (spare === 0 || (offer && whenShort === 'ask')) {
    const free = spare ? `Only ${creditsAre(spare)}` : `No ${type} credits are`;
    const message = `${free} left for ${shortDate(date)}.`;
    throw new Refusal('no-credits', message, { field: 'qty', spare, offer });
  }
  return { qty: spare, offer, warnings: capped(spare) };
}
