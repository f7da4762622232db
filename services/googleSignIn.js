import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import { Refusal } from '#domain/refusal';

/** Shows Google's account chooser. Gives an ID token, or null when the user closes it. */
export async function googleSignIn() {
  const { webClientId, iosClientId } = Constants.expoConfig.extra.google;
  if (!webClientId) throw new Refusal('not-set-up', "Google sign-in isn't set up yet");

  GoogleSignin.configure({ webClientId, iosClientId });
  try {
    await GoogleSignin.hasPlayServices();
    const { data } = await GoogleSignin.signIn();
    // Firebase keeps the session. Ending Google's own brings the chooser back next time.
    await GoogleSignin.signOut();
    return data?.idToken ?? null;
  } catch ({ code }) {
    const message = "Google sign-in didn't work. Try again, or use your mobile number.";
    throw new Refusal('google-failed', message, { code });
  }
}
