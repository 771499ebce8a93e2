// The scheduled job. Each step removes the documents that it handles from its own query, so a second
// run finds nothing and an interrupted run is continued by the next one.
import { getMonthKey, toSaoPauloDate } from '@sobrou/domain/dates';
import { computeEntitlements } from '@sobrou/domain/plans';
import { eraseAccount } from '../accounts/deleteAccount.js';
import { queueSyncedWrites } from '../accounts/syncedWrites.js';

const DEFAULT_PAGE_SIZE = 100;

/** Runs `processDocument` on every result of `query`, a page at a time, and returns the errors. */
async function processInPages({ query, processDocument, pageSize }) {
  const errors = [];
  for (let pageQuery = query; ;) {
    const { docs } = await pageQuery.limit(pageSize).get();
    await Promise.all(docs.map((snapshot) => processDocument(snapshot).catch((error) => errors.push(error))));
    if (docs.length < pageSize) return errors;
    pageQuery = query.startAfter(docs.at(-1));
  }
}

/** Stores the entitlements that already apply at `nowMs`. It rereads the Profile, so it undoes no purchase. */
function refreshEntitlements({ firestore, profileRef, nowMs }) {
  return firestore.runTransaction(async (transaction) => {
    const profileSnapshot = await transaction.get(profileRef);
    const profile = profileSnapshot.data();
    if (!profile) return;
    const { plan, planRenewsAt, monthKey, scansUsedThisMonth } = computeEntitlements(profile, nowMs);
    const isMonthStale = profile.monthKey < monthKey;
    const hasPlanEnded = planRenewsAt !== profile.planRenewsAt;
    if (!isMonthStale && !hasPlanEnded) return;
    queueSyncedWrites(transaction, profileSnapshot, {
      profile: {
        plan,
        planRenewsAt,
        ...(hasPlanEnded && { planEndedAt: profile.planRenewsAt }),
        ...(isMonthStale && { monthKey, scansUsedThisMonth }),
      },
    });
  });
}

function deleteExpiredDraft({ firestore, draftRef, nowMs }) {
  return firestore.runTransaction(async (transaction) => {
    const [draftSnapshot] = await transaction.getAll(draftRef, { fieldMask: ['expiresAt'] });
    if (draftSnapshot.get('expiresAt') <= nowMs) transaction.delete(draftRef);
  });
}

/** Finishes interrupted account deletions, deletes expired drafts, expires plans and resets month keys. */
export async function runMaintenance({ firestore, auth, getNowMs, pageSize = DEFAULT_PAGE_SIZE }) {
  const nowMs = getNowMs();
  const profiles = firestore.collection('users');
  const selectWhere = (source, field, operator, value) =>
    source.where(field, operator, value).orderBy(field).select(field);
  const refreshProfile = ({ ref }) => refreshEntitlements({ firestore, profileRef: ref, nowMs });

  const steps = [
    {
      query: selectWhere(profiles, 'deletionRequestedAt', '<=', nowMs),
      processDocument: ({ id }) => eraseAccount({ firestore, auth, uid: id }),
    },
    {
      query: selectWhere(firestore.collectionGroup('receiptDrafts'), 'expiresAt', '<=', nowMs),
      processDocument: ({ ref }) => deleteExpiredDraft({ firestore, draftRef: ref, nowMs }),
    },
    { query: selectWhere(profiles, 'planRenewsAt', '<=', nowMs), processDocument: refreshProfile },
    {
      query: selectWhere(profiles, 'monthKey', '<', getMonthKey(toSaoPauloDate(nowMs))),
      processDocument: refreshProfile,
    },
  ];

  const errors = [];
  for (const step of steps) errors.push(...(await processInPages({ ...step, pageSize })));
  if (errors.length > 0)
    throw new AggregateError(errors, `runMaintenance failed on ${errors.length} documents.`);
}
