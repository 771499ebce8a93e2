// A store's projection is a few pages. A page is a hash table: each field is a bucket that holds, one per
// line, the price histories whose index keys hash to it. A comparison reads only its items' buckets.
import { crc32 } from 'node:zlib';
import { groupBy } from '@sobrou/domain/comparison/groupBy';
import { deriveNameFields, getMatchText } from '@sobrou/domain/comparison/offers';
import { buildPriceHistory, compareText } from '@sobrou/domain/comparison/priceHistory';
import { getLabelIndexKeys, getProductIndexKeys } from '@sobrou/domain/products/matching';
import { isGtinProductId } from './productId.js';

const NAME_BUCKET_COUNT = 1024;
const ID_BUCKET_COUNT = 256;
// Leaves room under Firestore's 1 MiB document limit for the field names.
const MAX_PAGE_BYTES = 900_000;
// All pages of a store are written in one request, which Firestore limits to 10 MiB.
export const MAX_PAGE_COUNT = 8;

const getNameBucket = (indexKey) => `n${crc32(indexKey) % NAME_BUCKET_COUNT}`;
export const getIdBucket = (productId) => `i${crc32(productId) % ID_BUCKET_COUNT}`;

/** Returns the buckets that hold every product which can price the ListItem `item`. */
export function getItemBuckets(item) {
  const matchText = getMatchText(item);
  const buckets = getLabelIndexKeys(matchText).map(getNameBucket);
  if (!item.productId) return buckets;
  return [
    ...buckets,
    ...getProductIndexKeys(matchText).slice(0, 1).map(getNameBucket),
    getIdBucket(item.productId),
  ];
}

function getHistoryBuckets(history) {
  const [{ productId }] = history;
  const rawNames = new Set(history.map((point) => point.rawName));
  const buckets = new Set(
    [...rawNames].flatMap((rawName) => getProductIndexKeys(rawName)).map(getNameBucket),
  );
  // Other stores print other names for the same GTIN, so a name alone would not find all its prices.
  if (isGtinProductId(productId) || buckets.size === 0) buckets.add(getIdBucket(productId));
  return buckets;
}

/** A point ends with its name and the fields derived from it, unless they equal those of the first point. */
function encodeHistory(history) {
  const points = history.map(({ observedAt, unitPrice, verified, rawName, unit }, index) => {
    const price = [observedAt, unitPrice, Number(verified)];
    if (index > 0 && rawName === history[0].rawName && unit === history[0].unit) return price;
    const { indexKeys, size } = deriveNameFields({ rawName, unit });
    return [...price, [rawName, unit, indexKeys, size]];
  });
  return JSON.stringify([history[0].productId, points]);
}

function decodeHistory(storeId, line) {
  const [productId, points] = JSON.parse(line);
  return points.map(([observedAt, unitPrice, verified, nameFields = points[0].at(-1)]) => {
    const [rawName, unit, indexKeys, size] = nameFields;
    return {
      productId,
      storeId,
      rawName,
      unit,
      unitPrice,
      observedAt,
      verified: verified === 1,
      indexKeys,
      size,
    };
  });
}

/** Returns the price histories in `page`, which may hold only some of its buckets. */
export function decodePage(storeId, page) {
  const lines = new Set(Object.values(page).flatMap((bucket) => bucket.split('\n')));
  return [...lines].map((line) => decodeHistory(storeId, line));
}

function compareByRetention(left, right) {
  const hasVerifiedPoint = (history) => history.some((point) => point.verified);
  return (
    hasVerifiedPoint(right) - hasVerifiedPoint(left) ||
    compareText(right[0].observedAt, left[0].observedAt) ||
    compareText(left[0].productId, right[0].productId)
  );
}

/**
 * Encodes the PricePoints of one store as at most `MAX_PAGE_COUNT` pages. When they do not fit, products
 * with only unverified prices are dropped first, then those seen least recently.
 */
export function encodePages(pricePoints) {
  const histories = [...groupBy(pricePoints, (point) => point.productId).values()]
    .map(buildPriceHistory)
    .sort(compareByRetention);
  const pages = [];
  let freeBytes = 0;
  for (const history of histories) {
    const line = encodeHistory(history);
    const buckets = getHistoryBuckets(history);
    const byteCount = (Buffer.byteLength(line) + 1) * buckets.size;
    if (byteCount > freeBytes) {
      if (pages.length === MAX_PAGE_COUNT) break;
      pages.push({});
      freeBytes = MAX_PAGE_BYTES;
    }
    freeBytes -= byteCount;
    const page = pages.at(-1);
    for (const bucket of buckets) page[bucket] = page[bucket] ? `${page[bucket]}\n${line}` : line;
  }
  return pages;
}
