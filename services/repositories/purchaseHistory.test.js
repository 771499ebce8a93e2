import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestStore, writeServerRows } from '../../tests/support/createTestStore.js';
import {
  BANANA,
  COFFEE,
  MARKET,
  RICE,
  WHOLESALER,
  buildEntry,
  buildReceiptRows,
} from '../../tests/support/reportRows.js';
import {
  productHistoryQuery,
  productPricesQuery,
  storeHistoryQuery,
  storeReceiptsQuery,
} from './purchaseHistory.js';

const joinFields = (rows, ...fieldNames) => rows.map((row) => fieldNames.map((name) => row[name]).join(' '));

/** `receipt-0` is split into two installments, and the expense of `receipt-4` is deleted. */
async function createHistoryStore() {
  const store = await createTestStore();
  const rows = buildReceiptRows([
    {
      store: MARKET,
      date: '2027-01-05',
      time: '18:00',
      lines: [
        [RICE, 30],
        [RICE, 30, 2],
      ],
    },
    {
      store: WHOLESALER,
      date: '2026-11-20',
      lines: [
        [COFFEE, 18],
        [{ ...BANANA, unit: 'UN' }, 1],
      ],
    },
    { store: MARKET, date: '2027-01-05', time: '08:00', lines: [[RICE, 28]] },
    { store: WHOLESALER, date: '2026-12-20', lines: [[BANANA, 5.999, 2]] },
    { store: MARKET, date: '2027-01-06', lines: [[COFFEE, 99]] },
  ]);
  rows.transactions.push(buildEntry(4500, '2027-02-05', { receiptId: 'receipt-0' }));
  await writeServerRows(store, { ...rows, storePreferences: { id: MARKET.storeId, nickname: 'Esquina' } });
  await store.write((transaction) => transaction.remove('transactions', 'expense-4'));
  return store;
}

test('stores and their receipts are listed from the newest, under their nickname', async () => {
  const store = await createHistoryStore();
  const stores = await storeHistoryQuery.run(store, { period: null });
  assert.deepEqual(joinFields(stores, 'storeName', 'receiptCount', 'totalCents'), [
    'Esquina 2 11800',
    'Atacado Jatobá 2 3100',
  ]);
  const receipts = await storeReceiptsQuery.run(store, { storeId: MARKET.storeId });
  assert.deepEqual(joinFields(receipts, 'id', 'storeName'), ['receipt-0 Esquina', 'receipt-2 Esquina']);
});

test('each page of products starts with the most recently bought, at its last price', async () => {
  const store = await createHistoryStore();
  const expectedRows = ['rice 2 30 2027-01-05', 'banana 2 5.999 2026-12-20', 'coffee 1 18 2026-11-20'];
  for (const limit of [1, 2, 30]) {
    const products = await productHistoryQuery.run(store, { searchText: '', limit });
    assert.deepEqual(
      joinFields(products, 'productId', 'receiptCount', 'unitPrice', 'date'),
      expectedRows.slice(0, limit),
    );
  }
});

test('product search ignores case, accents and word order, and treats wildcards as text', async () => {
  const store = await createHistoryStore();
  const expectedIdsByText = {
    '  MATINAL  café ': ['coffee'],
    t1: ['rice'],
    'arroz prata': [],
    '%': [],
    "'": [],
  };
  for (const [searchText, expectedIds] of Object.entries(expectedIdsByText)) {
    const products = await productHistoryQuery.run(store, { searchText, limit: 30 });
    assert.deepEqual(joinFields(products, 'productId'), expectedIds, searchText);
  }
});

test('the price history merges repeated lines of a receipt', async () => {
  const { purchases } = await productPricesQuery.run(await createHistoryStore(), { productId: 'rice' });
  assert.deepEqual(joinFields(purchases, 'storeName', 'quantity', 'unitPrice'), [
    'Esquina 3 30',
    'Esquina 1 28',
  ]);
});

test('a price per unit is listed but not compared with a price per kilogram', async () => {
  const prices = await productPricesQuery.run(await createHistoryStore(), { productId: 'banana' });
  assert.deepEqual(joinFields(prices.purchases, 'unit'), ['KG', 'UN']);
  assert.deepEqual(joinFields(prices.comparablePurchases, 'unit'), ['KG']);
});

test('a plural finds a product printed in the singular', async () => {
  const store = await createHistoryStore();
  const products = await productHistoryQuery.run(store, { searchText: 'Bananas', limit: 30 });
  assert.deepEqual(joinFields(products, 'productId'), ['banana']);
});
