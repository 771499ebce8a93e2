import { listDefaultCategories } from '@sobrou/domain/categories';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { getMonthKey, toSaoPauloDate } from '@sobrou/domain/dates';
import { collapseWhitespace } from '@sobrou/domain/text';
import { z } from 'zod';
import { createRefusal } from '../refusals.js';
import { hasAuthUser } from './authUsers.js';
import { getProfileRef, requireActiveProfile } from './profiles.js';
import { createSyncMetadata } from './syncedWrites.js';

const FIRST_REVISION = 1;
const { minLength, maxLength } = COLLECTIONS.profile.fields.displayName;

function buildProfile({ uid, displayName, nowMs }) {
  return {
    authId: uid,
    displayName,
    availableCapitalCents: 0,
    adultConfirmedAt: nowMs,
    plan: 'explorer',
    planRenewsAt: null,
    planEndedAt: null,
    scansUsedThisMonth: 0,
    monthKey: getMonthKey(toSaoPauloDate(nowMs)),
    extraScanCredits: 0,
    deletionRequestedAt: null,
    createdAt: nowMs,
    recentPushIds: [],
    revisions: {
      ...Object.fromEntries(Object.keys(COLLECTIONS).map((collectionName) => [collectionName, 0])),
      profile: FIRST_REVISION,
      categories: FIRST_REVISION,
    },
  };
}

/** Creates the Profile and the default categories of `uid`, unless the Profile exists. */
async function createProfile({ firestore, auth, uid, input: { displayName, language }, nowMs }) {
  const profileRef = getProfileRef(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    const profileSnapshot = await transaction.get(profileRef);
    if (profileSnapshot.exists) {
      requireActiveProfile(profileSnapshot);
      return { isNew: false };
    }
    // An ID token outlives its user by up to an hour. Deletion removes the user before the Profile,
    // so this check, made after the read above, cannot miss a deletion.
    if (!(await hasAuthUser(auth, uid))) throw createRefusal('account_deleted');

    const metadata = createSyncMetadata(FIRST_REVISION);
    transaction.create(profileRef, { ...buildProfile({ uid, displayName, nowMs }), ...metadata });
    for (const { id, ...category } of listDefaultCategories(language)) {
      transaction.set(profileRef.collection('categories').doc(id), { ...category, ...metadata });
    }
    return { isNew: true };
  });
}

export const createProfileCallable = {
  requiresProfile: false,
  inputSchema: z.object({
    displayName: z.string().overwrite(collapseWhitespace).min(minLength).max(maxLength),
    language: z.enum(['pt-BR', 'en']),
    isAdult: z.literal(true),
  }),
  handle: createProfile,
};
