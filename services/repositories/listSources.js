// Past purchases that a shopping list can be filled from.
import { createItemFromPurchase } from '@sobrou/domain/lists/listItems';
import { listWordForms } from '@sobrou/domain/products/inflection';

// Keeps the cost of a search independent of the length of the history.
const SEARCHED_RECEIPT_COUNT = 100;
const WORD_PREFIX_SQL = `instr(' ' || searchText, ' ' || ?)`;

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
 * Recently bought products with a word that starts with each word of `searchText` or its singular. Names
 * that start with it come first, then the most frequently bought.
 */
export const purchaseSuggestionsQuery = {
  tables: ['recordedReceipts', 'receiptItems'],
  async run(store, { searchText, limit }) {
    const wordForms = listWordForms(searchText);
    const [[, firstSingular]] = wordForms;
    const purchases = await store.query(
      `SELECT productId, cleanName, rawName, quantity, unit, MAX(receipt.date) AS date
       FROM (SELECT id, date FROM recordedReceipts ORDER BY date DESC LIMIT ?) AS receipt
       JOIN receiptItems ON receiptId = receipt.id
       WHERE ${wordForms.map(() => `(${WORD_PREFIX_SQL} OR ${WORD_PREFIX_SQL})`).join(' AND ')}
       GROUP BY cleanName
       ORDER BY 1 IN (instr(searchText, ?), instr(lower(cleanName), ?)) DESC,
         COUNT(DISTINCT receiptId) DESC, date DESC, cleanName LIMIT ?`,
      [SEARCHED_RECEIPT_COUNT, ...wordForms.flat(), firstSingular, firstSingular, limit],
    );
    return purchases.map((purchase) => ({ item: createItemFromPurchase(purchase), date: purchase.date }));
  },
};
