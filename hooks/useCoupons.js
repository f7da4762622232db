import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

/** Every coupon, the last to end first. */
export const useCoupons = () =>
  useLiveQuery({ queryKey: ['coupons'], watch: useApis().coupons.watch });

export const useSaveCoupon = () => useAction(useApis().coupons.save);
export const useEndCoupon = () => useAction(useApis().coupons.end);
