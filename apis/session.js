import { onIdTokenChanged, signInWithCustomToken, signOut } from 'firebase/auth';

export const sessionApi = (client, { auth }) => ({
  /** Reports `{ uid, claimedRole }` or null, now and on each change. */
  watch: (onAccount) =>
    onIdTokenChanged(auth, async (user) => {
      if (!user) return onAccount(null);
      // An old token can't be renewed offline, and then the last report stands.
      const token = await user.getIdTokenResult().catch(() => null);
      if (token && auth.currentUser === user) {
        onAccount({ uid: user.uid, claimedRole: token.claims.role ?? 'customer' });
      }
    }),
  signInWithToken: (token) => signInWithCustomToken(auth, token),
  async refreshClaims() {
    await auth.authStateReady();
    await auth.currentUser?.getIdToken(true);
  },
  signOut: () => signOut(auth),
});
