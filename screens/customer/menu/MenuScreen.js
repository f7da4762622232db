import Screen from '../../../components/Screen';

export default function MenuScreen() {
  return <Screen title="Menu" />;
}
