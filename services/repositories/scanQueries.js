import { FALLBACK_CATEGORY_IDS, GROCERIES_CATEGORY_ID } from '@sobrou/domain/categories';
import { addCalendarDays } from '@sobrou/domain/dates';
import { IS_RECORDED_CONDITION } from './pendingReceipts.js';
import { findRecordedReceipt } from './receipts.js';
import { buildTotalOnlyCondition, findTotalOnlyExpense } from './totalOnlyExpenses.js';

const MATCH_WINDOW_DAYS = 2;
// Characters 7 to 20 of an access key are the store's CNPJ.
const STORE_ID_SQL = 'substr(pendingReceipts.accessKey, 7, 14)';
const COLUMNS_SQL = `accessKey, status, failureReason, nextAttemptAt, scannedAt,
  coalesce(nickname, previewJson ->> 'storeName',
    (SELECT storeName FROM receipts WHERE storeId = ${STORE_ID_SQL} ORDER BY date DESC LIMIT 1)) AS storeName`;
const TOTAL_ONLY_CONDITION = buildTotalOnlyCondition('pendingReceipts.accessKey');
const FROM_SQL = `FROM pendingReceipts LEFT JOIN storePreferences ON storePreferences.id = ${STORE_ID_SQL}`;

/** The pending receipts, newest first. `storeName` and `totalCents` are null while unknown. */
export const pendingReceiptsQuery = {
  tables: ['pendingReceipts', 'recordedReceipts', 'storePreferences'],
  run: (store) =>
    store.query(
      `SELECT ${COLUMNS_SQL}, previewJson ->> 'totalCents' AS totalCents,
         EXISTS (SELECT 1 FROM transactions WHERE ${TOTAL_ONLY_CONDITION}) AS hasTotalOnlyExpense
       ${FROM_SQL} WHERE NOT ${IS_RECORDED_CONDITION} ORDER BY status = 'ready' DESC, scannedAt DESC`,
    ),
};

/** Returns the typed expense, or first installment, that has the receipt's total and the nearest date. */
async function findMatchingExpense(store, { date, totalCents }) {
  const [expense = null] = await store.find(
    'transactions',
    `date BETWEEN ? AND ? AND type = 'expense' AND receiptId IS NULL AND NOT isOpeningBalance
       AND NOT EXISTS (SELECT 1 FROM pendingReceipts WHERE ${TOTAL_ONLY_CONDITION})
       AND ? = CASE WHEN installmentNumber IS NULL THEN amountCents WHEN installmentNumber = 1
         THEN (SELECT sum(amountCents) FROM transactions AS series WHERE seriesId = transactions.seriesId) END
     ORDER BY abs(julianday(date) - julianday(?)), createdAt DESC LIMIT 1`,
    [addCalendarDays(date, -MATCH_WINDOW_DAYS), addCalendarDays(date, MATCH_WINDOW_DAYS), totalCents, date],
  );
  return expense;
}

async function selectDefaultCategoryId(store, rememberedCategoryId) {
  const category = await store.queryFirst(
    `SELECT id FROM categories WHERE kind = 'expense' AND id IN (?, ?) ORDER BY id = ?`,
    [rememberedCategoryId, GROCERIES_CATEGORY_ID, GROCERIES_CATEGORY_ID],
  );
  return category?.id ?? FALLBACK_CATEGORY_IDS.expense;
}

async function findPendingDetails(store, accessKey) {
  const row = await store.queryFirst(
    `SELECT ${COLUMNS_SQL}, rawUrl, previewJson, nickname, categoryId ${FROM_SQL} WHERE accessKey = ?`,
    [accessKey],
  );
  if (!row) return null;
  const { previewJson, nickname, categoryId, ...columns } = row;
  const receipt = previewJson && { ...JSON.parse(previewJson), nickname };
  const totalOnlyExpense = await findTotalOnlyExpense(store, accessKey);
  return {
    ...columns,
    receipt,
    totalOnlyExpense,
    matchingExpense: receipt && !totalOnlyExpense ? await findMatchingExpense(store, receipt) : null,
    defaultCategoryId: await selectDefaultCategoryId(store, categoryId),
  };
}

/** What is known of `accessKey`: `{ recorded, pending }`, of which at most one is not null. */
export const scanQuery = {
  tables: [...pendingReceiptsQuery.tables, 'categories'],
  async run(store, { accessKey }) {
    const recorded = await findRecordedReceipt(store, accessKey);
    return { recorded, pending: recorded ? null : await findPendingDetails(store, accessKey) };
  },
};
