// A total-only expense stands for a receipt that is not confirmed yet. Its id contains the access key,
// so the receipt finds it on every device, and after being discarded and scanned again.
import { listIds } from '../database/tables.js';

// An id is this prefix, the access key, `-` and a random id. Devices must not share an id, because the
// tombstone of one device's expense would delete the other's.
const ID_PREFIX = 'total-';
const ACCESS_KEY_LENGTH = 44;
const ACCESS_KEY_SQL = `substr(expense.id, ${ID_PREFIX.length + 1}, ${ACCESS_KEY_LENGTH})`;

/** The later occurrences of a rule inherit the id's prefix but are other purchases. */
const ATTACHABLE_CONDITION = `type = 'expense' AND receiptId IS NULL
  AND (installmentCount IS NOT NULL OR coalesce(seriesId, id) = id)`;

/** Matches the ids that start with the value of `prefixSql`, as a range of the primary key. */
const buildPrefixCondition = (prefixSql) => `id BETWEEN ${prefixSql} AND ${prefixSql} || '~'`;
const buildKeyCondition = (accessKeySql) => buildPrefixCondition(`'${ID_PREFIX}' || ${accessKeySql}`);
const ANY_TOTAL_ONLY_CONDITION = `${buildPrefixCondition(`'${ID_PREFIX}'`)} AND ${ATTACHABLE_CONDITION}`;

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
    if (await findTotalOnlyExpense(transaction, accessKey)) return;
    const id = `${ID_PREFIX}${accessKey}-${store.generateId()}`;
    await transaction.insert('transactions', { ...expense, id, type: 'expense' });
  });
}

/** A sync reconciler: deletes a total-only expense whose receipt was confirmed as another expense. */
export async function removeSupersededTotals(transaction, { changedCollections }) {
  if (!changedCollections.has('transactions')) return;
  const rows = await transaction.query(
    `SELECT id FROM transactions AS expense
     WHERE ${ANY_TOTAL_ONLY_CONDITION} AND EXISTS (
       SELECT 1 FROM recordedReceipts AS receipt
       WHERE accessKey = ${ACCESS_KEY_SQL} AND NOT EXISTS (
         SELECT 1 FROM transactions WHERE receiptId = receipt.id AND seriesId = expense.seriesId))`,
  );
  await transaction.remove('transactions', listIds(rows));
}

/** A sync reconciler: keeps one total-only expense per receipt, preferring a series, then the server's. */
export async function removeDuplicateTotals(transaction, { changedCollections }) {
  if (!changedCollections.has('transactions')) return;
  const duplicates = await transaction.query(
    `SELECT DISTINCT rootId FROM (
       SELECT coalesce(seriesId, id) AS rootId, first_value(coalesce(seriesId, id)) OVER (
         PARTITION BY ${ACCESS_KEY_SQL}
         ORDER BY seriesId IS NULL, EXISTS (SELECT 1 FROM outbox WHERE collection = 'transactions'
           AND outbox.id = expense.id AND versionsJson ->> '$.base' IS NULL), createdAt, id) AS keptRootId
       FROM transactions AS expense WHERE ${ANY_TOTAL_ONLY_CONDITION})
     WHERE rootId != keptRootId`,
  );
  for (const { rootId } of duplicates) {
    const entries = await transaction.find('transactions', 'id = ?1 OR seriesId = ?1', [rootId]);
    await transaction.remove('transactions', listIds(entries.filter(({ receiptId }) => !receiptId)));
    // An occurrence that has its own receipt stays, so it must not reference the removed rule.
    await transaction.update('transactions', listIds(entries), { recurrenceRuleId: null });
    await transaction.remove('recurrenceRules', rootId);
  }
}
