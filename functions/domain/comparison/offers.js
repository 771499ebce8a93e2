// An offer is the latest valid PricePoint of one product at one store.
import { parseProductAttributes } from '../products/attributes.js';
import { createListItemMatcher, getLabelIndexKeys, getProductIndexKeys } from '../products/matching.js';
import { groupBy } from './groupBy.js';
import { findLatestValidPoints, getOldestValidDate } from './priceHistory.js';

/** Returns the text that `item` is matched by: a pinned product's printed name replaces the label. */
export function getMatchText(item) {
  return item.productRawName ?? item.label;
}

export function readSize(text) {
  const { size } = parseProductAttributes(text);
  return size?.amount > 0 ? size : null;
}

/**
 * Returns the fields that every point of a history carries in addition to those of its PricePoint. They
 * are stored with it, because parsing all the names of a neighbourhood would dominate a comparison.
 */
export function deriveNameFields(rawName) {
  return { indexKeys: getProductIndexKeys(rawName), size: readSize(rawName) };
}

export function findOffers(histories, today) {
  const period = { oldestValidDate: getOldestValidDate(today), today };
  return [...groupBy(histories, (history) => history[0].productId).values()].flatMap((productHistories) =>
    findLatestValidPoints(productHistories, period),
  );
}

function statesOnlyType(text) {
  const { type, isTypeImplied, brand, size, variants, descriptors, tokens } = parseProductAttributes(text);
  return (
    Boolean(type) &&
    !isTypeImplied &&
    !brand &&
    !size &&
    [...variants, ...descriptors, ...tokens].length === 0
  );
}

/** Indexes `offers` and returns a function that selects those which can price a list item. */
export function createOfferSelector(offers) {
  const entriesByKey = groupBy(
    offers.flatMap((offer) => offer.indexKeys.map((key) => ({ key, offer }))),
    (entry) => entry.key,
  );

  return function selectOffers(item) {
    const matchText = getMatchText(item);
    const isAllowed = (offer) => !item.excludedProductIds.includes(offer.productId);
    const pinnedOffers = item.productId
      ? offers.filter((offer) => offer.productId === item.productId && isAllowed(offer))
      : [];
    const pinnedStoreIds = new Set(pinnedOffers.map((offer) => offer.storeId));
    // A shared index key already proves the type, which saves parsing every name of that type.
    const matchesName = statesOnlyType(matchText) ? () => true : createListItemMatcher(matchText);
    const candidateOffers = getLabelIndexKeys(matchText).flatMap(
      (key) => entriesByKey.get(key)?.map(({ offer }) => offer) ?? [],
    );
    const matchingOffers = [...new Set(candidateOffers)].filter(
      (offer) => isAllowed(offer) && !pinnedStoreIds.has(offer.storeId) && matchesName(offer.rawName),
    );
    return [...pinnedOffers, ...matchingOffers];
  };
}
