import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApis, useServices } from '../context/PlatformContext';
import { useAction } from './useAction';

const IDENTITY = { queryKey: ['identity'] };

/** How the user signs in: `{ phone, google }`. Firebase keeps it on the phone, so it works offline. */
export function useIdentity() {
  const { session } = useApis();
  return useQuery({ ...IDENTITY, queryFn: session.identity, networkMode: 'always' });
}

export const useRequestCode = () => useAction(useApis().session.requestCode);
export const useLinkPhone = () => useAction(useApis().session.linkPhone);
export const useSignOut = () => useAction(useApis().session.signOut);

export function useSignInWithCode() {
  const { session } = useApis();
  return useAction(async (input) => {
    const { token } = await session.verifyCode(input);
    await session.signInWithToken(token);
  });
}

/** Its result is false when the user closed Google's chooser. */
function useGoogleAction(sendToken) {
  const { googleSignIn } = useServices();
  const client = useQueryClient();
  return useAction(async () => {
    const idToken = await googleSignIn();
    if (!idToken) return false;
    await sendToken(idToken);
    await client.invalidateQueries(IDENTITY);
    return true;
  });
}

export const useSignInWithGoogle = () => useGoogleAction(useApis().session.signInWithGoogle);
export const useLinkGoogle = () => useGoogleAction(useApis().session.linkGoogle);
