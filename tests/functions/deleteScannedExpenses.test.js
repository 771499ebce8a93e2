import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, createIsolatedBackend } from '../support/isolatedBackend.js';
import { createInstallmentRows, createPublishedReceipt, recordReceipt } from '../support/receiptCalls.js';

const backend = createIsolatedBackend();
const COLLECTION_NAMES = ['transactions', 'receipts', 'receiptItems'];
const createStrategist = () => backend.createAccount({ plan: 'strategist' });
const deleteExpenses = (account, ...transactionIds) =>
  account.call('deleteScannedExpenses', { transactionIds });
const countRows = (account) =>
  Promise.all(COLLECTION_NAMES.map(async (name) => (await account.listRows(name)).length));

async function countPricePoints({ store }) {
  return (await backend.firestore.collection('pricePoints').where('storeId', '==', store.cnpj).get()).size;
}

test('leaves only tombstones, keeps the price points, refunds nothing and is idempotent', async () => {
  const account = await createStrategist();
  const receipt = await createPublishedReceipt();
  const { transactionId } = await recordReceipt(account, receipt);
  await deleteExpenses(account, transactionId);
  await deleteExpenses(account, transactionId);

  for (const collectionName of COLLECTION_NAMES) {
    for (const snapshot of (await account.profileRef.collection(collectionName).get()).docs) {
      const { updatedAt, ...fields } = snapshot.data();
      assert.deepEqual(fields, { deleted: true, revision: 2, schemaVersion: 1 });
    }
  }
  assert.equal(await countPricePoints(receipt), 5);
  const { scansUsedThisMonth, revisions } = await account.readProfile();
  assert.deepEqual([scansUsedThisMonth, revisions.receiptItems], [1, 2]);
});

test('a rescan gets new ids, adds no price points and never revives the deleted expense', async () => {
  const account = await createStrategist();
  const receipt = await createPublishedReceipt();
  const { receiptId, transactionId } = await recordReceipt(account, receipt);
  await deleteExpenses(account, transactionId);

  await assertRefused(recordReceipt(account, receipt, { transactionId }), 'transaction_deleted');
  assert.notEqual((await recordReceipt(account, receipt)).receiptId, receiptId);
  await deleteExpenses(account, transactionId);
  assert.deepEqual(await countRows(account), [1, 1, 5]);
  assert.equal(await countPricePoints(receipt), 5);
});

test('the Receipt goes with the last installment that references it', async () => {
  const account = await createStrategist();
  const [first, second, third] = createInstallmentRows(3);
  await account.writeRows({ transactions: [first, second, third] });
  await recordReceipt(account, await createPublishedReceipt(), { transactionId: first.id });

  await deleteExpenses(account, first.id);
  assert.deepEqual(await countRows(account), [2, 1, 5]);
  await deleteExpenses(account, second.id, third.id);
  assert.deepEqual(await countRows(account), [0, 0, 0]);
});

test("another user's ids delete nothing of theirs", async () => {
  const account = await createStrategist();
  const { transactionId } = await recordReceipt(account, await createPublishedReceipt());
  await deleteExpenses(await createStrategist(), transactionId);
  assert.deepEqual(await countRows(account), [1, 1, 5]);
});
