import Screen from '../../../components/Screen';

export default function ScheduleScreen() {
  return <Screen title="Your schedule" />;
}
