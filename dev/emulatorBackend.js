import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackend } from '../services/firebase/createBackend.js';
import { host, ports } from './appAddresses.js';
import { PROJECT_ID } from './ports.js';

export function createEmulatorBackend() {
  return createBackend({ projectId: PROJECT_ID, apiKey: 'emulator' }, ({ auth, firestore, functions }) => {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
  });
}
