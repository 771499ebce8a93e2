import { z } from 'zod';
import { getProfileRef, requireActiveProfile } from '../accounts/profiles.js';
import { createTombstone, queueSyncedWrites } from '../accounts/syncedWrites.js';
import { documentIdSchema } from '../callable.js';
import { listReferencingTransactionIds } from './recordedReceipts.js';

// Above the longest installment series.
const MAX_TRANSACTION_IDS = 500;

/** Returns the tombstones of `receiptId` and its items; none while a remaining Transaction references it. */
async function buildReceiptTombstones({ transaction, profileRef, receiptId, deletedIds }) {
  const referencingIds = await listReferencingTransactionIds(transaction, profileRef, receiptId);
  if (referencingIds.some((id) => !deletedIds.has(id))) return { receipts: [], receiptItems: [] };

  const itemsQuery = profileRef.collection('receiptItems').where('receiptId', '==', receiptId);
  const { docs } = await transaction.get(itemsQuery.select());
  return { receipts: [createTombstone(receiptId)], receiptItems: docs.map(({ id }) => createTombstone(id)) };
}

/** Deletes Transactions and the Receipts that only they reference. Price points and spent scans stay. */
async function deleteScannedExpenses({ firestore, uid, input }) {
  const profileRef = getProfileRef(firestore, uid);
  const deletedIds = new Set(input.transactionIds);
  const expenseRefs = [...deletedIds].map((id) => profileRef.collection('transactions').doc(id));

  await firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, ...snapshots] = await transaction.getAll(profileRef, ...expenseRefs);
    requireActiveProfile(profileSnapshot);
    const expenseSnapshots = snapshots.filter((snapshot) => !snapshot.get('deleted'));
    if (expenseSnapshots.length === 0) return;

    const receiptIds = new Set(expenseSnapshots.map((snapshot) => snapshot.get('receiptId')).filter(Boolean));
    const tombstones = await Promise.all(
      [...receiptIds].map((receiptId) =>
        buildReceiptTombstones({ transaction, profileRef, receiptId, deletedIds }),
      ),
    );
    queueSyncedWrites(transaction, profileSnapshot, {
      transactions: expenseSnapshots.map(({ id }) => createTombstone(id)),
      receipts: tombstones.flatMap(({ receipts }) => receipts),
      receiptItems: tombstones.flatMap(({ receiptItems }) => receiptItems),
    });
  });
  return {};
}

export const deleteScannedExpensesCallable = {
  inputSchema: z.object({ transactionIds: z.array(documentIdSchema).min(1).max(MAX_TRANSACTION_IDS) }),
  handle: deleteScannedExpenses,
};
