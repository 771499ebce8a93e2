import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  canReadFeature,
  computeEntitlements,
  hasFeature,
  MINIMUM_PLAN_BY_FEATURE,
  PLAN_IDS,
  spendScan,
} from './plans.js';

const NOW_MS = Date.parse('2027-01-15T12:00:00-03:00');
const NEXT_MONTH_MS = Date.parse('2027-02-01T00:00:00-03:00');
const RENEWAL_MS = Date.parse('2027-02-10T12:00:00-03:00');

function createProfile(overrides) {
  return {
    plan: 'strategist',
    planRenewsAt: RENEWAL_MS,
    monthKey: '2027-01',
    scansUsedThisMonth: 0,
    extraScanCredits: 0,
    ...overrides,
  };
}

test('each plan includes the features of the plans below it', () => {
  const listFeatures = (plan) =>
    Object.keys(MINIMUM_PLAN_BY_FEATURE).filter((feature) => hasFeature(plan, feature));
  assert.deepEqual(PLAN_IDS.map(listFeatures), [
    [],
    ['purchaseHistory', 'shoppingLists'],
    ['purchaseHistory', 'shoppingLists', 'priceComparison', 'shoppingMap'],
  ]);
});

test('an unknown feature is an error, not a free feature', () => {
  assert.throws(() => hasFeature('explorer', 'unknownFeature'), /unknownFeature/);
});

test('the plans allow 0, 5 and 7 scans a month', () => {
  assert.deepEqual(
    PLAN_IDS.map((plan) => computeEntitlements(createProfile({ plan }), NOW_MS).scansLeft),
    [0, 5, 7],
  );
});

test('the allowance resets at midnight in São Paulo and does not roll over', () => {
  const profile = createProfile({ plan: 'visionary', scansUsedThisMonth: 6 });
  assert.equal(computeEntitlements(profile, NEXT_MONTH_MS - 1).scansLeft, 1);
  assert.equal(computeEntitlements(profile, NEXT_MONTH_MS).scansLeft, 7);
  assert.deepEqual(spendScan(profile, NEXT_MONTH_MS), { monthKey: '2027-02', scansUsedThisMonth: 1 });
});

test('a clock behind the stored monthKey does not reset the allowance', () => {
  const profile = createProfile({ monthKey: '2027-02', scansUsedThisMonth: 5 });
  assert.equal(computeEntitlements(profile, NOW_MS).scansLeft, 0);
});

test('a plan counts as Explorer from planRenewsAt, and credits remain', () => {
  const profile = createProfile({ extraScanCredits: 2 });
  assert.equal(computeEntitlements(profile, RENEWAL_MS - 1).plan, 'strategist');
  const { plan, planRenewsAt, scansLeft } = computeEntitlements(profile, RENEWAL_MS);
  assert.deepEqual({ plan, planRenewsAt, scansLeft }, { plan: 'explorer', planRenewsAt: null, scansLeft: 2 });
});

test('a paid plan without planRenewsAt counts as Explorer', () => {
  assert.equal(computeEntitlements(createProfile({ planRenewsAt: null }), NOW_MS).plan, 'explorer');
});

test('scans used above the allowance after a downgrade do not reduce credits', () => {
  const profile = createProfile({ scansUsedThisMonth: 7, extraScanCredits: 3 });
  assert.equal(computeEntitlements(profile, NOW_MS).scansLeft, 3);
});

test('spendScan succeeds exactly scansLeft times and spends credits last', () => {
  const profiles = fc.record({
    plan: fc.constantFrom(...PLAN_IDS),
    planRenewsAt: fc.constantFrom(null, NOW_MS, RENEWAL_MS),
    monthKey: fc.constantFrom('2026-12', '2027-01'),
    scansUsedThisMonth: fc.nat(7),
    extraScanCredits: fc.nat(10),
  });
  const property = fc.property(profiles, (initialProfile) => {
    const profile = { ...initialProfile };
    for (let { scansLeft } = computeEntitlements(profile, NOW_MS); scansLeft > 0; scansLeft -= 1) {
      const patch = spendScan(profile, NOW_MS);
      assert.notEqual(patch, null);
      Object.assign(profile, patch);
      assert.equal(profile.extraScanCredits, Math.min(initialProfile.extraScanCredits, scansLeft - 1));
    }
    assert.equal(spendScan(profile, NOW_MS), null);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('only purchase history stays readable, and only after a paid plan', () => {
  const explorer = { plan: 'explorer', planRenewsAt: null, planEndedAt: null, extraScanCredits: 2 };
  assert.equal(canReadFeature(createProfile(explorer), 'purchaseHistory', NOW_MS), false);
  for (const fields of [{ plan: 'visionary', planRenewsAt: NOW_MS }, { planEndedAt: NOW_MS }]) {
    const profile = createProfile({ ...explorer, ...fields });
    assert.equal(canReadFeature(profile, 'purchaseHistory', NOW_MS), true);
    assert.equal(canReadFeature(profile, 'shoppingMap', NOW_MS), false);
  }
});
