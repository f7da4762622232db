import { MINUTE } from '../calendar.js';
import { IDLE_MINUTES } from './checkout.js';

/**
 * The payment for `productId` that a new one could duplicate, as `{ kind, payment }`, or null.
 * `kind` is 'wrong-amount', 'paid' or 'created'.
 */
export function findRecentOrder(payments, productId, now) {
  const candidates = payments.filter((payment) => payment.productId === productId);
  const underReview = candidates.find(
    ({ problem, needsReview }) => problem === 'wrong-amount' && needsReview,
  );
  if (underReview) return { kind: 'wrong-amount', payment: underReview };

  const since = now - IDLE_MINUTES * MINUTE;
  const payment = candidates.find(
    ({ status, paidAt, createdAt }) => status !== 'failed' && (paidAt ?? createdAt) > since,
  );
  return payment ? { kind: payment.status, payment } : null;
}
