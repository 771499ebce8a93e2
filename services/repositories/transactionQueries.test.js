import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDefaultCategories } from '@sobrou/domain/categories';
import { addCalendarDays, getMonthKey } from '@sobrou/domain/dates';
import fc from 'fast-check';
import Papa from 'papaparse';
import { getTranslator } from '../../locales/translator.js';
import { createTestStore, writeServerRows } from '../../tests/support/createTestStore.js';
import { buildCsv } from '../export/buildCsv.js';
import { categoriesQuery, deleteCategory, frequentCategoriesQuery, saveCategory } from './categories.js';
import { createOpeningBalance, openingBalanceIdQuery } from './openingBalance.js';
import { balanceSummaryQuery, categoryTotalsQuery } from './totals.js';
import { categorySuggestionQuery } from './transactionEditor.js';
import { transactionListQuery } from './transactionLists.js';
import { createTransaction, deleteTransaction } from './transactions.js';

const TODAY = '2027-01-15';
const EXPENSE = { type: 'expense', amountCents: 100, date: TODAY, categoryId: 'groceries' };
const RECEIPT_ROWS = {
  receipts: { id: 'receipt', storeId: 'cnpj', storeName: 'São Jorge', date: TODAY, totalCents: 30_000 },
  receiptItems: {
    receiptId: 'receipt',
    rawName: '@ACUC CRIST',
    cleanName: 'Açúcar Cristal',
    quantity: 1.235,
    unit: 'KG',
    unitPrice: 4.5,
    lineTotalCents: 556,
  },
  storePreferences: { id: 'cnpj', nickname: 'Vendinha' },
};

async function createStoreWithEntries(entries) {
  const store = await createTestStore();
  const transactions = entries.map((entry) => ({ ...EXPENSE, ...entry }));
  await writeServerRows(store, { categories: listDefaultCategories('pt-BR'), transactions, ...RECEIPT_ROWS });
  return store;
}

