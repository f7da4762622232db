import { useEffect, useState } from 'react';
import Avatar from '../../components/Avatar';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { GOOGLE_ACCOUNTS } from '../logins';

let open;

export const googleSignIn = () => new Promise((resolve) => open({ resolve }));

// The Auth emulator takes a token's claims as plain JSON.
const idTokenOf = (account) =>
  JSON.stringify({ ...account, sub: account.email, email_verified: true });

/** Stands in for Google's account chooser. */
export default function GoogleChooser() {
  const [request, setRequest] = useState(null);
  useEffect(() => {
    open = setRequest;
  }, []);
  if (!request) return null;

  function answer(idToken) {
    setRequest(null);
    request.resolve(idToken);
  }

  return (
    <Sheet title="Choose an account" subtitle="to continue to Katori" onClose={() => answer(null)}>
      <ListCard>
        {GOOGLE_ACCOUNTS.map((account) => (
          <ListRow
            key={account.email}
            leading={<Avatar name={account.name} />}
            title={account.name}
            detail={account.email}
            onPress={() => answer(idTokenOf(account))}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
