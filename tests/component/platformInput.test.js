import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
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

if (Platform.OS === 'android') {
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
