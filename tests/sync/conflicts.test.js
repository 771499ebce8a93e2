import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firestore } from '../../dev/admin.js';
import { writeRows } from '../../dev/accounts.js';
import { EXPENSE, loseResponse } from '../support/sync/testDevice.js';
import { STORED_EXPENSE, createDevicePair, flushInOrder } from './devicePair.js';

async function assertRows(devices, sql, expected) {
  for (const { store } of devices) assert.deepEqual(await store.query(sql), expected);
}

test('edits to different fields merge, and the last push wins on one field', async (context) => {
  const { first, second } = await createDevicePair(context);
  await second.update('transactions', 'stored', { note: 'second', date: '2027-02-28' });
  await first.update('transactions', 'stored', { note: 'first', amountCents: 5 });
  await flushInOrder(first, second, first);
  await assertRows([first, second], 'SELECT note, amountCents, date FROM transactions', [
    { note: 'second', amountCents: 5, date: '2027-02-28' },
  ]);
});

for (const isDeletionFirst of [true, false]) {
  test(`a deletion wins over ${isDeletionFirst ? 'a later' : 'an earlier'} edit and keeps no field`, async (context) => {
    const { account, first, second } = await createDevicePair(context);
    const [deletingDevice, editingDevice] = isDeletionFirst ? [first, second] : [second, first];
    await deletingDevice.remove('transactions', 'stored');
    await editingDevice.update('transactions', 'stored', { note: 'edited' });
    await flushInOrder(first, second, first);
    await assertRows([first, second], 'SELECT id FROM transactions UNION SELECT id FROM outbox', []);
    const tombstone = await firestore.doc(`users/${account.uid}/transactions/stored`).get();
    assert.deepEqual(Object.keys(tombstone.data()).sort(), [
      'deleted',
      'revision',
      'schemaVersion',
      'updatedAt',
    ]);
  });
}

test('a stale generated row neither overwrites an edit nor revives a deletion', async (context) => {
  const { first, second } = await createDevicePair(context);
  const generatedRows = ['edited', 'deleted'].map((id) => ({ ...EXPENSE, id }));
  await first.insert('transactions', generatedRows);
  await first.update('transactions', 'edited', { amountCents: 5 });
  await first.remove('transactions', ['deleted', 'stored']);
  await second.insert('transactions', generatedRows);
  await flushInOrder(first, second, first);
  await assertRows([first, second], 'SELECT id, amountCents FROM transactions', [
    { id: 'edited', amountCents: 5 },
  ]);
});

test('upserted fields win over a row that another device created', async (context) => {
  const { first, second } = await createDevicePair(context);
  await first.upsert('storePreferences', 'store', { nickname: 'first', categoryId: 'pets' });
  await second.upsert('storePreferences', 'store', { nickname: 'second' });
  await flushInOrder(first, second, first);
  await assertRows([first, second], 'SELECT nickname, categoryId FROM storePreferences', [
    { nickname: 'second', categoryId: 'pets' },
  ]);
});

test('a push whose response was lost is not replayed over a newer edit', async (context) => {
  const { first, second } = await createDevicePair(context);
  await first.update('transactions', 'stored', { note: 'older' });
  first.interceptors = { commitPush: loseResponse };
  first.engine.setOnline(true);
  await assert.rejects(first.engine.flush(), /response was lost/);
  await first.restart(false);
  await second.update('transactions', 'stored', { note: 'newer' });
  await flushInOrder(second, first, second);
  await assertRows([first, second], 'SELECT note FROM transactions', [{ note: 'newer' }]);
});

for (const isDeletionFirst of [true, false]) {
  test(`children pushed ${isDeletionFirst ? 'after' : 'before'} their parent's deletion are repaired`, async (context) => {
    const { first, second } = await createDevicePair(context, { plan: 'strategist' });
    const { date } = EXPENSE;
    const dreamId = await first.insert('dreams', {
      title: 'Praia',
      targetAmountCents: 100,
      startDate: date,
      icon: 'sunny',
      color: '#112233',
    });
    const listId = await first.insert('shoppingLists', { name: 'Feira' });
    await flushInOrder(first, second);

    const [deletingDevice, addingDevice] = isDeletionFirst ? [first, second] : [second, first];
    await deletingDevice.remove('categories', ['groceries', 'salary']);
    await deletingDevice.remove('dreams', dreamId);
    await deletingDevice.remove('shoppingLists', listId);
    const income = { type: 'income', amountCents: 100, categoryId: 'salary' };
    await addingDevice.insert('transactions', [EXPENSE, { ...income, date }]);
    await addingDevice.insert('recurrenceRules', {
      ...income,
      frequency: 'yearly',
      dayOfMonth: 5,
      startDate: date,
    });
    await addingDevice.insert('dreamContributions', { dreamId, amountCents: 10, date });
    await addingDevice.insert('listItems', { listId, label: 'Leite', quantity: 1, unit: 'un' });
    await flushInOrder(first, second, first);

    const devices = [first, second];
    await assertRows(
      devices,
      'SELECT categoryId FROM transactions UNION SELECT categoryId FROM recurrenceRules',
      [{ categoryId: 'other-expense' }, { categoryId: 'other-income' }],
    );
    await assertRows(
      devices,
      'SELECT id FROM dreamContributions UNION SELECT id FROM listItems UNION SELECT id FROM outbox',
      [],
    );
  });
}

test('an expense that gained a receipt meanwhile is deleted through the callable', async (context) => {
  const { account, first, second } = await createDevicePair(context);
  await first.remove('transactions', 'stored');
  const receipt = {
    id: 'receipt',
    accessKey: '1'.repeat(44),
    storeId: 'store',
    storeName: '',
    storeLegalName: '',
    storeAddress: '',
    issuedAt: '',
    date: EXPENSE.date,
    totalCents: 1000,
    discountCents: 0,
    itemCount: 0,
    status: 'confirmed',
    verified: true,
    rawUrl: '',
  };
  await writeRows(account.uid, {
    receipts: [receipt],
    transactions: [{ ...STORED_EXPENSE, receiptId: receipt.id }],
  });
  await flushInOrder(second, first, second);
  assert.ok(first.callNames.includes('deleteScannedExpenses'));
  await assertRows(
    [first, second],
    'SELECT id FROM transactions UNION SELECT id FROM receipts UNION SELECT id FROM outbox',
    [],
  );
});
