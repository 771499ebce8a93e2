import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scanFromURLAsync, useCameraPermissions } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { PortalWebView } from '../../components/receipts/PortalWebView.js';
import { buildRecordedRows, createDraft } from '../support/createScanDevice.js';
import { navigateTo, renderApp, waitForSnackbar } from './renderApp.js';

jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  scanFromURLAsync: jest.fn(),
  useCameraPermissions: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

async function renderScanner({
  permission = { granted: true },
  requestPermission,
  callFunction = jest.fn(),
  rows,
} = {}) {
  notificationAsync.mockClear();
  useCameraPermissions.mockReturnValue([permission, requestPermission, jest.fn()]);
  const app = await renderApp({
    rows,
    backend: { callFunction },
    services: { getPortalView: () => PortalWebView },
  });
  await navigateTo('Scanner');
  return app;
}

/** Reports `data` three times, as a camera does on consecutive frames. */
function scanCode(data) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  return act(async () => Array.from({ length: 3 }, () => onBarcodeScanned({ data })));
}

async function pressButton(name) {
  const button = await screen.findByLabelText(name);
  // `press` returns the handler's promise, which stays pending while a callable does.
  await act(async () => void fireEvent.press(button));
}

test('a repeated code is fetched once, and success waits for the server', async () => {
  const receipt = createDraft();
  let respondToConfirmation;
  const callFunction = jest
    .fn()
    .mockResolvedValueOnce({ outcome: 'receipt', receipt })
    .mockReturnValueOnce(new Promise((resolve) => (respondToConfirmation = resolve)));
  await renderScanner({ callFunction });
  await scanCode('hello');
  expect(screen.getByText('This is not an NFC-e receipt')).toBeOnTheScreen();
  await scanCode(receipt.qrUrl);
  await pressButton('Confirm');
  await pressButton('Confirm');
  await waitFor(() => expect(callFunction).toHaveBeenCalledTimes(2));
  expect(screen.queryByText('Receipt recorded')).toBeNull();

  await act(async () => respondToConfirmation({}));
  await waitForSnackbar('Receipt recorded');
  expect(callFunction.mock.calls.map(([name]) => name)).toEqual(['fetchReceipt', 'confirmReceipt']);
  expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);
});

test('the torch toggles, and the camera is off behind a sheet or another screen', async () => {
  await renderScanner();
  const queryCamera = () => screen.queryByTestId('camera', { includeHiddenElements: true });
  await pressButton('Paste a link');
  expect(queryCamera()).toBeNull();
  await pressButton('Close');
  await pressButton('Turn the torch on');
  expect(queryCamera()).toHaveProp('enableTorch', true);
  await navigateTo('Receipt', { receiptId: 'absent' });
  expect(await screen.findByText('This receipt is no longer here')).toBeOnTheScreen();
  expect(queryCamera()).toBeNull();
});

test('a blocked camera is requested again, and leads to the settings only when still blocked', async () => {
  const permission = { granted: false, status: 'denied', canAskAgain: false };
  const requestPermission = jest.fn(async () => permission).mockResolvedValueOnce({ granted: true });
  await renderScanner({ permission, requestPermission });
  await pressButton('Open settings');
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(openSettings).not.toHaveBeenCalled();

  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a photo's code is read, and the picker's copy of the photo is deleted", async () => {
  const photoCopy = new File(Paths.cache, 'photo.jpg');
  photoCopy.create();
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: photoCopy.uri }] });
  scanFromURLAsync.mockResolvedValue([{ data: 'hello' }]);
  await renderScanner();
  expect(photoCopy.exists).toBe(true);
  await pressButton('From a photo');
  expect(await screen.findByText('This is not an NFC-e receipt')).toBeOnTheScreen();
  expect(photoCopy.exists).toBe(false);
});

test('a portal that fails to load can be retried or replaced by the total', async () => {
  const { store } = await renderScanner();
  await scanCode(createDraft({ uf: 'MG' }).qrUrl);
  fireEvent(await screen.findByTestId('portal-web-view'), 'error', { preventDefault() {} });
  await pressButton('Retry');
  expect(screen.getByTestId('portal-web-view')).toBeOnTheScreen();

  await pressButton('Record only the total');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1.234,50');
  await pressButton('Save');
  await waitForSnackbar('Total recorded');
  expect(await screen.findByText(/· Total recorded/)).toBeOnTheScreen();
  expect(await store.find('transactions')).toMatchObject([{ amountCents: 123_450, categoryId: 'groceries' }]);
});

test('a receipt shows its printed names and takes a nickname', async () => {
  const receipt = createDraft();
  const rows = buildRecordedRows(receipt, 'expense');
  await renderApp({ rows });
  await navigateTo('Receipt', { receiptId: rows.receipts.id });
  fireEvent.press(await screen.findByText('Product 0'));
  expect(screen.getByText(`Printed as: ${receipt.items[0].rawName}`)).toBeOnTheScreen();

  await pressButton('Rename store');
  fireEvent.changeText(screen.getByLabelText('Store nickname'), 'Corner shop');
  await pressButton('Save');
  await waitFor(() => expect(screen.getByTestId('receipt-store')).toHaveTextContent('Corner shop'));
});
