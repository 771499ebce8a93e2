import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestStore } from '../support/createTestStore.js';
import { findWebOnlyOutput } from './findWebOnlyOutput.js';
import { renderApp, TEST_ACCOUNT } from './renderApp.js';

test('signing in trims the e-mail and opens Home', async () => {
  const signInWithPassword = jest.fn(async () => TEST_ACCOUNT);
  await renderApp({ account: null, backend: { auth: { signInWithPassword } } });
  fireEvent.changeText(screen.getByTestId('email-input'), ' ana@sobrou.test ');
  fireEvent.changeText(screen.getByTestId('password-input'), 'password-1');
  fireEvent.press(screen.getByTestId('submit-button'));

  expect(await screen.findByTestId('home-balance')).toBeOnTheScreen();
  expect(signInWithPassword).toHaveBeenCalledWith('ana@sobrou.test', 'password-1');
});

test('losing the connection shows the offline banner', async () => {
  const { connectivity } = await renderApp();
  expect(screen.queryByTestId('offline-banner')).toBeNull();
  await act(async () => connectivity.setState(false));
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
});

test.each([
  ['the 18+ confirmation', async () => null, /18/],
  ['an interrupted download', () => Promise.reject({ code: 'unavailable' }), 'Retry'],
])('a first sign-in on a device can lead to %s', async (_screenName, readProfile, expectedText) => {
  await renderApp({
    account: null,
    backend: { auth: { signInWithGoogle: async () => TEST_ACCOUNT }, createRemote: () => ({ readProfile }) },
    services: { openStore: () => createTestStore() },
  });
  expect(findWebOnlyOutput(screen.toJSON())).toEqual([]);
  fireEvent.press(screen.getByLabelText('Continue with Google'));
  await screen.findByLabelText(expectedText);
  expect(findWebOnlyOutput(screen.toJSON())).toEqual([]);
});
