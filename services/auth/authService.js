import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

function toAccount({ uid, email, displayName, providerData }) {
  return { uid, email, displayName, providerIds: providerData.map(({ providerId }) => providerId) };
}

/** Wraps Firebase Authentication. Each sign-in method resolves to a serializable account, or null if cancelled. */
export function createAuthService(auth, googleAuth) {
  async function getCurrentUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    async signInWithPassword(email, password) {
      return toAccount((await signInWithEmailAndPassword(auth, email, password)).user);
    },
    async signUpWithPassword(email, password) {
      return toAccount((await createUserWithEmailAndPassword(auth, email, password)).user);
    },
    async signInWithGoogle() {
      const credential = await googleAuth.signIn(auth);
      return credential && toAccount(credential.user);
    },
    async reauthenticateWithPassword(password) {
      const user = await getCurrentUser();
      return reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
    },
    reauthenticateWithGoogle: async () => googleAuth.reauthenticate(await getCurrentUser()),
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      await sendPasswordResetEmail(auth, email).catch((error) => {
        // The answer must not reveal whether `email` has an account.
        if (error.code !== 'auth/user-not-found') throw error;
      });
    },
    signOut: () => signOut(auth),
    getCurrentUid: async () => (await getCurrentUser())?.uid ?? null,
  };
}
