import Screen from '../../../components/Screen';

export default function ManageScreen() {
  return <Screen title="Manage" />;
}
