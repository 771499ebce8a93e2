import { createAccount, writeRows } from '../accounts.js';
import { saveStoreAt, waitForPriceJobs } from '../communityPrices.js';
import { confirmFetchedReceipt } from '../scanReceipt.js';
import { SEED_STORES } from './prices/catalog.js';
import { fetchSeedReceipt, listStoreItems } from './prices/receipts.js';

// prettier-ignore
const LIST_ITEMS = [
  ['Leite integral', 6], ['Arroz', 1], ['Feijão carioca', 2], ['Café', 1], ['Tomate', 1.5, 'kg'],
  ['Óleo de soja', 2], ['Açúcar', 1], ['Banana', 1, 'kg'], ['Detergente', 3], ['Papel higiênico', 1],
];

/** Returns `[ageDays, items]` pairs: two fresh receipts and, at some stores, a stale one or an outlier. */
function planReceipts({ missingIndexes }, storeIndex) {
  const items = listStoreItems(storeIndex);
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
  const { cnpj, name, location, verified } = seedStoreRow;
  const drafts = await Promise.all(
    planReceipts(seedStoreRow, storeIndex).map(([ageDays, items]) =>
      fetchSeedReceipt(storeIndex, ageDays, items),
    ),
  );
  // The street tables need `npm run geo:import`, so the coordinates are given here.
  await saveStoreAt({ cnpj, name, address: drafts[0].receipt.storeAddress, verified }, location);
  const shopper = await createAccount({ profile: { extraScanCredits: drafts.length } });
  for (const draft of drafts) {
    await confirmFetchedReceipt(shopper.uid, draft);
    await waitForPriceJobs(cnpj);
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
