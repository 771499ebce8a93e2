import { FALLBACK_CATEGORY_IDS, GROCERIES_CATEGORY_ID } from '@sobrou/domain/categories';
import { toRow } from '../accounts/syncedWrites.js';
import { createRefusal } from '../refusals.js';

/** Returns the candidates for a new expense's category, in order of preference. */
export function getCategoryRefs(profileRef, categoryId) {
  const categoryIds = new Set([categoryId ?? GROCERIES_CATEGORY_ID, GROCERIES_CATEGORY_ID]);
  return [...categoryIds].map((id) => profileRef.collection('categories').doc(id));
}

export function buildNewExpense({ transactionId, receipt, receiptId, categorySnapshots, nowMs }) {
  // An absent category and a tombstone have no kind.
  const category = categorySnapshots.find((snapshot) => snapshot.get('kind') === 'expense');
  return {
    id: transactionId,
    type: 'expense',
    amountCents: receipt.totalCents,
    date: receipt.date,
    categoryId: category?.id ?? FALLBACK_CATEGORY_IDS.expense,
    note: '',
    receiptId,
    isOpeningBalance: false,
    seriesId: null,
    recurrenceRuleId: null,
    installmentNumber: null,
    installmentCount: null,
    createdAt: nowMs,
  };
}

/**
 * Returns the Transaction rows that attach the receipt to the existing `expenseSnapshot`: that expense
 * with the receipt's total, or every installment of its series with its own amount.
 */
export async function buildAttachedExpenses({
  transaction,
  profileRef,
  expenseSnapshot,
  receipt,
  receiptId,
}) {
  if (expenseSnapshot.get('deleted')) throw createRefusal('transaction_deleted');
  const expense = toRow(expenseSnapshot);
  if (expense.type !== 'expense' || expense.isOpeningBalance || expense.receiptId !== null) {
    throw createRefusal('transaction_conflict');
  }
  if (expense.installmentCount === null || expense.seriesId === null) {
    return [{ ...expense, receiptId, amountCents: receipt.totalCents }];
  }

  const { docs } = await transaction.get(
    profileRef.collection('transactions').where('seriesId', '==', expense.seriesId),
  );
  return docs
    .map(toRow)
    .filter((installment) => installment.receiptId === null)
    .map((installment) => ({ ...installment, receiptId }));
}
