import { COLLECTIONS } from '@sobrou/domain/collections';
import { applyNicknames, storeNicknamesQuery } from '../repositories/storeNicknames.js';

const KEY_PREFIX = 'comparison:';
const MAX_EXCLUSION_COUNT = COLLECTIONS.listItems.fields.excludedProductIds.maxLength;

/** The last comparison of a list, or null. Stores have the user's nicknames. */
export const savedComparisonQuery = {
  tables: ['localValues', 'storePreferences'],
  async run(store, { listId }) {
    const [comparison, nicknamesById] = await Promise.all([
      store.getLocalValue(KEY_PREFIX + listId),
      storeNicknamesQuery.run(store),
    ]);
    return comparison && { ...comparison, stores: applyNicknames(comparison.stores, nicknamesById) };
  },
};

/** Calls `comparePrices` once the server has every local edit, including a deletion that Undo still holds. */
export async function fetchComparison({ store, syncEngine, callFunction }, request) {
  await syncEngine.flush({ includeHeld: true });
  const result = await callFunction('comparePrices', request);
  return { ...result, radiusKm: request.radius, comparedAt: store.getNowMs() };
}

/** Saves `comparison` for offline use, and removes those of deleted lists. */
export function saveComparison(store, listId, comparison) {
  return store.write(async (transaction) => {
    await transaction.setLocalValue(KEY_PREFIX + listId, comparison);
    await transaction.execute(
      'DELETE FROM localValues WHERE key LIKE ? AND key NOT IN (SELECT ? || id FROM shoppingLists)',
      [`${KEY_PREFIX}%`, KEY_PREFIX],
    );
  });
}

/** Returns the ListItem patch that pins the product of `line`, or removes the pin when `line` is null. */
export function createPinPatch(line) {
  return { productId: line?.productId ?? null, productRawName: line?.rawName ?? null };
}

/** Returns the ListItem patch that excludes the product of `line`. A full list drops its oldest exclusion. */
export function createExclusionPatch(item, line) {
  return {
    ...(item.productId === line.productId && createPinPatch(null)),
    excludedProductIds: [...new Set([...item.excludedProductIds, line.productId])].slice(
      -MAX_EXCLUSION_COUNT,
    ),
  };
}
