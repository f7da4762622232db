import { useState } from 'react';
import { useServices } from '../context/PlatformContext';
import { useAction } from './useAction';
import { usePayments } from './usePayments';
import { useRequestId } from './useRequestId';

const isPaid = (order) => order.status === 'paid';

/** Only the server's "failed" lets the customer pay again. Anything less sure is 'unconfirmed'. */
function setbackOf({ status, problem, outcome }) {
  if (problem === 'wrong-amount') return problem;
  if (status !== 'failed') return 'unconfirmed';
  return outcome === 'cancelled' ? 'cancelled' : 'failed';
}

/**
 * One checkout: order, payment sheet, confirmation, and any retries. `paidOrderId` is set once the
 * server has the money for any try, even if that news comes late and unasked.
 */
export function usePurchase(productId, { couponCode, amountPaise }) {
  const { paymentGateway } = useServices();
  const { data: payments = [] } = usePayments();
  const [requestId, renewRequestId] = useRequestId();
  const [answers, setAnswers] = useState([]);

  const [last] = answers;
  const record = (answer) =>
    setAnswers((earlier) => [answer, ...earlier.filter((old) => old.orderId !== answer.orderId)]);

  const confirmation = useAction(async ({ orderId, outcome }) => {
    const answer = await paymentGateway.confirm(orderId, { gaveUp: outcome !== 'paid' });
    record({ ...answer, outcome });
    return answer;
  });

  const payment = useAction(async (company) => {
    const details = { ...company, requestId, shownPaise: amountPaise, retryOf: last?.orderId };
    // A free order is the purchase itself, so only its retry must be the same request. Any other
    // replaces the one before, with the coupon and company now on screen.
    if (amountPaise > 0) renewRequestId();
    const order = await paymentGateway.createOrder(productId, couponCode, details);
    if (order.status !== 'created') return record(order);

    const attempt = { ...order, outcome: await paymentGateway.openSheet(order) };
    record(attempt);
    // The 'unconfirmed' setback says all there is to say of a failure here.
    await confirmation.run(attempt, { onProblem: () => true });
  });

  const paidIds = payments.filter(isPaid).map(({ id }) => id);
  const paidOrderId = answers.find((one) => isPaid(one) || paidIds.includes(one.orderId))?.orderId;
  return {
    payment,
    checking: confirmation.pending,
    checkAgain: (handlers) => confirmation.run(last, handlers),
    hasTried: payment.input !== undefined,
    setback: last && !paidOrderId && !payment.pending ? setbackOf(last) : null,
    paidOrderId,
  };
}
