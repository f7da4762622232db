import Screen from '../../../components/Screen';

export default function DishScreen() {
  return <Screen title="Dish" />;
}
