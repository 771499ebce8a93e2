import {
  createItemFromPurchase,
  MAX_LIST_NAME_LENGTH,
  mergeItems,
  truncateText,
} from '@sobrou/domain/lists/listItems';
import { collapseWhitespace } from '@sobrou/domain/text';
import { receiptQuery } from './receipts.js';

const getDraftKey = (listId) => `listDraft:${listId}`;
const normalizeName = (name) => truncateText(collapseWhitespace(name), MAX_LIST_NAME_LENGTH);
const findItems = (reader, listId) => reader.find('listItems', 'listId = ? ORDER BY createdAt, id', [listId]);

/** Every list, newest first, with its `itemCount` and `checkedCount`. */
export const shoppingListsQuery = {
  tables: ['shoppingLists', 'listItems'],
  run: (store) =>
    store.query(
      `SELECT list.id, list.name, COUNT(item.id) AS itemCount, COALESCE(SUM(item.checked), 0) AS checkedCount
       FROM shoppingLists AS list LEFT JOIN listItems AS item ON item.listId = list.id
       GROUP BY list.id ORDER BY list.createdAt DESC, list.id`,
    ),
};

/** One list with its `items` and the `draftText` left in its input, or null when it does not exist. */
export const shoppingListQuery = {
  tables: ['shoppingLists', 'listItems'],
  async run(store, { listId }) {
    const [list, items, draftText] = await Promise.all([
      store.get('shoppingLists', listId),
      findItems(store, listId),
      store.getLocalValue(getDraftKey(listId)),
    ]);
    return list && { ...list, items, draftText: draftText ?? '' };
  },
};

/** Consecutive `createdAt` values keep the items in their given order. */
function insertItems(transaction, listId, items, firstCreatedAt) {
  return transaction.insert(
    'listItems',
    items.map(({ id: _sourceId, ...item }, index) => ({
      excludedProductIds: [],
      ...item,
      listId,
      checked: false,
      createdAt: firstCreatedAt + index,
    })),
  );
}

/** Creates a list with unchecked copies of `items` and returns its id. */
export function createList(store, name, items = []) {
  return store.write(async (transaction) => {
    const listId = await transaction.insert('shoppingLists', { name: normalizeName(name) });
    await insertItems(transaction, listId, items, store.getNowMs());
    return listId;
  });
}

export async function createListFromReceipt(store, receiptId, name) {
  const { items, nickname, storeName } = await receiptQuery.run(store, { receiptId });
  return createList(store, name || nickname || storeName, mergeItems([], items.map(createItemFromPurchase)));
}

export function renameList(store, listId, name) {
  return store.write((transaction) =>
    transaction.update('shoppingLists', listId, { name: normalizeName(name) }),
  );
}

/** A reconciler removes the items once the deletion is final. */
export function removeList(store, listId, undoToken) {
  return store.write((transaction) => transaction.remove('shoppingLists', listId, { undoToken }));
}

export function addListItems(store, listId, newItems) {
  return store.write(async (transaction) => {
    const currentItems = await findItems(transaction, listId);
    const changedItems = mergeItems(currentItems, newItems);
    for (const { id, quantity, checked } of changedItems.filter((item) => item.id)) {
      await transaction.update('listItems', id, { quantity, checked });
    }
    const firstCreatedAt = Math.max(store.getNowMs(), (currentItems.at(-1)?.createdAt ?? 0) + 1);
    await insertItems(
      transaction,
      listId,
      changedItems.filter((item) => !item.id),
      firstCreatedAt,
    );
  });
}

export function updateListItems(store, idOrIds, patch) {
  return store.write((transaction) => transaction.update('listItems', idOrIds, patch));
}

export function removeListItems(store, idOrIds, undoToken) {
  return store.write((transaction) => transaction.remove('listItems', idOrIds, { undoToken }));
}

export function saveListDraft(store, listId, text) {
  return store.setLocalValue(getDraftKey(listId), text);
}
