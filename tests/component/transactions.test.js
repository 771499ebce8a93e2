import { Picker } from '@react-native-picker/picker';
import { toCalendarDate } from '@sobrou/domain/dates';
import { splitIntoInstallments } from '@sobrou/domain/transactions/installments';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteExportedFiles } from '../../services/export/exportDirectory';
import { navigateTo, renderApp } from './renderApp.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const date = toCalendarDate(Date.now());
const transactions = [
  { id: 'market', type: 'expense', amountCents: 4590, date, categoryId: 'groceries', note: 'Feira' },
  { id: 'salary', type: 'income', amountCents: 300_000, date, categoryId: 'salary' },
];

const pressLabel = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const expectBalance = (text) =>
  waitFor(() => expect(screen.getByTestId('home-balance')).toHaveTextContent(text));

test('Home sets an opening balance and records installments, which are deleted together', async () => {
  const { store } = await renderApp();
  await pressLabel('Set opening balance');
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), '1.000');
  await pressLabel('Save');
  await expectBalance('R$ 1.000,00');

  await pressLabel('New expense');
  await fireEventAsync.changeText(await screen.findByTestId('entry-amount'), '100');
  await pressLabel('Recurring');
  expect(screen.getByLabelText('Monthly')).toBeChecked();
  await pressLabel('Installments');
  await fireEventAsync.changeText(screen.getByLabelText('Number of installments'), '3x');
  await pressLabel('Save');
  await expectBalance('R$ 966,66');
  expect(await screen.findByTestId('category-pie')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getAllByTestId('home-upcoming-row')[0]);
  await pressLabel('Delete');
  await pressLabel('All entries');
  await expectBalance('R$ 1.000,00');
  expect(await store.find('transactions')).toHaveLength(1);
});

test('undoing a payoff restores the dates and amounts of the installments', async () => {
  const installments = splitIntoInstallments(transactions[0], { installmentCount: 3 });
  const { store } = await renderApp({ rows: { transactions: installments } });
  await navigateTo('TransactionEditor', { transactionId: 'market' });
  await pressLabel('Pay off early');
  await fireEventAsync.changeText(screen.getByLabelText('Amount paid'), '25');
  await pressLabel('Confirm');
  await expectBalance('-R$ 40,30');
  await fireEventAsync.press(await screen.findByText('Undo'));
  await expectBalance('-R$ 15,30');
  expect(await store.find('transactions', 'true ORDER BY date')).toMatchObject(installments);
});

test('a failed save is shown and keeps what was typed', async () => {
  const { store } = await renderApp({ rows: { transactions } });
  await navigateTo('TransactionEditor', { transactionId: 'market' });
  await fireEventAsync.changeText(await screen.findByTestId('entry-amount'), '50');
  await act(() => store.write((transaction) => transaction.remove('transactions', 'market')));
  await pressLabel('Save');
  expect(await screen.findByText('This entry was deleted on another device.')).toBeOnTheScreen();
  expect(screen.getByTestId('entry-amount')).toHaveDisplayValue('50');
});

test('the list filters through the native picker and exports through the share sheet', async () => {
  await renderApp({ rows: { transactions } });
  await navigateTo('Transactions');
  expect(await screen.findAllByTestId('entry-row')).toHaveLength(2);
  if (Platform.OS === 'ios') await fireEventAsync.press(screen.getByText('All types'));
  await fireEventAsync(screen.UNSAFE_getAllByType(Picker)[0], 'valueChange', 'income');
  if (Platform.OS === 'ios') await pressLabel('Confirm');
  await waitFor(() => expect(screen.getByTestId('entry-row')).toHaveTextContent(/Salary/));

  await pressLabel('Options');
  await fireEventAsync.press(await screen.findByText('Export transactions'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toContain('-45,90;Groceries;Feira');
  deleteExportedFiles();
  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(false);
});

test('Categories creates one and deletes another into Other', async () => {
  const { store } = await renderApp({ rows: { transactions } });
  await navigateTo('Categories');
  await pressLabel('New category');
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Gifts');
  await pressLabel('Save');
  expect(await screen.findByLabelText('Edit Gifts')).toBeOnTheScreen();

  await pressLabel('Delete Groceries');
  expect(screen.getByText('Its entry moves to “Other”.')).toBeOnTheScreen();
  await pressLabel('Delete');
  await waitFor(() => expect(screen.queryAllByLabelText('Delete Groceries').length).toBe(0));
  expect((await store.get('transactions', 'market')).categoryId).toBe('other-expense');
});

test('the options open the existing opening balance, even while the database is busy', async () => {
  const openingBalance = { ...transactions[1], isOpeningBalance: true };
  const { store } = await renderApp({ rows: { transactions: [openingBalance] } });
  await navigateTo('Transactions');
  let finishWrite;
  const pendingWrite = new Promise((resolve) => (finishWrite = resolve));
  store.write(() => pendingWrite);
  await pressLabel('Options');
  fireEvent.press(screen.getByText('What you had before you started'));
  await act(async () => finishWrite());
  expect(await screen.findByTestId('entry-amount')).toHaveDisplayValue('3.000,00');
});
