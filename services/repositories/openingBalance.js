import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';
import { countDeletedEntries } from './deletedEntries.js';

const ID_PREFIX = 'opening-balance-';

/** The id of the opening balance entry, or null. */
export const openingBalanceIdQuery = {
  tables: ['transactions'],
  async run(store) {
    const entry = await store.queryFirst(
      `SELECT id FROM monthlyTotals CROSS JOIN transactions ON date BETWEEN monthKey AND monthKey || '-31'
       WHERE monthlyTotals.isOpeningBalance AND transactions.isOpeningBalance LIMIT 1`,
    );
    return entry?.id ?? null;
  },
};

/**
 * Records the balance before the first entry. The id counts the opening balances deleted so far, so two
 * devices that both answer the offer write the same row.
 */
export function createOpeningBalance(store, { type, amountCents, today }) {
  return store.write(async (transaction) => {
    const { date } = await transaction.queryFirst(
      'SELECT coalesce(min(date), ?1) AS date FROM transactions WHERE date <= ?1',
      [today],
    );
    const deletedCount = await countDeletedEntries(transaction, ID_PREFIX);
    await transaction.upsert('transactions', `${ID_PREFIX}${deletedCount}`, {
      type,
      amountCents,
      date,
      categoryId: FALLBACK_CATEGORY_IDS[type],
      isOpeningBalance: true,
      // Sorts before the other entries of its day.
      createdAt: 0,
    });
  });
}
