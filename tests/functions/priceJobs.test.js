import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { toSaoPauloDate } from '@sobrou/domain/dates';
import { normalizeGtin } from '@sobrou/domain/products/identity';
import { firestore } from '../../dev/admin.js';
import { waitForPriceJobs } from '../../dev/communityPrices.js';
import { createCnpj } from '../../dev/portal/receiptFactory.js';
import { processPriceJob } from '../../functions/prices/processPriceJob.js';
import { decodePage } from '../../functions/prices/projectionFormat.js';
import { rebuildStore } from '../../functions/prices/rebuildStore.js';
import { saveStore } from '../../functions/stores/saveStore.js';
import { commitReceipt, contributeReceipt, readPricePoints } from '../support/prices/fixtures.js';

const MILK = { rawName: 'LEITE ITALAC INTEGRAL 1L', unitPrice: 5 };
const RICE = { rawName: 'ARROZ CAMIL 5KG', unitPrice: 25 };
// Small towns in which no other test searches.
const ADDRESS = 'Rua Um, 1, Centro, Xapuri, AC';
const OTHER_ADDRESS = 'Rua Dois, 2, Centro, Oiapoque, AP';

const createPrintedStore = (address = ADDRESS) => ({
  cnpj: createCnpj(),
  name: 'MERCADO AURORA LTDA',
  address,
});
const readDocument = async (path) => (await firestore.doc(path).get()).data();
const readProjection = ({ cnpj }) => readDocument(`priceProjections/${cnpj}-0`);
const readProjectedPrices = async (store) =>
  decodePage(store.cnpj, await readProjection(store))
    .flat()
    .map((point) => point.unitPrice)
    .sort();

function createGtin() {
  const prefix = `789${randomInt(1e8, 1e9)}`;
  return [...'0123456789'].map((checkDigit) => normalizeGtin(prefix + checkDigit)).find(Boolean);
}

test('a receipt creates a geocoded Store and anonymous price points, once', async () => {
  const store = createPrintedStore();
  const receipt = { store, accessKey: randomUUID(), items: [MILK, RICE] };
  await contributeReceipt(receipt);
  await contributeReceipt(receipt);

  const storeDocument = await readDocument(`stores/${store.cnpj}`);
  const pricePoints = await readPricePoints(store.cnpj);
  assert.equal(storeDocument.municipalityCode, '1200708');
  assert.equal(pricePoints.length, 2);
  assert.deepEqual(await readProjectedPrices(store), [25, 5]);
  assert.ok(
    !JSON.stringify([storeDocument, pricePoints, await readProjection(store)]).includes(receipt.accessKey),
  );
});

test('a further receipt writes neither the Store nor a known Product', async () => {
  const store = createPrintedStore();
  const gtin = createGtin();
  const readUpdateTimes = async () =>
    (await firestore.getAll(firestore.doc(`stores/${store.cnpj}`), firestore.doc(`products/${gtin}`))).map(
      (snapshot) => snapshot.updateTime.valueOf(),
    );
  await contributeReceipt({ store, ageDays: 1, items: [{ ...MILK, gtin }] });
  const expected = await readUpdateTimes();
  await contributeReceipt({ store, items: [{ ...RICE, gtin }] });
  assert.deepEqual(await readUpdateTimes(), expected);
});

for (const order of ['before', 'after']) {
  test(`a verified Store and Product outrank an unverified receipt confirmed ${order} them`, async () => {
    const store = createPrintedStore();
    const gtin = createGtin();
    const receipts = [
      { store: { ...store, address: OTHER_ADDRESS }, verified: false, items: [{ ...RICE, gtin }] },
      { store, ageDays: 9, items: [{ ...MILK, gtin }] },
    ];
    for (const receipt of order === 'before' ? receipts : receipts.reverse())
      await contributeReceipt(receipt);

    const { address, verified } = await readDocument(`stores/${store.cnpj}`);
    assert.deepEqual({ address, verified }, { address: ADDRESS, verified: true });
    assert.deepEqual(await readDocument(`products/${gtin}`), {
      gtin,
      cleanName: 'Leite Italac Integral 1 L',
      unit: 'un',
      verified: true,
    });
  });
}

test('a Store moves with a later receipt, but not with an earlier one or an unreadable address', async () => {
  const store = createPrintedStore();
  await contributeReceipt({ store, ageDays: 20, items: [MILK] });
  await contributeReceipt({ store: { ...store, address: OTHER_ADDRESS }, ageDays: 5, items: [MILK] });
  await contributeReceipt({ store, ageDays: 10, items: [MILK] });
  await contributeReceipt({ store: { ...store, address: '' }, items: [MILK] });
  assert.equal((await readDocument(`stores/${store.cnpj}`)).municipalityCode, '1600501');
});

test('a geocoder failure leaves the Store unlocated until its next receipt', async () => {
  const store = createPrintedStore();
  const geocodeAddress = () => Promise.reject(new Error('Simulated geocoder failure'));
  await saveStore({ firestore, geocodeAddress }, { ...store, verified: true, observedAt: '2000-01-01' });
  assert.equal((await readDocument(`stores/${store.cnpj}`)).lat, null);
  await contributeReceipt({ store, items: [MILK] });
  assert.equal((await readDocument(`stores/${store.cnpj}`)).municipalityCode, '1200708');
});

test('a job that is delivered again adds nothing', async () => {
  const store = createPrintedStore();
  const details = { observedAt: toSaoPauloDate(Date.now()), verified: true };
  const pricePoints = [{ ...MILK, ...details, productId: randomUUID(), unit: 'un' }];
  const job = { store: { ...store, ...details }, pricePoints, isProjected: false, replacesUnverified: false };
  const { id: jobId } = await firestore.collection('priceJobs').add(job);
  await waitForPriceJobs(store.cnpj);
  await processPriceJob({ firestore, nowMs: Date.now() }, jobId, job);
  assert.deepEqual(await readProjectedPrices(store), [5]);
});

test('concurrent receipts of one store and a rebuild neither lose nor repeat a price', async () => {
  const store = createPrintedStore();
  await Promise.all([4, 5, 6].map((unitPrice) => commitReceipt({ store, items: [{ ...MILK, unitPrice }] })));
  await rebuildStore({ firestore, nowMs: Date.now() }, store.cnpj);
  await waitForPriceJobs(store.cnpj);
  assert.deepEqual(await readProjectedPrices(store), [4, 5, 6]);
});

test('a lost projection is rebuilt identically from the price points', async () => {
  const store = createPrintedStore();
  await contributeReceipt({ store, ageDays: 3, items: [MILK, RICE] });
  await contributeReceipt({ store, ageDays: 61, items: [RICE] });
  await contributeReceipt({ store, ageDays: 8, verified: false, items: [MILK] });
  const expected = await readProjection(store);
  await firestore.doc(`priceProjections/${store.cnpj}-0`).delete();
  await rebuildStore({ firestore, nowMs: Date.now() }, store.cnpj);
  assert.deepEqual(await readProjection(store), expected);
});
