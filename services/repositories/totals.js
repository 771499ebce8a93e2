// Sums read `monthlyTotals` and at most one month of entries, so their cost does not follow the history.
import { buildCategoryJoin } from './categories.js';

const UPCOMING_CONDITION = `date > ?1 AND date <= substr(?1, 1, 7) || '-31'`;

/**
 * A subquery with the columns of `monthlyTotals` that sums to the entries dated up to parameter `?1`
 * (today): whole months, and a negative row for each upcoming entry of the current one.
 */
export const SETTLED_TOTALS_SQL = `(
  SELECT monthKey, type, categoryId, isOpeningBalance, amountCents, entryCount FROM monthlyTotals
  WHERE monthKey <= substr(?1, 1, 7)
  UNION ALL
  SELECT substr(?1, 1, 7), type, categoryId, isOpeningBalance, -amountCents, -1 FROM transactions
  WHERE ${UPCOMING_CONDITION})`;

const SIGNED_SUM_SQL = `total(iif(type = 'income', amountCents, -amountCents))`;

/** The balance and the month's figures as of `today`. */
export const balanceSummaryQuery = {
  tables: ['monthlyTotals', 'investments', 'profile'],
  async run(store, { today }) {
    const { assetsCents, hasEntries, hasOpeningBalance, ...summary } = await store.queryFirst(
      `SELECT projectedCents, hasOpeningBalance, incomeCents, expenseCents,
         EXISTS (SELECT 1 FROM monthlyTotals) AS hasEntries,
         projectedCents - (SELECT ${SIGNED_SUM_SQL} FROM transactions WHERE ${UPCOMING_CONDITION}) AS balanceCents,
         (SELECT total(currentValueCents) FROM investments)
           + (SELECT total(availableCapitalCents) FROM profile) AS assetsCents
       FROM (SELECT ${SIGNED_SUM_SQL} AS projectedCents, total(isOpeningBalance) AS hasOpeningBalance
             FROM monthlyTotals WHERE monthKey <= substr(?1, 1, 7)),
            (SELECT total(amountCents) FILTER (WHERE type = 'income') AS incomeCents,
               total(amountCents) FILTER (WHERE type = 'expense') AS expenseCents
             FROM ${SETTLED_TOTALS_SQL} WHERE monthKey = substr(?1, 1, 7) AND NOT isOpeningBalance)`,
      [today],
    );
    return {
      ...summary,
      hasEntries: Boolean(hasEntries),
      hasOpeningBalance: Boolean(hasOpeningBalance),
      netWorthCents: summary.balanceCents + assetsCents,
    };
  },
};

/** Expenses up to `today` in an inclusive month range: `{ id, name, color, icon, amountCents }`, largest first. */
export const categoryTotalsQuery = {
  tables: ['monthlyTotals', 'categories'],
  run: (store, { startMonthKey, endMonthKey, today }) =>
    store.query(
      `SELECT category.id, category.name, category.color, category.icon, sum(amountCents) AS amountCents
       FROM ${SETTLED_TOTALS_SQL} AS settled ${buildCategoryJoin('settled')}
       WHERE monthKey BETWEEN ?2 AND ?3 AND type = 'expense' AND NOT isOpeningBalance
       GROUP BY category.id HAVING sum(amountCents) > 0 ORDER BY sum(amountCents) DESC, category.name`,
      [today, startMonthKey, endMonthKey],
    ),
};
