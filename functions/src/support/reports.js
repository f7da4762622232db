import { makeDeliveryGood } from '../booking/ourFault.js';
import { canReport, lastDayToReport, wasDue } from '../domain/support/feedback.js';
import { Refusal } from '../domain/refusal.js';
import { counted, firstNameOf, shortDate } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { foundFor } from '../platform/found.js';
import { queueMessage } from '../platform/outbox.js';

function requireReportable(delivery, now) {
  if (!wasDue(delivery, now)) {
    throw new Refusal('not-due', 'You can report a problem only on an order that was due.');
  }
  if (!canReport(delivery, now)) {
    const lastDay = shortDate(lastDayToReport(delivery));
    throw new Refusal('too-late', `The last day to report this order was ${lastDay}.`);
  }
}

const outlineOf = ({ type, date, qty, slot, dish, riderId, riderName }) => ({
  type,
  date,
  qty,
  slot,
  dish: dish && { name: dish.name, photoUrl: dish.photoUrl },
  riderId,
  riderName,
});

/** A delivery has one report, under its own id. */
export const reportProblem = ({ store, caller, now }, { deliveryId, topic, details }) =>
  store.transact(async (tx) => {
    const delivery = foundFor(caller, await tx.peek('deliveries', deliveryId), 'order');
    const first = await tx.peek('reports', deliveryId);
    if (first?.topic === topic && first.details === details) return;
    if (first) throw new Refusal('reported', 'You have already reported this order.');
    requireReportable(delivery, now);
    tx.swap('reports', deliveryId, {
      userId: caller.uid,
      firstName: firstNameOf(caller.user.name),
      deliveryId,
      delivery: outlineOf(delivery),
      topic,
      details,
      status: 'open',
      reply: null,
      answererId: null,
      answeredBy: null,
      answeredAt: null,
      createdAt: now,
    });
  });

/** Writes the caller's `answer` on a report that `tx` has peeked. */
export function closeReport({ caller, now }, tx, report, answer) {
  const answeredBy = firstNameOf(caller.user.name);
  tx.swap('reports', report.id, { ...answer, answererId: caller.uid, answeredBy, answeredAt: now });
}

export const answerReport = (ctx, { deliveryId, makeGood, reply }) =>
  ctx.store.transact(async (tx) => {
    const report = foundFor(ctx.caller, await tx.peek('reports', deliveryId), 'report');
    const { userId, firstName } = report;
    const status = makeGood ? 'made_good' : 'replied';
    const sent = `${firstName} has your answer`;
    if (report.status === status && report.reply === reply) return { message: `${sent}.` };
    if (report.status !== 'open') {
      throw new Refusal('answered', `${report.answeredBy} has already answered this report.`);
    }

    const { credits } = makeGood
      ? await makeDeliveryGood(ctx, tx, { userId, deliveryId, reason: 'problem' })
      : { credits: 0 };
    const day = shortDate(report.delivery.date);
    const repaid = credits ? `, with ${counted(credits, 'credit')} made good` : '';
    closeReport(ctx, tx, report, { status, reply });
    recordStaffAction(tx, ctx, {
      action: 'answerReport',
      summary: `Answered a report about ${day}${repaid}`,
      customerId: userId,
    });
    // Credits that are made good send a message of their own.
    if (reply || !credits) {
      queueMessage(tx, ctx.now, {
        key: `answer_${deliveryId}`,
        userId,
        kind: 'account',
        title: `The kitchen has answered about ${day}`,
        body: reply ?? 'We are sorry. This order has been made good.',
        link: `orders/${deliveryId}`,
      });
    }
    const earlier = makeGood && !credits ? ' The credits had already been made good.' : '';
    return { message: `${sent}${repaid}.${earlier}` };
  });
