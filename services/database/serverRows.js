import { COLLECTIONS } from '@sobrou/domain/collections';
import {
  deleteEntries,
  findEntries,
  findEntriesById,
  getEntryRow,
  saveEntries,
  writeEntries,
} from './outbox.js';
import { buildRow, deleteRows, listIds, pickChangedFields, upsertRecords, upsertRows } from './tables.js';

async function applyTombstones(transaction, collection, ids, entriesById) {
  await upsertRecords(
    transaction,
    'tombstones',
    ['collection', 'id'],
    ids.map((id) => [collection, id]),
  );
  await deleteEntries(
    transaction,
    collection,
    ids.filter((id) => entriesById.has(id)),
  );
  await deleteRows(
    transaction,
    collection,
    ids.filter((id) => !entriesById.get(id)?.isDeleted),
  );
}

/**
 * Stores the server's version of `documents`: rows, or `{ id, deleted: true }`. A queued edit stays on
 * top of the new version, except for fields that the server already has. A tombstone drops the edit.
 */
export async function applyServerRows(transaction, collection, documents) {
  if (documents.length === 0) return;
  const entriesById = await findEntriesById(transaction, collection, listIds(documents));
  const rebasedEntries = [];
  const changedRows = [];
  for (const document of documents.filter(({ deleted }) => !deleted)) {
    const base = buildRow(collection, document);
    const entry = entriesById.get(base.id);
    if (!entry) {
      changedRows.push(base);
      continue;
    }
    const rebasedEntry = { ...entry, base, created: null, patch: pickChangedFields(base, entry.patch) };
    rebasedEntries.push(rebasedEntry);
    // The acknowledgement of a push changes no visible row, and must not make the screens query again.
    const row = getEntryRow(rebasedEntry);
    if (row && Object.keys(pickChangedFields(getEntryRow(entry), row)).length > 0) changedRows.push(row);
  }
  await writeEntries(transaction, collection, rebasedEntries);
  await upsertRows(transaction, collection, changedRows);
  const deletedIds = listIds(documents.filter(({ deleted }) => deleted));
  await applyTombstones(transaction, collection, deletedIds, entriesById);
}

/** Removes everything pulled so far. A row with queued changes stays, as if this device had created it. */
export async function clearServerRows(transaction) {
  const entries = await findEntries(transaction, 'true');
  for (const tableName of [...Object.keys(COLLECTIONS), 'tombstones']) {
    await transaction.execute(`DELETE FROM ${tableName}`, [], [tableName]);
  }
  await saveEntries(
    transaction,
    entries.map((entry) => ({ ...entry, base: null, created: entry.base ?? entry.created })),
  );
}
