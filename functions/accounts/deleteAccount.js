import { z } from 'zod';
import { createRefusal } from '../refusals.js';
import { deleteAuthUser } from './authUsers.js';
import { getProfileRef } from './profiles.js';
import { queueSyncedWrites } from './syncedWrites.js';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

/**
 * Erases the Auth user and every document under `users/{uid}`. The Profile goes last, because its
 * `deletionRequestedAt` blocks writes and lets the scheduled job resume an interrupted run.
 */
export async function eraseAccount({ firestore, auth, uid }) {
  const profileRef = getProfileRef(firestore, uid);
  await deleteAuthUser(auth, uid);
  const collectionRefs = await profileRef.listCollections();
  await Promise.all(collectionRefs.map((collectionRef) => firestore.recursiveDelete(collectionRef)));
  await profileRef.delete();
}

async function deleteAccount({ firestore, auth, uid, token, nowMs }) {
  const isSignInRecent = nowMs - token.auth_time * 1000 <= MAX_SIGN_IN_AGE_MS;
  if (!isSignInRecent) throw createRefusal('recent_sign_in_required');

  await firestore.runTransaction(async (transaction) => {
    const profileSnapshot = await transaction.get(getProfileRef(firestore, uid));
    if (profileSnapshot.get('deletionRequestedAt') !== null) return;
    queueSyncedWrites(transaction, profileSnapshot, { profile: { deletionRequestedAt: nowMs } });
  });
  await eraseAccount({ firestore, auth, uid });
  return {};
}

export const deleteAccountCallable = {
  // A retry finds the Profile marked or absent and must still succeed.
  requiresProfile: false,
  inputSchema: z.object({}),
  runtimeOptions: { timeoutSeconds: 540 },
  handle: deleteAccount,
};
