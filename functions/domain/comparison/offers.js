// An offer is the latest valid PricePoint of one product at one store.
import { parseProductAttributes } from '../products/attributes.js';
import { createProductMatcher } from '../products/equivalence.js';
import { createListItemMatcher, getLabelIndexKeys, getProductIndexKeys } from '../products/matching.js';
import { getTypeDefinition } from '../products/productType.js';
import { groupBy } from './groupBy.js';
import { findLatestValidPoints, getOldestValidDate } from './priceHistory.js';

export const SIZE_BY_BULK_UNIT = { kg: { amount: 1000, unit: 'g' }, l: { amount: 1000, unit: 'ml' } };

/** Returns the text that `item` is matched by: a pinned product's printed name replaces the label. */
export function getMatchText(item) {
  return item.productRawName ?? item.label;
}

export function readSize(text) {
  const { size } = parseProductAttributes(text);
  return size?.amount > 0 ? size : null;
}

/**
 * Stores also print the unit `KG` for packs (`ATUM 120G`, `ARROZ 5KG`), so a size in the name wins, except
 * for a large piece of goods that are weighed (`MUSSARELA 4KG`).
 */
function readPackSize({ rawName, unit }) {
  const size = readSize(rawName);
  const isLargePiece = size?.amount >= SIZE_BY_BULK_UNIT[unit]?.amount;
  const type = getTypeDefinition(parseProductAttributes(rawName).type);
  return isLargePiece && (!type || type.isWeighed) ? null : size;
}

/**
 * Returns the fields that every point of a history carries in addition to those of its PricePoint. They
 * are stored with it, because parsing all the names of a neighbourhood would dominate a comparison.
 */
export function deriveNameFields(pricePoint) {
  return { indexKeys: getProductIndexKeys(pricePoint.rawName), size: readPackSize(pricePoint) };
}

export function findOffers(histories, today) {
  const period = { oldestValidDate: getOldestValidDate(today), today };
  return [...groupBy(histories, (history) => history[0].productId).values()].flatMap((productHistories) =>
    findLatestValidPoints(productHistories, period),
  );
}

function hasOnlyType(text) {
  const { type, isTypeImplied, brand, size, variants, descriptors, tokens } = parseProductAttributes(text);
  return (
    Boolean(type) &&
    !isTypeImplied &&
    !brand &&
    !size &&
    [...variants, ...descriptors, ...tokens].length === 0
  );
}

function createNameMatcher({ label, productRawName }) {
  if (productRawName) return createProductMatcher(productRawName);
  // A shared index key already proves the type, which saves parsing every name of that type.
  return hasOnlyType(label) ? () => true : createListItemMatcher(label);
}

/** Indexes `offers` and returns a function that selects those which can price one of `items`. */
export function createOfferSelector(offers, items) {
  const indexKeys = items.flatMap((item) => getLabelIndexKeys(getMatchText(item)));
  const offersByKey = new Map(indexKeys.map((key) => [key, []]));
  for (const offer of offers) {
    for (const key of offer.indexKeys) offersByKey.get(key)?.push(offer);
  }

  return function selectOffers(item) {
    const matchText = getMatchText(item);
    const isAllowed = (offer) => !item.excludedProductIds.includes(offer.productId);
    const pinnedOffers = item.productId
      ? offers.filter((offer) => offer.productId === item.productId && isAllowed(offer))
      : [];
    const pinnedStoreIds = new Set(pinnedOffers.map((offer) => offer.storeId));
    const matchesName = createNameMatcher(item);
    const candidateOffers = getLabelIndexKeys(matchText).flatMap((key) => offersByKey.get(key));
    const matchingOffers = [...new Set(candidateOffers)].filter(
      (offer) => isAllowed(offer) && !pinnedStoreIds.has(offer.storeId) && matchesName(offer.rawName),
    );
    return [...pinnedOffers, ...matchingOffers];
  };
}
