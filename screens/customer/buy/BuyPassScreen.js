import Screen from '../../../components/Screen';

export default function BuyPassScreen() {
  return <Screen title="Buy a pass" />;
}
