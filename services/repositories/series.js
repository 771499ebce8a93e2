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

/** Writes the `amountCents` and `date` of each of `installments`. */
export function rescheduleInstallments(store, installments) {
  return store.write(async (transaction) => {
    for (const { id, amountCents, date } of installments) {
      await transaction.update('transactions', id, { amountCents, date });
    }
  });
}

/** Moves the installments `ids` to `date` and divides `amountCents`, at least one centavo each, among them. */
export function payOffInstallments(store, ids, { amountCents, date }) {
  const amounts = apportionTotal(amountCents, Array(ids.length).fill(1));
  return rescheduleInstallments(
    store,
    ids.map((id, index) => ({ id, amountCents: amounts[index], date })),
  );
}
