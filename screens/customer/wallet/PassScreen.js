import Screen from '../../../components/Screen';

export default function PassScreen() {
  return <Screen title="Pass" />;
}
