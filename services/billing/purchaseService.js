const OUTCOMES_BY_REFUSAL = { purchase_already_used: 'used_by_other_account', purchase_rejected: 'rejected' };
const OUTCOMES_BY_PRIORITY = [
  'unconfirmed',
  'rejected',
  'granted',
  'used_by_other_account',
  'already_granted',
];

/**
 * Connects a `Billing` implementation to the server, which alone grants plans and credits. Every method
 * resolves to an outcome: `granted`, `already_granted`, `used_by_other_account`, `rejected`,
 * `unconfirmed` (paid, but the server was not reached), `cancelled`, `store_error` or `none`.
 *
 * @param dependencies.pullProfile Resolves once the local Profile has been refreshed.
 */
export function createPurchaseService({ billing, callFunction, pullProfile }) {
  const settledTokens = new Set();

  async function requestGrant(purchaseToken) {
    try {
      return (await callFunction('verifyPurchase', { purchaseToken })).isNew ? 'granted' : 'already_granted';
    } catch (error) {
      return OUTCOMES_BY_REFUSAL[error.details?.reason] ?? 'unconfirmed';
    }
  }

  // An unfinished purchase is reported again, or refunded by the store, so no payment is lost.
  async function settlePurchase({ purchaseToken, finish }) {
    const outcome = await requestGrant(purchaseToken);
    if (outcome === 'unconfirmed' || outcome === 'rejected') return outcome;
    const [finishResult] = await Promise.allSettled([finish(), pullProfile()]);
    if (finishResult.status === 'fulfilled') settledTokens.add(purchaseToken);
    return outcome;
  }

  async function settlePurchases(purchases) {
    const outcomes = [];
    for (const purchase of purchases) outcomes.push(await settlePurchase(purchase));
    return OUTCOMES_BY_PRIORITY.find((outcome) => outcomes.includes(outcome)) ?? 'none';
  }

  const reportStoreError = () => 'store_error';

  return {
    buyProduct: (productId) =>
      billing
        .purchase(productId)
        .then((purchase) => (purchase ? settlePurchase(purchase) : 'cancelled'), reportStoreError),
    restorePurchases: () => billing.restore().then(settlePurchases, reportStoreError),
    /** Settles renewals and interrupted purchases. It makes no request when there are none. */
    completePurchases: () =>
      billing
        .currentEntitlements()
        .then(
          (purchases) =>
            settlePurchases(purchases.filter(({ purchaseToken }) => !settledTokens.has(purchaseToken))),
          reportStoreError,
        ),
  };
}
