import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

/** The customer's orders, newest first, whether paid or not. */
export function usePayments() {
  const { payments } = useApis();
  const { uid } = useAccount();
  return useLiveQuery({ queryKey: ['payments'], watch: () => payments.watch(uid), saved: true });
}

export function usePayment(orderId) {
  const { payments } = useApis();
  return useLiveQuery({ queryKey: ['payment', orderId], watch: () => payments.watchOne(orderId) });
}

/** Asks the server what the product costs with `{ couponCode }`. */
export function useQuote(productId) {
  const { payments } = useApis();
  return useAction(({ couponCode }) => payments.quote({ productId, couponCode }));
}
