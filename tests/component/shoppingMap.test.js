import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { navigateTo, renderApp } from './renderApp.js';

jest.mock('../../services/geo/readGeoAsset.js', () => require('../support/geo/readGeoAsset.js'));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  requestForegroundPermissionsAsync: jest.fn(),
}));

const STORE = {
  id: '1',
  name: 'Mercado Sol',
  address: 'RUA A & B , 10 , , CENTRO , 2611606 - RECIFE , PE',
  lat: -8.06,
  lng: -34.9,
  locationPrecision: 'street',
  distanceKm: 1.1,
};

async function openMap({ status = 'granted', coords = { latitude: -8.05, longitude: -34.9 }, profile } = {}) {
  requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ status });
  getCurrentPositionAsync.mockImplementation(() => new Promise((resolve) => coords && resolve({ coords })));
  const callFunction = jest.fn(async () => ({ stores: [STORE] }));
  const { store } = await renderApp({ profile, backend: { callFunction } });
  await navigateTo('ShoppingMap');
  return { callFunction, store };
}

async function layOutMap() {
  const layout = { width: 390, height: 600 };
  const frame = await screen.findByTestId('map-frame');
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout } }));
}

test('Directions hands the printed address to the maps app, and reports a failure', async () => {
  const { store } = await openMap();
  await layOutMap();
  const pin = await screen.findByLabelText('Mercado Sol');
  await act(async () => fireEvent.press(pin));
  openURL.mockRejectedValue(new Error('No activity found'));
  fireEvent.press(await screen.findByLabelText('Directions'));

  const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  expect(openURL).toHaveBeenCalledWith(`${prefix}RUA%20A%20%26%20B%2C%2010%2C%20CENTRO%2C%20RECIFE%2C%20PE`);
  expect(await screen.findByText(/No maps app/)).toBeOnTheScreen();
  expect(JSON.stringify(await store.query('SELECT value FROM localValues'))).not.toContain('-8.05');
});

test('a CEP outside the table asks for the city, whose code goes to the server', async () => {
  const { callFunction } = await openMap({ status: 'denied' });
  const input = await screen.findByTestId('place-input');
  fireEvent.changeText(input, '64900-000');
  expect(await screen.findByText(/state of Piauí/)).toBeOnTheScreen();
  fireEvent.changeText(input, 'bom jesus');
  fireEvent.press(screen.getAllByTestId('place-result')[0]);
  await layOutMap();

  expect(screen.getByText('Bom Jesus, PI')).toBeOnTheScreen();
  const expectedArea = expect.objectContaining({ municipalityCode: '2201903', radius: 5 });
  expect(callFunction).toHaveBeenCalledWith('nearbyStores', expectedArea);
});

test('a position that never arrives leads to the city prompt', async () => {
  await openMap({ coords: null });
  expect(await screen.findByTestId('location-pending')).toBeOnTheScreen();
  expect(await screen.findByText(/could not find your position/, {}, { timeout: 30_000 })).toBeOnTheScreen();
});

test('a position abroad leads to the city prompt', async () => {
  await openMap({ coords: { latitude: 38.7, longitude: -9.1 } });
  expect(await screen.findByText(/outside Brazil/)).toBeOnTheScreen();
});

test('a lower plan is not asked for location access', async () => {
  await openMap({ profile: { plan: 'strategist' } });
  expect(await screen.findByText('Included in Visionary')).toBeOnTheScreen();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
