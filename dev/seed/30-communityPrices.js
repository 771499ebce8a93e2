import { createAccount, writeRows } from '../accounts.js';
import { saveStoreAt, waitForPriceJobs } from '../communityPrices.js';
import { createCnpj, createReceipt } from '../portal/receiptFactory.js';
import { confirmFetchedReceipt, fetchPrintedReceipt } from '../scanReceipt.js';
import { SEED_PRODUCTS, SEED_STORES } from './prices/catalog.js';

const DAY_MS = 24 * 60 * 60 * 1000;
// prettier-ignore
const LIST_ITEMS = [
  ['Leite integral', 6], ['Arroz', 1], ['Feijão carioca', 2], ['Café', 1], ['Tomate', 1.5, 'kg'],
  ['Óleo de soja', 2], ['Açúcar', 1], ['Banana', 1, 'kg'], ['Detergente', 3], ['Papel higiênico', 1],
];

/** Returns `[ageDays, items]` pairs: two fresh receipts and, at some stores, a stale one or an outlier. */
function planReceipts({ priceFactor, missingIndexes }, storeIndex) {
  const items = SEED_PRODUCTS.map(([basePrice, unit, ...spellings], productIndex) => {
    // Up to 10% either way, so that no store is the cheapest for every product.
    const variation = 1 + (((storeIndex * 7 + productIndex * (storeIndex + 3)) % 11) - 5) / 50;
    const unitPrice = (Math.round(basePrice * priceFactor * variation * 10) * 10 - 1) / 100;
    return {
      rawName: spellings[(storeIndex + productIndex * (storeIndex >> 2)) % spellings.length],
      unit,
      unitPrice,
    };
  });
  const freshItems = items.filter((_, index) => !missingIndexes.includes(index));
  const staleItems = items.filter((_, index) => missingIndexes.includes(index));
  // A case of 12 registered as one unit.
  const outlierItems = storeIndex % 6 === 0 ? [{ ...items[0], unitPrice: 59.9 }] : [];
  return [
    [1 + (storeIndex % 5), freshItems.filter((_, index) => index % 3 !== 2)],
    [12 + storeIndex * 3, freshItems.filter((_, index) => index % 3 === 2)],
    [75, staleItems],
    [0, outlierItems],
  ].filter(([, receiptItems]) => receiptItems.length > 0);
}

async function seedStore(seedStoreRow, storeIndex) {
  const { uf, name, address, location, verified } = seedStoreRow;
  const store = { cnpj: createCnpj(String(99002200 + storeIndex)), name, address };
  const drafts = await Promise.all(
    planReceipts(seedStoreRow, storeIndex).map(([ageDays, items]) =>
      fetchPrintedReceipt(createReceipt({ uf, store, items, issuedAt: Date.now() - ageDays * DAY_MS }), {
        verified,
      }),
    ),
  );
  // The street tables need `npm run geo:import`, so the coordinates are given here.
  await saveStoreAt({ ...store, address: drafts[0].receipt.storeAddress, verified }, location);
  const shopper = await createAccount({ profile: { extraScanCredits: drafts.length } });
  for (const draft of drafts) {
    await confirmFetchedReceipt(shopper.uid, draft);
    await waitForPriceJobs(store.cnpj);
  }
}

function seedShoppingList({ uid }) {
  const [listId, createdAt] = ['monthly-groceries', Date.now()];
  return writeRows(uid, {
    shoppingLists: [{ id: listId, name: 'Compras do mês', createdAt }],
    listItems: LIST_ITEMS.map(([label, quantity, unit = 'un'], index) => ({
      listId,
      label,
      quantity,
      unit,
      checked: false,
      excludedProductIds: [],
      createdAt: createdAt + index,
    })),
  });
}

export default async function seedCommunityPrices({ accounts }) {
  // Serial, because the Functions emulator starts a process for each concurrent call.
  for (const [storeIndex, seedStoreRow] of SEED_STORES.entries()) await seedStore(seedStoreRow, storeIndex);
  await Promise.all([accounts.strategist, accounts.visionary].map(seedShoppingList));
}
