import {
  GoogleAuthProvider,
  linkWithCredential,
  onIdTokenChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { Refusal } from '#domain/refusal';

const TAKEN = 'That Google account belongs to another Katori account. Choose a different one.';
const MESSAGE_BY_CODE = {
  'auth/credential-already-in-use': TAKEN,
  'auth/email-already-in-use': TAKEN,
  'auth/invalid-credential': "Google didn't confirm that account. Please try again.",
  'auth/user-disabled': 'This account has been closed. Please contact Katori.',
};

function explain(error) {
  const message = MESSAGE_BY_CODE[error.code];
  throw message ? new Refusal('not-allowed', message) : error;
}

export const sessionApi = ({ call }, { auth }) => ({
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
  requestCode: ({ phone }) => call('requestOtp', { phone }),
  verifyCode: ({ phone, code }) => call('verifyOtp', { phone, code }),
  signInWithToken: (token) => signInWithCustomToken(auth, token).catch(explain),
  signInWithGoogle: (idToken) =>
    signInWithCredential(auth, GoogleAuthProvider.credential(idToken)).catch(explain),
  linkPhone: ({ phone, code }) => call('linkPhone', { phone, code }),
  linkGoogle: (idToken) =>
    linkWithCredential(auth.currentUser, GoogleAuthProvider.credential(idToken)).catch(explain),
  /** `{ phone, google: { name, email } }`, either of which may be null. */
  async identity() {
    await auth.authStateReady();
    const { phoneNumber, providerData } = auth.currentUser;
    const google = providerData.find(({ providerId }) => providerId === 'google.com');
    return {
      phone: phoneNumber,
      google: google ? { name: google.displayName, email: google.email } : null,
    };
  },
  async refreshClaims() {
    await auth.authStateReady();
    await auth.currentUser?.getIdToken(true);
  },
  signOut: () => signOut(auth),
});
