import { Refusal } from '../domain/refusal.js';

// A phone code ends in a custom token. Any other way into Firebase Auth counts as signed out.
const SIGN_IN_METHODS = ['custom', 'google.com'];

export function refuseIfLeaving(user) {
  if (user.deletionRequestedAt) throw new Refusal('not-allowed', 'This account is being deleted.');
}

/**
 * Checks who is calling against a call's `access`:
 * 'anyone', 'signedIn' (a profile is optional, and may await deletion), or a list of roles.
 */
export async function admitCaller(store, token, access) {
  if (access === 'anyone') return null;
  if (!SIGN_IN_METHODS.includes(token?.firebase.sign_in_provider)) {
    throw new Refusal('signed-out', 'Please sign in again.');
  }
  const user = await store.get('users', token.uid);
  // A token outlives a removed role by up to an hour, so the user's document must agree with it.
  const role = token.role && token.role === user?.role ? token.role : 'customer';
  const caller = { uid: token.uid, role, user, token };
  if (access === 'signedIn') return caller;

  if (!access.includes(role)) throw new Refusal('not-allowed', "Your account can't do this.");
  if (!user) throw new Refusal('no-profile', 'Tell us your name first.');
  refuseIfLeaving(user);
  return caller;
}
