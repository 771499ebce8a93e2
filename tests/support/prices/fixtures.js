import { randomInt, randomUUID } from 'node:crypto';
import { addCalendarDays, toSaoPauloDate } from '@sobrou/domain/dates';
import { KM_PER_DEGREE, toRadians } from '@sobrou/domain/geo/distance';
import { getReadableStoreName } from '@sobrou/domain/stores/storeName';
import { writeRows } from '../../../dev/accounts.js';
import { firestore } from '../../../dev/admin.js';
import { saveStoreAt, waitForPriceJobs } from '../../../dev/communityPrices.js';
import { standIns } from '../../../dev/functions/standIns.js';
import { createCnpj } from '../../../dev/portal/receiptFactory.js';
import { prepareCommunityWrites } from '../../../functions/prices/recordPrices.js';
import { findStoresInRange } from '../../../functions/stores/findStoresInRange.js';
import { createListItem } from './listItems.js';

/** Returns a random point in the Pacific, far from any municipality. */
export function createIsolatedOrigin() {
  return { lat: randomInt(-60_000, 60_000) / 1000, lng: randomInt(-175_000, -85_000) / 1000 };
}

/** Returns a random point in the Atlantic that the app still accepts as a position in Brazil. */
export function createOffshoreOrigin() {
  return { lat: randomInt(-34_000, -26_000) / 1000, lng: randomInt(-45_000, -33_000) / 1000 };
}

/** Returns a result of `createOrigin` whose widest search area cannot overlap that of an earlier test. */
export async function findEmptyOrigin(createOrigin = createIsolatedOrigin) {
  const origin = createOrigin();
  const stores = await findStoresInRange(firestore, { ...origin, radius: 45 });
  return stores.length === 0 ? origin : findEmptyOrigin(createOrigin);
}

/** Returns the Playwright context options of a device at the given position. */
export function getGeolocationOptions({ lat, lng }) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

export function offsetPosition({ lat, lng }, { northKm = 0, eastKm = 0 }) {
  return {
    lat: lat + northKm / KM_PER_DEGREE,
    lng: lng + eastKm / (KM_PER_DEGREE * Math.cos(toRadians(lat))),
  };
}

/** Creates a Store at `location` and returns its printed `{ cnpj, name, address }`. */
export async function createStore(
  location,
  { name = 'MERCADO TESTE LTDA', address = 'Rua Um, 1, Centro, Curitiba, PR' } = {},
) {
  const store = { cnpj: createCnpj(), name, address };
  await saveStoreAt(store, location);
  return store;
}

/** Commits the community writes of a receipt as `confirmReceipt` does, without an account or a portal. */
export async function commitReceipt({
  store,
  items,
  ageDays = 0,
  verified = true,
  accessKey = randomUUID(),
}) {
  const nowMs = Date.now();
  const receipt = {
    accessKey,
    storeId: store.cnpj,
    storeName: getReadableStoreName(store),
    storeAddress: store.address,
    date: addCalendarDays(toSaoPauloDate(nowMs), -ageDays),
    verified,
    items: items.map((item) => ({ unit: 'UN', gtin: null, ...item })),
  };
  await firestore.runTransaction(async (transaction) => {
    const hashSecret = standIns.getHashSecret();
    const queueWrites = await prepareCommunityWrites({ firestore, transaction, receipt, hashSecret, nowMs });
    queueWrites();
  });
}

/** Commits `receipt` and waits until comparisons include it. */
export async function contributeReceipt(receipt) {
  await commitReceipt(receipt);
  await waitForPriceJobs(receipt.store.cnpj);
}

/** Writes a shopping list. Each of `itemInputs` is a label or a partial ListItem. */
export async function createList(uid, itemInputs, name = 'Compras da semana') {
  const listId = randomUUID();
  const items = itemInputs.map((input, index) => ({
    ...createListItem(input),
    id: randomUUID(),
    listId,
    createdAt: index,
  }));
  await writeRows(uid, { shoppingLists: [{ id: listId, name, createdAt: Date.now() }], listItems: items });
  return { listId, items };
}

export async function readPricePoints(cnpj) {
  const { docs } = await firestore.collection('pricePoints').where('storeId', '==', cnpj).get();
  return docs.map((snapshot) => snapshot.data());
}
