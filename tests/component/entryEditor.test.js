import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { navigateTo, renderApp } from './renderApp.js';

const pressLabel = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const fillField = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function openEditor(options) {
  const { store } = await renderApp(options);
  await navigateTo('TransactionEditor');
  await screen.findByLabelText('Groceries');
  return store;
}

async function expectSavedEntries(store, expectedEntries) {
  await pressLabel('Save');
  await waitFor(() => expect(screen.queryByTestId('transaction-editor')).not.toBeOnTheScreen());
  expect(await act(() => store.find('transactions', 'true ORDER BY date'))).toMatchObject(expectedEntries);
}

test('after midnight a blank form has the new date, and a started one keeps its own', async () => {
  let nowMs = Date.parse('2027-03-30T15:00:00Z');
  AppState.addEventListener.mockClear();
  const store = await openEditor({ services: { getNowMs: () => nowMs } });
  const resumeNextDay = () =>
    act(async () => {
      nowMs += 24 * 60 * 60 * 1000;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });

  await fillField('Amount', '1');
  await resumeNextDay();
  await pressLabel('Save and add another');
  await waitFor(() => expect(screen.getByTestId('entry-amount')).toHaveDisplayValue(''));
  await resumeNextDay();
  await fillField('Amount', '2');
  await expectSavedEntries(store, [
    { amountCents: 100, date: '2027-03-30' },
    { amountCents: 200, date: '2027-04-01' },
  ]);
});

test('installments under way are entered by the amount of each', async () => {
  const store = await openEditor();
  await fillField('Amount', '189,90');
  await pressLabel('Installments');
  await fillField('Number of installments', '10x');
  await fillField('Start at installment', '9');
  await pressLabel('Each payment');
  await expectSavedEntries(store, [
    { amountCents: 18_990, installmentNumber: 9 },
    { amountCents: 18_990, installmentNumber: 10 },
  ]);
});

test('a keyword outranks the prefix of an earlier note, but not the same note', async () => {
  const expense = { type: 'expense', amountCents: 1, date: '2020-01-01' };
  const transactions = [
    { ...expense, note: 'Gasolina', categoryId: 'transport' },
    { ...expense, note: 'Padaria', categoryId: 'leisure' },
  ];
  await openEditor({ rows: { transactions } });
  for (const [note, categoryName] of [
    ['gaso', 'Transport'],
    ['padaria', 'Leisure'],
    ['Gás', 'Utilities'],
  ]) {
    await fireEventAsync.changeText(screen.getByTestId('entry-note'), note);
    await waitFor(() => expect(screen.getByLabelText(categoryName)).toBeChecked());
  }
});
