import { Refusal } from '../domain/refusal.js';
import { rupees } from '../domain/wording.js';
import { queueMessage } from '../platform/outbox.js';
import { inTurn } from './inTurn.js';
import { answerFor, failing, isOpenOrder, isPaid, savePayments } from './payments.js';
import { askProvider } from './provider.js';
import { completeSale } from './sale.js';

/** Saves what `change(tx, payment)` makes of the payment, as long as `applies` to it under the lock. */
async function changeWhile(ctx, payment, applies, change) {
  if (!applies(payment)) return payment;
  return inTurn(payment.id, () =>
    ctx.store.transact(async (tx) => {
      const from = await tx.get('payments', payment.id);
      if (!applies(from)) return from;
      const to = await change(tx, from);
      await savePayments(tx, [{ from, to }]);
      return to;
    }),
  );
}

export const markFailed = (ctx, payment) =>
  changeWhile(ctx, payment, isOpenOrder, (tx, order) => failing(order).to);

function markPaid(ctx, payment) {
  const isUnpaid = (order) => !isPaid(order);
  return changeWhile(ctx, payment, isUnpaid, (tx, order) => completeSale(ctx, tx, order));
}

function markWrongAmount(ctx, payment, receivedPaise) {
  const hasIncreased = (order) => order.needsReview && receivedPaise > order.receivedPaise;
  const isUnrecorded = (order) => !isPaid(order) && (!order.problem || hasIncreased(order));
  return changeWhile(ctx, payment, isUnrecorded, (tx, order) => {
    queueMessage(tx, ctx.now, {
      key: `wrong-amount-${order.id}-${receivedPaise}`,
      userId: order.userId,
      kind: 'account',
      title: "Your payment didn't match the price",
      body: `We received ${rupees(receivedPaise)} for an order of ${rupees(order.amountPaise)}, so there is no pass yet. The kitchen has been told and will put it right.`,
      link: 'wallet',
    });
    return { ...failing(order).to, receivedPaise, problem: 'wrong-amount', needsReview: true };
  });
}

/** Asks the provider about a payment, acts on the answer, and gives the payment as it then stands. */
export async function recheck(ctx, payment) {
  if (isPaid(payment)) return payment;
  const { status, amountPaise } = await askProvider(ctx, (provider) =>
    provider.checkOrder(payment.gatewayOrderId),
  );
  if (status === 'failed') return markFailed(ctx, payment);
  if (status !== 'paid') return payment;
  return amountPaise === payment.amountPaise
    ? markPaid(ctx, payment)
    : markWrongAmount(ctx, payment, amountPaise);
}

export async function confirmPayment(ctx, { orderId, gaveUp }) {
  const order = await ctx.store.get('payments', orderId);
  if (order?.userId !== ctx.caller.uid) {
    throw new Refusal('not-found', "We couldn't find that order");
  }
  const payment = await recheck(ctx, order);
  // A provider isn't told of a closed sheet, so it would call that order pending for good.
  return answerFor(gaveUp ? await markFailed(ctx, payment) : payment);
}
