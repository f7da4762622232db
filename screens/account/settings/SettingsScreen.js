import Screen from '../../../components/Screen';
import { useRole } from '../../../hooks/useProfile';
import SharingStatus from '../../rider/SharingStatus';
import DeliveryTiles from './DeliveryTiles';
import HelpAndPrivacy from './HelpAndPrivacy';
import NotificationSwitches from './NotificationSwitches';
import ProfileCard from './ProfileCard';
import SignInMethods from './SignInMethods';
import SignOut from './SignOut';
import ThemeChoice from './ThemeChoice';

export default function SettingsScreen() {
  const role = useRole();
  return (
    <Screen title="Settings" pinned={role === 'rider' && <SharingStatus />}>
      <ProfileCard role={role} />
      {role === 'customer' && <DeliveryTiles />}
      <ThemeChoice />
      <NotificationSwitches role={role} />
      <SignInMethods />
      <HelpAndPrivacy role={role} />
      <SignOut role={role} />
    </Screen>
  );
}
