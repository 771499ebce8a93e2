import { FALLBACK_CATEGORY_IDS } from '@sobrou/domain/categories';
import { MAX_AMOUNT_CENTS } from '@sobrou/domain/money';
import { countDeletedEntries } from './deletedEntries.js';
import { balanceSummaryQuery } from './totals.js';

/** Numbers the adjustments of `today`, so two devices that both adjust before they sync write one row. */
async function getNextAdjustmentId(transaction, today) {
  const idPrefix = `adjustment-${today}-`;
  const entries = await transaction.find('transactions', 'id GLOB ?', [`${idPrefix}*`]);
  return `${idPrefix}${entries.length + (await countDeletedEntries(transaction, idPrefix))}`;
}

/**
 * Adds the entry that brings today's balance to `amountCents`, which is negative when `type` is `expense`.
 * Resolves with the signed difference.
 */
export function adjustBalance(store, { type, amountCents, note, today }) {
  return store.write(async (transaction) => {
    const { balanceCents } = await balanceSummaryQuery.run(transaction, { today });
    const differenceCents = (type === 'income' ? amountCents : -amountCents) - balanceCents;
    if (differenceCents === 0) return 0;
    if (Math.abs(differenceCents) > MAX_AMOUNT_CENTS) {
      const error = new Error(`A difference of ${differenceCents} centavos exceeds MAX_AMOUNT_CENTS`);
      throw Object.assign(error, { code: 'adjustment_too_large' });
    }
    const entryType = differenceCents > 0 ? 'income' : 'expense';
    await transaction.upsert('transactions', await getNextAdjustmentId(transaction, today), {
      type: entryType,
      amountCents: Math.abs(differenceCents),
      date: today,
      categoryId: FALLBACK_CATEGORY_IDS[entryType],
      note,
    });
    return differenceCents;
  });
}
