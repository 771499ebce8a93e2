import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addCalendarDays, addCalendarMonths, getMonthKey } from '../dates.js';
import { MAX_AMOUNT_CENTS } from '../money.js';
import { estimateFinishMonth } from './forecast.js';
import { buildSavingsSeries, compareWithPlan, computeInstallment, suggestContributionCents } from './plan.js';
import { computeProgress } from './progress.js';

const TODAY = '2027-03-15';

function buildDream({ initialCents = 0, centsByMonth = {}, ...overrides }, today = TODAY) {
  const dream = {
    targetAmountCents: 120_000,
    startDate: '2027-01-20',
    targetDate: '2027-12-10',
    netCents: Object.values(centsByMonth).reduce((sum, cents) => sum + cents, initialCents),
    thisMonthCents: centsByMonth[getMonthKey(today)] ?? 0,
    monthlyTotals: Object.entries(centsByMonth).map(([monthKey, amountCents]) => ({ monthKey, amountCents })),
    ...overrides,
  };
  return { ...dream, ...computeProgress(dream, today) };
}

const plans = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: MAX_AMOUNT_CENTS })),
    fc.nat(),
    fc.nat(800),
    fc.nat(1500),
  )
  .map(([targetAmountCents, initialCents, startDayOffset, dayCount]) => ({
    targetAmountCents,
    initialCents: initialCents % targetAmountCents,
    startDate: addCalendarDays('2027-01-01', startDayOffset),
    targetDate: addCalendarDays('2027-01-01', startDayOffset + dayCount),
  }));

/** Pays `getPaymentCents(dream, today, monthIndex)` each month up to the target date. Returns the final Dream. */
function simulatePayments(plan, getPaymentCents) {
  const centsByMonth = {};
  for (let monthIndex = 0; ; monthIndex += 1) {
    const [today] = [addCalendarMonths(plan.startDate, monthIndex), plan.targetDate].sort();
    const getDream = () => buildDream({ ...plan, centsByMonth }, today);
    centsByMonth[getMonthKey(today)] = getPaymentCents(getDream(), today, monthIndex);
    const dream = getDream();
    if (dream.status === 'achieved' || getMonthKey(today) === getMonthKey(plan.targetDate)) return dream;
  }
}

test('paying the suggestion each month reaches the target by its date, to the centavo', () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const payments = [];
      const finalDream = simulatePayments(plan, (dream, today) => {
        assert.equal(compareWithPlan(dream, today).status, 'onTrack');
        payments.push(suggestContributionCents(dream, today));
        assert.ok(estimateFinishMonth(dream, payments.at(-1), today) <= getMonthKey(plan.targetDate));
        return payments.at(-1);
      });
      assert.equal(finalDream.savedCents, plan.targetAmountCents);
      assert.ok(payments.every(Number.isInteger) && Math.max(...payments) - Math.min(...payments) <= 1);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the suggestion makes up for skipped, partial and extra payments and for withdrawals', () => {
  fc.assert(
    fc.property(plans, fc.array(fc.constantFrom(-1, 0, 0.5, 3)), (plan, factors) => {
      const finalDream = simulatePayments(plan, (dream, today, monthIndex) => {
        const suggestedCents = suggestContributionCents(dream, today);
        const isLastMonth = getMonthKey(today) === getMonthKey(plan.targetDate);
        if (isLastMonth || monthIndex >= factors.length) return suggestedCents;
        const paymentCents = Math.round(suggestedCents * factors[monthIndex]);
        return Math.max(-dream.savedCents, Math.min(dream.remainingCents, paymentCents));
      });
      assert.equal(finalDream.savedCents, plan.targetAmountCents);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("this month's contributions reduce what is due, and a withdrawal is spread", () => {
  const getInstallment = (cents) =>
    computeInstallment(buildDream({ centsByMonth: { '2027-03': cents }, initialCents: 20_000 }), TODAY);
  assert.deepEqual(getInstallment(4000), { monthlyCents: 10_000, dueCents: 6000 });
  assert.deepEqual(getInstallment(19_000), { monthlyCents: 9000, dueCents: 0 });
  assert.deepEqual(getInstallment(-10_000), { monthlyCents: 11_000, dueCents: 11_000 });
});

test('without a plan, the suggestion is the last deposit or what an overdue Dream lacks', () => {
  const getSuggestion = (overrides) =>
    suggestContributionCents(buildDream({ targetDate: null, ...overrides }), TODAY);
  assert.equal(getSuggestion({ lastDepositCents: null }), null);
  assert.equal(getSuggestion({ lastDepositCents: 5000 }), 5000);
  assert.equal(getSuggestion({ lastDepositCents: 5000, initialCents: 119_000 }), 1000);
  assert.equal(getSuggestion({ targetDate: '2027-03-14', initialCents: 20_000 }), 100_000);
});

test('a Dream is behind only for months that have ended', () => {
  const getComparison = (cents) => compareWithPlan(buildDream({ centsByMonth: { '2027-02': cents } }), TODAY);
  assert.deepEqual(getComparison(19_999), { status: 'behind', differenceCents: 1 });
  assert.equal(getComparison(20_000).status, 'onTrack');
  assert.equal(getComparison(30_000).status, 'onTrack');
  assert.deepEqual(getComparison(30_001), { status: 'ahead', differenceCents: 1 });
});

test('the series run from the initial amount to the target, within a bounded range', () => {
  const dream = buildDream({
    targetDate: '2027-04-30',
    initialCents: 20_000,
    centsByMonth: { '2027-01': 30_000, '2027-03': -5000 },
  });
  assert.deepEqual(buildSavingsSeries(dream, TODAY).map(Object.values), [
    ['2026-12', 20_000, 20_000],
    ['2027-01', 50_000, 45_000],
    ['2027-02', 50_000, 70_000],
    ['2027-03', 45_000, 95_000],
    ['2027-04', null, 120_000],
  ]);
  assert.equal(
    buildSavingsSeries(buildDream({ startDate: '2001-01-01', targetDate: '2099-01-01' }), TODAY).length,
    61,
  );
});
