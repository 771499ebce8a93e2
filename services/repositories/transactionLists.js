import { getMonthRange } from '@sobrou/domain/dates';
import { parseAmountCents } from '@sobrou/domain/money';
import { foldText } from '@sobrou/domain/text';
import { listIds } from '../database/tables.js';
import { buildCategoryJoin } from './categories.js';

const ENTRY_TABLES = ['transactions', 'categories', 'receipts', 'storePreferences'];
const LEADING_UPCOMING_COUNT = 2;
const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, installmentNumber DESC';
const OLDEST_FIRST = 'ORDER BY date, createdAt, installmentNumber';
const FILTER_CONDITION = `(?1 IS NULL OR (type = ?1 AND NOT isOpeningBalance))
  AND (?2 IS NULL OR (categoryId = ?2 AND NOT isOpeningBalance))`;

/** Returns a query for the transactions that `clausesSql` selects, with their category and store name. */
export function buildEntriesSql(clausesSql) {
  return `SELECT entry.*, category.name AS categoryName, category.icon AS categoryIcon,
      category.color AS categoryColor,
      (SELECT coalesce(nickname, storeName) FROM receipts
       LEFT JOIN storePreferences ON storePreferences.id = storeId
       WHERE receipts.id = entry.receiptId) AS storeName
    FROM transactions AS entry ${buildCategoryJoin('entry')} ${clausesSql}`;
}

const concatenateEntriesSql = (...clauses) =>
  clauses.map((clausesSql) => `SELECT * FROM (${buildEntriesSql(clausesSql)})`).join(' UNION ALL ');

/** The `limit` latest entries up to `today`, and the `limit` next ones. */
export const nearestEntriesQuery = {
  tables: ENTRY_TABLES,
  async run(store, { today, limit }) {
    const entries = await store.query(
      concatenateEntriesSql(
        `WHERE date <= ?1 ${NEWEST_FIRST} LIMIT ?2`,
        `WHERE date > ?1 ${OLDEST_FIRST} LIMIT ?2`,
      ),
      [today, limit],
    );
    return {
      recentEntries: entries.filter(({ date }) => date <= today),
      upcomingEntries: entries.filter(({ date }) => date > today),
    };
  },
};

const MONTH_ENTRIES_SQL = buildEntriesSql(
  `WHERE ${FILTER_CONDITION} AND date BETWEEN ?3 AND ?4 ${NEWEST_FIRST} LIMIT ?6`,
);
const MONTH_SUMS_SQL = `SELECT json_group_object(type, json_array(monthCents, upcomingCents)) FROM (
  SELECT type, sum(amountCents) AS monthCents,
    (SELECT total(amountCents) FROM transactions
     WHERE ${FILTER_CONDITION} AND date BETWEEN max(?3, date(?5, '+1 day')) AND ?4
       AND type = monthlyTotals.type AND NOT isOpeningBalance) AS upcomingCents
  FROM monthlyTotals WHERE ${FILTER_CONDITION} AND monthKey = substr(?3, 1, 7) AND NOT isOpeningBalance
  GROUP BY type)`;

async function listMonth(store, { monthKey, type, categoryId, today, limit, isUpcomingExpanded }) {
  const { startDate, endDate } = getMonthRange(monthKey);
  // One statement, so the sums always agree with the rows. SQLite evaluates their subquery once.
  const entries = await store.query(`SELECT *, (${MONTH_SUMS_SQL}) AS sumsJson FROM (${MONTH_ENTRIES_SQL})`, [
    type,
    categoryId,
    startDate,
    endDate,
    today,
    limit,
  ]);
  const sumsByType = JSON.parse(entries[0]?.sumsJson ?? '{}');
  function getTotal(entryType) {
    const [monthCents, upcomingCents] = sumsByType[entryType] ?? [0, 0];
    return { settledCents: monthCents - upcomingCents, upcomingCents };
  }
  // The month's later bills would push today's entries off the screen, so only the nearest ones lead.
  const firstSettledIndex = entries.findIndex(({ date }) => date <= today);
  const collapsedCount = isUpcomingExpanded ? 0 : Math.max(0, firstSettledIndex - LEADING_UPCOMING_COUNT);
  return {
    entries: entries.slice(collapsedCount),
    collapsedCount,
    totals: { income: getTotal('income'), expense: getTotal('expense') },
  };
}

/** Returns the condition for one folded search `term`. `bindParam(value)` returns an SQL parameter. */
function buildTermCondition(term, categories, bindParam) {
  const [text, cents] = [term, parseAmountCents(term)].map(bindParam);
  const categoryParams = listIds(categories.filter(({ name }) => foldText(name).includes(term))).map(
    bindParam,
  );
  return `(instr(entry.searchText, ${text}) OR amountCents = ${cents}
    OR (categoryId IN (${categoryParams.join()}) AND NOT isOpeningBalance)
    OR (receiptId IS NOT NULL AND receiptId IN (
      SELECT id FROM receipts WHERE instr(searchText, ${text}) OR totalCents = ${cents}
        OR storeId IN (SELECT id FROM storePreferences WHERE instr(searchText, ${text}))
      UNION ALL
      SELECT receiptId FROM receiptItems WHERE instr(searchText, ${text}) OR lineTotalCents = ${cents})))`;
}

function sumSettledEntries(entries, type, today) {
  const settledCents = entries
    .filter((entry) => entry.type === type && entry.date <= today && !entry.isOpeningBalance)
    .reduce((sum, entry) => sum + entry.amountCents, 0);
  return { settledCents, upcomingCents: 0 };
}

/** Entries that match every term of `searchText`: the past from the newest, then the upcoming ones. */
async function searchEntries(store, { searchText, type, categoryId, today, limit }) {
  const foldedText = foldText(searchText);
  const terms = parseAmountCents(foldedText) ? [foldedText] : foldedText.replace(/r\$ /g, 'r$').split(' ');
  const categories = await store.find('categories');
  const params = [type, categoryId, today, limit];
  const bindParam = (value) => `?${params.push(value)}`;
  const conditionSql = [
    FILTER_CONDITION,
    ...terms.map((term) => buildTermCondition(term, categories, bindParam)),
  ].join(' AND ');
  const entriesSql = concatenateEntriesSql(
    `WHERE date <= ?3 AND ${conditionSql} ${NEWEST_FIRST} LIMIT ?4`,
    `WHERE date > ?3 AND ${conditionSql} ${OLDEST_FIRST} LIMIT ?4`,
  );
  const entries = await store.query(`${entriesSql} LIMIT ?4`, params);
  // The history is read again only when past matches fill the page, in which case the first read ended early.
  const summedRows =
    entries[limit - 1]?.date <= today
      ? await store.query(
          `SELECT type, isOpeningBalance, max(date) AS date, sum(amountCents) AS amountCents
           FROM transactions AS entry WHERE date <= ?3 AND ${conditionSql} GROUP BY type, isOpeningBalance`,
          params,
        )
      : entries;
  const [income, expense] = ['income', 'expense'].map((name) => sumSettledEntries(summedRows, name, today));
  return { entries, collapsedCount: 0, totals: { income, expense } };
}

/**
 * The first `limit` entries of `monthKey` or, given a `searchText`, of the matches in all months, with
 * totals that ignore `limit`. The result includes the `filters` that produced it.
 */
export const transactionListQuery = {
  tables: [...ENTRY_TABLES, 'receiptItems'],
  async run(store, params) {
    const filters = { type: null, categoryId: null, ...params };
    const listEntries = filters.searchText?.trim() ? searchEntries : listMonth;
    return { filters, ...(await listEntries(store, filters)) };
  },
};
