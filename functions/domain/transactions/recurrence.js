import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthKey,
  getMonthRange,
  shiftMonthKey,
} from '../dates.js';

/** Occurrences exist as entries through the end of this many months after the current one. */
const HORIZON_MONTH_COUNT = 12;
const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 };
const DAYS_PER_WEEK = 7;

const getDayOfMonth = (date) => Number(date.slice(8));

/** Returns the rule whose first occurrence is `entry`. */
export function buildRule(
  { id, type, amountCents, categoryId, note, date, createdAt },
  { frequency, endDate = null },
) {
  const schedule = { frequency, dayOfMonth: getDayOfMonth(date), startDate: date, endDate };
  return { id, type, amountCents, categoryId, note, createdAt, ...schedule };
}

/** A `dayOfMonth` that the month lacks falls on its last day. */
export function getOccurrenceDate({ frequency, startDate, dayOfMonth }, index) {
  if (frequency === 'weekly') return addCalendarDays(startDate, index * DAYS_PER_WEEK);
  const monthKey = shiftMonthKey(getMonthKey(startDate), index * MONTHS_PER_PERIOD[frequency]);
  const day = Math.min(dayOfMonth, getDayOfMonth(getMonthRange(monthKey).endDate));
  return `${monthKey}-${String(day).padStart(2, '0')}`;
}

/** Returns the index of the last occurrence on or before `date`, and at least 0. */
function findLastIndex(rule, date) {
  const periodCount =
    rule.frequency === 'weekly'
      ? countDaysBetween(rule.startDate, date) / DAYS_PER_WEEK
      : countMonthsBetween(getMonthKey(rule.startDate), getMonthKey(date)) /
        MONTHS_PER_PERIOD[rule.frequency];
  const index = Math.floor(periodCount);
  return Math.max(0, getOccurrenceDate(rule, index) > date ? index - 1 : index);
}

export function buildOccurrence(rule, index) {
  const { id: seriesId, type, amountCents, categoryId, note, createdAt } = rule;
  return {
    id: index === 0 ? seriesId : `${seriesId}_${index}`,
    type,
    amountCents,
    date: getOccurrenceDate(rule, index),
    categoryId,
    note,
    seriesId,
    recurrenceRuleId: seriesId,
    createdAt,
  };
}

/** Returns the occurrences that must exist on `today`, from `startIndex` to the rule's end or the horizon. */
export function listOccurrences(rule, today, startIndex = 0) {
  const horizonDate = getMonthRange(shiftMonthKey(getMonthKey(today), HORIZON_MONTH_COUNT)).endDate;
  const lastIndex = findLastIndex(
    rule,
    rule.endDate && rule.endDate < horizonDate ? rule.endDate : horizonDate,
  );
  return Array.from({ length: lastIndex - startIndex + 1 }, (_, offset) =>
    buildOccurrence(rule, startIndex + offset),
  );
}

/** Returns `rule` moved so that occurrence `index` falls on `date`, with as many occurrences as before. */
export function rescheduleRule(rule, index, date) {
  const startDate =
    rule.frequency === 'weekly'
      ? addCalendarDays(date, -index * DAYS_PER_WEEK)
      : addCalendarMonths(date, -index * MONTHS_PER_PERIOD[rule.frequency]);
  const movedRule = { ...rule, startDate, dayOfMonth: getDayOfMonth(date) };
  const endDate = rule.endDate && getOccurrenceDate(movedRule, findLastIndex(rule, rule.endDate));
  return { ...movedRule, endDate };
}
