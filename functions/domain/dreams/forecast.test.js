import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeMonthlyPaceCents, estimateFinishMonth, stepMonthlyCents } from './forecast.js';

const TODAY = '2027-03-15';

function getPaceCents(centsByMonth) {
  const monthlyTotals = Object.entries(centsByMonth).map(([monthKey, amountCents]) => ({
    monthKey,
    amountCents,
  }));
  return computeMonthlyPaceCents({ monthlyTotals }, TODAY);
}

test('the pace counts skipped months, but not a current month without contributions', () => {
  assert.equal(getPaceCents({ '2027-01': 300, '2027-02': 300 }), 300);
  assert.equal(getPaceCents({ '2027-01': 300, '2027-03': 300 }), 200);
  assert.equal(getPaceCents({ '2026-08': 90_000, '2026-09': 600 }), 100);
});

test('there is no pace without history, and it is zero without recent growth', () => {
  assert.equal(getPaceCents({}), null);
  assert.equal(getPaceCents({ '2026-01': 500 }), 0);
  assert.equal(getPaceCents({ '2027-01': 500, '2027-02': -900 }), 0);
});

test("the finish month does not count this month's payment twice", () => {
  const dream = { targetAmountCents: 100_000, netCents: 40_000, thisMonthCents: 0 };
  assert.equal(estimateFinishMonth(dream, 20_000, TODAY), '2027-05');
  assert.equal(estimateFinishMonth({ ...dream, thisMonthCents: 20_000 }, 20_000, TODAY), '2027-06');
  assert.equal(estimateFinishMonth(dream, 60_000, TODAY), '2027-03');
  assert.equal(estimateFinishMonth(dream, 1, TODAY), null);
});

test('a step moves to the adjacent round amount', () => {
  assert.deepEqual(
    [0, 9000, 10_000, 53_125].map((cents) => stepMonthlyCents(cents, 1)),
    [1000, 10_000, 15_000, 55_000],
  );
  assert.deepEqual(
    [0, 10_000, 15_000, 53_125].map((cents) => stepMonthlyCents(cents, -1)),
    [0, 9000, 10_000, 50_000],
  );
});
