import Screen from '../../../components/Screen';

export default function SlotsScreen() {
  return <Screen title="Time slots" />;
}
