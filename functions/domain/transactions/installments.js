import { COLLECTIONS } from '../collections.js';
import { addCalendarMonths, getMonthKey } from '../dates.js';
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

/** An early payoff moves the last installments to one day, no later than the month of the one before. */
function findPayoffDate(installments) {
  const [lastDate, previousDate] = [...installments]
    .sort((left, right) => right.installmentNumber - left.installmentNumber)
    .map(({ date }) => date);
  return previousDate && getMonthKey(lastDate) <= getMonthKey(previousDate) ? lastDate : null;
}

/**
 * Returns the date of `other` once `entry` moves to `date`. Of the series' `installments`, those that were
 * paid off move together, and independently of the monthly ones.
 */
export function computeInstallmentDate(other, { entry, date, installments }) {
  const payoffDate = findPayoffDate(installments);
  const isPaidOff = other.date === payoffDate;
  if (isPaidOff !== (entry.date === payoffDate)) return other.date;
  return isPaidOff ? date : addCalendarMonths(date, other.installmentNumber - entry.installmentNumber);
}
