// The scheduled job. Each step removes the documents that it handles from its own query, so a second
// run finds nothing and an interrupted run is continued by the next one.
import { getMonthKey, toSaoPauloDate } from '@sobrou/domain/dates';
import { computeEntitlements } from '@sobrou/domain/plans';
import { eraseAccount } from '../accounts/deleteAccount.js';
import { queueSyncedWrites } from '../accounts/syncedWrites.js';
import { PRICE_JOB_LIMITS, processPriceJob } from '../prices/processPriceJob.js';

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

/** Finishes interrupted account deletions and price jobs, deletes expired drafts and refreshes entitlements. */
export async function runMaintenance({ firestore, auth, getNowMs, pageSize = DEFAULT_PAGE_SIZE }) {
  const nowMs = getNowMs();
  const monthKey = getMonthKey(toSaoPauloDate(nowMs));
  const refreshProfile = ({ ref }) => refreshEntitlements({ firestore, profileRef: ref, nowMs });

  const steps = [
    {
      query: firestore.collection('users').where('deletionRequestedAt', '<=', nowMs),
      processDocument: ({ id }) => eraseAccount({ firestore, auth, uid: id }),
    },
    {
      query: firestore.collectionGroup('receiptDrafts').where('expiresAt', '<=', nowMs).select('expiresAt'),
      processDocument: ({ ref }) => deleteExpiredDraft({ firestore, draftRef: ref, nowMs }),
    },
    // A job stays behind when its event is never delivered, or fails for the whole retry period.
    {
      query: firestore.collection('priceJobs'),
      processDocument: (snapshot) => processPriceJob({ firestore, nowMs }, snapshot.id, snapshot.data()),
      pageSize: PRICE_JOB_LIMITS.concurrency,
    },
    {
      query: firestore.collection('users').where('planRenewsAt', '<=', nowMs),
      processDocument: refreshProfile,
    },
    // Last, because it visits every Profile once a month and may reach the timeout.
    {
      query: firestore.collection('users').where('monthKey', '<', monthKey),
      processDocument: refreshProfile,
    },
  ];

  const errors = [];
  for (const step of steps) errors.push(...(await processInPages({ pageSize, ...step })));
  if (errors.length > 0)
    throw new AggregateError(errors, `runMaintenance failed on ${errors.length} documents.`);
}
