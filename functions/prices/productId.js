import { createHash } from 'node:crypto';
import { getProductKey, normalizeGtin } from '@sobrou/domain/products/identity';

const GTIN_LENGTH = 14;
const NAME_HASH_LENGTH = 20;

/** Returns the id of the Product of a receipt item: its 14-digit GTIN, or a hash of its name and unit. */
export function getProductId(item) {
  return (
    normalizeGtin(item.gtin) ??
    createHash('sha256').update(getProductKey(item)).digest('hex').slice(0, NAME_HASH_LENGTH)
  );
}

export function isGtinProductId(productId) {
  return productId.length === GTIN_LENGTH;
}
