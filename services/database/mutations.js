// The write methods of a store transaction. Each changes a row and its outbox entry together.
import { COLLECTIONS } from '@sobrou/domain/collections';
import { ValidationError, validatePatch, validateRow } from '@sobrou/domain/validation';
import { createEntry, findEntriesById, getEntryRow, saveEntries } from './outbox.js';
import { ID_LIST_CONDITION, buildRow, listIds, pickChangedFields } from './tables.js';

const toArray = (value) => (Array.isArray(value) ? value : [value]);
const isUnpushed = (entry) => entry.base === null && !entry.isDeleted;

function assertOwnerCollection(collection) {
  if (COLLECTIONS[collection]?.writer !== 'owner') {
    throw new Error(`The client cannot create or delete rows of collection "${collection}"`);
  }
}

function assertOwnerFields(collection, patch) {
  const { writer, ownerFields = [] } = COLLECTIONS[collection];
  if (writer === 'owner') return;
  const fieldName = Object.keys(patch).find((name) => !ownerFields.includes(name));
  if (fieldName) throw new ValidationError(collection, fieldName, 'is written only by the server');
}

/** `transaction` supplies the read methods and `execute`. */
export function createMutations(transaction, { generateId, getNowMs }) {
  async function loadVisibleEntries(collection, ids) {
    if (ids.length === 0) return [];
    const rows = await transaction.find(collection, ID_LIST_CONDITION, [JSON.stringify(ids)]);
    const entriesById = await findEntriesById(transaction, collection, ids);
    return rows.map((row) => entriesById.get(row.id) ?? createEntry(collection, row.id, row));
  }

  /** Returns those of `ids` that belong to a live or deleted row. */
  async function findUsedIds(collection, ids) {
    if (ids.length === 0) return new Set();
    const records = await transaction.query(
      `SELECT candidate.value AS id FROM json_each(?) AS candidate
       WHERE EXISTS (SELECT 1 FROM ${collection} WHERE id = candidate.value)
         OR EXISTS (SELECT 1 FROM outbox WHERE collection = ? AND id = candidate.value)
         OR EXISTS (SELECT 1 FROM tombstones WHERE collection = ? AND id = candidate.value)`,
      [JSON.stringify(ids), collection, collection],
    );
    return new Set(listIds(records));
  }

  function buildCreationEntry(collection, values) {
    const id = values.id ?? generateId();
    const createdAt = values.createdAt ?? getNowMs();
    const created = buildRow(collection, { ...values, id, createdAt });
    validateRow(collection, { ...values, ...created });
    return { ...createEntry(collection, id, null), created };
  }

  async function patchEntries(entries, values) {
    const changedEntries = entries.flatMap((entry) => {
      const patch = pickChangedFields(getEntryRow(entry), values);
      if (Object.keys(patch).length === 0) return [];
      validatePatch(entry.collection, patch);
      assertOwnerFields(entry.collection, patch);
      return { ...entry, patch: { ...entry.patch, ...patch }, refusal: null };
    });
    await saveEntries(transaction, changedEntries);
  }

  return {
    /** Creates each row unless its id is in use or was deleted. Returns the id, or the ids for an array. */
    async insert(collection, rowOrRows) {
      assertOwnerCollection(collection);
      const rows = toArray(rowOrRows);
      const entries = rows.map((row) => buildCreationEntry(collection, row));
      const usedIds = await findUsedIds(collection, listIds(rows).filter(Boolean));
      const newEntries = [];
      for (const entry of entries) {
        if (!usedIds.has(entry.id)) newEntries.push(entry);
        usedIds.add(entry.id);
      }
      await saveEntries(transaction, newEntries);
      return Array.isArray(rowOrRows) ? listIds(entries) : entries[0].id;
    },

    /** Creates or updates the row. `fields` win over a row with this `id` that another device created. */
    async upsert(collection, id, fields) {
      assertOwnerCollection(collection);
      const entries = await loadVisibleEntries(collection, [id]);
      if (entries.length > 0) return patchEntries(entries, fields);
      if ((await findUsedIds(collection, [id])).has(id)) {
        throw new Error(`Cannot upsert ${collection}/${id}: a deleted id cannot be reused`);
      }
      const patch = pickChangedFields({ id }, fields);
      validatePatch(collection, patch);
      return saveEntries(transaction, [{ ...buildCreationEntry(collection, { ...patch, id }), patch }]);
    },

    /** Queues the fields of `patch` that differ from each row. An absent or deleted row is skipped. */
    async update(collection, idOrIds, patch) {
      await patchEntries(await loadVisibleEntries(collection, toArray(idOrIds)), patch);
    },

    /** Deletes the rows. With `undoToken`, the deletion waits UNDO_WINDOW_MS in the outbox. */
    async remove(collection, idOrIds, { undoToken = null } = {}) {
      assertOwnerCollection(collection);
      const heldAt = undoToken === null ? null : getNowMs();
      const entries = await loadVisibleEntries(collection, toArray(idOrIds));
      await saveEntries(
        transaction,
        entries.map((entry) => ({ ...entry, isDeleted: true, undoToken, heldAt, refusal: null })),
      );
    },

    /** Drops, without a tombstone, those of `ids` that are not known to have reached the server. */
    async discardUnpushed(collection, ids) {
      const entries = [...(await findEntriesById(transaction, collection, ids)).values()];
      await saveEntries(
        transaction,
        entries.filter(isUnpushed).map(({ id }) => createEntry(collection, id, null)),
      );
    },
  };
}
