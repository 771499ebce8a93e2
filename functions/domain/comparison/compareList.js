import { countDaysBetween } from '../dates.js';
import { pickComparedFields } from './comparedItems.js';
import { createOfferSelector, findOffers } from './offers.js';
import { compareText } from './priceHistory.js';
import { priceItem } from './priceItem.js';
import { computeDifference, findBestSplit, sumTotalCents } from './savings.js';

const MAX_RANKED_STORES = 50;

function describeLine(itemId, { offer, size, packCount, totalCents }, today) {
  const { productId, rawName, unitPrice, observedAt, verified } = offer;
  const ageDays = countDaysBetween(observedAt, today);
  return {
    itemId,
    productId,
    rawName,
    unitPrice,
    size,
    packCount,
    totalCents,
    observedAt,
    ageDays,
    verified,
  };
}

function priceStore(store, pricedItems, today) {
  const lines = [];
  const missingItemIds = [];
  for (const { item, linesByStoreId } of pricedItems) {
    if (linesByStoreId.has(store.id)) lines.push(describeLine(item.id, linesByStoreId.get(store.id), today));
    else missingItemIds.push(item.id);
  }
  return { ...store, pricedItemCount: lines.length, totalCents: sumTotalCents(lines), lines, missingItemIds };
}

/** Orders stores nearest first. Those without a distance come last. */
export function compareByDistance(left, right) {
  return (
    (left.distanceKm ?? Number.MAX_VALUE) - (right.distanceKm ?? Number.MAX_VALUE) ||
    compareText(left.id, right.id)
  );
}

function compareByRank(left, right) {
  return (
    right.pricedItemCount - left.pricedItemCount ||
    left.totalCents - right.totalCents ||
    compareByDistance(left, right)
  );
}

/**
 * Ranks `stores` (those in range) for the ListItems in `items`, by coverage and then by total.
 * `histories` are their price histories (see `buildPriceHistory` and `deriveNameFields`). Stores that price
 * no item are left out.
 */
export function compareList({ items, stores, histories, today }) {
  const selectOffers = createOfferSelector(findOffers(histories, today), items);
  const pricedItems = items.map((item) => ({ item, ...priceItem(item, selectOffers(item)) }));
  const rankedStores = stores
    .map((store) => priceStore(store, pricedItems, today))
    .filter((store) => store.pricedItemCount > 0)
    .sort(compareByRank)
    .slice(0, MAX_RANKED_STORES);

  return {
    items: pricedItems.map(({ item, targetSize }) => ({ ...pickComparedFields(item), targetSize })),
    nearbyStoreCount: stores.length,
    stores: rankedStores.map((store) => ({
      ...store,
      differenceFromBest: computeDifference(store.lines, rankedStores[0].lines),
    })),
    split: findBestSplit(rankedStores),
  };
}
