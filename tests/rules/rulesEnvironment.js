import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { SCHEMA_VERSION } from '@sobrou/domain/collections';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { LOOPBACK_HOST, ports } from '../../dev/environment.js';
import { createIsolatedBackend } from '../support/isolatedBackend.js';

// The SDK would log each expected denial.
setLogLevel('silent');

export const backend = createIsolatedBackend();

const environment = await initializeTestEnvironment({
  projectId: backend.projectId,
  firestore: {
    host: LOOPBACK_HOST,
    port: ports.firestore,
    rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8'),
  },
});
after(() => environment.cleanup());

const SETTINGS = { ignoreUndefinedProperties: true };
const connectAs = (uid) => environment.authenticatedContext(uid).firestore(SETTINGS);

export const strangerClient = connectAs('stranger');
export const signedOutClient = environment.unauthenticatedContext().firestore(SETTINGS);

/** Creates an account, on the Visionary plan by default, with a `client` that is signed in as its owner. */
export async function createOwner(options) {
  const account = await backend.createAccount({ plan: 'visionary', ...options });
  return { ...account, client: connectAs(account.uid) };
}

/**
 * Writes `rows` as the sync engine does. A row's own fields replace the sync metadata, and `counterStep`
 * is added to the collection's counter in the Profile.
 */
export async function pushRows({ client, profileRef }, collectionName, rows, { counterStep = 1 } = {}) {
  const counterPath = `revisions.${collectionName}`;
  const counter = (await profileRef.get()).get(counterPath) ?? 0;
  const batch = writeBatch(client);
  if (counterStep !== 0) batch.update(doc(client, profileRef.path), { [counterPath]: counter + counterStep });
  for (const { id = randomUUID(), ...fields } of rows) {
    batch.set(doc(client, profileRef.path, collectionName, id), {
      schemaVersion: SCHEMA_VERSION,
      revision: counter + 1,
      updatedAt: serverTimestamp(),
      deleted: false,
      ...fields,
    });
  }
  await batch.commit();
}
