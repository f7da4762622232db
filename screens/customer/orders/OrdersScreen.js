import Screen from '../../../components/Screen';

export default function OrdersScreen() {
  return <Screen title="Orders" />;
}
