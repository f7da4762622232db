import Screen from '../../../components/Screen';

export default function DishFormScreen() {
  return <Screen title="Dish" />;
}
