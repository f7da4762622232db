import Screen from '../../../components/Screen';

export default function PrepListScreen() {
  return <Screen title="Prep list" />;
}
