// Past purchases that a shopping list can be filled from.
import { createItemFromPurchase } from '@sobrou/domain/lists/listItems';
import { foldText } from '@sobrou/domain/text';

// Keeps the cost of a search independent of the length of the history.
const SEARCHED_RECEIPT_COUNT = 100;

export const recentReceiptsQuery = {
  tables: ['recordedReceipts', 'storePreferences'],
  run: (store, { limit }) =>
    store.query(
      `SELECT receipt.id, COALESCE(nickname, storeName) AS storeName, date, itemCount
       FROM recordedReceipts AS receipt LEFT JOIN storePreferences ON storePreferences.id = receipt.storeId
       ORDER BY date DESC, issuedAt DESC LIMIT ?`,
      [limit],
    ),
};

/**
 * Recently bought products with a word that starts with each word of `searchText`. Names that start with it
 * come first, then the most frequently bought.
 */
export const purchaseSuggestionsQuery = {
  tables: ['recordedReceipts', 'receiptItems'],
  async run(store, { searchText, limit }) {
    const words = foldText(searchText).split(' ');
    const purchases = await store.query(
      `SELECT productId, cleanName, rawName, quantity, unit, MAX(receipt.date) AS date
       FROM (SELECT id, date FROM recordedReceipts ORDER BY date DESC LIMIT ?) AS receipt
       JOIN receiptItems ON receiptId = receipt.id
       WHERE ${words.map(() => `instr(' ' || searchText, ' ' || ?)`).join(' AND ')}
       GROUP BY cleanName
       ORDER BY 1 IN (instr(searchText, ?), instr(lower(cleanName), ?)) DESC,
         COUNT(DISTINCT receiptId) DESC, date DESC, cleanName LIMIT ?`,
      [SEARCHED_RECEIPT_COUNT, ...words, words[0], words[0], limit],
    );
    return purchases.map((purchase) => ({ item: createItemFromPurchase(purchase), date: purchase.date }));
  },
};
