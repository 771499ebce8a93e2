import { getMonthKey, toSaoPauloDate } from './dates.js';

/** In ascending order; each plan includes the features of those before it. */
export const PLAN_IDS = ['explorer', 'strategist', 'visionary'];
export const MONTHLY_SCAN_ALLOWANCE = { explorer: 0, strategist: 5, visionary: 7 };
export const SCAN_PACK_SIZES = [1, 2, 3, 4, 5, 10];
export const MINIMUM_PLAN_BY_FEATURE = {
  purchaseHistory: 'strategist',
  shoppingLists: 'strategist',
  priceComparison: 'visionary',
  shoppingMap: 'visionary',
};

export function hasFeature(plan, feature) {
  const minimumPlan = MINIMUM_PLAN_BY_FEATURE[feature];
  if (!minimumPlan) throw new Error(`feature "${feature}" is not a key of MINIMUM_PLAN_BY_FEATURE`);
  return PLAN_IDS.indexOf(plan) >= PLAN_IDS.indexOf(minimumPlan);
}

/**
 * Computes what `profile` entitles its owner to at `nowMs`. An expired plan counts as Explorer and a
 * stale `monthKey` as zero scans used, whether or not the scheduled job has run.
 */
export function computeEntitlements(profile, nowMs) {
  const isPlanCurrent = profile.planRenewsAt !== null && profile.planRenewsAt > nowMs;
  const plan = isPlanCurrent ? profile.plan : 'explorer';
  const monthKey = getMonthKey(toSaoPauloDate(nowMs));
  const scansUsedThisMonth = profile.monthKey >= monthKey ? profile.scansUsedThisMonth : 0;
  const planScansLeft = Math.max(0, MONTHLY_SCAN_ALLOWANCE[plan] - scansUsedThisMonth);
  return {
    plan,
    planRenewsAt: plan === 'explorer' ? null : profile.planRenewsAt,
    monthKey,
    scansUsedThisMonth,
    planScansLeft,
    extraScanCredits: profile.extraScanCredits,
    scansLeft: planScansLeft + profile.extraScanCredits,
  };
}

/** Purchase history stays readable after a paid plan ends; any other `feature` needs the current plan. */
export function canReadFeature(profile, feature, nowMs) {
  const hadPaidPlan = Boolean(profile.planRenewsAt ?? profile.planEndedAt);
  return (
    (feature === 'purchaseHistory' && hadPaidPlan) ||
    hasFeature(computeEntitlements(profile, nowMs).plan, feature)
  );
}

/** Returns the Profile patch that spends one scan (plan allowance first), or null when none is left. */
export function spendScan(profile, nowMs) {
  const { monthKey, scansUsedThisMonth, planScansLeft, extraScanCredits } = computeEntitlements(
    profile,
    nowMs,
  );
  if (planScansLeft > 0) return { monthKey, scansUsedThisMonth: scansUsedThisMonth + 1 };
  if (extraScanCredits > 0) return { monthKey, scansUsedThisMonth, extraScanCredits: extraScanCredits - 1 };
  return null;
}
