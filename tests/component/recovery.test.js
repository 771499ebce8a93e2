import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { navigateTo, renderApp } from './renderApp.js';

jest.mock('../../screens/PrivacyScreen.js', () => ({
  default() {
    throw new Error('Simulated render error');
  },
}));

afterEach(() => jest.restoreAllMocks());

const expectBalance = (text) =>
  waitFor(() => expect(screen.getByTestId('home-balance')).toHaveTextContent(text));

async function addIncome(amount) {
  await fireEventAsync.press(await screen.findByTestId('home-add-income'));
  await fireEventAsync.changeText(await screen.findByTestId('entry-amount'), amount);
  await fireEventAsync.press(screen.getByTestId('entry-save'));
}

test('a render error shows the recovery screen and keeps the session and the unsynced entries', async () => {
  const { store } = await renderApp();
  await addIncome('3000');
  await expectBalance('R$ 3.000,00');
  const readOutbox = () => store.query('SELECT * FROM outbox');
  const queuedWrites = await readOutbox();
  expect(queuedWrites).toHaveLength(1);

  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await navigateTo('Privacy');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/Simulated/)).toBeNull();

  await fireEventAsync.press(screen.getByLabelText('Back to Home'));
  await expectBalance('R$ 3.000,00');
  expect(await readOutbox()).toEqual(queuedWrites);
  await addIncome('50');
  await expectBalance('R$ 3.050,00');
});
