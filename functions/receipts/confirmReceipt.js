import { MAX_AMOUNT_CENTS } from '@sobrou/domain/money';
import { isValidAccessKey } from '@sobrou/domain/nfce/accessKey';
import { spendScan } from '@sobrou/domain/plans';
import { z } from 'zod';
import { getProfileRef, requireActiveProfile } from '../accounts/profiles.js';
import { queueSyncedWrites } from '../accounts/syncedWrites.js';
import { documentIdSchema } from '../callable.js';
import { prepareCommunityWrites } from '../prices/recordPrices.js';
import { createRefusal } from '../refusals.js';
import { getDraftRef, parseDraft } from './drafts.js';
import { buildAttachedExpenses, buildNewExpense, getCategoryRefs } from './receiptExpense.js';
import { findRecordedReceipt } from './recordedReceipts.js';

function requireConfirmableDraft(draftSnapshot, nowMs) {
  const draft = parseDraft(draftSnapshot, nowMs);
  if (!draft) throw createRefusal('draft_missing');
  const { totalCents } = draft.receipt;
  if (totalCents === 0 || totalCents > MAX_AMOUNT_CENTS) throw createRefusal('invalid_total', { totalCents });
  return draft;
}

function buildReceiptRows({ receipt: { items, ...fields }, rawUrl, receiptId }) {
  return {
    receipts: [{ ...fields, id: receiptId, itemCount: items.length, status: 'confirmed', rawUrl }],
    receiptItems: items.map(({ gtin, ...item }) => ({
      ...item,
      id: `${receiptId}-${item.lineIndex}`,
      receiptId,
    })),
  };
}

/**
 * Turns the draft of `accessKey` into a Receipt, its items, an expense and price points, and spends one
 * scan, all in one transaction. Repeating a `transactionId` succeeds and spends nothing.
 */
async function confirmReceipt({ firestore, getHashSecret, uid, input, nowMs }) {
  const { accessKey, transactionId, categoryId } = input;
  const hashSecret = getHashSecret();
  const profileRef = getProfileRef(firestore, uid);

  return firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, draftSnapshot, expenseSnapshot, ...categorySnapshots] = await transaction.getAll(
      profileRef,
      getDraftRef(profileRef, accessKey),
      profileRef.collection('transactions').doc(transactionId),
      ...getCategoryRefs(profileRef, categoryId),
    );
    const profile = requireActiveProfile(profileSnapshot);

    const recordedIds = await findRecordedReceipt(transaction, profileRef, accessKey);
    if (recordedIds) {
      if (expenseSnapshot.get('receiptId') !== recordedIds.receiptId)
        throw createRefusal('duplicate', recordedIds);
      return { receiptId: recordedIds.receiptId, transactionId };
    }

    const profilePatch = spendScan(profile, nowMs);
    if (!profilePatch) throw createRefusal('no_scans_left');
    const { receipt, rawUrl } = requireConfirmableDraft(draftSnapshot, nowMs);

    const receiptId = profileRef.collection('receipts').doc().id;
    const expenses = expenseSnapshot.exists
      ? await buildAttachedExpenses({ transaction, profileRef, expenseSnapshot, receipt, receiptId })
      : [buildNewExpense({ transactionId, receipt, receiptId, categorySnapshots, nowMs })];
    const queueCommunityWrites = await prepareCommunityWrites({
      firestore,
      transaction,
      receipt,
      hashSecret,
      nowMs,
    });

    queueSyncedWrites(transaction, profileSnapshot, {
      profile: profilePatch,
      transactions: expenses,
      ...buildReceiptRows({ receipt, rawUrl, receiptId }),
    });
    queueCommunityWrites();
    transaction.delete(draftSnapshot.ref);
    return { receiptId, transactionId };
  });
}

export const confirmReceiptCallable = {
  inputSchema: z.object({
    accessKey: z.string().refine(isValidAccessKey),
    transactionId: documentIdSchema,
    categoryId: documentIdSchema.nullish(),
  }),
  usesHashSecret: true,
  handle: confirmReceipt,
};
