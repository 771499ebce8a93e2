import { MAX_COMPARED_ITEMS } from '@sobrou/domain/comparison/comparedItems';
import { compareList } from '@sobrou/domain/comparison/compareList';
import { toSaoPauloDate } from '@sobrou/domain/dates';
import { getProfileRef } from '../accounts/profiles.js';
import { documentIdSchema } from '../callable.js';
import { createRefusal } from '../refusals.js';
import { describeStore, findStoresInRange, searchAreaSchema } from '../stores/findStoresInRange.js';
import { readPriceHistories } from './projection.js';

async function readListItems(firestore, uid, listId) {
  // A tombstone has no `listId`, so the query skips deleted items.
  const { docs } = await getProfileRef(firestore, uid)
    .collection('listItems')
    .where('listId', '==', listId)
    .limit(MAX_COMPARED_ITEMS + 1)
    .get();
  if (docs.length > MAX_COMPARED_ITEMS) {
    throw createRefusal('invalid_input', { fields: ['listId'], maxItemCount: MAX_COMPARED_ITEMS });
  }
  return docs
    .map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }))
    .sort((left, right) => left.createdAt - right.createdAt);
}

async function comparePrices({ firestore, uid, input: { listId, ...searchArea }, nowMs }) {
  const [items, stores] = await Promise.all([
    readListItems(firestore, uid, listId),
    findStoresInRange(firestore, searchArea),
  ]);
  const histories = await readPriceHistories(firestore, stores, items);
  return compareList({ items, stores: stores.map(describeStore), histories, today: toSaoPauloDate(nowMs) });
}

export const comparePricesCallable = {
  requiredFeature: 'priceComparison',
  inputSchema: searchAreaSchema.extend({ listId: documentIdSchema }),
  runtimeOptions: { memory: '1GiB' },
  handle: comparePrices,
};