test('every total equals a direct sum of the entries', async () => {
  const dateArbitrary = fc.nat(70).map((dayCount) => addCalendarDays('2026-12-28', dayCount));
  const entryArbitrary = fc.record({
    type: fc.constantFrom('income', 'expense'),
    amountCents: fc.integer({ min: 1, max: 999_999_999 }),
    date: dateArbitrary,
    categoryId: fc.constantFrom('groceries', 'other-expense', 'deleted-category'),
    isOpeningBalance: fc.constantFrom(false, false, false, true),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { maxLength: 40, size: 'max' }),
      dateArbitrary,
      async (entries, today) => {
        const store = await createStoreWithEntries(entries);
        const monthKey = getMonthKey(today);
        const sumEntries = (type, ...predicates) =>
          entries
            .filter((entry) => entry.type === type && predicates.every((predicate) => predicate(entry)))
            .reduce((sum, { amountCents }) => sum + amountCents, 0);
        const isSettled = ({ date }) => date <= today;
        const isProjected = ({ date }) => getMonthKey(date) <= monthKey;
        const isInMonth = ({ date, isOpeningBalance }) => date.startsWith(monthKey) && !isOpeningBalance;
        const expenseCents = sumEntries('expense', isInMonth, isSettled);

        const summary = await balanceSummaryQuery.run(store, { today });
        assert.equal(
          summary.balanceCents,
          sumEntries('income', isSettled) - sumEntries('expense', isSettled),
        );
        assert.equal(
          summary.projectedCents,
          sumEntries('income', isProjected) - sumEntries('expense', isProjected),
        );
        assert.equal(summary.incomeCents, sumEntries('income', isInMonth, isSettled));
        assert.equal(summary.expenseCents, expenseCents);
        const slices = await categoryTotalsQuery.run(store, {
          startMonthKey: monthKey,
          endMonthKey: monthKey,
          today,
        });
        assert.equal(
          slices.reduce((sum, { amountCents }) => sum + amountCents, 0),
          expenseCents,
        );
        assert.ok(slices.every(({ name }) => ['Mercado', 'Outros'].includes(name)));
        const { totals } = await transactionListQuery.run(store, { monthKey, today, limit: 1 });
        assert.deepEqual(totals.expense, {
          settledCents: expenseCents,
          upcomingCents: sumEntries('expense', isInMonth) - expenseCents,
        });
        await store.close();
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('search covers notes, stores, items and amounts, ignoring case and accents', async () => {
  const store = await createStoreWithEntries([
    { id: 'scanned', receiptId: 'receipt', amountCents: 10_000 },
    { id: 'old', note: 'Pão de queijo', date: '2020-03-01', amountCents: 123_456 },
    { id: 'recent', note: "Pão 100% d'água" },
    { id: 'upcoming', note: 'Pão', date: '2027-06-01' },
  ]);
  for (const [searchText, expectedIds] of [
    ['PAO', ['recent', 'old', 'upcoming']],
    [' queijo  pão ', ['old']],
    ['sao jorge', ['scanned']],
    ['vendinha açucar', ['scanned']],
    ['R$ 1.234,56', ['old']],
    ['pão R$ 1234.56', ['old']],
    ['300', ['scanned']],
    ['5,56', ['scanned']],
    ["% d'", ['recent']],
    ['_', []],
  ]) {
    const { entries } = await transactionListQuery.run(store, { searchText, today: TODAY, limit: 10 });
    assert.deepEqual(
      entries.map(({ id }) => id),
      expectedIds,
      searchText,
    );
  }
});

test('search finds a category by name and sums the past matches beyond the page', async () => {
  const store = await createStoreWithEntries([
    { categoryId: 'health', amountCents: 1, date: '2026-03-01' },
    { categoryId: 'health', amountCents: 20, note: 'Exame' },
    { categoryId: 'health', amountCents: 300, date: '2027-01-16' },
    { type: 'income', categoryId: 'other-income', amountCents: 4000, note: 'Reembolso saúde' },
    { type: 'income', categoryId: 'other-income', amountCents: 50_000, isOpeningBalance: true },
    { amountCents: 600_000 },
  ]);
  const searchEntries = (searchText, limit) =>
    transactionListQuery.run(store, { searchText, today: TODAY, limit });
  for (const limit of [1, 3, 4, 10]) {
    const { entries, totals } = await searchEntries('SAUDE', limit);
    assert.equal(entries.length, Math.min(limit, 4));
    assert.deepEqual([totals.income.settledCents, totals.expense.settledCents], [4000, 21]);
  }
  assert.equal((await searchEntries('saúde exame', 10)).entries.length, 1);
  assert.equal((await searchEntries('outros', 10)).entries.length, 1);
});

test('a note suggests its latest category, and so does a long enough prefix', async () => {
  const store = await createStoreWithEntries([
    { note: 'Padaria', date: '2026-01-01' },
    { note: 'padaria', categoryId: 'dining' },
    { note: 'Gás', categoryId: 'utilities' },
    { note: 'Gasolina', categoryId: 'transport' },
  ]);
  for (const [note, type, expectedId] of [
    ['PADARIA ', 'expense', 'dining'],
    ['gas', 'expense', 'utilities'],
    ['gaso', 'expense', 'transport'],
    ['pa', 'expense', undefined],
    ['Padaria', 'income', undefined],
  ]) {
    assert.equal((await categorySuggestionQuery.run(store, { note, type }))?.categoryId, expectedId, note);
  }
});

test('generated and future entries do not make a category frequent', async () => {
  const store = await createStoreWithEntries([
    { categoryId: 'transport' },
    { categoryId: 'taxes', date: '2027-01-20' },
  ]);
  for (const schedule of [{ frequency: 'weekly' }, { installmentCount: 6 }]) {
    const fields = { ...EXPENSE, categoryId: 'housing', date: '2026-12-01' };
    await createTransaction(store, fields, { schedule, today: TODAY });
  }
  const categories = await frequentCategoriesQuery.run(store, { today: TODAY });
  assert.deepEqual(
    categories.slice(0, 3).map(({ id }) => id),
    ['transport', 'groceries', 'dining'],
  );
});

test('the opening balance precedes the first entry and can be set again after a deletion', async () => {
  const store = await createStoreWithEntries([{ date: '2026-11-03' }]);
  await createOpeningBalance(store, { type: 'income', amountCents: 1, today: TODAY });
  await deleteTransaction(store, await openingBalanceIdQuery.run(store));
  await createOpeningBalance(store, { type: 'expense', amountCents: 900, today: TODAY });
  assert.equal((await store.get('transactions', await openingBalanceIdQuery.run(store))).date, '2026-11-03');
  assert.equal((await balanceSummaryQuery.run(store, { today: TODAY })).balanceCents, -1000);
});

test('a category counts its upcoming entries separately', async () => {
  const store = await createStoreWithEntries([{}, {}, { date: '2027-01-16' }]);
  const groceries = (await categoriesQuery.run(store, { today: TODAY })).find(({ id }) => id === 'groceries');
  assert.deepEqual([groceries.entryCount, groceries.upcomingCount], [3, 1]);
});

test('editing a category keeps a field that another device changed meanwhile', async () => {
  const store = await createStoreWithEntries([]);
  const original = await store.get('categories', 'pets');
  await writeServerRows(store, { categories: { ...original, name: 'Gatos' } });
  await saveCategory(store, original, { ...original, icon: 'star' });
  assert.deepEqual(await store.get('categories', 'pets'), { ...original, name: 'Gatos', icon: 'star' });
});

test('deleting a category moves its entries and rules to Other, which cannot be deleted', async () => {
  const store = await createStoreWithEntries([{}]);
  await createTransaction(store, EXPENSE, { schedule: { frequency: 'yearly' }, today: TODAY });
  await deleteCategory(store, { id: 'groceries', kind: 'expense' });
  assert.deepEqual(
    await store.query('SELECT categoryId FROM transactions UNION SELECT categoryId FROM recurrenceRules'),
    [{ categoryId: 'other-expense' }],
  );
  await assert.rejects(deleteCategory(store, { id: 'other-expense', kind: 'expense' }), /fallback/);
});

test('CSV has pt-BR numbers and dates, and no text that a spreadsheet evaluates', async () => {
  const notes = ['=1+1', '+55 11', '-2+3', '@SUM(A1)', ' =1', '\t=1', '=1\n+1', '-1,00+A1'];
  const store = await createStoreWithEntries([
    { id: 'scanned', receiptId: 'receipt', amountCents: 123_456, createdAt: 0 },
    ...notes.map((note, index) => ({ note, createdAt: index + 1 })),
  ]);
  const exportTable = (tableName) =>
    buildCsv(store, tableName, { t: getTranslator('pt-BR').t, today: TODAY });
  const [scanned, ...others] = Papa.parse(await exportTable('transactions'), {
    header: true,
    delimiter: ';',
  }).data;
  assert.deepEqual([scanned.Data, scanned.Valor, scanned.Loja], ['15/01/2027', '-1234,56', 'Vendinha']);
  assert.deepEqual(
    others.map((record) => record.Descrição),
    notes.map((note) => `'${note}`),
  );
  assert.equal(
    (await exportTable('receiptItems')).split('\r\n')[1],
    `15/01/2027;Vendinha;Açúcar Cristal;"'@ACUC CRIST";1,235;KG;4,5;5,56`,
  );

  await deleteTransaction(store, 'scanned');
  await assert.rejects(exportTable('receiptItems'), { code: 'export_empty' });
});

test('installments of one day are listed by number', async () => {
  const store = await createStoreWithEntries(
    [11, 12, 9, 10].map((installmentNumber) => ({
      seriesId: 'bill',
      installmentNumber,
      installmentCount: 12,
      createdAt: 1,
    })),
  );
  const filters = { monthKey: '2027-01', type: null, categoryId: null, limit: 40, today: TODAY };
  for (const searchText of [null, 'mercado']) {
    const { entries } = await transactionListQuery.run(store, { ...filters, searchText });
    assert.deepEqual(
      entries.map((entry) => entry.installmentNumber),
      [12, 11, 10, 9],
    );
  }
});
