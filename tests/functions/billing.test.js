import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { getPackProductId, getPlanProductId } from '@sobrou/domain/billing';
import { computeEntitlements, SCAN_PACK_SIZES } from '@sobrou/domain/plans';
import { validateRow } from '@sobrou/domain/validation';
import { rootDirectory } from '../../dev/environment.js';
import { createFakePurchaseToken } from '../../dev/fakePurchaseToken.js';
import { assertRefused, createIsolatedBackend, DAY_MS } from '../support/isolatedBackend.js';

const backend = createIsolatedBackend();
const START_MS = Date.now();

function createPurchase(productId, expiresAt) {
  const storeTransactionId = randomUUID();
  return {
    purchaseToken: createFakePurchaseToken({
      storeTransactionId,
      productId,
      purchasedAt: START_MS,
      expiresAt,
    }),
  };
}

const readCredits = async (account) => (await account.readProfile()).extraScanCredits;

describe('scan packs', () => {
  test('each pack adds its credits and a ScanPurchase', async () => {
    const account = await backend.createAccount();
    for (const packSize of SCAN_PACK_SIZES)
      await account.call('verifyPurchase', createPurchase(getPackProductId(packSize)));
    const rows = await account.listRows('scanPurchases');
    rows.forEach((row) => validateRow('scanPurchases', row));
    assert.deepEqual(new Set(rows.map(({ packSize }) => packSize)), new Set(SCAN_PACK_SIZES));
    assert.equal(await readCredits(account), 25);
  });

  test('a forged token, an unknown product and a product named by the client grant nothing', async () => {
    const account = await backend.createAccount();
    await assertRefused(account.call('verifyPurchase', { purchaseToken: 'forged' }), 'purchase_rejected');
    await assertRefused(account.call('verifyPurchase', createPurchase('scan_pack_99')), 'purchase_rejected');
    await account.call('verifyPurchase', { ...createPurchase('scan_pack_1'), productId: 'scan_pack_10' });
    assert.equal(await readCredits(account), 1);
  });

  test('concurrent replays from two accounts grant once', async () => {
    const accounts = [await backend.createAccount(), await backend.createAccount()];
    const purchase = createPurchase('scan_pack_5');
    const results = await Promise.allSettled(
      [...accounts, ...accounts].map((account) => account.call('verifyPurchase', purchase)),
    );
    assert.deepEqual(results.map(({ value, reason }) => value?.isNew ?? reason.details.reason).sort(), [
      false,
      'purchase_already_used',
      'purchase_already_used',
      true,
    ]);
    assert.deepEqual((await Promise.all(accounts.map(readCredits))).sort(), [0, 5]);
  });

  test("a purchase stays used after its buyer's account is deleted", async () => {
    const [buyer, newAccount] = [await backend.createAccount(), await backend.createAccount()];
    const purchase = createPurchase('scan_pack_5');
    await buyer.call('verifyPurchase', purchase);
    await buyer.call('deleteAccount');
    await assertRefused(newAccount.call('verifyPurchase', purchase), 'purchase_already_used');
  });
});

describe('subscriptions', () => {
  const toMs = (day) => START_MS + day * DAY_MS;
  // A period is [plan, day of verification, day of expiry]; `expected` is the plan and renewal day on `day`.
  for (const { name, periods, day, expected } of [
    { name: 'purchase', periods: [['strategist', 0, 30]], day: 29, expected: ['strategist', 30] },
    { name: 'expiry', periods: [['strategist', 0, 30]], day: 30, expected: ['explorer', null] },
    {
      name: 'renewal',
      periods: [
        ['strategist', 0, 30],
        ['strategist', 29, 60],
      ],
      day: 45,
      expected: ['strategist', 60],
    },
    {
      name: 'upgrade within the period',
      periods: [
        ['strategist', 0, 30],
        ['visionary', 10, 25],
      ],
      day: 10,
      expected: ['visionary', 25],
    },
    {
      name: 'downgrade at renewal',
      periods: [
        ['visionary', 0, 30],
        ['strategist', 29, 60],
      ],
      day: 31,
      expected: ['strategist', 60],
    },
    {
      name: 'late delivery of a replaced period',
      periods: [
        ['visionary', 10, 40],
        ['strategist', 11, 30],
      ],
      day: 12,
      expected: ['visionary', 40],
    },
    {
      name: 'late delivery of an expired period',
      periods: [
        ['strategist', 31, 60],
        ['visionary', 32, 30],
      ],
      day: 32,
      expected: ['strategist', 60],
    },
  ]) {
    test(name, async () => {
      const account = await backend.createAccount({ profile: { scansUsedThisMonth: 3 } });
      for (const [plan, verificationDay, expiryDay] of periods) {
        const purchase = createPurchase(getPlanProductId(plan), toMs(expiryDay));
        await account.call('verifyPurchase', purchase, { getNowMs: () => toMs(verificationDay) });
      }
      const profile = await account.readProfile();
      const { plan, planRenewsAt } = computeEntitlements(profile, toMs(day));
      assert.deepEqual([plan, planRenewsAt && (planRenewsAt - START_MS) / DAY_MS], expected);
      assert.equal(profile.scansUsedThisMonth, 3);
    });
  }
});

describe("the operator's grant script", () => {
  const runGrant = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['scripts/grantEntitlements.js', '--project', backend.projectId, ...args],
      { cwd: rootDirectory },
    );

  test('sets a plan, adds credits and advances the revision so that devices pull them', async () => {
    const account = await backend.createAccount({ profile: { extraScanCredits: 1 } });
    await runGrant('--email', account.email, '--plan', 'visionary', '--days', '90', '--credits', '10');
    const { plan, planRenewsAt, extraScanCredits, revision } = await account.readProfile();
    const dayCount = Math.round((planRenewsAt - Date.now()) / DAY_MS);
    assert.deepEqual([plan, dayCount, extraScanCredits, revision], ['visionary', 90, 11, 2]);
  });

  test('names an invalid option', async () => {
    await assert.rejects(runGrant('--email', 'ana@sobrou.test', '--plan', 'gold'), {
      code: 1,
      stderr: /at plan\nUsage/,
    });
  });
});
