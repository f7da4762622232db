import Screen from '../../../components/Screen';

export default function ClosedDaysScreen() {
  return <Screen title="Closed days" />;
}
