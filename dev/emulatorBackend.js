import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackend } from '../services/firebase/createBackend.js';
import { host, ports } from './appAddresses.js';
import { fakeGoogleAuth } from './fakeGoogleAuth.js';
import { PROJECT_ID } from './ports.js';

function configureClients({ auth, firestore, functions }) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}

export function createEmulatorBackend() {
  return createBackend(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    { configureClients, googleAuth: fakeGoogleAuth },
  );
}
