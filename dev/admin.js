// The Admin SDK, connected to the emulators. It bypasses the security rules.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, ports, PROJECT_ID } from './environment.js';

Object.assign(process.env, {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
});

// A named app leaves the default one to functions/index.js, which may load in the same process.
const app = initializeApp({ projectId: PROJECT_ID }, 'dev-admin');

export const auth = getAuth(app);
export const firestore = getFirestore(app);
