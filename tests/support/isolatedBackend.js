import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
// Points the Admin SDK at the emulators.
import '../../dev/admin.js';
import { standIns } from '../../dev/functions/standIns.js';
import { getProfileRef } from '../../functions/accounts/profiles.js';
import { queueSyncedWrites, toRow } from '../../functions/accounts/syncedWrites.js';
import { invokeCallable } from '../../functions/callable.js';
import { CALLABLES } from '../../functions/createFunctions.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Asserts that `promise` is refused for `reason`, with at least `details`. */
export function assertRefused(promise, reason, details = {}) {
  return assert.rejects(promise, (error) => {
    assert.deepEqual(error.details ?? error, { ...error.details, reason, ...details });
    return true;
  });
}

function createAccountHandle(dependencies, { uid, email }) {
  const profileRef = getProfileRef(dependencies.firestore, uid);
  const auth = { uid, token: { auth_time: Math.floor(Date.now() / 1000) } };
  return {
    uid,
    email,
    profileRef,
    /** `overrides` replaces dependencies, such as `getNowMs` or `transport`, for this call. */
    call: (name, data, overrides) =>
      invokeCallable(CALLABLES[name], { ...dependencies, ...overrides }, { auth, data }),
    readProfile: async () => (await profileRef.get()).data(),
    async listRows(collectionName) {
      const { docs } = await profileRef.collection(collectionName).where('deleted', '==', false).get();
      return docs.map(toRow);
    },
    writeRows: (changes) =>
      dependencies.firestore.runTransaction(async (transaction) =>
        queueSyncedWrites(transaction, await transaction.get(profileRef), changes),
      ),
  };
}

/** Returns every document below `parent` as `path data` text, also under a parent that does not exist. */
async function dumpDocuments(parent) {
  const lines = [];
  for (const collectionRef of await parent.listCollections()) {
    const dumps = (await collectionRef.listDocuments()).map(async (documentRef) => [
      `${documentRef.path} ${JSON.stringify((await documentRef.get()).data())}`,
      ...(await dumpDocuments(documentRef)),
    ]);
    lines.push(...(await Promise.all(dumps)).flat());
  }
  return lines;
}

/**
 * Runs the callables in this process against a project of their own on the emulators, so a test can
 * replace the clock, run the scheduled job or search the whole database without affecting other files.
 */
export function createIsolatedBackend() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  const dependencies = { ...standIns, firestore: getFirestore(app), auth: getAuth(app) };

  async function createUser() {
    const user = await dependencies.auth.createUser({ email: `${randomUUID()}@sobrou.test` });
    return createAccountHandle(dependencies, user);
  }

  async function createAccount({ plan = 'explorer', profile } = {}) {
    const account = await createUser();
    await account.call('createProfile', { displayName: 'Ana', language: 'en', isAdult: true });
    const planRenewsAt = plan === 'explorer' ? null : Date.now() + 30 * DAY_MS;
    await account.profileRef.update({ plan, planRenewsAt, ...profile });
    return account;
  }

  return {
    ...dependencies,
    projectId,
    createUser,
    createAccount,
    dumpDatabase: () => dumpDocuments(dependencies.firestore),
  };
}
