import Screen from '../../../components/Screen';

export default function StaffHomeScreen() {
  return <Screen title="Staff home" />;
}
