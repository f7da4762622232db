import Screen from '../../../components/Screen';

export default function NutritionScreen() {
  return <Screen title="Your nutrition" />;
}
