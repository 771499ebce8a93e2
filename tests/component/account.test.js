import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestGoogleIdToken } from '../../services/auth/requestGoogleIdToken.js';
import { navigateTo, renderApp, TEST_ACCOUNT } from './renderApp.js';

jest.mock('../../config/environment.js', () => ({
  getGoogleClientIds: () => ({ webClientId: 'web-client' }),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
}));

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a new name appears at once, and sign-out warns that it has not synced', async () => {
  const deleteStore = jest.fn();
  await renderApp({ services: { deleteStore } });
  await navigateTo('Tabs', { screen: 'More' });
  await pressButton('Edit name');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Ana   Souza ');
  await pressButton('Save');
  expect(await screen.findByText('Ana Souza')).toBeOnTheScreen();

  await pressButton('Sign out');
  expect(await screen.findByText('1 change has not synced yet and will be lost.')).toBeOnTheScreen();
  await pressButton('Sign out anyway');
  expect(await screen.findByTestId('email-input')).toBeOnTheScreen();
  expect(deleteStore).toHaveBeenCalledWith(TEST_ACCOUNT.uid);
});

test.each([
  ['Privacy', 'What a scan shares'],
  ['DataCredits', 'GeoNames'],
])('%s renders', async (routeName, expectedText) => {
  await renderApp();
  await navigateTo(routeName);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('cancelling the Google reauthentication deletes nothing', async () => {
  const callFunction = jest.fn();
  const reauthenticateWithGoogle = jest.fn(async () => null);
  await renderApp({
    account: { ...TEST_ACCOUNT, providerIds: ['google.com'] },
    backend: { callFunction, auth: { reauthenticateWithGoogle } },
  });
  await navigateTo('DeleteAccount');
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  expect(reauthenticateWithGoogle).toHaveBeenCalledTimes(1);
  expect(callFunction).not.toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('cancelling Google sign-in keeps the form and shows no error', async () => {
  await renderApp({ account: null, backend: { auth: { signInWithGoogle: async () => null } } });
  await pressButton('Continue with Google');
  expect(screen.getByTestId('email-input')).toBeOnTheScreen();
  expect(screen.queryByText(/went wrong/)).toBeNull();
});

test("the phone's account chooser gives an ID token, or null when cancelled", async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'id-token' } });
  expect(await requestGoogleIdToken()).toBe('id-token');
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-client' });
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect(await requestGoogleIdToken()).toBeNull();
});
