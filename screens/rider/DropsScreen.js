import Screen from '../../components/Screen';

export default function DropsScreen() {
  return <Screen title="My drops" />;
}
