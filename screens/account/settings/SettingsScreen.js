import Screen from '../../../components/Screen';
import SignInMethods from './SignInMethods';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <SignInMethods />
    </Screen>
  );
}
