import Screen from '../../../components/Screen';

export default function OrderScreen() {
  return <Screen title="Track order" />;
}
