import Screen from '../../../components/Screen';

export default function MenuEditorScreen() {
  return <Screen title="Menu" />;
}
