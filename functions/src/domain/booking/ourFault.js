// Credits lost through the kitchen's fault stay spent, and come back on a make-good pass.
import { BOWL_NAMES } from '../bowls.js';
import { addDays, dateOf, endOfDate, laterOf } from '../calendar.js';
import { Refusal } from '../refusal.js';
import { IN_KITCHEN, UNFINISHED } from '../statuses.js';
import { shortDate } from '../wording.js';
import { hasSpentCredits, lastDateOf } from './book.js';
import { cancel, requireDelivery } from './delivery.js';
import { operation } from './operation.js';
import { addPass, issueCredits, requirePass } from './pass.js';
import { creditsAre } from './planWords.js';
import { cancelReasonInWords } from './words.js';

export const GRACE_DAYS = 7;

function makeGoodPassFor(draft, now, original) {
  const { type } = original;
  const expiresAt = endOfDate(addDays(laterOf(dateOf(now), lastDateOf(original)), GRACE_DAYS));
  const name = `${BOWL_NAMES[type].title} make-good`;
  return (
    draft.passes.find(
      (pass) => pass.isMakeGood && pass.type === type && pass.expiresAt === expiresAt,
    ) ?? addPass(draft, now, { id: draft.newId(), type, name, expiresAt, isMakeGood: true })
  );
}

/** Makes a delivery's credits good, and gives the pass that takes the first of them. */
function repay(draft, now, delivery, cause) {
  delivery.madeGoodAt = now;
  const passes = delivery.draws.map(({ passId, credits }) => {
    const pass = makeGoodPassFor(draft, now, requirePass(draft, passId));
    issueCredits(draft, now, { pass, delta: credits, reason: 'made_good', cause, delivery });
    return pass;
  });
  return passes[0];
}

const repaidInWords = ({ qty }, pass) =>
  `${creditsAre(qty)} back on a make-good pass, to use by ${shortDate(lastDateOf(pass))}.`;

export function cancelAndRepay(draft, now, delivery, { reason, note }) {
  cancel(delivery, now, reason, note);
  if (delivery.madeGoodAt) return;
  const pass = repay(draft, now, delivery, reason);
  draft.messages.push({
    key: `cancelled_${delivery.id}`,
    kind: 'delivery',
    title: `Your ${BOWL_NAMES[delivery.type].one} for ${shortDate(delivery.date)} is cancelled`,
    body: `${cancelReasonInWords(delivery)}. ${repaidInWords(delivery, pass)}`,
    link: `orders/${delivery.id}`,
  });
}

// The customer is told here, so the daily run must not tell them again.
function noteClosure({ schedules }, { scheduleId, date }) {
  const schedule = schedules.find(({ id }) => id === scheduleId);
  if (schedule?.active) schedule.unbooked = [...schedule.unbooked, { date, reason: 'closed' }];
}

/**
 * `reason` is 'closed_day', which spares what has left the kitchen, or 'kitchen', which takes any
 * unfinished drop. The rest are left alone, and the report lists the ids that were cancelled.
 */
export const cancelAsOurFault = operation((draft, { now }, { deliveryIds, reason, note }) => {
  const statuses = reason === 'closed_day' ? IN_KITCHEN : UNFINISHED;
  const cancelled = draft.deliveries.filter(
    ({ id, status }) => deliveryIds.includes(id) && statuses.includes(status),
  );
  cancelled.forEach((delivery) => cancelAndRepay(draft, now, delivery, { reason, note }));
  if (reason === 'closed_day') cancelled.forEach((delivery) => noteClosure(draft, delivery));
  return { cancelledIds: cancelled.map(({ id }) => id) };
});

/** `reason` is 'failed_drop' or 'problem'. A second time, `credits` is 0 and `pass` is null. */
export const makeDeliveryGood = operation((draft, { now }, { deliveryId, reason }) => {
  const delivery = requireDelivery(draft, deliveryId);
  if (delivery.madeGoodAt) return { credits: 0, pass: null };
  if (!hasSpentCredits(delivery, now)) {
    throw new Refusal('not-spent', 'No credit has been spent on this delivery.');
  }
  const pass = repay(draft, now, delivery, reason);
  draft.messages.push({
    key: `made-good_${deliveryId}`,
    kind: 'account',
    title: `Sorry about ${shortDate(delivery.date)}`,
    body: repaidInWords(delivery, pass),
    link: `passes/${pass.id}`,
  });
  return { credits: delivery.qty, pass };
});
