import Screen from '../../../components/Screen';

export default function StaffScreen() {
  return <Screen title="Staff" />;
}
