import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useAccount } from '../context/AccountContext';
import { ProfileContext } from '../context/ProfileContext';
import { useTheme } from '../context/ThemeContext';
import { useClockSync } from '../hooks/useNow';
import { useProfile, useProfileQuery, useRole } from '../hooks/useProfile';
import { useThemeSync } from '../hooks/useThemeChoice';
import Farewell from '../screens/account/deletion/Farewell';
import MessageListener from '../screens/account/inbox/MessageListener';
import OpeningScreen from '../screens/auth/OpeningScreen';
import CopyKeeper from '../screens/customer/savedCopy/CopyKeeper';
import TripKeeper from '../screens/rider/TripKeeper';
import { leavingRoutes } from './accountRoutes';
import { setupRoutes, signInRoutes } from './authRoutes';
import { customerRoutes } from './customerRoutes';
import Flow from './Flow';
import { kitchenRoutes } from './kitchenRoutes';
import { riderRoutes } from './riderRoutes';

const ROUTES_BY_ROLE = { customer: customerRoutes, kitchen: kitchenRoutes, rider: riderRoutes };
const ADDRESS_FIRST = { routes: [{ name: 'Tabs' }, { name: 'AddressForm' }] };

function SignedInFlow() {
  const profile = useProfile();
  const role = useRole();
  const [isNew, setIsNew] = useState(false);
  if (profile === null && !isNew) setIsNew(true);
  const [wasStaying, setWasStaying] = useState(false);
  if (profile && !profile.deletionRequestedAt && !wasStaying) setWasStaying(true);
  useThemeSync();

  if (profile === undefined) return <OpeningScreen />;
  if (profile === null) return <Flow key="setup" routes={setupRoutes} />;
  if (profile.deletionRequestedAt) {
    return wasStaying ? (
      <Farewell askedAt={profile.deletionRequestedAt} />
    ) : (
      <Flow key="leaving" routes={leavingRoutes} />
    );
  }
  const initialState = isNew && role === 'customer' ? ADDRESS_FIRST : undefined;
  return (
    <Flow key={role} routes={ROUTES_BY_ROLE[role]} initialState={initialState}>
      <MessageListener />
      {role === 'customer' && <CopyKeeper />}
    </Flow>
  );
}

// Screens get the profile that chose their flow, so none renders with a profile that was removed.
function SignedIn() {
  return (
    <ProfileContext value={useProfileQuery().data}>
      <SignedInFlow />
    </ProfileContext>
  );
}

export default function RootNavigator() {
  const account = useAccount();
  const { isDark } = useTheme();
  useClockSync();
  useEffect(() => void hideSplash(), []);
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {account?.claimedRole === 'rider' && <TripKeeper />}
      {account ? <SignedIn /> : <Flow routes={signInRoutes} />}
    </>
  );
}
