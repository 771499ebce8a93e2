// The app's purchase service, between the fake store and the real verifyPurchase.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';
import { addMonths } from 'date-fns/addMonths';
import { createFakeBilling } from '../../dev/fakeBilling.js';
import { createPurchaseService } from '../../services/billing/purchaseService.js';
import { unavailableBilling } from '../../services/billing/unavailableBilling.js';
import { createIsolatedBackend } from '../support/isolatedBackend.js';

const backend = createIsolatedBackend();

async function createFixture({ getNowMs = Date.now } = {}) {
  const account = await backend.createAccount();
  const items = new Map();
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  const callFunction = mock.fn((name, data) => account.call(name, data, { getNowMs }));
  function startApp() {
    const { billing, controls } = createFakeBilling({ storage, createId: randomUUID, getNowMs });
    return {
      billing,
      controls,
      ...createPurchaseService({ billing, callFunction, pullProfile: account.readProfile }),
    };
  }
  return { account, callFunction, startApp };
}

test('both Billing implementations have exactly the four methods', async () => {
  const { startApp } = await createFixture();
  for (const billing of [startApp().billing, unavailableBilling]) {
    assert.deepEqual(Object.keys(billing), ['getPlans', 'purchase', 'restore', 'currentEntitlements']);
  }
});

test('a declined or cancelled purchase never reaches the server', async () => {
  const { callFunction, startApp } = await createFixture();
  const app = startApp();
  for (const [mode, outcome] of Object.entries({ fail: 'store_error', cancel: 'cancelled' })) {
    app.controls.setMode(mode);
    assert.equal(await app.buyProduct('scan_pack_3'), outcome);
  }
  assert.equal(await app.restorePurchases(), 'none');
  assert.equal(callFunction.mock.callCount(), 0);
});

for (const [description, isCommitted, expectedOutcome] of [
  ['before verification', false, 'granted'],
  ['after the grant', true, 'already_granted'],
]) {
  test(`a purchase interrupted ${description} is completed once at the next start`, async () => {
    const { account, callFunction, startApp } = await createFixture();
    callFunction.mock.mockImplementationOnce(async (name, data) => {
      if (isCommitted) await account.call(name, data);
      throw new Error('Connection lost');
    });
    assert.equal(await startApp().buyProduct('scan_pack_3'), 'unconfirmed');
    assert.equal(await startApp().completePurchases(), expectedOutcome);
    assert.equal(await startApp().completePurchases(), 'none');
    assert.equal((await account.readProfile()).extraScanCredits, 3);
  });
}

test('a subscription renews each month, with one request per period', async () => {
  let nowMs = Date.now();
  const { account, callFunction, startApp } = await createFixture({ getNowMs: () => nowMs });
  const app = startApp();
  await app.buyProduct('plan_strategist_monthly');
  assert.equal(await app.completePurchases(), 'none');

  nowMs = (await account.readProfile()).planRenewsAt;
  assert.equal(await app.completePurchases(), 'granted');
  assert.equal((await account.readProfile()).planRenewsAt, addMonths(nowMs, 1).getTime());
  assert.equal(callFunction.mock.callCount(), 2);
  assert.equal(await app.restorePurchases(), 'already_granted');
});
