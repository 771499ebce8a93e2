import { foldText } from '@sobrou/domain/text';
import { frequentCategoriesQuery } from './categories.js';
import { buildEntriesSql } from './transactionLists.js';

const MIN_PREFIX_LENGTH = 3;
const MAX_LINKABLE_RECEIPT_COUNT = 30;

/** The editor's starting point. It is read once, so that a pull does not replace what is being typed. */
export const editorDataQuery = {
  tables: [],
  run: async (store, { transactionId, today }) => ({
    entry: transactionId
      ? await store.queryFirst(buildEntriesSql('WHERE entry.id = ?'), [transactionId])
      : null,
    categories: await frequentCategoriesQuery.run(store, { today }),
  }),
};

/** `{ note, categoryId }` of the latest entry whose note equals `note` or else starts with it, or null. */
export const categorySuggestionQuery = {
  tables: [],
  async run(store, { note, type }) {
    const prefix = foldText(note);
    if (prefix === '') return null;
    return store.queryFirst(
      `SELECT note, categoryId FROM transactions WHERE type = ?1 AND searchText = (
         SELECT min(searchText) FROM transactions WHERE type = ?1 AND searchText BETWEEN ?2 AND ?3)
       ORDER BY date DESC, createdAt DESC LIMIT 1`,
      [type, prefix, prefix.length < MIN_PREFIX_LENGTH ? prefix : `${prefix}\u{10ffff}`],
    );
  },
};

/** The recorded receipts, those nearest to `date` first. */
export const linkableReceiptsQuery = {
  tables: ['receipts'],
  run: (store, { date }) =>
    store.query(
      `SELECT receipt.id, date, totalCents, coalesce(nickname, storeName) AS storeName
       FROM recordedReceipts AS receipt LEFT JOIN storePreferences ON storePreferences.id = storeId
       WHERE date BETWEEN date(?1, '-1 year') AND date(?1, '+1 year')
       ORDER BY abs(julianday(date) - julianday(?1)) LIMIT ${MAX_LINKABLE_RECEIPT_COUNT}`,
      [date],
    ),
};
