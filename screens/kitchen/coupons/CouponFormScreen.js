import { useCoupons } from '../../../hooks/useCoupons';
import RecordLoader from '../manage/RecordLoader';
import CouponForm from './CouponForm';

export default function CouponFormScreen({ route }) {
  return (
    <RecordLoader query={useCoupons()} id={route.params?.code} thing="coupon">
      {(coupon, title) => <CouponForm title={title} coupon={coupon} />}
    </RecordLoader>
  );
}
