import Screen from '../../../components/Screen';

export default function PaymentReviewsScreen() {
  return <Screen title="Payments to review" />;
}
