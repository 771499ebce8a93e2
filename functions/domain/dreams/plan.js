// A plan has one installment per calendar month, including the month of the target date.
// `thisMonthCents` and `monthlyTotals` (`[{ monthKey, amountCents }]`, ascending) exclude the initial amount.
import { countMonthsBetween, getMonthKey, shiftMonthKey } from '../dates.js';

const CHART_PAST_MONTH_COUNT = 24;
const CHART_FUTURE_MONTH_COUNT = 36;

const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));
const countInstallments = (startDate, endDate) =>
  countMonthsBetween(getMonthKey(startDate), getMonthKey(endDate)) + 1;

/**
 * Returns the installment that reaches the target on time and the part of it still due this month, or null
 * unless the Dream is active with a date ahead. Once nothing is due, `monthlyCents` is next month's.
 */
export function computeInstallment(dream, today) {
  if (dream.status !== 'active' || dream.targetDate === null || dream.isOverdue) return null;
  const installmentCount = countInstallments(today, dream.targetDate);
  const missingCents = dream.targetAmountCents - dream.netCents;
  // A net withdrawal is spread over the remaining months instead of being due at once.
  const paidCents = Math.max(0, dream.thisMonthCents);
  const monthlyCents = Math.ceil((missingCents + paidCents) / installmentCount);
  if (paidCents < monthlyCents) return { monthlyCents, dueCents: monthlyCents - paidCents };
  return { monthlyCents: Math.ceil(missingCents / (installmentCount - 1)), dueCents: 0 };
}

/** Returns the amount that fills in a new contribution, or null when there is no basis for one. */
export function suggestContributionCents(dream, today) {
  const installment = computeInstallment(dream, today);
  if (installment) return installment.dueCents || installment.monthlyCents;
  if (dream.isOverdue) return dream.remainingCents;
  return Math.min(dream.lastDepositCents ?? 0, dream.remainingCents) || null;
}

function computeSavedAtMonthEnd({ netCents, monthlyTotals }, monthKey) {
  const laterTotals = monthlyTotals.filter((total) => total.monthKey > monthKey);
  const laterCents = laterTotals.reduce((sum, total) => sum + total.amountCents, 0);
  return Math.max(0, netCents - laterCents);
}

/** Returns a function from a month key to the savings that the plan expects at the end of that month. */
function createSchedule(dream) {
  const baselineMonthKey = shiftMonthKey(getMonthKey(dream.startDate), -1);
  const baselineCents = Math.min(dream.targetAmountCents, computeSavedAtMonthEnd(dream, baselineMonthKey));
  const plannedCents = dream.targetAmountCents - baselineCents;
  const installmentCount = Math.max(1, countInstallments(dream.startDate, dream.targetDate));
  return (monthKey) => {
    const paidCount = clampValue(countMonthsBetween(baselineMonthKey, monthKey), 0, installmentCount);
    // The first installments carry the remainder, one centavo each, as in `computeInstallment`.
    const remainderCents = Math.min(paidCount, plannedCents % installmentCount);
    return baselineCents + paidCount * Math.floor(plannedCents / installmentCount) + remainderCents;
  };
}

/** Requires a target date. The current month's installment is not late until the month ends. */
export function compareWithPlan(dream, today) {
  const getPlannedCents = createSchedule(dream);
  const monthKey = getMonthKey(today);
  const behindCents = getPlannedCents(shiftMonthKey(monthKey, -1)) - dream.savedCents;
  if (behindCents > 0) return { status: 'behind', differenceCents: behindCents };
  const aheadCents = Math.max(0, dream.savedCents - getPlannedCents(monthKey));
  return { status: aheadCents > 0 ? 'ahead' : 'onTrack', differenceCents: aheadCents };
}

/** Returns `[{ monthKey, savedCents, plannedCents }]`. A value is null in a month that its series lacks. */
export function buildSavingsSeries(dream, today) {
  const currentMonthKey = getMonthKey(today);
  const getOffset = (date) => countMonthsBetween(currentMonthKey, getMonthKey(date));
  const baselineOffset = getOffset(dream.startDate) - 1;
  const historyOffset = getOffset(dream.monthlyTotals[0]?.monthKey ?? today) - 1;
  const firstOffset = clampValue(Math.min(baselineOffset, historyOffset), -CHART_PAST_MONTH_COUNT, -1);
  const lastOffset = clampValue(getOffset(dream.targetDate ?? today), 0, CHART_FUTURE_MONTH_COUNT);
  const getPlannedCents = dream.targetDate === null ? null : createSchedule(dream);

  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) => {
    const offset = firstOffset + index;
    const monthKey = shiftMonthKey(currentMonthKey, offset);
    return {
      monthKey,
      savedCents: offset <= 0 ? computeSavedAtMonthEnd(dream, monthKey) : null,
      plannedCents: getPlannedCents && offset >= baselineOffset ? getPlannedCents(monthKey) : null,
    };
  });
}
