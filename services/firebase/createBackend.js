// The app's connection to Firebase. It is imported on demand, to keep the SDK off the start-up path.
import { FUNCTIONS_REGION } from '@sobrou/domain/region';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { authPersistence } from '../auth/authPersistence';
import { createAuthService } from '../auth/authService.js';
import { googleAuth as platformGoogleAuth } from '../auth/googleAuth';
import { createFirestoreRemote } from '../sync/firestoreRemote.js';

// Longer than the 20 s that `fetchReceipt` may wait for a portal, plus a cold start.
const CALLABLE_TIMEOUT_MS = 35_000;

/** `configureClients({ auth, firestore, functions })` runs before any request and may set their addresses. */
export function createBackend(firebaseOptions, { configureClients, googleAuth = platformGoogleAuth } = {}) {
  const app = initializeApp(firebaseOptions);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  configureClients?.({ auth, firestore, functions });
  // The SDK logs the body of each failed request, which holds the user's rows.
  setLogLevel('silent');

  async function callFunction(name, data) {
    const response = await httpsCallable(functions, name, { timeout: CALLABLE_TIMEOUT_MS })(data);
    return response.data;
  }

  return {
    auth: createAuthService(auth, googleAuth),
    callFunction,
    createRemote: (uid) => createFirestoreRemote({ firestore, uid, callFunction }),
  };
}
