// An offer is the latest valid PricePoint of one product at one store.
import { createListItemMatcher, getLabelIndexKeys, getProductIndexKeys } from '../products/matching.js';
import { groupBy } from './groupBy.js';
import { findLatestValidPoints, getOldestValidDate } from './priceHistory.js';

/** Returns the text that `item` is matched by: a pinned product's printed name replaces the label. */
export function getMatchText(item) {
  return item.productRawName ?? item.label;
}

export function findOffers(histories, today) {
  const period = { oldestValidDate: getOldestValidDate(today), today };
  return [...groupBy(histories, (history) => history[0].productId).values()].flatMap((productHistories) =>
    findLatestValidPoints(productHistories, period),
  );
}

/** Indexes `offers` and returns a function that selects those which can price a list item. */
export function createOfferSelector(offers) {
  const offersByName = groupBy(offers, (offer) => offer.rawName);
  const entriesByKey = groupBy(
    [...offersByName.keys()].flatMap((rawName) =>
      getProductIndexKeys(rawName).map((key) => ({ key, rawName })),
    ),
    (entry) => entry.key,
  );

  return function selectOffers(item) {
    const matchText = getMatchText(item);
    const candidateNames = getLabelIndexKeys(matchText)
      .flatMap((key) => entriesByKey.get(key) ?? [])
      .map((entry) => entry.rawName);
    const isAllowed = (offer) => !item.excludedProductIds.includes(offer.productId);
    const pinnedOffers = item.productId
      ? offers.filter((offer) => offer.productId === item.productId && isAllowed(offer))
      : [];
    const pinnedStoreIds = new Set(pinnedOffers.map((offer) => offer.storeId));
    const matchesName = createListItemMatcher(matchText);
    const matchingOffers = [...new Set(candidateNames)]
      .filter((rawName) => matchesName(rawName))
      .flatMap((rawName) => offersByName.get(rawName))
      .filter((offer) => isAllowed(offer) && !pinnedStoreIds.has(offer.storeId));
    return [...pinnedOffers, ...matchingOffers];
  };
}
