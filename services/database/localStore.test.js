import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase, createTestStore, writeServerRows } from '../../tests/support/createTestStore.js';
import { PROFILE_ID } from './localStore.js';
import { findEntries } from './outbox.js';

const EXPENSE = { type: 'expense', amountCents: 1000, date: '2027-01-05', categoryId: 'groceries' };

const insertExpense = (store, values) =>
  store.write((transaction) => transaction.insert('transactions', { ...EXPENSE, ...values }));

test('insert fills defaults, and get decodes booleans and lists', async () => {
  const store = await createTestStore({ getNowMs: () => 1_800_000_000_000 });
  const item = { listId: 'list', label: `Pão "d'água" 🍞`, quantity: 0.35, unit: 'kg' };
  const id = await store.write((transaction) => transaction.insert('listItems', item));
  const expected = {
    ...item,
    id,
    checked: false,
    productId: null,
    productRawName: null,
    excludedProductIds: [],
    createdAt: 1_800_000_000_000,
  };
  assert.deepEqual(await store.get('listItems', id), expected);

  const patch = { checked: true, excludedProductIds: ['a', 'b'] };
  await store.write((transaction) => transaction.update('listItems', id, patch));
  assert.deepEqual(await store.find('listItems', 'checked'), [{ ...expected, ...patch }]);
  assert.equal(await store.get('listItems', 'absent'), null);
});

test('text that looks like a number or JSON stays text', async () => {
  const store = await createTestStore();
  for (const note of ['007', '1e3', 'null', '{"a": 1}', '\\u0041']) {
    assert.equal((await store.get('transactions', await insertExpense(store, { note }))).note, note);
  }
});

test('a failed write leaves no row, outbox entry or notification', async (context) => {
  const store = await createTestStore();
  const listener = context.mock.fn();
  store.subscribe(['transactions'], listener);
  const failedWrite = store.write(async (transaction) => {
    await transaction.insert('transactions', EXPENSE);
    await transaction.insert('transactions', { ...EXPENSE, amountCents: 0 });
  });
  const concurrentRead = store.find('transactions');
  await assert.rejects(failedWrite, /transactions\.amountCents/);
  assert.deepEqual(await concurrentRead, []);
  assert.deepEqual(await findEntries(store, 'true'), []);
  assert.equal(listener.mock.callCount(), 0);
});

test('a subscriber is notified once per commit that touches its tables', async (context) => {
  const store = await createTestStore();
  const [totalsListener, dreamsListener] = [context.mock.fn(), context.mock.fn()];
  const unsubscribe = store.subscribe(['monthlyTotals', 'recordedReceipts'], totalsListener);
  store.subscribe(['dreams'], dreamsListener);
  await store.write((transaction) => transaction.insert('transactions', [EXPENSE, EXPENSE]));
  unsubscribe();
  await insertExpense(store);
  assert.equal(totalsListener.mock.callCount(), 1);
  assert.equal(dreamsListener.mock.callCount(), 0);
});

test('insert skips an id that is live, held for Undo or tombstoned', async () => {
  const store = await createTestStore();
  await insertExpense(store, { id: 'live' });
  await insertExpense(store, { id: 'held' });
  await store.write((transaction) => transaction.remove('transactions', 'held', { undoToken: 'token' }));
  await writeServerRows(store, { transactions: { id: 'tombstoned', deleted: true } });
  for (const id of ['live', 'held', 'tombstoned']) await insertExpense(store, { id, amountCents: 5 });
  assert.deepEqual(await store.query('SELECT id, amountCents FROM transactions'), [
    { id: 'live', amountCents: 1000 },
  ]);
});

test('update queues only the changed fields and refreshes searchText', async () => {
  const store = await createTestStore();
  await writeServerRows(store, { transactions: { ...EXPENSE, id: 'a' } });
  await store.write((transaction) => transaction.update('transactions', 'a', EXPENSE));
  assert.deepEqual(await findEntries(store, 'true'), []);
  await store.write((transaction) => transaction.update('transactions', 'a', { ...EXPENSE, note: 'AÇAÍ' }));
  assert.deepEqual((await findEntries(store, 'true'))[0].patch, { note: 'AÇAÍ' });
  assert.deepEqual(await store.queryFirst('SELECT searchText FROM transactions'), { searchText: 'acai' });
});

