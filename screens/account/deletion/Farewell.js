import { useEffect } from 'react';
import { keepUntil } from '#domain/accounts/privacy';
import { deadline } from '#domain/wording';
import { useToast } from '../../../context/OverlayContext';
import { useApis } from '../../../context/PlatformContext';

/** Signs out a phone that was signed in when the deletion was asked for, there or elsewhere. */
export default function Farewell({ askedAt }) {
  const { clock, session } = useApis();
  const toast = useToast();

  useEffect(() => {
    const until = deadline(keepUntil(askedAt), clock.now());
    const message = `Your account will be deleted. To keep it, sign in by ${until}.`;
    toast({ tone: 'info', atTop: true, message });
    session.signOut();
  }, [askedAt, clock, session, toast]);

  return null;
}
