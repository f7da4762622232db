import { useQuery } from '@tanstack/react-query';
import { useApis } from '../context/PlatformContext';
import { useDeed } from './useCustomers';
import { useLiveQuery } from './useLiveQuery';

/** The payments that were made twice or for a wrong amount, until the kitchen settles them. */
export const usePaymentReviews = () =>
  useLiveQuery({ queryKey: ['paymentReviews'], watch: useApis().sales.watchReviews });

export function useSales(month) {
  const { sales } = useApis();
  return useQuery({ queryKey: ['sales', month], queryFn: () => sales.month(month) });
}

export const useVoidPass = () => useDeed(useApis().sales.voidPass);
export const useSettleReview = () => useDeed(useApis().sales.settleReview);
