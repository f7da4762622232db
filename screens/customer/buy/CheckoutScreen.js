import Screen from '../../../components/Screen';

export default function CheckoutScreen() {
  return <Screen title="Checkout" />;
}
