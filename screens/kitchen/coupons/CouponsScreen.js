import { couponStateOf } from '#domain/billing/couponTerms';
import Section from '../../../components/Section';
import ShelfScreen from '../../../components/ShelfScreen';
import SkeletonCards from '../../../components/SkeletonCards';
import { useCoupons } from '../../../hooks/useCoupons';
import { useToday } from '../../../hooks/useNow';
import CouponCard from './CouponCard';

const EMPTY = {
  icon: 'pricetag-outline',
  title: 'No coupons yet',
  message: 'Make a code that takes a percent or some rupees off a pass.',
};
const SHELVES = { live: 'Running', claimed: 'Fully claimed', ended: 'Ended' };

export default function CouponsScreen({ navigation }) {
  const today = useToday();
  const open = (code) => navigation.navigate('CouponForm', { code });

  const renderShelves = (coupons) =>
    Object.entries(SHELVES).map(([state, title]) => {
      const shelf = coupons.filter((coupon) => couponStateOf(coupon, today) === state);
      return (
        shelf.length > 0 && (
          <Section key={state} title={title}>
            {shelf.map((coupon) => (
              <CouponCard key={coupon.id} coupon={coupon} onPress={() => open(coupon.id)} />
            ))}
          </Section>
        )
      );
    });

  return (
    <ShelfScreen
      title="Coupons"
      subtitle="Tap a coupon to edit it"
      query={useCoupons()}
      skeleton={<SkeletonCards heights={[118, 118, 118]} />}
      add={{ label: 'Add coupon', onPress: open }}
      empty={EMPTY}
    >
      {renderShelves}
    </ShelfScreen>
  );
}
