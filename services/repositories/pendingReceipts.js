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

/**
 * Saves a valid result of `parseQrCode`. A second scan replaces only the URL. A recorded key is saved too,
 * since another device may have deleted its expense; the queries hide that row.
 */
export function savePendingReceipt(store, { accessKey, url }) {
  const nowMs = store.getNowMs();
  return executeStatement(
    store,
    `INSERT INTO pendingReceipts (accessKey, rawUrl, transactionId, status, nextAttemptAt, scannedAt)
     VALUES (?, ?, ?, 'pending', 0, ?)
     ON CONFLICT DO UPDATE SET rawUrl = excluded.rawUrl`,
    [accessKey, url, store.generateId(), nowMs],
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

/** Returns the keys that were scanned again, or confirmed on another device or here without a response. */
export async function listRecordedAccessKeys(store) {
  const rows = await store.query(`SELECT accessKey FROM pendingReceipts WHERE ${IS_RECORDED_CONDITION}`);
  return rows.map(({ accessKey }) => accessKey);
}

/** Deletes the rows of those `accessKeys` that are recorded. */
export function deleteRecordedPendingReceipts(store, accessKeys) {
  return executeStatement(
    store,
    `DELETE FROM pendingReceipts
     WHERE accessKey IN (SELECT value FROM json_each(?)) AND ${IS_RECORDED_CONDITION}`,
    [JSON.stringify(accessKeys)],
  );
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
