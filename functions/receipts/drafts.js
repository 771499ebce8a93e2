// A draft holds a fetched receipt until the user confirms it. Clients can neither read nor write it.
import { getProfileRef, requireActiveProfile } from '../accounts/profiles.js';

export const DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;
// Firestore's limit is 1 MiB per document; 990 items of maximum length take about half of it.
const MAX_RECEIPT_JSON_BYTES = 1_000_000;

export function getDraftRef(profileRef, accessKey) {
  return profileRef.collection('receiptDrafts').doc(accessKey);
}

/** Returns `{ receipt, rawUrl }`, or null when the draft is absent or has expired. */
export function parseDraft(draftSnapshot, nowMs) {
  const draft = draftSnapshot.data();
  if (!draft || draft.expiresAt <= nowMs) return null;
  return { receipt: JSON.parse(draft.receiptJson), rawUrl: draft.rawUrl };
}

/**
 * Stores `receipt` unless a verified draft exists, and returns the result of `fetchReceipt` for the
 * draft that `confirmReceipt` will read.
 */
export async function saveDraft({ firestore, uid, receipt, rawUrl, nowMs }) {
  const receiptJson = JSON.stringify(receipt);
  if (Buffer.byteLength(receiptJson) > MAX_RECEIPT_JSON_BYTES) return { outcome: 'too_large' };

  const profileRef = getProfileRef(firestore, uid);
  const draftRef = getDraftRef(profileRef, receipt.accessKey);
  return firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, draftSnapshot] = await transaction.getAll(profileRef, draftRef);
    // The account may have been deleted during the portal request.
    requireActiveProfile(profileSnapshot);
    const storedReceipt = parseDraft(draftSnapshot, nowMs)?.receipt;
    if (storedReceipt?.verified) return { outcome: 'receipt', receipt: storedReceipt };
    transaction.set(draftRef, { receiptJson, rawUrl, expiresAt: nowMs + DRAFT_LIFETIME_MS });
    return { outcome: 'receipt', receipt };
  });
}
