import { COLLECTIONS } from '../collections.js';
import { addCalendarMonths } from '../dates.js';
import { apportionTotal } from './apportion.js';

export const MAX_INSTALLMENT_COUNT = COLLECTIONS.transactions.fields.installmentCount.max;

/**
 * Divides `entry.amountCents` into `installmentCount` monthly entries, the odd centavos in the first ones.
 * Returns those from `firstNumber` on; that one keeps the id and the date of `entry`.
 */
export function splitIntoInstallments(entry, { installmentCount, firstNumber = 1 }) {
  return apportionTotal(entry.amountCents, Array(installmentCount).fill(1))
    .slice(firstNumber - 1)
    .map((amountCents, index) => ({
      ...entry,
      id: index === 0 ? entry.id : `${entry.id}_${index}_${installmentCount}`,
      amountCents,
      date: addCalendarMonths(entry.date, index),
      seriesId: entry.id,
      installmentNumber: firstNumber + index,
      installmentCount,
    }));
}
