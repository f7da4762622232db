import Screen from '../../../components/Screen';

export default function CustomersScreen() {
  return <Screen title="Customers" />;
}