test('server-written collections and Profile fields are read-only', async () => {
  const store = await createTestStore();
  await writeServerRows(store, { profile: { displayName: 'Ana', plan: 'explorer' } });
  const updateProfile = (patch) =>
    store.write((transaction) => transaction.update('profile', PROFILE_ID, patch));
  await assert.rejects(updateProfile({ plan: 'visionary' }), /only by the server/);
  await assert.rejects(
    store.write((transaction) => transaction.remove('receipts', 'a')),
    /"receipts"/,
  );
  await updateProfile({ displayName: 'Bia' });
  assert.equal((await store.get('profile', PROFILE_ID)).displayName, 'Bia');
});

test('upsert of a deleted id fails instead of dropping the value', async () => {
  const store = await createTestStore();
  await writeServerRows(store, { preferences: { id: 'theme', deleted: true } });
  await assert.rejects(
    store.write((transaction) => transaction.upsert('preferences', 'theme', { value: 'dark' })),
    /cannot be reused/,
  );
});

test('undoRemoval restores every row with its queued edits, and its receipt', async () => {
  const store = await createTestStore();
  await writeServerRows(store, {
    receipts: { id: 'receipt', storeName: 'Mercado' },
    transactions: ['a', 'b'].map((id) => ({ ...EXPENSE, id, receiptId: 'receipt' })),
  });
  await store.write((transaction) => transaction.update('transactions', 'a', { note: 'edited' }));
  const expected = await store.find('transactions', 'true ORDER BY id');
  await store.write((transaction) => transaction.remove('transactions', ['a', 'b'], { undoToken: 'token' }));
  assert.deepEqual(await store.query('SELECT id FROM recordedReceipts'), []);

  assert.equal(await store.undoRemoval('token'), true);
  assert.deepEqual(await store.find('transactions', 'true ORDER BY id'), expected);
  assert.deepEqual(await store.query('SELECT id FROM recordedReceipts'), [{ id: 'receipt' }]);
  assert.deepEqual(await store.query('SELECT id FROM outbox'), [{ id: 'a' }]);
  assert.equal(await store.undoRemoval('token'), false);
});

test('discardUnpushed drops only unpushed rows, and their ids stay usable', async () => {
  const store = await createTestStore();
  await writeServerRows(store, { transactions: { ...EXPENSE, id: 'pushed' } });
  await insertExpense(store, { id: 'unpushed' });
  await store.write(async (transaction) => {
    await transaction.update('transactions', 'pushed', { note: 'edited' });
    await transaction.discardUnpushed('transactions', ['pushed', 'unpushed']);
  });
  assert.deepEqual(await store.query('SELECT id FROM transactions'), [{ id: 'pushed' }]);
  await insertExpense(store, { id: 'unpushed', amountCents: 7 });
  assert.equal((await store.get('transactions', 'unpushed')).amountCents, 7);
});

test('monthlyTotals follows inserts, updates and deletions', async () => {
  const store = await createTestStore();
  await store.write(async (transaction) => {
    const ids = await transaction.insert('transactions', [
      EXPENSE,
      EXPENSE,
      EXPENSE,
      { ...EXPENSE, categoryId: 'pets' },
    ]);
    await transaction.update('transactions', ids[0], { date: '2027-02-01', amountCents: 999_999_999 });
    await transaction.remove('transactions', ids[3]);
  });
  assert.deepEqual(
    await store.query('SELECT monthKey, categoryId, amountCents, entryCount FROM monthlyTotals'),
    [
      { monthKey: '2027-01', categoryId: 'groceries', amountCents: 2000, entryCount: 2 },
      { monthKey: '2027-02', categoryId: 'groceries', amountCents: 999_999_999, entryCount: 1 },
    ],
  );
});

test('local values keep their JSON type', async () => {
  const store = await createTestStore();
  assert.equal(await store.getLocalValue('key'), null);
  for (const value of [false, 0, '12', { radiusKm: 5 }, null]) {
    await store.setLocalValue('key', value);
    assert.deepEqual(await store.getLocalValue('key'), value);
  }
});

test('a database that cannot be migrated is closed', async (context) => {
  const database = await createTestDatabase();
  await database.execAsync('PRAGMA user_version = 999');
  const closeAsync = context.mock.method(database, 'closeAsync');
  await assert.rejects(createTestStore({ database }), /version 999/);
  assert.equal(closeAsync.mock.callCount(), 1);
});
