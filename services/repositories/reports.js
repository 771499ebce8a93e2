import { countMonthsBetween, getMonthRange, shiftMonthKey } from '@sobrou/domain/dates';
import { storeHistoryQuery } from './purchaseHistory.js';
import { SETTLED_TOTALS_SQL, categoryTotalsQuery } from './totals.js';

const RANKING_SIZE = 5;

/** Returns `{ monthKey, incomeCents, expenseCents }` for every month of the range, oldest first. */
async function listMonthlyTotals(store, { startMonthKey, endMonthKey, today }) {
  const rows = await store.query(
    `SELECT monthKey, total(amountCents) FILTER (WHERE type = 'income') AS incomeCents,
       total(amountCents) FILTER (WHERE type = 'expense') AS expenseCents
     FROM ${SETTLED_TOTALS_SQL} WHERE monthKey BETWEEN ?2 AND ?3 AND NOT isOpeningBalance GROUP BY monthKey`,
    [today, startMonthKey, endMonthKey],
  );
  const rowsByMonthKey = new Map(rows.map((row) => [row.monthKey, row]));
  return Array.from({ length: countMonthsBetween(startMonthKey, endMonthKey) + 1 }, (_, index) => {
    const monthKey = shiftMonthKey(startMonthKey, index);
    return rowsByMonthKey.get(monthKey) ?? { monthKey, incomeCents: 0, expenseCents: 0 };
  });
}

/** The entries of an inclusive month range up to `today`, without the opening balance. */
export const reportQuery = {
  tables: categoryTotalsQuery.tables,
  async run(store, params) {
    // Queued together, so that no write can commit between the two reads.
    const [months, categories] = await Promise.all([
      listMonthlyTotals(store, params),
      categoryTotalsQuery.run(store, params),
    ]);
    const sumField = (fieldName) => months.reduce((sum, month) => sum + month[fieldName], 0);
    return {
      months,
      categories,
      incomeCents: sumField('incomeCents'),
      expenseCents: sumField('expenseCents'),
    };
  },
};

/** The stores and products with the most spent. A receipt counts once, in full, on its printed date. */
export const purchaseRankingsQuery = {
  tables: [...storeHistoryQuery.tables, 'receiptItems'],
  async run(store, { startMonthKey, endMonthKey, today }) {
    const { startDate } = getMonthRange(startMonthKey);
    const [endDate] = [getMonthRange(endMonthKey).endDate, today].sort();
    const [stores, products] = await Promise.all([
      storeHistoryQuery.run(store, { period: { startDate, endDate } }),
      store.query(
        `SELECT productId, cleanName, max(date) AS lastDate, sum(lineTotalCents) AS totalCents,
           count(DISTINCT receiptId) AS receiptCount
         FROM recordedReceipts AS receipt CROSS JOIN receiptItems ON receiptId = receipt.id
         WHERE date BETWEEN ? AND ? GROUP BY productId ORDER BY sum(lineTotalCents) DESC, cleanName LIMIT ?`,
        [startDate, endDate, RANKING_SIZE],
      ),
    ]);
    stores.sort((first, second) => second.totalCents - first.totalCents);
    return { stores: stores.slice(0, RANKING_SIZE), products };
  },
};
