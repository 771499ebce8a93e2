// Prices one list item at the same amount in every store. A size is `{ amount, unit: 'g'|'ml'|'un' }`.
import { parseProductAttributes } from '../products/attributes.js';
import { PIECE_GRAMS } from '../products/lexicon/typicalSizes.js';
import { groupBy } from './groupBy.js';
import { getMatchText, readSize, SIZE_BY_BULK_UNIT } from './offers.js';
import { compareText, toMicros } from './priceHistory.js';
import { compareLineCosts } from './savings.js';

const MICROS_PER_CENT = 10_000;
// Keeps a rounding error in a quotient such as 3 × 0.1 / 0.1 from adding a pack.
const PACK_COUNT_TOLERANCE = 1e-9;

function createCandidate(offer) {
  const bulkSize = offer.size ? null : SIZE_BY_BULK_UNIT[offer.unit];
  return { offer, isBulk: Boolean(bulkSize), size: bulkSize ?? offer.size };
}

/**
 * A price per kg or litre cannot be compared with the price of a unit of unknown size, so one of the two
 * kinds is dropped: the latter when the item states an amount, otherwise the one that prices fewer stores.
 */
function removeIncomparableCandidates(candidates, referenceCandidates, statedSize) {
  const storeGroups = [...groupBy(referenceCandidates, ({ offer }) => offer.storeId).values()];
  const bulkStoreCount = storeGroups.filter((group) => group.some(({ isBulk }) => isBulk)).length;
  const unsizedStoreCount = storeGroups.filter((group) => group.every(({ size }) => !size)).length;
  if (!statedSize && unsizedStoreCount > bulkStoreCount) return candidates.filter(({ isBulk }) => !isBulk);
  return candidates.some(({ isBulk }) => isBulk) ? candidates.filter(({ size }) => size) : candidates;
}

/** A tie goes to the larger size, which smaller packs can add up to. */
function findMostCommonSize(candidates) {
  const sizes = candidates.map(({ size }) => size).filter(Boolean);
  const [largestGroup] = [...groupBy(sizes, ({ amount, unit }) => `${amount}${unit}`).values()].sort(
    (left, right) =>
      right.length - left.length ||
      right[0].amount - left[0].amount ||
      compareText(left[0].unit, right[0].unit),
  );
  return largestGroup?.[0] ?? null;
}

/** Returns the estimated grams of one piece when `label` counts pieces (`limão 6 un`), otherwise undefined. */
function findPieceGrams(label) {
  const { type, size } = parseProductAttributes(label);
  return size?.unit === 'un' ? PIECE_GRAMS[type] : undefined;
}

function countPacks(amount, packAmount) {
  return Math.max(1, Math.ceil(amount / packAmount - PACK_COUNT_TOLERANCE));
}

function priceCandidate({ offer, isBulk, size }, targetSize, unsizedPackCount) {
  const multiplier = isBulk
    ? targetSize.amount / size.amount
    : size
      ? countPacks(targetSize.amount, size.amount)
      : unsizedPackCount;
  const totalCents = Math.round(Math.round(toMicros(offer.unitPrice) * multiplier) / MICROS_PER_CENT);
  return { offer, size, packCount: isBulk ? null : multiplier, totalCents };
}

function compareLines(left, right) {
  return (
    compareLineCosts(left, right) ||
    right.offer.verified - left.offer.verified ||
    compareText(right.offer.observedAt, left.offer.observedAt) ||
    compareText(left.offer.productId, right.offer.productId)
  );
}

const filterByUnit = (candidates, targetSize) =>
  candidates.filter(({ size }) => !size || !targetSize || size.unit === targetSize.unit);

/** The pinned product, where a store in range has it, decides how the item is measured. */
function selectReferenceCandidates(item, candidates) {
  const pinnedCandidates = candidates.filter(({ offer }) => offer.productId === item.productId);
  return pinnedCandidates.length > 0 ? pinnedCandidates : candidates;
}

/**
 * Returns `targetSize`, the amount that every store is priced at (null when no size is known), and the
 * cheapest line of each store in `linesByStoreId`. A line's `packCount` is null for a product sold by
 * weight or volume, and its `size` is null when the name has no readable size.
 */
export function priceItem(item, offers) {
  const statedSize = SIZE_BY_BULK_UNIT[item.unit] ?? readSize(getMatchText(item));
  const allCandidates = filterByUnit(offers.map(createCandidate), statedSize);
  const candidates = removeIncomparableCandidates(
    allCandidates,
    selectReferenceCandidates(item, allCandidates),
    statedSize,
  );
  const commonSize =
    findMostCommonSize(selectReferenceCandidates(item, candidates)) ?? findMostCommonSize(candidates);
  const unitSize = statedSize ?? commonSize;
  const targetSize = unitSize && { amount: unitSize.amount * item.quantity, unit: unitSize.unit };
  // A pack of unknown size is assumed to have the most common size or, without one, to be one piece.
  const unsizedPackCount =
    item.unit === 'un'
      ? countPacks(item.quantity, 1)
      : countPacks(targetSize.amount, commonSize?.amount ?? findPieceGrams(item.label) ?? targetSize.amount);

  const linesByStoreId = new Map();
  for (const candidate of filterByUnit(candidates, targetSize)) {
    const line = priceCandidate(candidate, targetSize, unsizedPackCount);
    const bestLine = linesByStoreId.get(line.offer.storeId);
    if (!bestLine || compareLines(line, bestLine) < 0) linesByStoreId.set(line.offer.storeId, line);
  }
  return { targetSize, linesByStoreId };
}
