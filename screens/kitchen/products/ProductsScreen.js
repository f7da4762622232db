import Screen from '../../../components/Screen';

export default function ProductsScreen() {
  return <Screen title="Pass products" />;
}
