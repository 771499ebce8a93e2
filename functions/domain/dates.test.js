import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthKey,
  getMonthRange,
  isCalendarDate,
  shiftMonthKey,
  toCalendarDate,
  toLocalDate,
  toSaoPauloDate,
} from './dates.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const DAY_MS = 86_400_000;
const formatEpochDay = (epochDay) => new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
const epochDays = fc.integer({ min: 5000, max: 40_000 });

test('toCalendarDate returns the local date at both ends of a day', () => {
  assert.equal(toCalendarDate(new Date(2026, 11, 31, 23, 59, 59)), '2026-12-31');
  assert.equal(toCalendarDate(new Date(2027, 0, 1).getTime()), '2027-01-01');
});

test('toSaoPauloDate changes at 03:00 UTC', () => {
  assert.equal(toSaoPauloDate(Date.parse('2027-01-01T02:59:59.999Z')), '2026-12-31');
  assert.equal(toSaoPauloDate(new Date('2027-01-01T03:00:00Z')), '2027-01-01');
});

test('toSaoPauloDate agrees with the time zone database since 2020', () => {
  const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/Sao_Paulo' });
  const instants = fc.integer({ min: Date.UTC(2020), max: Date.UTC(2040) });
  fc.assert(
    fc.property(instants, (instant) => assert.equal(toSaoPauloDate(instant), format(instant))),
    PROPERTY_OPTIONS,
  );
});

test('a day whose midnight was skipped by daylight saving time keeps its date and length', () => {
  assert.equal(toCalendarDate(toLocalDate('2018-11-04')), '2018-11-04');
  assert.equal(countDaysBetween('2018-11-03', '2018-11-05'), 2);
});

test('isCalendarDate accepts only existing dates in YYYY-MM-DD form', () => {
  assert.equal(isCalendarDate('2028-02-29'), true);
  const invalidValues = [
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-00-10',
    '2027-1-5',
    '05/01/2027',
    '2027-01-05T00:00',
    '',
    null,
    undefined,
  ];
  for (const value of invalidValues) assert.equal(isCalendarDate(value), false, String(value));
});

test('day arithmetic agrees with arithmetic on epoch days', () => {
  const property = fc.property(epochDays, epochDays, (startDay, endDay) => {
    const [startDate, endDate] = [startDay, endDay].map(formatEpochDay);
    assert.equal(addCalendarDays(startDate, endDay - startDay), endDate);
    assert.equal(countDaysBetween(startDate, endDate), endDay - startDay);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('addCalendarMonths clamps to the last day of a shorter month', () => {
  assert.deepEqual(
    [-2, 1, 2, 13].map((monthCount) => addCalendarMonths('2027-01-31', monthCount)),
    ['2026-11-30', '2027-02-28', '2027-03-31', '2028-02-29'],
  );
});

test('countMonthsBetween inverts shiftMonthKey', () => {
  assert.equal(shiftMonthKey('2027-01', -1), '2026-12');
  const property = fc.property(epochDays, fc.integer({ min: -420, max: 420 }), (epochDay, monthCount) => {
    const monthKey = getMonthKey(formatEpochDay(epochDay));
    assert.equal(countMonthsBetween(monthKey, shiftMonthKey(monthKey, monthCount)), monthCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('month ranges cover the calendar without a gap or an overlap', () => {
  const property = fc.property(epochDays.map(formatEpochDay), (date) => {
    const monthKey = getMonthKey(date);
    const { startDate, endDate } = getMonthRange(monthKey);
    assert.ok(startDate <= date && date <= endDate);
    assert.equal(addCalendarDays(endDate, 1), getMonthRange(shiftMonthKey(monthKey, 1)).startDate);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
