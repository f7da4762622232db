import { MINUTE, timeOf } from '#domain/calendar';
import { IDLE_MINUTES } from '#domain/checkout';
import { clockTime } from '#domain/wording';
import Notice from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { usePayments } from '../../../hooks/usePayments';

/** For someone who comes back to Checkout not knowing whether their payment went through. */
export default function RecentOrderNotice({ productId }) {
  const since = useNow() - IDLE_MINUTES * MINUTE;
  const order = usePayments().data?.find(
    (payment) =>
      payment.productId === productId &&
      payment.status !== 'failed' &&
      (payment.paidAt ?? payment.createdAt) > since,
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
