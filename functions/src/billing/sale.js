import { grantPass } from '../booking/passes.js';
import { invoiceRecord } from '../domain/billing/invoiceRecord.js';
import { counted, rupees } from '../domain/wording.js';
import { queueMessage } from '../platform/outbox.js';
import { takeInvoiceNumber } from './numbers.js';
import { isPaid, lockPayments, paymentsOf } from './payments.js';

function tellCustomer(tx, now, { id, userId, product, amountPaise, passId, problem }) {
  const message = { userId, kind: 'account', link: `passes/${passId}` };
  const cost = amountPaise ? `You paid ${rupees(amountPaise)}` : 'It was on the house';
  queueMessage(tx, now, {
    ...message,
    key: `bought-${id}`,
    title: `Your ${product.name} pass is ready`,
    body: `${counted(product.meals, 'meal')} to use in ${counted(product.validityDays, 'day')}. ${cost}.`,
  });
  if (problem !== 'paid-twice') return;
  queueMessage(tx, now, {
    ...message,
    key: `paid-twice-${id}`,
    title: `You paid twice for ${product.name}`,
    body: 'Both payments reached us, so you have two passes. The kitchen has been told. Keep both, or ask us to refund one.',
  });
}

function problemWith(user, tries) {
  if (user.deletionRequestedAt) return 'account-closed';
  return tries.some(isPaid) ? 'paid-twice' : null;
}

/** Gives the pass and the invoice for an order whose money is in, and returns the payment to save. */
export async function completeSale(ctx, tx, order) {
  const { id, userId, checkoutId } = order;
  const [user, business, tries] = await Promise.all([
    ctx.store.get('users', userId),
    ctx.store.get('settings', 'business'),
    lockPayments(
      ctx.store,
      tx,
      paymentsOf(ctx.store, userId).where('checkoutId', '==', checkoutId),
    ),
  ]);
  const problem = problemWith(user, tries);
  const address =
    user.defaultAddressId && (await ctx.store.get('addresses', user.defaultAddressId));
  const payment = {
    ...order,
    status: 'paid',
    paidAt: ctx.now,
    receivedPaise: order.amountPaise,
    passId: id,
    invoiceId: id,
    problem,
    needsReview: Boolean(problem),
  };

  const product = { ...order.product, id: order.productId };
  await grantPass(ctx, tx, { userId, passId: id, paymentId: id, product });
  // Every sale shares the counter. Reading it last leaves the least time for it to move.
  const number = await takeInvoiceNumber(tx, ctx.now);
  tx.create('invoices', id, invoiceRecord({ payment, number, business, user, address }));
  tellCustomer(tx, ctx.now, payment);
  return payment;
}
