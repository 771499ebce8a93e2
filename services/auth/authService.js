import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

function toAccount({ uid, email, displayName, providerData }) {
  return { uid, email, displayName, providerIds: providerData.map(({ providerId }) => providerId) };
}

/** Wraps Firebase Authentication. Each sign-in method resolves to a serializable account. */
export function createAuthService(auth) {
  return {
    async signInWithPassword(email, password) {
      return toAccount((await signInWithEmailAndPassword(auth, email, password)).user);
    },
    async signUpWithPassword(email, password) {
      return toAccount((await createUserWithEmailAndPassword(auth, email, password)).user);
    },
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      await sendPasswordResetEmail(auth, email).catch((error) => {
        // The answer must not reveal whether `email` has an account.
        if (error.code !== 'auth/user-not-found') throw error;
      });
    },
    signOut: () => signOut(auth),
    async getCurrentUid() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
  };
}
