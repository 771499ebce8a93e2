import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addCalendarDays, isCalendarDate } from '../dates.js';
import { buildRule, getOccurrenceDate, listOccurrences, rescheduleRule } from './recurrence.js';
import { getSeriesIndex } from './series.js';

// The range includes years in which Brazil had daylight saving time.
const dateArbitrary = fc.nat(5000).map((dayCount) => addCalendarDays('2016-01-01', dayCount));
const ruleArbitrary = fc
  .tuple(dateArbitrary, fc.constantFrom('weekly', 'monthly', 'yearly'), fc.nat(800))
  .map(([date, frequency, dayCount]) =>
    buildRule({ id: 'rent_2', date }, { frequency, endDate: addCalendarDays(date, dayCount) }),
  );

function listDates(date, schedule, today) {
  return listOccurrences(buildRule({ id: 'rent', date }, schedule), today).map(
    (occurrence) => occurrence.date,
  );
}

test('occurrences keep their day through short months, leap years and offset changes', () => {
  assert.deepEqual(listDates('2027-01-31', { frequency: 'monthly', endDate: '2027-04-29' }, '2027-01-01'), [
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
  assert.deepEqual(listDates('2024-02-29', { frequency: 'yearly' }, '2027-02-01').slice(-2), [
    '2027-02-28',
    '2028-02-29',
  ]);
  assert.deepEqual(listDates('2018-10-28', { frequency: 'weekly', endDate: '2018-11-11' }, '2018-10-28'), [
    '2018-10-28',
    '2018-11-04',
    '2018-11-11',
  ]);
});

test('occurrences reach the end of the twelfth month ahead, and the first always exists', () => {
  assert.equal(listDates('2027-01-31', { frequency: 'monthly' }, '2027-01-01').at(-1), '2028-01-31');
  assert.deepEqual(listDates('2031-05-05', { frequency: 'weekly' }, '2027-01-01'), ['2031-05-05']);
});

test('a rule yields every occurrence from its start to its end, in order and with its index in the id', () => {
  fc.assert(
    fc.property(ruleArbitrary, (rule) => {
      const occurrences = listOccurrences(rule, rule.endDate);
      assert.equal(occurrences[0].date, rule.startDate);
      occurrences.forEach((occurrence, index) => {
        assert.ok(isCalendarDate(occurrence.date) && occurrence.date <= rule.endDate);
        assert.ok(index === 0 || occurrences[index - 1].date < occurrence.date);
        assert.equal(getSeriesIndex(occurrence), index);
      });
      assert.ok(getOccurrenceDate(rule, occurrences.length) > rule.endDate);
      assert.deepEqual(listOccurrences(rule, rule.endDate, 3), occurrences.slice(3));
    }),
    { seed: 1 },
  );
});

test('rescheduling puts the occurrence on the date and keeps the number of occurrences', () => {
  fc.assert(
    fc.property(ruleArbitrary, fc.nat(12), dateArbitrary, (rule, index, date) => {
      const movedRule = rescheduleRule(rule, index, date);
      assert.equal(getOccurrenceDate(movedRule, index), date);
      assert.equal(
        listOccurrences(movedRule, movedRule.endDate).length,
        listOccurrences(rule, rule.endDate).length,
      );
    }),
    { seed: 1 },
  );
});
