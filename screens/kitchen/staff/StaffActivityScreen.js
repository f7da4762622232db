import Screen from '../../../components/Screen';

export default function StaffActivityScreen() {
  return <Screen title="Staff activity" />;
}
