import { useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useThemeSetting } from '../context/ThemeContext';
import { useOnline } from './useOnline';
import { useProfileQuery } from './useProfile';

const LAUNCHED_AT = Date.now();

/** A choice shows at once, and needs no connection. */
export function useThemeChoice() {
  const { uid } = useAccount();
  const [{ choice }, setSetting] = useThemeSetting();
  return { choice, choose: (next) => setSetting({ choice: next, unsentBy: uid }) };
}

/** Sends a choice made here to the profile when it can. Otherwise this phone follows the profile. */
export function useThemeSync() {
  const { profile } = useApis();
  const { uid } = useAccount();
  const online = useOnline();
  const [setting, setSetting] = useThemeSetting();
  const { data, dataUpdatedAt } = useProfileQuery();
  // The profile saved by an earlier launch can be older than this phone's choice.
  const onProfile = dataUpdatedAt >= LAUNCHED_AT && data?.theme;

  useEffect(() => {
    if (onProfile) setSetting((own) => (own.unsentBy === uid ? own : { choice: onProfile }));
  }, [onProfile, setSetting, uid]);

  useEffect(() => {
    const { choice, unsentBy } = setting;
    if (unsentBy !== uid || !online) return;
    const markSent = () => setSetting((latest) => (latest === setting ? { choice } : latest));
    // A failure leaves it unsent, for the next launch or connection.
    profile.setPreferences(uid, { theme: choice }).then(markSent, () => {});
  }, [online, profile, setSetting, setting, uid]);
}
