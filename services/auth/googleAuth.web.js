import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  reauthenticateWithPopup,
  signInWithPopup,
} from 'firebase/auth';

const CANCELLATION_CODES = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'auth/user-cancelled',
];

const withPopup = (authenticate) => async (subject) => {
  const provider = new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' });
  try {
    return await authenticate(subject, provider, browserPopupRedirectResolver);
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
};

export const googleAuth = {
  signIn: withPopup(signInWithPopup),
  reauthenticate: withPopup(reauthenticateWithPopup),
};
