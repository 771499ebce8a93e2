import { getMonthKey, shiftMonthKey } from '../dates.js';
import { MAX_AMOUNT_CENTS } from '../money.js';

const COVERED_MONTH_COUNT = 6;
const HISTORY_MONTH_COUNT = 12;
const MIN_HISTORY_MONTH_COUNT = 2;
// Records that begin after this day of their first month would understate that month.
const LATEST_START_DAY = 10;

/**
 * Returns `{ averageCents, targetCents }`, or null without enough complete months. `monthlyExpenses` is
 * `[{ monthKey, amountCents }]`; a month without expenses is treated as unrecorded, not as zero.
 */
export function proposeEmergencyFund({ monthlyExpenses, firstExpenseDate }, today) {
  const currentMonthKey = getMonthKey(today);
  const firstMonthKey = shiftMonthKey(currentMonthKey, -HISTORY_MONTH_COUNT);
  const completeMonths = monthlyExpenses.filter(
    ({ monthKey }) =>
      monthKey >= firstMonthKey &&
      monthKey < currentMonthKey &&
      firstExpenseDate <= `${monthKey}-${LATEST_START_DAY}`,
  );
  if (completeMonths.length < MIN_HISTORY_MONTH_COUNT) return null;

  const totalCents = completeMonths.reduce((sum, month) => sum + month.amountCents, 0);
  const averageCents = Math.round(totalCents / completeMonths.length);
  return { averageCents, targetCents: Math.min(MAX_AMOUNT_CENTS, averageCents * COVERED_MONTH_COUNT) };
}
