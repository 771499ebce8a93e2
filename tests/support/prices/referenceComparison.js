// A brute-force statement of docs/prices.md over raw PricePoints. It shares only name parsing with the
// production code: it has no projection, index or bound.
import { countDaysBetween } from '@sobrou/domain/dates';
import { parseProductAttributes } from '@sobrou/domain/products/attributes';
import { createProductMatcher } from '@sobrou/domain/products/equivalence';
import { matchesListItem } from '@sobrou/domain/products/matching';

const BULK_SIZES = { kg: { amount: 1000, unit: 'g' }, l: { amount: 1000, unit: 'ml' } };

/** Sorts ascending by the tuple that `getKeys` returns. */
function sortBy(values, getKeys) {
  return [...values].sort((left, right) => {
    const [leftKeys, rightKeys] = [getKeys(left), getKeys(right)];
    const index = leftKeys.findIndex((key, keyIndex) => key !== rightKeys[keyIndex]);
    return index < 0 ? 0 : leftKeys[index] < rightKeys[index] ? -1 : 1;
  });
}

function findOffers(storeIds, pricePoints, today) {
  const currentPoints = sortBy(
    pricePoints
      .map((point) => ({
        ...point,
        cents: Math.round(point.unitPrice * 100),
        ageDays: countDaysBetween(point.observedAt, today),
      }))
      .filter(({ ageDays }) => ageDays >= 0 && ageDays <= 60),
    (point) => [point.ageDays, !point.verified, -point.cents, point.rawName, point.unit],
  );
  return [...new Set(currentPoints.map((point) => point.productId))].flatMap((productId) => {
    const pointsByStore = storeIds.map((storeId) =>
      currentPoints.filter((point) => point.productId === productId && point.storeId === storeId),
    );
    const hasVerified = pointsByStore.flat().some((point) => point.verified);
    const sample = sortBy(
      pointsByStore.flatMap((points) =>
        points.filter((point) => point.verified === hasVerified).slice(0, 10),
      ),
      (point) => [point.cents],
    ).map((point) => point.cents);
    const middle = sample.length >> 1;
    const median = sample.length % 2 ? sample[middle] : (sample[middle - 1] + sample[middle]) / 2;
    const isValid = ({ cents, verified }) => cents <= 3 * median && (verified || 3 * cents >= median);
    return pointsByStore.flatMap((points) => points.filter(isValid).slice(0, 1));
  });
}

function priceItem(item, allOffers) {
  const text = item.productRawName ?? item.label;
  const matchesName = item.productRawName
    ? createProductMatcher(text)
    : (rawName) => matchesListItem(text, rawName);
  const isPinned = (offer) => offer.productId === item.productId;
  const isBulk = (offer) => offer.unit in BULK_SIZES;
  const preferPinned = (offers) => (offers.some(isPinned) ? offers.filter(isPinned) : offers);
  const statedSize = BULK_SIZES[item.unit] ?? parseProductAttributes(text).size;

  const allowedOffers = allOffers.filter((offer) => !item.excludedProductIds.includes(offer.productId));
  const hasPinned = (storeId) => allowedOffers.some((offer) => offer.storeId === storeId && isPinned(offer));
  let offers = allowedOffers
    .filter((offer) => (hasPinned(offer.storeId) ? isPinned(offer) : matchesName(offer.rawName)))
    .map((offer) => ({
      ...offer,
      size: BULK_SIZES[offer.unit] ?? parseProductAttributes(offer.rawName).size,
    }))
    .filter(({ size }) => !size || !statedSize || size.unit === statedSize.unit);

  const referenceOffers = preferPinned(offers);
  const countStores = (predicate) =>
    new Set(referenceOffers.filter(predicate).map((offer) => offer.storeId)).size;
  const unsizedStoreCount = countStores(() => true) - countStores((offer) => offer.size);
  if (!statedSize && unsizedStoreCount > countStores(isBulk))
    offers = offers.filter((offer) => !isBulk(offer));
  else if (offers.some(isBulk)) offers = offers.filter((offer) => offer.size);

  const sizes = preferPinned(offers.filter((offer) => offer.size)).map((offer) => offer.size);
  const countSize = ({ amount, unit }) =>
    sizes.filter((size) => size.amount === amount && size.unit === unit).length;
  const [commonSize] = sortBy(sizes, (size) => [-countSize(size), -size.amount, size.unit]);
  const unitSize = statedSize ?? commonSize;
  const amount = unitSize?.amount * item.quantity;

  function computeTotalCents(offer) {
    if (isBulk(offer)) return Math.round((offer.cents * amount) / 1000);
    if (offer.size) return offer.cents * Math.ceil(amount / offer.size.amount);
    return (
      offer.cents * Math.ceil(item.unit === 'un' ? item.quantity : amount / (commonSize?.amount ?? amount))
    );
  }
  return sortBy(
    offers
      .filter(({ size }) => !size || size.unit === unitSize.unit)
      .map((offer) => ({ ...offer, itemId: item.id, totalCents: computeTotalCents(offer) })),
    (line) => [!line.size, line.totalCents, !line.verified, line.ageDays, line.productId],
  );
}

/** Reduces ranked stores to the fields that the reference and `comparePrices` must agree on. */
export function summarizeRanking(stores) {
  return stores.map(({ id, totalCents, lines }) => ({
    id,
    totalCents,
    lines: lines.map((line) => [
      line.itemId,
      line.productId,
      line.rawName,
      line.unitPrice,
      line.totalCents,
      line.ageDays,
      line.verified,
    ]),
  }));
}

/** `stores` are `{ id, distanceKm }`, in range or not. */
export function computeReferenceRanking({ items, stores, pricePoints, radius, today }) {
  const storesInRange = stores.filter((store) => store.distanceKm <= radius);
  const offers = findOffers(
    storesInRange.map((store) => store.id),
    pricePoints,
    today,
  );
  const linesByItem = items.map((item) => priceItem(item, offers));
  const pricedStores = storesInRange
    .map((store) => {
      const lines = linesByItem.flatMap(
        (itemLines) => itemLines.find((line) => line.storeId === store.id) ?? [],
      );
      return { ...store, lines, totalCents: lines.reduce((sum, line) => sum + line.totalCents, 0) };
    })
    .filter((store) => store.lines.length > 0);
  return summarizeRanking(
    sortBy(pricedStores, (store) => [-store.lines.length, store.totalCents, store.distanceKm, store.id]),
  );
}
