import { GoogleAuthProvider, reauthenticateWithCredential, signInWithCredential } from 'firebase/auth';

/**
 * Returns Google authentication over `requestIdToken`, which resolves to null when the user cancels.
 * `signIn(auth)` and `reauthenticate(user)` resolve to Firebase's UserCredential, or to null likewise.
 */
export function createGoogleTokenAuth(requestIdToken) {
  const withCredential = (authenticate) => async (subject) => {
    const idToken = await requestIdToken();
    return idToken && authenticate(subject, GoogleAuthProvider.credential(idToken));
  };
  return {
    signIn: withCredential(signInWithCredential),
    reauthenticate: withCredential(reauthenticateWithCredential),
  };
}
