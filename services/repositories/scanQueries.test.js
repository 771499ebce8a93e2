import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDraft, createScanDevice } from '../../tests/support/createScanDevice.js';
import { writeServerRows } from '../../tests/support/createTestStore.js';
import { setReceiptCategory, setStoreNickname } from './receipts.js';
import { pendingReceiptsQuery, scanQuery } from './scanQueries.js';
import { recordTotalOnly } from './totalOnlyExpenses.js';

const RECEIPT = createDraft({
  issuedAt: '2027-01-01T10:00:00-03:00',
  items: [{ rawName: 'CAFE', lineTotalCents: 5000 }],
});
const EXPENSE = { id: 'typed', type: 'expense', amountCents: 5000, date: '2027-01-01', categoryId: 'dining' };

const getPending = async ({ store }) => (await scanQuery.run(store, RECEIPT)).pending;
const defineInstallments = (amountCents) =>
  ['typed', 'second'].map((id, index) => ({
    id,
    amountCents,
    seriesId: 'series',
    installmentNumber: index + 1,
    installmentCount: 2,
  }));

for (const [description, rows, expectedId] of [
  ['an expense two days earlier', [{ date: '2026-12-30' }], 'typed'],
  ['the nearest of two expenses', [{ id: 'far', date: '2026-12-30' }, { date: '2027-01-02' }], 'typed'],
  ['a recurring expense', [{ recurrenceRuleId: 'rule' }], 'typed'],
  ['installments that add up to the total', defineInstallments(2500), 'typed'],
  ['installments that each equal the total', defineInstallments(5000)],
  ['an expense three days later', [{ date: '2027-01-04' }]],
  ['another amount', [{ amountCents: 5001 }]],
  ['an income', [{ type: 'income' }]],
  ['an opening balance', [{ isOpeningBalance: true }]],
  ['an expense with a receipt', [{ receiptId: 'other' }]],
]) {
  test(`the attach offer ${expectedId ? 'selects' : 'ignores'} ${description}`, async () => {
    const device = await createScanDevice();
    await device.saveReadyScan(RECEIPT);
    await writeServerRows(device.store, { transactions: rows.map((row) => ({ ...EXPENSE, ...row })) });
    assert.equal((await getPending(device)).matchingExpense?.id, expectedId);
  });
}

test('the attach offer ignores the total-only expense of another receipt', async () => {
  const device = await createScanDevice();
  await recordTotalOnly(device.store, (await device.saveScan()).accessKey, EXPENSE);
  await device.saveReadyScan(RECEIPT);
  assert.equal((await getPending(device)).matchingExpense, null);
});

test("the default category is the store's, then Groceries, then Other", async () => {
  const device = await createScanDevice();
  await device.saveReadyScan(RECEIPT);
  await setReceiptCategory(device.store, {
    storeId: RECEIPT.storeId,
    transactionId: 'absent',
    categoryId: 'pets',
  });
  for (const expectedId of ['pets', 'groceries', 'other-expense']) {
    assert.equal((await getPending(device)).defaultCategoryId, expectedId);
    await device.store.write((transaction) => transaction.remove('categories', expectedId));
  }
});

test('a category chosen in the preview applies to every installment of the receipt', async () => {
  const { store } = await createScanDevice();
  const installments = defineInstallments(2500).map((row) => ({ ...EXPENSE, ...row, receiptId: 'receipt' }));
  await writeServerRows(store, { transactions: [...installments, { ...EXPENSE, id: 'unrelated' }] });
  await setReceiptCategory(store, { storeId: RECEIPT.storeId, transactionId: 'typed', categoryId: 'pets' });
  const rows = await store.query("SELECT id FROM transactions WHERE categoryId = 'pets' ORDER BY id");
  assert.deepEqual(rows, [{ id: 'second' }, { id: 'typed' }]);
});

test('an unfetched receipt takes the nickname of the store in its access key', async () => {
  const device = await createScanDevice();
  await device.saveScan(RECEIPT);
  await setStoreNickname(device.store, RECEIPT.storeId, 'Mercadinho');
  const [{ storeName, totalCents }] = await pendingReceiptsQuery.run(device.store);
  assert.deepEqual([storeName, totalCents], ['Mercadinho', null]);
});
