import Screen from '../../../components/Screen';

export default function BusinessScreen() {
  return <Screen title="Business details" />;
}
