import RecordLoader from '../../../components/RecordLoader';
import { useCoupons } from '../../../hooks/useCoupons';
import CouponForm from './CouponForm';

export default function CouponFormScreen({ route }) {
  return (
    <RecordLoader query={useCoupons()} id={route.params?.code} thing="coupon">
      {(coupon, title) => <CouponForm title={title} coupon={coupon} />}
    </RecordLoader>
  );
}
