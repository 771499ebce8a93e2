import { test } from 'node:test';
import { FALLBACK_CATEGORY_IDS, GROCERIES_CATEGORY_ID } from '@sobrou/domain/categories';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createValidRow, OWNER_COLLECTIONS } from './fieldCases.js';
import { createOwner, pushRows } from './rulesEnvironment.js';

const entry = createValidRow('transactions');

test('a write carries the next revision, the server time and the schema version', async () => {
  const owner = await createOwner();
  const invalidMetadata = [
    { revision: 0 },
    { revision: 2 },
    { updatedAt: new Date(0) },
    { schemaVersion: 2 },
    { deleted: 0 },
  ];
  const absentMetadata = ['revision', 'updatedAt', 'schemaVersion', 'deleted'].map((name) => ({
    [name]: undefined,
  }));
  for (const metadata of [...invalidMetadata, ...absentMetadata]) {
    await assertFails(pushRows(owner, 'transactions', [{ ...entry, ...metadata }]));
  }
  await assertFails(pushRows(owner, 'transactions', [{ ...entry, revision: 0 }], { counterStep: 0 }));
  await assertSucceeds(pushRows(owner, 'transactions', [entry]));
});

for (const collectionName of OWNER_COLLECTIONS) {
  test(`a ${collectionName} tombstone has no personal fields and is final`, async () => {
    const owner = await createOwner();
    const row = { ...createValidRow(collectionName), id: 'row' };
    await assertSucceeds(pushRows(owner, collectionName, [row]));
    await assertFails(pushRows(owner, collectionName, [{ ...row, deleted: true }]));
    await assertSucceeds(pushRows(owner, collectionName, [{ id: row.id, deleted: true }]));
    await assertFails(pushRows(owner, collectionName, [row]));
  });
}

test('a client sets receiptId once, and can then neither change it nor delete the Transaction', async () => {
  const owner = await createOwner();
  const pushEntry = (patch) => pushRows(owner, 'transactions', [{ ...entry, id: 'entry', ...patch }]);
  await assertSucceeds(pushEntry({ receiptId: null }));
  await assertSucceeds(pushEntry({ receiptId: 'receipt' }));
  await assertSucceeds(pushEntry({ receiptId: 'receipt', note: 'Edited' }));
  await assertFails(pushEntry({ receiptId: 'another' }));
  await assertFails(pushEntry({ receiptId: null }));
  await assertFails(pushRows(owner, 'transactions', [{ id: 'entry', deleted: true }]));
});

test('the two "Other" categories can be renamed but not deleted or moved to the other kind', async () => {
  const owner = await createOwner();
  for (const [kind, id] of Object.entries(FALLBACK_CATEGORY_IDS)) {
    const category = { ...createValidRow('categories'), id, kind };
    await assertSucceeds(pushRows(owner, 'categories', [category]));
    await assertFails(
      pushRows(owner, 'categories', [{ ...category, kind: kind === 'income' ? 'expense' : 'income' }]),
    );
    await assertFails(pushRows(owner, 'categories', [{ id, deleted: true }]));
  }
  await assertSucceeds(pushRows(owner, 'categories', [{ id: GROCERIES_CATEGORY_ID, deleted: true }]));
});
