import { firestore } from '../admin.js';
import { waitForPriceJobs } from '../communityPrices.js';
import { confirmFetchedReceipt } from '../scanReceipt.js';
import { SEED_STORES } from './prices/catalog.js';
import { fetchSeedReceipt, listStoreItems } from './prices/receipts.js';

// Columns: age in days, index in SEED_STORES, price level relative to today's.
const PURCHASES = [
  [44, 0, 0.94],
  [30, 1, 0.96],
  [19, 0, 1.03],
  [11, 3, 1],
  [3, 0, 1],
];

function listPurchasedItems(storeIndex, priceLevel, purchaseIndex) {
  return listStoreItems(storeIndex, priceLevel)
    .map((item, index) => ({
      ...item,
      quantity: item.unit === 'KG' ? 1.25 : Math.ceil(12 / item.unitPrice) + (index % 2),
    }))
    .filter((_, index) => (index + purchaseIndex) % 4 !== 3);
}

async function seedAccount({ uid }) {
  for (const [purchaseIndex, [ageDays, storeIndex, priceLevel]] of PURCHASES.entries()) {
    const items = listPurchasedItems(storeIndex, priceLevel, purchaseIndex);
    await confirmFetchedReceipt(uid, await fetchSeedReceipt(storeIndex, ageDays, items));
    await waitForPriceJobs(SEED_STORES[storeIndex].cnpj);
  }
  await firestore.doc(`users/${uid}`).update({ scansUsedThisMonth: 0 });
}

/** Gives the paid logins a purchase history, and leaves them their whole monthly scan allowance. */
export default async function seedReceipts({ accounts }) {
  for (const account of [accounts.strategist, accounts.visionary]) await seedAccount(account);
}
