import Screen from '../../../components/Screen';

export default function AddressFormScreen() {
  return <Screen title="Add address" />;
}
