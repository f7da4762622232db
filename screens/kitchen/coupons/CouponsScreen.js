import Screen from '../../../components/Screen';

export default function CouponsScreen() {
  return <Screen title="Coupons" />;
}
