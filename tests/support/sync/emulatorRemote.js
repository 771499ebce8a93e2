import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { LOOPBACK_HOST, PROJECT_ID, ports } from '../../../dev/environment.js';
import { createFirestoreRemote } from '../../../services/sync/firestoreRemote.js';

// The SDK logs the whole request of every denied commit.
setLogLevel('silent');

/** Returns the production remote on the emulators, subject to the rules as the owner of `account`. */
export function createEmulatorRemote({ uid, idToken, call }) {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: idToken });
  return createFirestoreRemote({ firestore, uid, callFunction: call });
}
