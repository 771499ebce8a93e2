import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBreakdown, formatQuantity, formatUnitPrice } from './receiptAmounts.js';

test('computeBreakdown returns the part of the total that lines and discount do not explain', () => {
  const items = [{ lineTotalCents: 700 }, { lineTotalCents: 300 }];
  for (const [discountCents, totalCents, differenceCents] of [
    [100, 900, 0],
    [100, 1150, 250],
    [0, 990, -10],
  ]) {
    assert.deepEqual(computeBreakdown({ items, discountCents, totalCents }), {
      subtotalCents: 1000,
      differenceCents,
    });
  }
});

test('quantities and unit prices keep their printed precision', () => {
  assert.deepEqual([2, 0.345, 1200].map(formatQuantity), ['2', '0,345', '1.200']);
  assert.deepEqual([5, 5.899].map(formatUnitPrice), ['R$\u00a05,00', 'R$\u00a05,899']);
});
