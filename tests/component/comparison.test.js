import { compareList } from '@sobrou/domain/comparison/compareList';
import { deriveNameFields } from '@sobrou/domain/comparison/offers';
import { addCalendarDays, toCalendarDate } from '@sobrou/domain/dates';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { saveComparison } from '../../services/prices/comparisons.js';
import { createListItem } from '../support/prices/listItems.js';
import { navigateTo, renderApp } from './renderApp.js';

jest.mock('../../services/geo/readGeoAsset.js', () => require('../support/geo/readGeoAsset.js'));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  getLastKnownPositionAsync: async () => ({ coords: { latitude: -23.55, longitude: -46.63 } }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
}));

const ITEMS = ['leite', 'arroz'].map((label) => ({ ...createListItem(label), listId: 'list', createdAt: 1 }));
const STORE = {
  id: 'store',
  name: 'Mercado Sol',
  address: 'Rua Um, 1, Recife, PE',
  lat: -8,
  lng: -35,
  locationPrecision: 'street',
  distanceKm: 1.2,
};
const RAW_NAME = 'LTE ITALAC INT 1L';

/** Returns a comparison made two days ago, when its prices were three days old. */
function createSavedComparison(otherPoints) {
  const comparedAt = Date.now() - 2 * 24 * 60 * 60 * 1000;
  const today = toCalendarDate(comparedAt);
  const point = {
    productId: 'milk',
    storeId: STORE.id,
    rawName: RAW_NAME,
    unit: 'un',
    unitPrice: 5,
    observedAt: addCalendarDays(today, -3),
    verified: false,
  };
  const points = [point, ...otherPoints.map((fields) => ({ ...point, storeId: 'other', ...fields }))];
  const histories = points.map((pricePoint) => [{ ...pricePoint, ...deriveNameFields(pricePoint) }]);
  const stores = [STORE, { ...STORE, id: 'other', name: 'Mercado Lua' }];
  return { ...compareList({ items: ITEMS, stores, histories, today }), radiusKm: 5, comparedAt };
}

async function openComparison({ isOnline = true, isSaved = true, otherPoints = [], profile, rows } = {}) {
  const shoppingLists = [{ id: 'list', name: 'Week', createdAt: 1 }];
  const app = await renderApp({ profile, rows: { shoppingLists, listItems: ITEMS, ...rows } });
  await act(async () => {
    if (isSaved) await saveComparison(app.store, 'list', createSavedComparison(otherPoints));
    app.connectivity.setState(isOnline);
  });
  requestForegroundPermissionsAsync.mockClear();
  await navigateTo('PriceComparison', { listId: 'list' });
  return app;
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

test('offline, the saved comparison shows its age and its prices keep ageing', async () => {
  await openComparison({
    isOnline: false,
    rows: { storePreferences: [{ id: STORE.id, nickname: 'Corner shop' }] },
  });
  expect(await screen.findByText(/You are offline. This comparison was made 2 days ago/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 items priced')).toBeOnTheScreen();

  await pressText('Corner shop');
  expect(screen.getByTestId('comparison-line')).toHaveTextContent(/5,00\/L · 5 days ago.*Unverified/);
  expect(screen.getByTestId('comparison-missing')).toHaveTextContent(/arroz/);
  await pressText('Directions');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(encodeURIComponent(STORE.address)));
});

test('excluding the pinned product also removes the pin', async () => {
  const { store } = await openComparison({ isOnline: false });
  for (const text of [STORE.name, 'leite', 'Pin this product']) await pressText(text);
  expect(await store.get('listItems', 'leite')).toMatchObject({
    productId: 'milk',
    productRawName: RAW_NAME,
  });
  await pressText('Wrong match');
  expect(await store.get('listItems', 'leite')).toMatchObject({
    productId: null,
    excludedProductIds: ['milk'],
  });
});

test('a failed refresh keeps the saved comparison and offers Retry', async () => {
  await openComparison();
  expect(await screen.findByText(/could not reach the server.*made 2 days ago/)).toBeOnTheScreen();
  expect(screen.getByText(STORE.name)).toBeOnTheScreen();
  expect(screen.getByTestId('comparison-status')).toHaveTextContent(/Retry/);
});

test('a first comparison waits for a connection, then reports a failure', async () => {
  const { connectivity } = await openComparison({ isOnline: false, isSaved: false });
  expect(await screen.findByText('Comparing needs a connection')).toBeOnTheScreen();
  await act(async () => connectivity.setState(true));
  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

test.each([
  ['Included in Visionary', { profile: { plan: 'strategist' } }],
  ['Nothing to compare', { rows: { listItems: [] } }],
])('"%s" is shown without asking for the location', async (expectedText, options) => {
  await openComparison(options);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['Best choice', 4],
  ['Most complete list', 6],
])('the first store is tagged "%s" when the common item costs %d against 5', async (tag, unitPrice) => {
  const otherPoints = [{ unitPrice }, { productId: 'rice', rawName: 'ARROZ CAMIL 5KG' }];
  await openComparison({ isOnline: false, otherPoints });
  expect(await screen.findByText(tag)).toBeOnTheScreen();
});

test('a pinned product without a price can be replaced by any brand', async () => {
  const listItems = [
    ITEMS[0],
    {
      ...ITEMS[1],
      label: 'Arroz Camil Parboilizado 5 kg',
      productId: 'rice',
      productRawName: 'ARR CAMIL PARB 5KG',
    },
  ];
  const { store } = await openComparison({ isOnline: false, rows: { listItems } });
  for (const text of [STORE.name, 'Accept any “Arroz Parboilizado 5 kg”']) await pressText(text);
  expect(await store.get('listItems', 'arroz')).toMatchObject({
    label: 'Arroz Parboilizado 5 kg',
    productId: null,
    productRawName: null,
  });
});

test("the map, like the comparison, shows a store's nickname", async () => {
  await renderApp({
    rows: { storePreferences: [{ id: STORE.id, nickname: 'Corner shop' }] },
    backend: { callFunction: async () => ({ stores: [{ ...STORE, lat: -23.55, lng: -46.62 }] }) },
  });
  await navigateTo('ShoppingMap');
  const frame = await screen.findByTestId('map-frame');
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } }));
  expect(await screen.findByLabelText('Corner shop')).toBeOnTheScreen();
});
