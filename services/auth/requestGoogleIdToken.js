import { getGoogleClientIds } from '../../config/environment.js';

/** Shows the phone's Google account chooser. Resolves to an ID token, or to null when the user cancels. */
export async function requestGoogleIdToken() {
  // Required on first use: the import throws where the native module is absent, as in Expo Go.
  const { GoogleSignin } = require('@react-native-google-signin/google-signin');
  GoogleSignin.configure(getGoogleClientIds());
  await GoogleSignin.hasPlayServices();
  // Without this, Android reuses the previous account and shows no chooser.
  await GoogleSignin.signOut();
  const { type, data } = await GoogleSignin.signIn();
  return type === 'success' ? data.idToken : null;
}
