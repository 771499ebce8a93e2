import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SERIES_SCOPES } from '@sobrou/domain/transactions/series';
import { createTestStore } from '../../tests/support/createTestStore.js';
import { listIds } from '../database/tables.js';
import { generateOccurrences } from './occurrences.js';
import { payOffInstallments, remainingInstallmentsQuery } from './series.js';
import { createTransaction, deleteTransaction, stopRecurrence, updateTransaction } from './transactions.js';

const TODAY = '2027-01-05';
const ENTRY = { id: 'bill', type: 'expense', amountCents: 400, date: TODAY, categoryId: 'housing' };
const SCHEDULES = {
  installments: { installmentCount: 4 },
  recurrence: { frequency: 'monthly', endDate: '2027-04-10' },
};

async function createStoreWithEntry(schedule, fields) {
  const store = await createTestStore();
  await createTransaction(store, { ...ENTRY, ...fields }, { schedule, today: TODAY });
  return store;
}

async function listValues(store, fieldName) {
  return (await store.find('transactions', 'true ORDER BY date')).map((entry) => entry[fieldName]);
}

const generateOn = (store, today) => store.write((transaction) => generateOccurrences(transaction, today));

for (const [name, schedule] of Object.entries(SCHEDULES)) {
  test(`${name}: an edit changes only its fields, within its scope`, async () => {
    const store = await createStoreWithEntry(schedule);
    const ids = await listValues(store, 'id');
    await updateTransaction(store, ids[2], { note: 'all' }, { scope: 'all' });
    await updateTransaction(store, ids[1], { note: 'later' }, { scope: 'following' });
    await updateTransaction(store, ids[2], { note: 'one' }, { scope: 'single' });
    await updateTransaction(store, ids[3], { amountCents: 7 }, { scope: 'all' });
    assert.deepEqual(await listValues(store, 'note'), ['all', 'later', 'one', 'later']);
    assert.deepEqual(await listValues(store, 'amountCents'), [7, 7, 7, 7]);
  });

  test(`${name}: a new date moves the later entries and keeps day 31`, async () => {
    const store = await createStoreWithEntry(schedule);
    const ids = await listValues(store, 'id');
    await updateTransaction(store, ids[2], { date: '2027-03-31' }, { scope: 'following' });
    await generateOn(store, '2030-01-01');
    assert.deepEqual(await listValues(store, 'date'), [TODAY, '2027-02-05', '2027-03-31', '2027-04-30']);
  });
}

for (const scope of SERIES_SCOPES) {
  test(`deleting with scope ${scope} lasts, and Undo resumes the series`, async () => {
    const store = await createStoreWithEntry({ frequency: 'monthly' });
    await deleteTransaction(store, 'bill_2', { scope, undoToken: 'token' });
    await generateOn(store, '2027-03-01');
    assert.equal((await listValues(store, 'id')).length, { single: 14, following: 2, all: 0 }[scope]);

    await store.undoRemoval('token');
    await generateOn(store, '2027-03-01');
    assert.equal((await listValues(store, 'id')).length, 15);
  });
}

test('splitting a scanned expense keeps its id and gives every installment its receipt', async () => {
  const store = await createStoreWithEntry(null, { receiptId: 'receipt' });
  await updateTransaction(store, 'bill', {}, { schedule: { installmentCount: 3 } });
  assert.deepEqual(await listValues(store, 'id'), ['bill', 'bill_1_3', 'bill_2_3']);
  assert.deepEqual(await listValues(store, 'amountCents'), [134, 133, 133]);
  assert.deepEqual(await listValues(store, 'receiptId'), ['receipt', 'receipt', 'receipt']);
});

