import Screen from '../../../components/Screen';

export default function SalesScreen() {
  return <Screen title="Sales" />;
}
