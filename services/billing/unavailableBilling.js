/**
 * The `Billing` interface, as implemented until a store adapter exists: nothing is for sale.
 *
 * A purchase is `{ purchaseToken, finish() }`. The app calls `finish` once the server has settled the
 * token; until then the store keeps reporting the purchase, also after a restart.
 */
export const unavailableBilling = {
  /** Resolves to `[{ productId, priceCents }]` for the plans and scan packs on sale. */
  getPlans: async () => [],
  /** Resolves to the purchase, or to null when the user cancels. Rejects when the store declines. */
  purchase: async (productId) => {
    throw new Error(`productId ${productId} is not for sale: there is no store billing adapter.`);
  },
  /** Refreshes the store account's purchases, which may prompt the user, and resolves to them. */
  restore: async () => [],
  /** Resolves, without prompting, to the current subscription period and every unfinished purchase. */
  currentEntitlements: async () => [],
};
