import { useContext, useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { ProfileContext } from '../context/ProfileContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

/** Its data is null for someone who has signed in but not yet given their name. */
export function useProfileQuery() {
  const { profile } = useApis();
  const { uid } = useAccount();
  return useLiveQuery({ queryKey: ['profile'], watch: () => profile.watch(uid), saved: true });
}

/** The signed-in user. Every screen past Profile setup can count on it. */
export const useProfile = () => useContext(ProfileContext);

/** Staff need the token's claim and the profile to agree, so a disagreement renews the token. */
export function useRole() {
  const { session } = useApis();
  const { claimedRole } = useAccount();
  const storedRole = useProfile()?.role;

  useEffect(() => {
    // Offline this fails, and Firebase renews the token by itself within the hour.
    if (storedRole && storedRole !== claimedRole) session.refreshClaims().catch(() => {});
  }, [claimedRole, session, storedRole]);

  return storedRole === claimedRole ? storedRole : 'customer';
}

export const useSaveProfile = () => useAction(useApis().profile.save);

export function useSetPreferences() {
  const { profile } = useApis();
  const { uid } = useAccount();
  return useAction((preferences) => profile.setPreferences(uid, preferences));
}
