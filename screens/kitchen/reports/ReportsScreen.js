import Screen from '../../../components/Screen';

export default function ReportsScreen() {
  return <Screen title="Problem reports" />;
}
