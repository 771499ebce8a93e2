import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform, TextInput } from 'react-native';
import { navigateTo, renderApp } from './renderApp.js';

const pressLabel = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test.each([
  ['00:00', 0, 0],
  ['23:59', 23, 59],
])('a day that the native picker reports at %s keeps its date', async (_time, hours, minutes) => {
  await renderApp();
  await navigateTo('TransactionEditor');
  await pressLabel(/^Date, /);
  const { onChange } = screen
    .UNSAFE_getAllByType(DateTimePicker)
    .find(({ props }) => props.minimumDate).props;
  await act(async () => onChange({ type: 'set' }, new Date(2024, 1, 29, hours, minutes)));
  if (Platform.OS === 'ios') await pressLabel('Confirm');
  expect(screen.getByLabelText('Date, Feb 29, 2024')).toBeOnTheScreen();
});

test('the screen reader speaks a field error, a failure and the loss of the connection', async () => {
  const signInWithGoogle = () => Promise.reject({ code: 'auth/network-request-failed' });
  const { connectivity } = await renderApp({ account: null, backend: { auth: { signInWithGoogle } } });
  await fireEventAsync.changeText(screen.getByTestId('email-input'), 'ana@sobrou.test');
  await fireEventAsync.press(screen.getByTestId('submit-button'));
  await pressLabel('Continue with Google');
  await act(async () => connectivity.setState(false));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    [/password/, /could not reach/, /offline/i].map((pattern) => expect.stringMatching(pattern)),
  );
});

if (Platform.OS === 'android') {
  test("a sheet's input takes the focus only after its window is shown", async () => {
    await renderApp();
    await pressLabel('Set opening balance');
    const { focus } = screen.UNSAFE_getByType(TextInput).instance;
    focus.mockClear();
    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', false);

    await fireEventAsync(screen.UNSAFE_getByType(Modal), 'show');
    await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
  });

  test('the back button returns from the password reset form with the typed e-mail', async () => {
    await renderApp({ account: null });
    await pressLabel(/^Forgot/);
    await fireEventAsync.changeText(screen.getByTestId('email-input'), 'ana@sobrou.test');
    await pressBackButton();
    expect(screen.getByTestId('password-input')).toBeOnTheScreen();
    expect(screen.getByTestId('email-input')).toHaveDisplayValue('ana@sobrou.test');
  });

  test('the back button closes a screen, then the search below it, then the tab', async () => {
    await renderApp();
    await navigateTo('Transactions');
    await pressLabel('Search');
    await navigateTo('Privacy');
    await pressBackButton();
    expect(await screen.findByTestId('search-input')).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.getByTestId('list-month')).toBeOnTheScreen();
    await pressBackButton();
    expect(await screen.findByTestId('home-balance')).toBeOnTheScreen();
  });
}
