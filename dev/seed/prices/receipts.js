import { createReceipt } from '../../portal/receiptFactory.js';
import { fetchPrintedReceipt } from '../../scanReceipt.js';
import { SEED_PRODUCTS, SEED_STORES } from './catalog.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns SEED_PRODUCTS as the store at `storeIndex` prints them, with its prices times `priceLevel`. */
export function listStoreItems(storeIndex, priceLevel = 1) {
  const priceFactor = SEED_STORES[storeIndex].priceFactor * priceLevel;
  return SEED_PRODUCTS.map(([basePrice, unit, ...spellings], productIndex) => {
    // Up to 10% either way, so that no store is the cheapest for every product.
    const variation = 1 + (((storeIndex * 7 + productIndex * (storeIndex + 3)) % 11) - 5) / 50;
    const unitPrice = (Math.round(basePrice * priceFactor * variation * 10) * 10 - 1) / 100;
    return {
      rawName: spellings[(storeIndex + productIndex * (storeIndex >> 2)) % spellings.length],
      unit,
      unitPrice,
    };
  });
}

/** Returns the `fetchPrintedReceipt` result of `items` bought `ageDays` ago at the store at `storeIndex`. */
export function fetchSeedReceipt(storeIndex, ageDays, items) {
  const { uf, cnpj, name, address, verified } = SEED_STORES[storeIndex];
  const issuedAt = Date.now() - ageDays * DAY_MS;
  return fetchPrintedReceipt(createReceipt({ uf, store: { cnpj, name, address }, items, issuedAt }), {
    verified,
  });
}
