import { normalizeSaleUnit } from '@sobrou/domain/products/identity';
import { listWordForms } from '@sobrou/domain/products/inflection';
import { storeNicknamesQuery } from './storeNicknames.js';
import { storeVisitsQuery } from './storeVisits.js';

const STORE_TABLES = ['recordedReceipts', 'storePreferences'];
const NICKNAME_JOIN = 'LEFT JOIN storePreferences ON storePreferences.id = receipt.storeId';

/** The rows of `storeVisitsQuery`, with the user's nickname as `storeName` where there is one. */
export const storeHistoryQuery = {
  tables: STORE_TABLES,
  async run(store, { period }) {
    const [visits, nicknamesById] = await Promise.all([
      storeVisitsQuery.run(store, { period }),
      storeNicknamesQuery.run(store),
    ]);
    return visits.map((visit) => ({
      ...visit,
      storeName: nicknamesById.get(visit.storeId) ?? visit.storeName,
    }));
  },
};

/** The receipts of `storeId`, newest first. */
export const storeReceiptsQuery = {
  tables: STORE_TABLES,
  run: (store, { storeId }) =>
    store.query(
      `SELECT receipt.id, coalesce(nickname, storeName) AS storeName, storeAddress, date, issuedAt, itemCount,
         totalCents
       FROM recordedReceipts AS receipt ${NICKNAME_JOIN} WHERE storeId = ? ORDER BY date DESC, issuedAt DESC`,
      [storeId],
    ),
};

/** The `limit` most recently bought products that match every word of `searchText`, with their last price. */
export const productHistoryQuery = {
  tables: ['recordedReceipts', 'receiptItems'],
  run(store, { searchText, limit }) {
    const wordForms = listWordForms(searchText);
    // CROSS JOIN fixes the join order: the subquery reads receipts from the newest and stops at `limit`.
    return store.query(
      `SELECT item.productId, cleanName, unit, unitPrice, date, max(issuedAt) AS issuedAt,
         count(DISTINCT receiptId) AS receiptCount
       FROM (SELECT productId, row_number() OVER () AS position FROM (
         SELECT DISTINCT productId
         FROM recordedReceipts AS receipt CROSS JOIN receiptItems AS item ON receiptId = receipt.id
         WHERE ${wordForms.map(() => '(instr(item.searchText, ?) OR instr(item.searchText, ?))').join(' AND ')}
         ORDER BY date DESC LIMIT ?)) AS page
       CROSS JOIN receiptItems AS item ON item.productId = page.productId
       CROSS JOIN recordedReceipts AS receipt ON receipt.id = receiptId
       GROUP BY position ORDER BY position`,
      [...wordForms.flat(), limit],
    );
  },
};

/**
 * The `purchases` of `productId`, newest first; repeated lines of a receipt at one price are one purchase.
 * `comparablePurchases` are those sold by the same unit as the last one.
 */
export const productPricesQuery = {
  tables: [...STORE_TABLES, 'receiptItems'],
  async run(store, { productId }) {
    const purchases = await store.query(
      `SELECT item.id, receiptId, cleanName, coalesce(nickname, storeName) AS storeName, date, unit, unitPrice,
         sum(quantity) AS quantity
       FROM receiptItems AS item CROSS JOIN recordedReceipts AS receipt ON receipt.id = receiptId
       ${NICKNAME_JOIN} WHERE productId = ?
       GROUP BY receiptId, unit, unitPrice ORDER BY issuedAt DESC, min(lineIndex)`,
      [productId],
    );
    const saleUnit = normalizeSaleUnit(purchases[0]?.unit);
    const comparablePurchases = purchases.filter(({ unit }) => normalizeSaleUnit(unit) === saleUnit);
    return { purchases, comparablePurchases };
  },
};
