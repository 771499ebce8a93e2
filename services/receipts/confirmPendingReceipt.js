import { toCalendarDate } from '@sobrou/domain/dates';
import { getErrorReason } from '../../utils/errors.js';
import {
  deletePendingReceipt,
  getPendingReceipt,
  updatePendingReceipt,
} from '../repositories/pendingReceipts.js';
import { findRecordedReceipt } from '../repositories/receipts.js';
import { findTotalOnlyExpense } from '../repositories/totalOnlyExpenses.js';
import { flushExpenseEdits, flushReceiptDeletion } from './flushOutbox.js';

const UNUSABLE_TRANSACTION_REASONS = ['transaction_deleted', 'transaction_conflict'];
// The first request, one after a new draft and one after a new transactionId.
const MAX_REQUEST_COUNT = 3;

const getTotalCents = (pending) => JSON.parse(pending.previewJson).totalCents;

/** Gives the printed date to a total-only expense that still has its default, the day of the scan. */
async function correctTotalOnlyDate(store, expense, { scannedAt, previewJson }) {
  if (expense.date !== toCalendarDate(scannedAt) || expense.seriesId !== null) return;
  const { date } = JSON.parse(previewJson);
  await store.write((transaction) => transaction.update('transactions', expense.id, { date }));
}

/** Fetches an expired draft again. False when that fails; rejects when the total is not the one shown. */
async function renewDraft({ store, fetcher }, pending) {
  const { accessKey } = pending;
  await updatePendingReceipt(store, accessKey, { status: 'pending', attemptCount: 0, nextAttemptAt: 0 });
  if ((await fetcher.fetchFromServer(accessKey)) !== 'receipt') return false;
  const renewedPending = await getPendingReceipt(store, accessKey);
  if (renewedPending && getTotalCents(renewedPending) !== getTotalCents(pending)) {
    throw Object.assign(new Error('totalCents of the new draft differs from the preview'), {
      code: 'receipt_changed',
    });
  }
  return true;
}

/** Resolves to the expense's id, or to null when the receipt is no longer ready. */
async function requestConfirmation(context, input, requestCount = 1) {
  const { store, syncEngine, callFunction } = context;
  const { accessKey, categoryId, attachedExpenseId } = input;
  const pending = await getPendingReceipt(store, accessKey);
  if (pending?.status !== 'ready') return null;
  const totalOnlyExpense = await findTotalOnlyExpense(store, accessKey);
  const transactionId = attachedExpenseId ?? totalOnlyExpense?.id ?? pending.transactionId;
  if (totalOnlyExpense) await correctTotalOnlyDate(store, totalOnlyExpense, pending);
  await flushReceiptDeletion(context, accessKey);
  await flushExpenseEdits(context, { transactionId, categoryId });

  try {
    await callFunction('confirmReceipt', { accessKey, transactionId, categoryId });
    return transactionId;
  } catch (error) {
    const reason = requestCount < MAX_REQUEST_COUNT ? getErrorReason(error) : null;
    if (reason === 'draft_missing') {
      return (await renewDraft(context, pending))
        ? requestConfirmation(context, input, requestCount + 1)
        : null;
    }
    // The local expense is outdated, or the server committed before the response was lost.
    await syncEngine.synchronizeData();
    if (UNUSABLE_TRANSACTION_REASONS.includes(reason) && !attachedExpenseId) {
      await updatePendingReceipt(store, accessKey, { transactionId: store.generateId() });
      return requestConfirmation(context, input, requestCount + 1);
    }
    if ((await findRecordedReceipt(store, accessKey))?.transactionId === transactionId) return transactionId;
    throw error;
  }
}

/** Pulls the new rows and deletes the pending row. Resolves once the pull commits, or else when both end. */
async function downloadConfirmedReceipt({ store, syncEngine }, accessKey) {
  let unsubscribe;
  const pullCommit = new Promise((resolve) => (unsubscribe = store.subscribe(['receipts'], resolve)));
  const deletion = syncEngine.synchronizeData().then(() => deletePendingReceipt(store, accessKey));
  await Promise.race([pullCommit, deletion]).finally(unsubscribe);
}

/**
 * Confirms a ready receipt and downloads the result. Repeating it, also after a restart, spends one scan,
 * because the pending row keeps its `transactionId`.
 *
 * @param context The session and its receipt `fetcher`.
 * @param input `{ accessKey, categoryId, attachedExpenseId? }`.
 * @returns The expense's id, or null when the receipt is no longer ready; its row then says why.
 */
export async function confirmPendingReceipt(context, input) {
  const transactionId = await requestConfirmation(context, input);
  if (transactionId) await downloadConfirmedReceipt(context, input.accessKey);
  return transactionId;
}
