// A calendar date is a `YYYY-MM-DD` string and a month key is `YYYY-MM`. Both sort as text.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';

// America/Sao_Paulo has had a fixed offset since daylight saving time ended in 2019.
const SAO_PAULO_OFFSET_MS = -3 * 60 * 60 * 1000;

/** Returns the calendar date of `instant` (a Date or epoch milliseconds) in the device's time zone. */
export function toCalendarDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the calendar date of `instant` in America/Sao_Paulo, the server's reference time zone. */
export function toSaoPauloDate(instant) {
  return new Date(Number(instant) + SAO_PAULO_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns local noon of `calendarDate`, which no offset transition moves to another day. */
export function toLocalDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function isCalendarDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && toCalendarDate(toLocalDate(value)) === value;
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addCalendarMonths(calendarDate, monthCount) {
  return toCalendarDate(addMonths(toLocalDate(calendarDate), monthCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getMonthKey(calendarDate) {
  return calendarDate.slice(0, 7);
}

export function shiftMonthKey(monthKey, monthCount) {
  return getMonthKey(addCalendarMonths(`${monthKey}-01`, monthCount));
}

export function countMonthsBetween(startMonthKey, endMonthKey) {
  return differenceInCalendarMonths(toLocalDate(`${endMonthKey}-01`), toLocalDate(`${startMonthKey}-01`));
}

/** Returns the inclusive bounds of `monthKey`. */
export function getMonthRange(monthKey) {
  const startDate = `${monthKey}-01`;
  return { startDate, endDate: toCalendarDate(lastDayOfMonth(toLocalDate(startDate))) };
}
