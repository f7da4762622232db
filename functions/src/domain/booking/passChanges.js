import { dateOf, endOfDate } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { isUnfinished } from '../statuses.js';
import { counted, shortDate } from '../wording.js';
import {
  creditsIn,
  heldFrom,
  inDateOrder,
  isBooked,
  lastDateOf,
  scheduleOf,
  spentFrom,
} from './book.js';
import { bookPlan, bookPlanUnwatched } from './bookPlan.js';
import { resize } from './delivery.js';
import { post } from './ledger.js';
import { operation } from './operation.js';
import { cancelAndRepay } from './ourFault.js';
import { addPass, issueCredits, requirePass } from './pass.js';
import { cappedInWords, keptInWords, planWarnings } from './planWords.js';
import { fullPurse } from './purse.js';
import { getLastValidDate } from './validity.js';

const NOTHING_BOOKED = {
  bookedDates: [],
  toppedUpDates: [],
  capped: [],
  unbooked: [],
  warnings: [],
};

/** A running schedule carries on with the new credits. `watched`: the customer is at Checkout. */
export const grantPass = operation((draft, world, { passId, paymentId, product, watched }) => {
  const earlier = draft.passes.find(({ id }) => id === passId);
  if (earlier) return { pass: earlier, ...NOTHING_BOOKED };

  const { now } = world;
  const { id: productId, type, name, meals, pricePaise } = product;
  const expiresAt = endOfDate(getLastValidDate(product, dateOf(now)));
  const sold = { id: passId, productId, paymentId, type, name, pricePaise, expiresAt };
  const pass = addPass(draft, now, sold);
  issueCredits(draft, now, { pass, delta: meals, reason: 'bought' });

  const schedule = scheduleOf(draft, type);
  if (!schedule?.active) return { pass, ...NOTHING_BOOKED };
  const result = (watched ? bookPlan : bookPlanUnwatched)(draft, world, schedule);
  return { pass, ...result, warnings: planWarnings(result, schedule.qty) };
});

export const expirePasses = operation((draft, { now }) => {
  const due = draft.passes.filter((pass) => pass.status !== 'expired' && pass.expiresAt < now);
  for (const pass of due) {
    pass.status = 'expired';
    draft.deliveries
      .filter((delivery) => delivery.status === 'scheduled' && heldFrom(pass.id, [delivery]) > 0)
      .forEach((delivery) => cancelAndRepay(draft, now, delivery, { reason: 'never_sent' }));
    if (pass.creditsLeft === 0) continue;
    draft.messages.push({
      key: `lapsed_${pass.id}_${lastDateOf(pass)}`,
      kind: 'account',
      title: `${pass.name} has ended`,
      body: `${counted(pass.creditsLeft, 'unused meal')} lapsed on ${shortDate(lastDateOf(pass))}.`,
      link: `passes/${pass.id}`,
    });
  }
});

/** Makes a pass good through `lastDate`. One that had ended gets its lapsed credits back. */
export const extendPass = operation((draft, { now }, { passId, lastDate }) => {
  const pass = requirePass(draft, passId);
  if (pass.voidedAt) throw new Refusal('voided', "A refunded pass can't be extended.");
  if (lastDate === lastDateOf(pass)) return { pass, creditsBack: 0, extended: false };
  if (lastDate < lastDateOf(pass) || lastDate < dateOf(now)) {
    const message = `Pick a coming day after ${shortDate(lastDateOf(pass))}`;
    throw new Refusal('bad-input', message, { field: 'lastDate' });
  }
  const creditsBack = pass.creditsLapsed;
  Object.assign(pass, { expiresAt: endOfDate(lastDate), status: 'active', creditsLapsed: 0 });
  if (creditsBack) post(draft, now, { pass, delta: creditsBack, reason: 'extended' });
  draft.messages.push({
    key: `extended_${passId}_${lastDate}`,
    kind: 'account',
    title: `${pass.name} is extended`,
    body: `It is now good through ${shortDate(lastDate)}.`,
    link: `passes/${passId}`,
  });
  return { pass, creditsBack, extended: true };
});

/** Resizes the `booked` deliveries to what the live passes cover. Returns a warning for each capped one. */
function resizeToCredits(draft, now, type, booked) {
  const purse = fullPurse(draft, type, now);
  const warnings = [];
  for (const delivery of booked) {
    const previousQty = delivery.qty;
    resize(delivery, creditsIn(purse.draw(delivery.date, previousQty)), now, 'pass_refunded');
    if (delivery.qty < previousQty) warnings.push(cappedInWords(delivery, previousQty));
  }
  return warnings;
}

/**
 * Ends a pass. Its open deliveries move to other passes or are cancelled. A pass with spent credits
 * needs `evenIfUsed`: they stay spent, and a delivery past its cutoff still comes.
 */
export const voidPass = operation((draft, { now }, { passId, evenIfUsed }) => {
  const pass = requirePass(draft, passId);
  const spentCredits = spentFrom(pass, draft.deliveries, now);
  if (pass.voidedAt) return { pass, spentCredits, cancelledDates: [], warnings: [] };
  if (pass.isMakeGood) throw new Refusal('not-sold', 'A make-good pass has nothing to refund.');
  if (spentCredits > 0 && !evenIfUsed) {
    const message = `Only an unused pass can be voided. This one has spent ${counted(spentCredits, 'credit')}.`;
    throw new Refusal('pass-used', message);
  }
  Object.assign(pass, { status: 'expired', voidedAt: now, creditsRefunded: 0 });

  const upcoming = inDateOrder(draft.deliveries).filter(
    (one) => one.type === pass.type && isUnfinished(one) && one.date >= dateOf(now),
  );
  const booked = upcoming.filter((delivery) => isBooked(delivery, now));
  const pastCutoff = upcoming
    .filter((delivery) => !isBooked(delivery, now) && heldFrom(passId, [delivery]) > 0)
    .map(({ date }) => ({ date, reason: 'past-cutoff' }));
  const cappedWarnings = resizeToCredits(draft, now, pass.type, booked);
  return {
    pass,
    spentCredits,
    cancelledDates: booked.filter(({ status }) => status === 'cancelled').map(({ date }) => date),
    warnings: [...keptInWords(pastCutoff), ...cappedWarnings],
  };
});
