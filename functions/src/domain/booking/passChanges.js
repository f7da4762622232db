import { addDays, dateOf, endOfDate } from '../calendar.js';
import { Refusal } from '../refusal.js';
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
import { planWarnings } from './planWords.js';
import { fullPurse } from './purse.js';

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
  const { id: productId, type, name, meals, validityDays, pricePaise } = product;
  const expiresAt = endOfDate(addDays(dateOf(now), validityDays));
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

/** Ends a pass with no credit spent. Its open deliveries move to other passes or are cancelled. */
export const voidPass = operation((draft, { now }, { passId }) => {
  const pass = requirePass(draft, passId);
  if (pass.voidedAt) return { pass, cancelledDates: [] };
  if (pass.isMakeGood) throw new Refusal('not-sold', 'A make-good pass has nothing to refund.');
  const booked = inDateOrder(
    draft.deliveries.filter((delivery) => delivery.type === pass.type && isBooked(delivery, now)),
  );
  const spent = spentFrom(pass, booked, now);
  if (spent > 0) {
    const message = `Only an unused pass can be voided. This one has spent ${counted(spent, 'credit')}.`;
    throw new Refusal('pass-used', message);
  }
  Object.assign(pass, { status: 'expired', voidedAt: now });
  const purse = fullPurse(draft, pass.type, now);
  for (const delivery of booked) {
    resize(delivery, creditsIn(purse.draw(delivery.date, delivery.qty)), now, 'pass_refunded');
  }
  const cancelled = booked.filter(({ status }) => status === 'cancelled');
  return { pass, cancelledDates: cancelled.map(({ date }) => date) };
});
