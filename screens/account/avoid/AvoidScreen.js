import Screen from '../../../components/Screen';

export default function AvoidScreen() {
  return <Screen title="What I avoid" />;
}
