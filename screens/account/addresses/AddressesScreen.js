import Screen from '../../../components/Screen';

export default function AddressesScreen() {
  return <Screen title="Addresses" />;
}
