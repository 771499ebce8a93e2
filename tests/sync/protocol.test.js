import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeRows } from '../../dev/accounts.js';
import { firestore } from '../../dev/admin.js';
import { PROFILE_ID } from '../../services/database/localStore.js';
import { PULL_PAGE_SIZE } from '../../services/sync/pull.js';
import { MAX_PUSH_SIZE } from '../../services/sync/push.js';
import { EXPENSE, createTestDevice, loseRequest } from '../support/sync/testDevice.js';
import { STORED_EXPENSE, createDevicePair, flushInOrder } from './devicePair.js';

test('a start with nothing new reads only the Profile, and own writes are not read back', async (context) => {
  const { first } = await createDevicePair(context);
  await first.insert('transactions', EXPENSE);
  await flushInOrder(first);
  await first.restart(false);
  await flushInOrder(first);
  assert.deepEqual(first.callNames, ['readProfile', 'commitPush', 'readProfile']);
});

test('the largest push, over every writable collection, passes the rules in one commit', async (context) => {
  const { remote, second } = await createDevicePair(context, { plan: 'strategist' });
  const device = await createTestDevice(remote, { isOnline: false, reconcilers: [] });
  context.after(device.close);
  await flushInOrder(device);
  const { date, ...entryFields } = { ...EXPENSE, note: 'ç'.repeat(200) };
  const appearance = { icon: 'cart', color: '#AABBCC' };
  const excludedProductIds = Array.from({ length: 50 }, (_, index) => `product-${index}`);
  const rowsByCollection = {
    preferences: { value: '' },
    categories: { name: '🍞'.repeat(15), kind: 'expense', ...appearance },
    recurrenceRules: { ...entryFields, frequency: 'yearly', dayOfMonth: 1, startDate: '2099-01-01' },
    investments: { name: 'CDB', kind: 'fixed_income', currentValueCents: 0, valuationDate: date },
    dreams: { title: 'Praia', targetAmountCents: 1, startDate: date, targetDate: date, ...appearance },
    dreamContributions: { dreamId: 'dream', amountCents: -1, date },
    shoppingLists: { name: 'Feira' },
    listItems: { listId: 'list', label: 'Queijo', quantity: 0.125, unit: 'kg', excludedProductIds },
    storePreferences: { nickname: 'Mercadinho' },
  };
  const installmentCount = MAX_PUSH_SIZE - Object.keys(rowsByCollection).length - 1;
  rowsByCollection.transactions = Array.from({ length: installmentCount }, (_, index) => ({
    ...entryFields,
    date,
    receiptId: 'receipt',
    seriesId: 'installments',
    installmentNumber: index + 1,
    installmentCount,
  }));
  await device.update('profile', PROFILE_ID, { displayName: 'Bia', availableCapitalCents: 5 });
  for (const [collection, rows] of Object.entries(rowsByCollection)) await device.insert(collection, rows);
  device.callNames = [];
  await flushInOrder(device);
  assert.deepEqual(device.callNames, ['readProfile', 'commitPush']);

  await flushInOrder(second, device);
  for (const collection of ['profile', ...Object.keys(rowsByCollection)]) {
    const expected = await device.store.find(collection, 'true ORDER BY id');
    assert.deepEqual(await second.store.find(collection, 'true ORDER BY id'), expected);
  }
});

test('an interrupted first download resumes inside a revision and is incomplete until then', async (context) => {
  const { account, remote } = await createDevicePair(context);
  const transactions = Array.from({ length: PULL_PAGE_SIZE + 5 }, (_, index) => ({
    ...STORED_EXPENSE,
    id: `row-${index}`,
  }));
  await writeRows(account.uid, { transactions });
  const listChanges = (sendRequest, collection, { cursor }) => (cursor.id ? loseRequest() : sendRequest());
  const device = await createTestDevice(remote, { interceptors: { listChanges } });
  context.after(device.close);
  await assert.rejects(device.engine.flush(), /request was lost/);
  await device.restart(false);
  assert.equal(device.engine.getState().isInitialPullComplete, false);

  const { isInitialPullComplete, downloadedRowCount } = await device.reconnectAndFlush();
  assert.deepEqual([isInitialPullComplete, downloadedRowCount], [true, 6]);
  assert.equal((await device.store.find('transactions')).length, transactions.length + 1);
});

test('a refused row stays queued, blocks no other, and can be discarded or retried', async (context) => {
  const { account, first, second } = await createDevicePair(context);
  await first.insert('transactions', [EXPENSE, EXPENSE]);
  await first.insert('shoppingLists', { name: 'Discarded' });
  await first.insert('transactions', [EXPENSE, EXPENSE]);
  await flushInOrder(first, second);
  await first.restart(false);
  const { pendingCount, refusedCount } = first.engine.getState();
  assert.deepEqual({ pendingCount, refusedCount }, { pendingCount: 0, refusedCount: 1 });
  assert.equal((await second.store.find('transactions')).length, 5);
  assert.equal((await first.store.find('shoppingLists')).length, 1);

  assert.equal((await first.engine.discardRefused()).refusedCount, 0);
  assert.deepEqual(await first.store.find('shoppingLists'), []);

  await first.insert('shoppingLists', { name: 'Retried' });
  assert.equal((await first.reconnectAndFlush()).refusedCount, 1);
  await firestore
    .doc(`users/${account.uid}`)
    .update({ plan: 'strategist', planRenewsAt: Date.now() + 3_600_000 });
  assert.equal((await first.engine.retryRefused()).refusedCount, 0);
  await flushInOrder(second);
  assert.deepEqual(await second.store.query('SELECT name FROM shoppingLists'), [{ name: 'Retried' }]);
});

test('a deleted account is reported and receives no push', async (context) => {
  const { account, first } = await createDevicePair(context);
  await first.insert('transactions', EXPENSE);
  const profileReference = firestore.doc(`users/${account.uid}`);
  await profileReference.update({ deletionRequestedAt: Date.now() });
  assert.equal((await first.reconnectAndFlush()).accountStatus, 'deleted');
  await profileReference.delete();
  assert.equal((await first.engine.flush()).accountStatus, 'deleted');
  assert.ok(!first.callNames.includes('commitPush'));
});
