import { orderBy } from 'firebase/firestore';

export const couponsApi = ({ call, watchAll }) => ({
  watch: () => watchAll('coupons', orderBy('validTo', 'desc')),
  save: (coupon) => call('saveCoupon', coupon),
  end: (code) => call('endCoupon', { code }),
});
