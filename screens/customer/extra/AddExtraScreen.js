import Screen from '../../../components/Screen';

export default function AddExtraScreen() {
  return <Screen title="Add extra delivery" />;
}
