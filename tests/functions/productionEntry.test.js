import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { callFunction, createAccount } from '../../dev/accounts.js';
import { createFakePurchaseToken } from '../../dev/fakePurchaseToken.js';
import { createReceipt } from '../../dev/portal/receiptFactory.js';
import { CALLABLES, createFunctions } from '../../functions/createFunctions.js';
import { assertRefused } from '../support/isolatedBackend.js';

// Loaded after dev/accounts.js has pointed the Admin SDK at the emulators.
const productionFunctions = await import('../../functions/index.js');
const { uid } = await createAccount();
const callProduction = (name, data) => productionFunctions[name].run({ auth: { uid }, data });

test("exports every function with the database's region, a timeout and an instance limit", () => {
  // Without `location`, `firebase deploy` creates a missing database in the United States.
  const { location } = JSON.parse(readFileSync(new URL('../../firebase.json', import.meta.url))).firestore;
  assert.deepEqual(Object.keys(productionFunctions), Object.keys(createFunctions({})).sort());
  for (const [name, { __endpoint: endpoint }] of Object.entries(productionFunctions)) {
    assert.deepEqual(endpoint.region, [location], name);
    assert.ok(endpoint.timeoutSeconds > 0 && endpoint.maxInstances > 0, name);
  }
});

test("rejects the fake store's purchases", async () => {
  const purchaseToken = createFakePurchaseToken({
    storeTransactionId: uid,
    productId: 'scan_pack_1',
    purchasedAt: 1,
  });
  await assertRefused(callProduction('verifyPurchase', { purchaseToken }), 'purchase_rejected');
});

test('only confirmReceipt is bound to the hash secret, and it fails without it', async () => {
  const boundNames = Object.keys(productionFunctions).filter((name) =>
    JSON.stringify(productionFunctions[name].__endpoint).includes('[{"key":"RECEIPT_HASH_SECRET"}]'),
  );
  assert.deepEqual(boundNames, ['confirmReceipt']);
  const input = { accessKey: createReceipt().accessKey, transactionId: 'expense' };
  await assert.rejects(callProduction('confirmReceipt', input), /RECEIPT_HASH_SECRET is not set/);
});

for (const name of Object.keys(CALLABLES)) {
  test(`${name} refuses a signed-out HTTP request`, async () => {
    await assertRefused(callFunction(name), 'unauthenticated');
  });
}
