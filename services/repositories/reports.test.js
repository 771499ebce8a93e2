import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDefaultCategories } from '@sobrou/domain/categories';
import { addCalendarDays } from '@sobrou/domain/dates';
import fc from 'fast-check';
import { createTestStore, writeServerRows } from '../../tests/support/createTestStore.js';
import {
  COFFEE,
  MARKET,
  RICE,
  WHOLESALER,
  buildEntry,
  buildIncome,
  buildReceiptRows,
} from '../../tests/support/reportRows.js';
import { purchaseRankingsQuery, reportQuery } from './reports.js';

const PARAMS = { startMonthKey: '2026-11', endMonthKey: '2027-01', today: '2027-01-15' };

async function runQuery(query, rows) {
  const store = await createTestStore();
  await writeServerRows(store, { categories: listDefaultCategories('en'), ...rows });
  const result = await query.run(store, PARAMS);
  await store.close();
  return result;
}

test('the trend has every month of the range, without the opening balance or future entries', async () => {
  const report = await runQuery(reportQuery, {
    transactions: [
      buildEntry(1, '2026-10-31'),
      buildEntry(20, '2026-11-01'),
      buildIncome(300, '2026-11-30'),
      buildIncome(4000, '2026-12-01', { isOpeningBalance: true }),
      buildEntry(50_000, '2027-01-15'),
      buildEntry(600_000, '2027-01-16'),
    ],
  });
  assert.deepEqual(report.months, [
    { monthKey: '2026-11', incomeCents: 300, expenseCents: 20 },
    { monthKey: '2026-12', incomeCents: 0, expenseCents: 0 },
    { monthKey: '2027-01', incomeCents: 0, expenseCents: 50_000 },
  ]);
  assert.deepEqual([report.incomeCents, report.expenseCents], [300, 50_020]);
});

test('the categories and the trend account for every centavo of the settled expenses', async () => {
  const entryArbitrary = fc.record({
    amountCents: fc.integer({ min: 1, max: 999_999_999 }),
    date: fc.integer({ min: -100, max: 30 }).map((offset) => addCalendarDays(PARAMS.today, offset)),
    categoryId: fc.constantFrom('groceries', 'deleted-category'),
    isOpeningBalance: fc.boolean(),
  });
  const sumAmounts = (rows) => rows.reduce((sum, row) => sum + row.amountCents, 0);
  const property = fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 30 }), async (entries) => {
    const transactions = entries.map((entry) => buildEntry(entry.amountCents, entry.date, entry));
    const report = await runQuery(reportQuery, { transactions });
    const expectedCents = sumAmounts(
      entries.filter(
        ({ date, isOpeningBalance }) => !isOpeningBalance && date >= '2026-11-01' && date <= PARAMS.today,
      ),
    );
    assert.deepEqual([sumAmounts(report.categories), report.expenseCents], [expectedCents, expectedCents]);
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });
});

test('rankings count a split receipt once and skip deleted, earlier and future ones', async () => {
  const rows = buildReceiptRows([
    { store: MARKET, date: '2026-12-10', lines: [[COFFEE, 900]] },
    {
      store: WHOLESALER,
      date: '2026-11-01',
      lines: [
        [RICE, 20],
        [RICE, 20],
        [COFFEE, 15],
      ],
    },
    { store: MARKET, date: '2027-01-15', lines: [[RICE, 25]] },
    { store: MARKET, date: '2026-10-31', lines: [[COFFEE, 900]] },
    { store: MARKET, date: '2027-01-16', lines: [[COFFEE, 900]] },
  ]);
  const { stores, products } = await runQuery(purchaseRankingsQuery, {
    ...rows,
    transactions: [...rows.transactions.slice(1), buildEntry(2750, '2026-12-01', { receiptId: 'receipt-1' })],
    storePreferences: { id: MARKET.storeId, nickname: 'Esquina' },
  });
  assert.deepEqual(
    stores.map((row) => [row.storeName, row.receiptCount, row.totalCents]),
    [
      [WHOLESALER.storeName, 1, 5500],
      ['Esquina', 1, 2500],
    ],
  );
  assert.deepEqual(
    products.map((row) => [row.productId, row.receiptCount, row.totalCents]),
    [
      ['rice', 2, 6500],
      ['coffee', 1, 1500],
    ],
  );
});

test('rankings keep the five largest totals', async () => {
  const purchases = [3, 7, 1, 5, 2, 6, 4].map((price) => ({
    store: { ...MARKET, storeId: `store-${price}` },
    date: '2027-01-02',
    lines: [[{ ...RICE, productId: `product-${price}` }, price]],
  }));
  const { stores, products } = await runQuery(purchaseRankingsQuery, buildReceiptRows(purchases));
  for (const ranking of [stores, products]) {
    assert.deepEqual(
      ranking.map(({ totalCents }) => totalCents),
      [700, 600, 500, 400, 300],
    );
  }
});
