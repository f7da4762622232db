import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useApis, useServices } from './PlatformContext';

const STORAGE_KEY = 'katori.account';

const AccountContext = createContext(null);

function accountIn(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

// Firebase asks the network before it says who is signed in, so launch from its last answer.
export function AccountProvider({ children }) {
  const { session } = useApis();
  const { signInStorage } = useServices();
  const [json, setJson] = useState(null);

  useEffect(() => {
    signInStorage
      .getItem(STORAGE_KEY)
      .then((saved) => setJson((known) => known ?? saved ?? 'null'));
    return session.watch((account) => {
      setJson(JSON.stringify(account));
      signInStorage.setItem(STORAGE_KEY, JSON.stringify(account));
    });
  }, [session, signInStorage]);

  const account = useMemo(() => accountIn(json), [json]);
  return json && <AccountContext value={account}>{children}</AccountContext>;
}

/** `{ uid, claimedRole }`, or null when signed out. */
export const useAccount = () => useContext(AccountContext);