test('linking a receipt leaves a stored one in place', async () => {
  for (const [schedule, expectedIds] of [
    [null, ['first']],
    [{ installmentCount: 2 }, ['first', 'second']],
  ]) {
    const store = await createStoreWithEntry(schedule);
    await updateTransaction(store, 'bill', { receiptId: 'first' });
    await updateTransaction(store, 'bill', { receiptId: 'second' }, { scope: 'all' });
    assert.deepEqual(await listValues(store, 'receiptId'), expectedIds);
  }
});

test('an existing entry becomes the first occurrence of a rule', async () => {
  const store = await createStoreWithEntry(null);
  await updateTransaction(
    store,
    'bill',
    { amountCents: 9 },
    { schedule: { frequency: 'yearly' }, today: TODAY },
  );
  await generateOn(store, '2028-01-01');
  assert.deepEqual(await listValues(store, 'date'), [TODAY, '2028-01-05', '2029-01-05']);
  assert.deepEqual(await listValues(store, 'amountCents'), [9, 9, 9]);
});

test('creating an id twice stores it once, and editing a deleted entry is refused', async () => {
  const store = await createStoreWithEntry(null);
  await createTransaction(store, ENTRY);
  assert.deepEqual(await listValues(store, 'id'), ['bill']);
  await deleteTransaction(store, 'bill');
  await assert.rejects(updateTransaction(store, 'bill', { note: 'late' }), { code: 'entry_deleted' });
});

test('a payoff moves only the remaining installments, which add up to the amount paid', async () => {
  const store = await createStoreWithEntry(SCHEDULES.installments);
  const readRemaining = (today) => remainingInstallmentsQuery.run(store, { seriesId: 'bill', today });
  const date = '2027-02-20';
  const { installments, totalCents } = await readRemaining(date);
  assert.equal(totalCents, 200);
  await payOffInstallments(store, listIds(installments), { amountCents: 191, date });
  const entries = await store.find('transactions', 'true ORDER BY installmentNumber');
  assert.deepEqual(
    entries.map((entry) => `${entry.date} ${entry.amountCents}`),
    ['2027-01-05 100', '2027-02-05 100', '2027-02-20 96', '2027-02-20 95'],
  );
  assert.deepEqual(await readRemaining(date), { installments: [], totalCents: 0 });
});

for (const [paidOffCount, payoffDate, editedIndex, date, expectedDates] of [
  [2, '02-20', 0, '01-10', ['01-10', '02-10', '02-20', '02-20']],
  [2, '02-20', 2, '02-22', ['01-05', '02-05', '02-22', '02-22']],
  [2, '03-02', 1, '02-07', ['01-07', '02-07', '03-02', '03-02']],
  [1, '03-20', 0, '01-10', ['01-10', '02-10', '03-10', '03-20']],
]) {
  test(`moving all installments from index ${editedIndex} keeps ${paidOffCount} paid off on ${payoffDate}`, async () => {
    const store = await createStoreWithEntry(SCHEDULES.installments);
    const ids = await listValues(store, 'id');
    await payOffInstallments(store, ids.slice(-paidOffCount), {
      amountCents: 90,
      date: `2027-${payoffDate}`,
    });
    await updateTransaction(store, ids[editedIndex], { date: `2027-${date}` }, { scope: 'all' });
    assert.deepEqual(
      await listValues(store, 'date'),
      expectedDates.map((monthAndDay) => `2027-${monthAndDay}`),
    );
  });
}

test('stopping a recurrence keeps the entries up to today, generates no more, and can be undone', async () => {
  const store = await createStoreWithEntry({ frequency: 'monthly' });
  await stopRecurrence(store, 'bill', { today: '2027-02-05', undoToken: 'token' });
  await generateOn(store, '2028-06-01');
  assert.deepEqual(await listValues(store, 'date'), ['2027-01-05', '2027-02-05']);
  assert.deepEqual(await listValues(store, 'recurrenceRuleId'), [null, null]);
  await store.undoRemoval('token');
  await generateOn(store, '2027-02-05');
  assert.equal((await listValues(store, 'date')).length, 14);
});
