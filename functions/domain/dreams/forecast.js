import { countMonthsBetween, getMonthKey, shiftMonthKey } from '../dates.js';
import { MAX_AMOUNT_CENTS } from '../money.js';

export const MAX_FORECAST_YEARS = 50;

const PACE_MONTH_COUNT = 6;
const AMOUNT_STEPS = [
  { limitCents: 10_000, stepCents: 1000 },
  { limitCents: 100_000, stepCents: 5000 },
  { limitCents: 500_000, stepCents: 10_000 },
  { limitCents: Infinity, stepCents: 50_000 },
];

/**
 * Returns the mean net contribution per month over the last PACE_MONTH_COUNT months, or null without
 * history. Months before the first contribution are excluded, and so is the current one until it has any.
 */
export function computeMonthlyPaceCents({ monthlyTotals }, today) {
  const currentMonthKey = getMonthKey(today);
  const totals = monthlyTotals.filter(({ monthKey }) => monthKey <= currentMonthKey);
  if (totals.length === 0) return null;

  const hasCurrentMonth = totals.some(({ monthKey }) => monthKey === currentMonthKey);
  const lastMonthKey = shiftMonthKey(currentMonthKey, hasCurrentMonth ? 0 : -1);
  const monthCount = Math.min(PACE_MONTH_COUNT, countMonthsBetween(totals[0].monthKey, lastMonthKey) + 1);
  const firstMonthKey = shiftMonthKey(lastMonthKey, 1 - monthCount);
  const recentTotals = totals.filter(({ monthKey }) => monthKey >= firstMonthKey);
  return Math.max(0, Math.ceil(recentTotals.reduce((sum, total) => sum + total.amountCents, 0) / monthCount));
}

/**
 * Returns the month in which saving `monthlyCents` (positive) reaches the target, or null beyond
 * MAX_FORECAST_YEARS. What was saved this month counts towards this month's amount.
 */
export function estimateFinishMonth(dream, monthlyCents, today) {
  const dueCents = Math.max(0, monthlyCents - Math.max(0, dream.thisMonthCents));
  const laterCents = Math.max(0, dream.targetAmountCents - dream.netCents - dueCents);
  const monthCount = Math.ceil(laterCents / monthlyCents);
  return monthCount > MAX_FORECAST_YEARS * 12 ? null : shiftMonthKey(getMonthKey(today), monthCount);
}

/** Returns the next round amount above (`direction` 1) or below (-1) `cents`. Steps grow with the amount. */
export function stepMonthlyCents(cents, direction) {
  const adjacentCents = cents + direction;
  const { stepCents } = AMOUNT_STEPS.find(({ limitCents }) => adjacentCents < limitCents);
  const stepCount = (direction > 0 ? Math.ceil : Math.floor)(adjacentCents / stepCents);
  return Math.min(MAX_AMOUNT_CENTS, Math.max(0, stepCount * stepCents));
}
