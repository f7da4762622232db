import { SETTLEMENTS } from '../domain/billing/refunds.js';
import { Refusal } from '../domain/refusal.js';
import { rupees } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { foundFor } from '../platform/found.js';
import { queueMessage } from '../platform/outbox.js';
import { inTurn } from './inTurn.js';
import { savePayments } from './payments.js';
import { issueCreditNote } from './refunds.js';
import { completeSale } from './sale.js';

function tellOfReturn(tx, now, { id, userId, product, amountPaise, receivedPaise }, paise) {
  queueMessage(tx, now, {
    key: `returned_${id}`,
    userId,
    kind: 'account',
    title: `We have returned ${rupees(paise)}`,
    body: `You paid ${rupees(receivedPaise)} for ${product.name}, which cost ${rupees(amountPaise)}.`,
    link: 'wallet',
  });
}

// Each gives the payment as it is to be saved, and what was done.
const WAYS = {
  kept: (ctx, tx, payment) => ({
    payment: { ...payment, needsReview: false },
    summary: `Left a ${payment.problem === 'paid-twice' ? 'second' : 'late'} ${payment.product.name} pass with the customer`,
  }),

  // Removing an account erases its passes, which leaves nothing to void.
  async refunded({ now }, tx, payment) {
    const [pass, invoice] = await Promise.all(
      ['passes', 'invoices', 'creditNotes'].map((name) => tx.peek(name, payment.id)),
    );
    if (pass) throw new Refusal('bad-input', 'The customer still has this pass, so void it.');
    const refund = { refundPaise: invoice.totalPaise, reason: 'Account deleted', reference: null };
    const { number, totalPaise } = await issueCreditNote(tx, now, invoice, refund);
    return {
      payment: { ...payment, needsReview: false, refundedPaise: totalPaise },
      summary: `Returned ${rupees(totalPaise)} for a deleted account's ${payment.product.name} (${number})`,
    };
  },

  returned(ctx, tx, payment) {
    const { receivedPaise, product } = payment;
    tellOfReturn(tx, ctx.now, payment, receivedPaise);
    return {
      payment: { ...payment, needsReview: false, refundedPaise: receivedPaise },
      summary: `Returned ${rupees(receivedPaise)}, a wrong amount for ${product.name}`,
    };
  },

  async completed(ctx, tx, payment) {
    const user = await ctx.store.get('users', payment.userId);
    if (!user || user.deletionRequestedAt) {
      throw new Refusal('leaving', 'This account is closed, so return the money instead.');
    }
    const over = payment.receivedPaise - payment.amountPaise;
    if (over > 0) tellOfReturn(tx, ctx.now, payment, over);
    const squared = `${over > 0 ? 'Returned' : 'Collected'} ${rupees(Math.abs(over))}`;
    return {
      payment: await completeSale(ctx, tx, payment),
      summary: `${squared} and gave the ${payment.product.name} pass`,
    };
  },
};

async function settle(ctx, tx, { paymentId, settledAs }) {
  const from = foundFor(ctx.caller, await tx.get('payments', paymentId), 'payment');
  if (from.settledAs === settledAs) return { message: 'This payment is settled.' };
  if (!from.needsReview) throw new Refusal('settled', 'This payment has nothing left to settle.');
  if (!SETTLEMENTS[settledAs].includes(from.problem)) {
    throw new Refusal('bad-input', "This payment can't be settled that way.");
  }
  const { payment, summary } = await WAYS[settledAs](ctx, tx, from);
  await savePayments(tx, [{ from, to: { ...payment, settledAs } }]);
  recordStaffAction(tx, ctx, { action: 'settlePaymentReview', summary, customerId: from.userId });
  return { message: `${summary}.` };
}

export const settlePaymentReview = (ctx, input) =>
  inTurn(input.paymentId, () => ctx.store.transact((tx) => settle(ctx, tx, input)));
