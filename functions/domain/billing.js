import { computeEntitlements, PLAN_IDS, SCAN_PACK_SIZES } from './plans.js';

export const getPlanProductId = (plan) => `plan_${plan}_monthly`;
export const getPackProductId = (packSize) => `scan_pack_${packSize}`;

/** The store products: `{ productId, plan }` for a subscription, `{ productId, packSize }` for a pack. */
export const BILLING_PRODUCTS = [
  ...PLAN_IDS.slice(1).map((plan) => ({ productId: getPlanProductId(plan), plan })),
  ...SCAN_PACK_SIZES.map((packSize) => ({ productId: getPackProductId(packSize), packSize })),
];

export function findBillingProduct(productId) {
  return BILLING_PRODUCTS.find((product) => product.productId === productId);
}

export function isHigherPlan(plan, otherPlan) {
  return PLAN_IDS.indexOf(plan) > PLAN_IDS.indexOf(otherPlan);
}

/**
 * Returns the Profile patch for a paid period of `plan` that ends at `expiresAt`, or null when it
 * adds nothing. An upgrade applies at once. A renewal or a downgrade applies only if it ends after
 * the current period, so a late delivery of an earlier period takes nothing away.
 */
export function applySubscriptionPeriod(profile, { plan, expiresAt }, nowMs) {
  const current = computeEntitlements(profile, nowMs);
  const minimumExpiryMs = isHigherPlan(plan, current.plan) ? nowMs : current.planRenewsAt;
  return expiresAt > minimumExpiryMs ? { plan, planRenewsAt: expiresAt } : null;
}
