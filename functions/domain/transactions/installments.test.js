import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../money.js';
import { apportionTotal } from './apportion.js';
import { MAX_INSTALLMENT_COUNT, splitIntoInstallments } from './installments.js';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test('apportioned parts add up and are within one unit of their exact share', () => {
  const weightsArbitrary = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), { minLength: 1 });
  fc.assert(
    fc.property(weightsArbitrary, (weights) => {
      const parts = apportionTotal(100, weights);
      assert.equal(sumValues(parts), 100);
      parts.forEach((part, index) =>
        assert.ok(Math.abs(part - (100 * weights[index]) / sumValues(weights)) < 1),
      );
    }),
    { seed: 1 },
  );
});

test('installments add up to the centavo and have distinct ids and months', () => {
  const totalArbitrary = fc.integer({ min: MAX_INSTALLMENT_COUNT, max: MAX_AMOUNT_CENTS });
  const countArbitrary = fc.integer({ min: 2, max: MAX_INSTALLMENT_COUNT });
  fc.assert(
    fc.property(totalArbitrary, countArbitrary, (amountCents, installmentCount) => {
      const installments = splitIntoInstallments(
        { id: 'tv', amountCents, date: '2027-01-31' },
        { installmentCount },
      );
      const amounts = installments.map((installment) => installment.amountCents);
      assert.equal(sumValues(amounts), amountCents);
      assert.ok(Math.max(...amounts) - Math.min(...amounts) <= 1);
      assert.equal(new Set(installments.map(({ id }) => id)).size, installmentCount);
      assert.equal(new Set(installments.map(({ date }) => date.slice(0, 7))).size, installmentCount);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a purchase under way starts at its number, and day 31 falls on a short month’s last day', () => {
  const installments = splitIntoInstallments(
    { id: 'sofa', amountCents: 10_003, date: '2028-01-31' },
    { installmentCount: 5, firstNumber: 2 },
  );
  assert.deepEqual(
    installments.map(({ id, installmentNumber, amountCents, date }) => [
      id,
      installmentNumber,
      amountCents,
      date,
    ]),
    [
      ['sofa', 2, 2001, '2028-01-31'],
      ['sofa_1_5', 3, 2001, '2028-02-29'],
      ['sofa_2_5', 4, 2000, '2028-03-31'],
      ['sofa_3_5', 5, 2000, '2028-04-30'],
    ],
  );
});
