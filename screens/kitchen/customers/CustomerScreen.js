import Screen from '../../../components/Screen';

export default function CustomerScreen() {
  return <Screen title="Customer" />;
}
