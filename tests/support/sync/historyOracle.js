// Predicts the rows from what the users did and the order in which their edits reached the server.
import assert from 'node:assert/strict';
import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';

/** Every recorded edit must have a value that no other edit or creation has. */
export function createHistoryOracle() {
  const creationsById = new Map();
  const deletions = new Set();
  const edits = [];
  const committedEdits = [];

  const isDeleted = (id) => [...deletions].some((deletion) => deletion.id === id);

  function listUncommittedEdits(device) {
    const deviceEdits = edits.filter((edit) => edit.device === device);
    const latestEdits = new Map(deviceEdits.map((edit) => [`${edit.id}.${edit.fieldName}`, edit]));
    return [...latestEdits.values()].filter((edit) => !committedEdits.includes(edit) && !isDeleted(edit.id));
  }

  function predictRow(createdRow) {
    const row = { ...createdRow };
    for (const { id, fieldName, value } of committedEdits) if (id === row.id) row[fieldName] = value;
    if (isDeleted(row.categoryId)) row.categoryId = FALLBACK_CATEGORY_IDS[row.type];
    return row;
  }

  return {
    recordCreation: (collection, row) => creationsById.set(row.id, { collection, row }),
    recordEdit: (edit) => edits.push(edit),
    recordDeletion: (deletion) => deletions.add(deletion),
    recordUndo: (deletion) => deletions.delete(deletion),

    recordCommit({ writes }) {
      for (const { document, patch } of writes) {
        const fields = patch ?? document;
        committedEdits.push(
          ...edits.filter((edit) => edit.id === document.id && fields[edit.fieldName] === edit.value),
        );
      }
    },

    async assertQueuedEditsVisible(device) {
      for (const { collection, id, fieldName, value } of listUncommittedEdits(device)) {
        const row = await device.store.get(collection, id);
        assert.equal(row?.[fieldName], value, `The queued edit of ${id}.${fieldName} was overwritten`);
      }
    },

    async assertFinalRows(device, collection) {
      assert.equal(listUncommittedEdits(device).length, 0, 'An edit never reached the server');
      assert.equal(new Set(committedEdits).size, committedEdits.length, 'An edit was committed twice');
      const expectedRows = [...creationsById.values()]
        .filter((creation) => creation.collection === collection && !isDeleted(creation.row.id))
        .map(({ row }) => predictRow(row));
      const indexById = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
      assert.deepEqual(indexById(await device.store.find(collection)), indexById(expectedRows));
    },
  };
}
