import { timeOf } from '#domain/calendar';
import { findRecentOrder } from '#domain/billing/recentOrder';
import { purchaseInWords } from '#domain/billing/purchaseWords';
import { clockTime } from '#domain/wording';
import Notice from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { usePayments } from '../../../hooks/usePayments';

/** For someone who comes back to Checkout not knowing whether their payment went through. */
export default function RecentOrderNotice({ productId }) {
  const now = useNow();
  const recentOrder = findRecentOrder(usePayments().data ?? [], productId, now);
  if (!recentOrder) return null;

  const { kind, payment } = recentOrder;
  if (kind === 'wrong-amount') {
    const { note } = purchaseInWords(payment, now);
    return <Notice tone="warning" title="Please don't pay again yet" message={note} />;
  }
  return kind === 'paid' ? (
    <Notice
      title={`You bought this pass at ${clockTime(timeOf(payment.paidAt))}`}
      message="It is in your wallet. Paying now buys a second one."
    />
  ) : (
    <Notice
      tone="warning"
      icon="time"
      title={`You started paying at ${clockTime(timeOf(payment.createdAt))}`}
      message="If money left your account, don't pay again. Your pass will appear by itself."
    />
  );
}
