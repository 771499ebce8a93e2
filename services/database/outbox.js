// The outbox has one entry for each row that differs from the server's version:
//   base       the last version seen on the server, or null
//   created    the row as this device created it; used only while `base` is null
//   patch      the fields edited on this device
//   isDeleted  the row is deleted; `undoToken` and `heldAt` are set while Undo is possible
//   refusal    the error code with which the server refused the entry, or null
// The collection's table always shows `getEntryRow(entry)`, or no row for a deleted entry.
import { ID_LIST_CONDITION, deleteRows, listIds, upsertRecords, upsertRows } from './tables.js';

export const UNDO_WINDOW_MS = 8000;

const COLUMN_NAMES = ['collection', 'id', 'versionsJson', 'isDeleted', 'undoToken', 'heldAt', 'refusal'];
const PUSHABLE_CONDITION = 'undoToken IS NULL AND refusal IS NULL';
const NOT_DELETED = { isDeleted: false, undoToken: null, heldAt: null };

/** Returns an entry without local changes. */
export function createEntry(collection, id, base) {
  return { collection, id, base, created: null, patch: {}, ...NOT_DELETED, refusal: null };
}

/** Returns the row that the user sees for `entry`, or null. */
export function getEntryRow({ base, created, patch, isDeleted }) {
  const original = base ?? created;
  return original && !isDeleted ? { ...original, ...patch } : null;
}

function hasLocalChanges({ base, created, patch, isDeleted }) {
  return isDeleted || (base ? Object.keys(patch).length > 0 : created !== null);
}

export async function findEntries(reader, whereSql, params) {
  const records = await reader.query(
    `SELECT ${COLUMN_NAMES.join(', ')} FROM outbox WHERE ${whereSql}`,
    params,
  );
  return records.map(({ versionsJson, isDeleted, ...columns }) => ({
    ...columns,
    ...JSON.parse(versionsJson),
    isDeleted: isDeleted === 1,
  }));
}

export async function findEntriesById(reader, collection, ids) {
  const entries = await findEntries(reader, `collection = ? AND ${ID_LIST_CONDITION}`, [
    collection,
    JSON.stringify(ids),
  ]);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Returns the oldest `limit` entries that match `whereSql` and are neither held for Undo nor refused. */
export function findPushableEntries(reader, whereSql, limit) {
  return findEntries(reader, `${PUSHABLE_CONDITION} AND ${whereSql} ORDER BY sequence LIMIT ?`, [limit]);
}

/** Moves a row's entry, if it has one, behind every other, so that they reach the server before it. */
export function requeueEntry(transaction, collection, id) {
  return transaction.execute(
    'UPDATE outbox SET sequence = (SELECT max(sequence) + 1 FROM outbox) WHERE collection = ? AND id = ?',
    [collection, id],
  );
}

export function summarizeOutbox(reader) {
  return reader.queryFirst(
    `SELECT count(*) - count(refusal) AS pendingCount, count(refusal) AS refusedCount,
       count(*) FILTER (WHERE ${PUSHABLE_CONDITION}) AS pushableCount, min(heldAt) AS earliestHeldAt
     FROM outbox`,
  );
}

export async function deleteEntries(transaction, collection, ids) {
  if (ids.length === 0) return;
  await transaction.execute(
    `DELETE FROM outbox WHERE collection = ? AND ${ID_LIST_CONDITION}`,
    [collection, JSON.stringify(ids)],
    ['outbox'],
  );
}

function encodeEntry({ base, created, patch, ...columns }) {
  const record = { ...columns, versionsJson: JSON.stringify({ base, created, patch }) };
  return COLUMN_NAMES.map((name) => record[name]);
}

const listIdsWithout = (entries, predicate) => listIds(entries.filter((entry) => !predicate(entry)));

/** Writes `entries` of one collection to the outbox alone, dropping those without local changes. */
export async function writeEntries(transaction, collection, entries) {
  await upsertRecords(transaction, 'outbox', COLUMN_NAMES, entries.filter(hasLocalChanges).map(encodeEntry));
  await deleteEntries(transaction, collection, listIdsWithout(entries, hasLocalChanges));
}

/** Writes `entries` to the outbox and their visible rows to the collections' tables. */
export async function saveEntries(transaction, entries) {
  for (const collection of new Set(entries.map((entry) => entry.collection))) {
    const group = entries.filter((entry) => entry.collection === collection);
    await writeEntries(transaction, collection, group);
    await upsertRows(transaction, collection, group.map(getEntryRow).filter(Boolean));
    await deleteRows(transaction, collection, listIdsWithout(group, getEntryRow));
  }
}

/** Restores the rows held under `undoToken` and returns whether there were any. */
export async function restoreHeldEntries(transaction, undoToken) {
  const entries = await findEntries(transaction, 'undoToken = ?', [undoToken]);
  await saveEntries(
    transaction,
    entries.map((entry) => ({ ...entry, ...NOT_DELETED })),
  );
  return entries.length > 0;
}

/**
 * Makes final the deletions held for at least `minimumAgeMs`, with all others of the same Undo, and
 * returns their collections. The age is an absolute difference, so a clock that was set back cannot hold
 * a deletion indefinitely.
 */
export async function releaseHeldEntries(transaction, nowMs, minimumAgeMs) {
  const whereSql = 'undoToken IN (SELECT undoToken FROM outbox WHERE abs(? - heldAt) >= ?)';
  const params = [nowMs, minimumAgeMs];
  const records = await transaction.query(`SELECT DISTINCT collection FROM outbox WHERE ${whereSql}`, params);
  if (records.length > 0) {
    await transaction.execute(`UPDATE outbox SET undoToken = NULL, heldAt = NULL WHERE ${whereSql}`, params, [
      'outbox',
    ]);
  }
  return records.map(({ collection }) => collection);
}

/** Marks `sentEntry` as refused, unless its row has changed since it was sent. */
export async function markRefused(transaction, sentEntry, refusal) {
  const { collection, id } = sentEntry;
  const entry = (await findEntriesById(transaction, collection, [id])).get(id);
  if (JSON.stringify(entry) !== JSON.stringify(sentEntry)) return;
  await writeEntries(transaction, collection, [{ ...entry, refusal }]);
}

export function clearRefusals(transaction) {
  return transaction.execute('UPDATE outbox SET refusal = NULL WHERE refusal IS NOT NULL', [], ['outbox']);
}

/** Returns each refused row to the server's version. */
export async function discardRefusedEntries(transaction) {
  const entries = await findEntries(transaction, 'refusal IS NOT NULL');
  await saveEntries(
    transaction,
    entries.map(({ collection, id, base }) => createEntry(collection, id, base)),
  );
}
