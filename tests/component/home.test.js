import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp.js';

const EXPENSE = {
  type: 'expense',
  amountCents: 1250,
  date: '2020-01-15',
  categoryId: 'groceries',
  note: 'Feira',
};

test('Home shows the empty state for an account without entries', async () => {
  await renderApp();
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test('Home shows no empty state beside an entry', async () => {
  await renderApp({ rows: { transactions: [EXPENSE] } });
  expect(await screen.findByText('Feira')).toBeOnTheScreen();
  expect(screen.queryByText('No entries yet')).toBeNull();
});
