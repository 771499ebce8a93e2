// A total-only expense stands for a receipt that is not confirmed yet. Its id derives from the access key,
// so the receipt finds it on every device, and after being discarded and scanned again.
import { listIds } from '../database/tables.js';

// An id is this prefix, the access key, `-` and the number of earlier total-only expenses of that key.
const ID_PREFIX = 'total-';
const ACCESS_KEY_LENGTH = 44;
const NUMBER_POSITION = ID_PREFIX.length + ACCESS_KEY_LENGTH + 2;

/** The later occurrences of a rule inherit the id's prefix but are other purchases. */
const ATTACHABLE_CONDITION = `type = 'expense' AND receiptId IS NULL
  AND (installmentCount IS NOT NULL OR coalesce(seriesId, id) = id)`;

/** Matches the ids that start with the value of `prefixSql`, as a range of the primary key. */
const buildPrefixCondition = (prefixSql) => `id BETWEEN ${prefixSql} AND ${prefixSql} || '~'`;
const buildKeyCondition = (accessKeySql) => buildPrefixCondition(`'${ID_PREFIX}' || ${accessKeySql}`);

/** Matches the total-only expense of `accessKeySql`, or each of its installments. */
export function buildTotalOnlyCondition(accessKeySql) {
  return `${buildKeyCondition(accessKeySql)} AND ${ATTACHABLE_CONDITION}`;
}

export async function findTotalOnlyExpense(reader, accessKey) {
  const whereSql = `${buildTotalOnlyCondition('?1')} ORDER BY installmentNumber LIMIT 1`;
  return (await reader.find('transactions', whereSql, [accessKey]))[0] ?? null;
}

/** Records `expense` (amountCents, date, categoryId, note). Confirming the receipt later attaches to it. */
export function recordTotalOnly(store, accessKey, expense) {
  return store.write(async (transaction) => {
    const { nextNumber } = await transaction.queryFirst(
      `SELECT coalesce(max(CAST(substr(id, ${NUMBER_POSITION}) AS INTEGER)) + 1, 0) AS nextNumber
       FROM (SELECT 'transactions' AS collection, id FROM transactions
         UNION ALL SELECT collection, id FROM tombstones UNION ALL SELECT collection, id FROM outbox)
       WHERE collection = 'transactions' AND ${buildKeyCondition('?1')}`,
      [accessKey],
    );
    const existingExpense = await findTotalOnlyExpense(transaction, accessKey);
    const id = existingExpense?.id ?? `${ID_PREFIX}${accessKey}-${nextNumber}`;
    await transaction.insert('transactions', { ...expense, id, type: 'expense' });
  });
}

/** A sync reconciler: deletes a total-only expense whose receipt was confirmed as another expense. */
export async function removeSupersededTotals(transaction, { changedCollections }) {
  if (!changedCollections.has('transactions')) return;
  const rows = await transaction.query(
    `SELECT id FROM transactions AS expense
     WHERE ${buildPrefixCondition(`'${ID_PREFIX}'`)} AND ${ATTACHABLE_CONDITION} AND EXISTS (
       SELECT 1 FROM recordedReceipts AS receipt
       WHERE accessKey = substr(expense.id, ${ID_PREFIX.length + 1}, ${ACCESS_KEY_LENGTH}) AND NOT EXISTS (
         SELECT 1 FROM transactions WHERE receiptId = receipt.id AND seriesId = expense.seriesId))`,
  );
  await transaction.remove('transactions', listIds(rows));
}
