import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { addMonths } from 'date-fns/addMonths';
import { createProfileCallable } from '../functions/accounts/createProfile.js';
import { createTombstone, queueSyncedWrites } from '../functions/accounts/syncedWrites.js';
import { invokeCallable } from '../functions/callable.js';
import { auth, firestore } from './admin.js';
import { getOrigin, PROJECT_ID } from './environment.js';
import { TEST_PASSWORD } from './testLogins.js';

const FUNCTIONS_URL = `${getOrigin('functions')}/${PROJECT_ID}/southamerica-east1`;
const SIGN_UP_URL = `${getOrigin('auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${PROJECT_ID}`;
const ROWS_PER_TRANSACTION = 1000;

/** Throws an error with the `code` (such as `permission-denied`) and `details` of a refusal. */
async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    // The emulators close idle connections after 5 s, which would reset a request that reuses one.
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
  }
  const { error, ...payload } = await response.json();
  if (!error) return payload;
  const code = error.status?.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(error.message), { code, details: error.details });
}

/** Invokes the callable `name` as the owner of `idToken`, or signed out when it is omitted. */
export async function callFunction(name, data = {}, idToken) {
  const headers = idToken ? { authorization: `Bearer ${idToken}` } : {};
  return (await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers)).result;
}

/** Creates a user and its Profile. A paid `plan` renews in a month; `profile` overrides Profile fields. */
export async function createAccount({
  email = `${randomUUID()}@sobrou.test`,
  displayName = 'Ana',
  language = 'en',
  plan = 'explorer',
  profile = {},
} = {}) {
  const password = TEST_PASSWORD;
  const { localId: uid, idToken } = await postJson(SIGN_UP_URL, { email, password, returnSecureToken: true });
  // In process, because the Functions emulator starts a worker process for each concurrent request.
  await invokeCallable(
    createProfileCallable,
    { auth, firestore, getNowMs: Date.now },
    { auth: { uid }, data: { displayName, language, isAdult: true } },
  );

  const planRenewsAt = plan === 'explorer' ? null : addMonths(Date.now(), 1).getTime();
  await firestore.doc(`users/${uid}`).update({ plan, planRenewsAt, ...profile });
  return { uid, email, password, idToken, call: (name, data) => callFunction(name, data, idToken) };
}

function completeRow(collection, { id = randomUUID(), deleted, ...values }) {
  if (deleted) return createTombstone(id);
  const fieldEntries = Object.entries(COLLECTIONS[collection].fields).map(([name, { isNullable }]) => {
    if (values[name] === undefined && !isNullable) throw new Error(`A ${collection} row lacks "${name}"`);
    return [name, values[name] ?? null];
  });
  return { id, ...Object.fromEntries(fieldEntries) };
}

/**
 * Writes `{ [collection]: rows }` under `users/{uid}` as another device would. An omitted `id` is random,
 * an omitted nullable field is null, and `{ id, deleted: true }` writes a tombstone.
 */
export async function writeRows(uid, rowsByCollection) {
  const profileReference = firestore.doc(`users/${uid}`);
  for (const [collection, rows] of Object.entries(rowsByCollection)) {
    for (let offset = 0; offset < rows.length; offset += ROWS_PER_TRANSACTION) {
      const chunk = rows
        .slice(offset, offset + ROWS_PER_TRANSACTION)
        .map((row) => completeRow(collection, row));
      await firestore.runTransaction(async (transaction) => {
        queueSyncedWrites(transaction, await transaction.get(profileReference), { [collection]: chunk });
      });
    }
  }
}
