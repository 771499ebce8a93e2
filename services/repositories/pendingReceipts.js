// A row of `pendingReceipts` is a scan that is not confirmed yet. Its `status` is `pending`, `ready` (with
// `previewJson`) or `failed` (for good). `nextAttemptAt` is null when no automatic fetch is planned.
// `transactionId` is the idempotency key of the confirmation, unless it attaches to an existing expense.
import { upsertRecords } from '../database/tables.js';

const TABLE_NAMES = ['pendingReceipts'];
export const IS_RECORDED_CONDITION =
  'EXISTS (SELECT 1 FROM recordedReceipts WHERE accessKey = pendingReceipts.accessKey)';

function executeStatement(store, sql, params) {
  return store.write((transaction) => transaction.execute(sql, params, TABLE_NAMES));
}

export function getPendingReceipt(reader, accessKey) {
  return reader.queryFirst('SELECT * FROM pendingReceipts WHERE accessKey = ?', [accessKey]);
}

/** Saves a valid result of `parseQrCode` unless it is recorded. A second scan replaces only the URL. */
export function savePendingReceipt(store, { accessKey, url }) {
  const nowMs = store.getNowMs();
  return executeStatement(
    store,
    `INSERT INTO pendingReceipts (accessKey, rawUrl, transactionId, status, nextAttemptAt, scannedAt)
     SELECT ?, ?, ?, 'pending', 0, ? WHERE NOT EXISTS (SELECT 1 FROM recordedReceipts WHERE accessKey = ?)
     ON CONFLICT DO UPDATE SET rawUrl = excluded.rawUrl`,
    [accessKey, url, store.generateId(), nowMs, accessKey],
  );
}

/** `conditionSql` further restricts the row. A discarded row stays absent. */
export function updatePendingReceipt(store, accessKey, patch, conditionSql = 'true') {
  const assignments = Object.keys(patch).map((columnName) => `${columnName} = ?`);
  return executeStatement(
    store,
    `UPDATE pendingReceipts SET ${assignments.join(', ')} WHERE accessKey = ? AND ${conditionSql}`,
    [...Object.values(patch), accessKey],
  );
}

/** Returns the deleted row, for `restorePendingReceipt`, or null. */
export function deletePendingReceipt(store, accessKey) {
  return store.write(async (transaction) => {
    const row = await getPendingReceipt(transaction, accessKey);
    if (row)
      await transaction.execute('DELETE FROM pendingReceipts WHERE accessKey = ?', [accessKey], TABLE_NAMES);
    return row;
  });
}

export function restorePendingReceipt(store, row) {
  return store.write((transaction) =>
    upsertRecords(transaction, 'pendingReceipts', Object.keys(row), [Object.values(row)]),
  );
}

/** Deletes the rows that were confirmed on another device, or here without a response. */
export async function deleteRecordedPendingReceipts(store) {
  const fromSql = `FROM pendingReceipts WHERE ${IS_RECORDED_CONDITION}`;
  if (await store.queryFirst(`SELECT 1 ${fromSql}`)) await executeStatement(store, `DELETE ${fromSql}`);
}

/** Returns the keys whose backoff has ended, the least attempted first. */
export async function listDueAccessKeys(store, { includeNetworkFailures }) {
  const rows = await store.query(
    `SELECT accessKey FROM pendingReceipts
     WHERE nextAttemptAt IS NOT NULL AND (nextAttemptAt <= ? OR (? AND failureReason = 'network'))
       AND NOT ${IS_RECORDED_CONDITION}
     ORDER BY attemptCount, scannedAt`,
    [store.getNowMs(), Number(includeNetworkFailures)],
  );
  return rows.map(({ accessKey }) => accessKey);
}
