import Screen from '../../components/Screen';

export default function ProfileSetupScreen() {
  return <Screen title="Profile setup" />;
}
