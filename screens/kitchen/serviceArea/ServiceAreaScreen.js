import Screen from '../../../components/Screen';

export default function ServiceAreaScreen() {
  return <Screen title="Service area" />;
}
