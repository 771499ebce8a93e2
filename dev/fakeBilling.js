import { BILLING_PRODUCTS, findBillingProduct, isHigherPlan } from '@sobrou/domain/billing';
import { addMonths } from 'date-fns/addMonths';
import { createFakePurchaseToken } from './fakePurchaseToken.js';

/** With `interrupt` the store takes the payment and never answers, as when the app is closed meanwhile. */
export const FAKE_BILLING_MODES = ['succeed', 'fail', 'cancel', 'delay', 'interrupt'];

const PLAN_PRICES_CENTS = { strategist: 990, visionary: 1490 };
const PACK_PRICES_CENTS = { 1: 190, 2: 350, 3: 490, 4: 590, 5: 690, 10: 1190 };
const DELAY_MS = 3000;
const STORAGE_KEY = 'fakeBilling.unfinishedTokens';

/**
 * Returns the `Billing` interface and the dev panel's controls over it. State is in memory, except that
 * unfinished purchases go to `storage` (AsyncStorage), because a store's queue survives a restart.
 */
export function createFakeBilling({ storage, createId, getNowMs = Date.now }) {
  let mode = 'succeed';
  let subscription = null;

  const readUnfinishedTokens = async () => JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];
  const writeUnfinishedTokens = (tokens) => storage.setItem(STORAGE_KEY, JSON.stringify(tokens));

  function toPurchase(purchaseToken) {
    const finish = async () =>
      writeUnfinishedTokens((await readUnfinishedTokens()).filter((token) => token !== purchaseToken));
    return { purchaseToken, finish };
  }

  /** An upgrade starts a new month; a renewal or a downgrade adds one to the time already paid for. */
  function computeExpiry(plan) {
    const keepsPaidTime = subscription && !isHigherPlan(plan, subscription.plan);
    return addMonths(keepsPaidTime ? subscription.expiresAt : getNowMs(), 1).getTime();
  }

  async function chargeProduct(productId) {
    const { plan } = findBillingProduct(productId);
    const expiresAt = plan ? computeExpiry(plan) : null;
    const purchaseToken = createFakePurchaseToken({
      storeTransactionId: createId(),
      productId,
      purchasedAt: getNowMs(),
      expiresAt,
    });
    if (plan) subscription = { plan, productId, expiresAt, purchaseToken };
    await writeUnfinishedTokens([...(await readUnfinishedTokens()), purchaseToken]);
    return toPurchase(purchaseToken);
  }

  async function renewSubscription() {
    if (subscription) await chargeProduct(subscription.productId);
  }

  async function simulateStoreRequest() {
    if (mode === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (mode === 'fail') throw new Error('The fake store is in mode "fail".');
  }

  const billing = {
    async getPlans() {
      return BILLING_PRODUCTS.map(({ productId, plan, packSize }) => ({
        productId,
        priceCents: PLAN_PRICES_CENTS[plan] ?? PACK_PRICES_CENTS[packSize],
      }));
    },
    async purchase(productId) {
      await simulateStoreRequest();
      if (mode === 'cancel') return null;
      const purchase = await chargeProduct(productId);
      return mode === 'interrupt' ? new Promise(() => {}) : purchase;
    },
    async restore() {
      await simulateStoreRequest();
      return billing.currentEntitlements();
    },
    async currentEntitlements() {
      while (subscription?.expiresAt <= getNowMs()) await renewSubscription();
      const tokens = new Set(await readUnfinishedTokens());
      if (subscription) tokens.add(subscription.purchaseToken);
      return [...tokens].map(toPurchase);
    },
  };

  const controls = {
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    renewSubscription,
  };
  return { billing, controls };
}
