import { MINUTE, timeOf } from '#domain/calendar';
import { IDLE_MINUTES } from '#domain/billing/checkout';
import { purchaseInWords } from '#domain/billing/purchaseWords';
import { clockTime } from '#domain/wording';
import Notice from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { usePayments } from '../../../hooks/usePayments';

/** For someone who comes back to Checkout not knowing whether their payment went through. */
export default function RecentOrderNotice({ productId }) {
  const now = useNow();
  const orders = (usePayments().data ?? []).filter((one) => one.productId === productId);
  const mispaid = orders.find(
    ({ problem, needsReview }) => problem === 'wrong-amount' && needsReview,
  );
  if (mispaid) {
    const { note } = purchaseInWords(mispaid, now);
    return <Notice tone="warning" title="Please don't pay again yet" message={note} />;
  }

  const since = now - IDLE_MINUTES * MINUTE;
  const order = orders.find(
    (one) => one.status !== 'failed' && (one.paidAt ?? one.createdAt) > since,
  );
  if (!order) return null;
  return order.paidAt ? (
    <Notice
      title={`You bought this pass at ${clockTime(timeOf(order.paidAt))}`}
      message="It is in your wallet. Paying now buys a second one."
    />
  ) : (
    <Notice
      tone="warning"
      icon="time"
      title={`You started paying at ${clockTime(timeOf(order.createdAt))}`}
      message="If money left your account, don't pay again. Your pass will appear by itself."
    />
  );
}
