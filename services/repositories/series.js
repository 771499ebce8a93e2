import { apportionTotal } from '@sobrou/domain/transactions/apportion';

/** The rule of a recurring series, or null once the series was ended by a deletion. */
export const recurrenceRuleQuery = {
  tables: ['recurrenceRules'],
  run: (store, { seriesId }) => store.get('recurrenceRules', seriesId),
};

/** `{ installments, totalCents }` of the installments of a series that are due after `today`, by date. */
export const remainingInstallmentsQuery = {
  tables: ['transactions'],
  async run(store, { seriesId, today }) {
    const installments = await store.find('transactions', 'seriesId = ? AND date > ? ORDER BY date', [
      seriesId,
      today,
    ]);
    return { installments, totalCents: installments.reduce((sum, entry) => sum + entry.amountCents, 0) };
  },
};

/** Moves the installments `ids` to `date` and divides `amountCents`, at least one centavo each, among them. */
export function payOffInstallments(store, ids, { amountCents, date }) {
  const amounts = apportionTotal(amountCents, Array(ids.length).fill(1));
  return store.write(async (transaction) => {
    for (const [index, id] of ids.entries()) {
      await transaction.update('transactions', id, { amountCents: amounts[index], date });
    }
  });
}
