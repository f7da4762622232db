// A coupon's counters follow its orders: `held` counts the open ones and `used` the paid ones.
const countOf = (changes, status) =>
  changes.filter(({ to }) => to.status === status).length -
  changes.filter(({ from }) => from?.status === status).length;

async function recount(tx, code, changes) {
  const held = countOf(changes, 'created');
  const used = countOf(changes, 'paid');
  const coupon = (held || used) && (await tx.peek('coupons', code));
  if (coupon) tx.swap('coupons', code, { held: coupon.held + held, used: coupon.used + used });
}

/** Writes each `{ from?, to }` payment with what it does to its coupon. Call it once a transaction. */
export async function savePayments(tx, changes) {
  changes.forEach(({ to }) => tx.set('payments', to.id, to));
  for (const code of new Set(changes.flatMap(({ to }) => to.couponCode ?? []))) {
    const withCode = changes.filter(({ to }) => to.couponCode === code);
    await recount(tx, code, withCode);
  }
}

export const failing = (payment) => ({ from: payment, to: { ...payment, status: 'failed' } });

/** Run it outside any transaction, where a query would lock more than this customer's own. */
export const paymentsOf = (store, userId) => store.query('payments').where('userId', '==', userId);

/** Finds the payments of `query`, and reads just those under the transaction's lock. */
export async function lockPayments(store, tx, query) {
  const ids = (await store.find(query.select())).map(({ id }) => id);
  return tx.getMany('payments', ids);
}

export const isPaid = (payment) => payment.status === 'paid';
export const isOpenOrder = (payment) => payment.status === 'created';

/** What both calls say of an order. */
export function answerFor(payment) {
  const { id, status, amountPaise, gatewayOrderId, passId, invoiceId, problem } = payment;
  return { orderId: id, status, amountPaise, gatewayOrderId, passId, invoiceId, problem };
}
