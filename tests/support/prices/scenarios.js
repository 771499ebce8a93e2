// A scenario is `{ radius, storeOffsets, receipts, items }`. Receipts are in confirmation order.
import fc from 'fast-check';
import { getProductId } from '../../../functions/prices/productId.js';

const MILK_GTIN = '7890000000017';
const PRODUCTS = [
  { rawName: 'LEITE INTEGRAL ITALAC 1L', unit: 'UN', gtin: null },
  { rawName: 'LEITE DESNATADO PIRACANJUBA 1L', unit: 'UN', gtin: MILK_GTIN },
  // The same GTIN under a name that no label matches: it still enters the median.
  { rawName: 'XQZ PROMO 7', unit: 'UN', gtin: MILK_GTIN },
  { rawName: 'LEITE INTEGRAL TIROL', unit: 'UN', gtin: null },
  { rawName: 'ARROZ CAMIL 5KG', unit: 'PCT', gtin: null },
  { rawName: 'Arroz Camil 5kg', unit: 'UN', gtin: null },
  { rawName: 'ARROZ CAMIL 1KG', unit: 'UN', gtin: null },
  { rawName: 'TOMATE', unit: 'KG', gtin: null },
  { rawName: 'TOMATE', unit: 'UN', gtin: null },
];
const [MILK, GTIN_MILK, RENAMED_MILK] = PRODUCTS;

const productArbitrary = fc.constantFrom(...PRODUCTS);
const lineArbitrary = fc
  .tuple(
    productArbitrary,
    fc.constantFrom(0.23, 0.7, 0.7, 2.1, 2.1, 2.1, 2.11, 4.99, 6.3, 6.31, 40),
    fc.constantFrom(1, 1, 1, 11),
  )
  .map(([product, unitPrice, count]) => Array(count).fill({ ...product, unitPrice }));

const itemArbitrary = fc
  .record({
    label: fc.constantFrom('leite', 'leite integral', 'arroz', 'arroz 5kg', 'tomate', 'sabonete'),
    quantity: fc.constantFrom(1, 2, 1.5),
    unit: fc.constantFrom('un', 'un', 'un', 'kg', 'l'),
    pinned: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, productArbitrary),
    excluded: fc.subarray(PRODUCTS, { maxLength: 1 }),
  })
  .map(({ pinned, excluded, ...item }) => ({
    ...item,
    productId: pinned && getProductId(pinned),
    productRawName: pinned && pinned.rawName,
    excludedProductIds: excluded.map(getProductId),
  }));

export function createScenarioArbitrary(maxReceiptCount) {
  const receiptArbitrary = fc.record({
    storeIndex: fc.nat(2),
    // Few distinct numbers, so that some receipts are confirmed twice with different contents.
    receiptNumber: fc.nat(maxReceiptCount),
    ageDays: fc.constantFrom(0, 1, 1, 7, 30, 59, 60, 61, 90),
    verified: fc.constantFrom(true, true, false),
    items: fc.array(lineArbitrary, { minLength: 1, maxLength: 6 }).map((lines) => lines.flat()),
  });
  return fc.record({
    radius: fc.constantFrom(5, 1, 20),
    // Kilometres beyond the radius.
    storeOffsets: fc.array(fc.constantFrom(-0.5, -0.9, -0.001, 0, 0.001), { minLength: 3, maxLength: 3 }),
    receipts: fc.array(receiptArbitrary, { minLength: 3, maxLength: maxReceiptCount, size: 'max' }),
    items: fc.array(itemArbitrary, { minLength: 2, maxLength: 5 }),
  });
}

/** Each row is `[storeIndex, ageDays, unitPrices, overrides]`. */
function createMilkScenario(rows, storeOffsets = [-3, -2, -1]) {
  const receipts = rows.map(
    ([storeIndex, ageDays, unitPrices, { product = MILK, ...overrides } = {}], receiptNumber) => ({
      storeIndex,
      ageDays,
      receiptNumber,
      verified: true,
      items: unitPrices.map((unitPrice) => ({ ...product, unitPrice })),
      ...overrides,
    }),
  );
  return { radius: 5, storeOffsets, receipts, items: [{ label: 'leite' }] };
}

const UNVERIFIED = { verified: false };

/** `expected` lists the ranking as `[storeIndex, totalCents]`. */
// prettier-ignore
export const BOUNDARY_CASES = {
  'a price counts on day 60 and not on day 61': {
    scenario: createMilkScenario([[0, 60, [5]], [1, 61, [4]]]),
    expected: [[0, 500]],
  },
  'a price counts at exactly 3 times the median and not a centavo above': {
    scenario: createMilkScenario([[0, 1, [0.7, 0.7, 0.7]], [1, 1, [2.1]], [2, 1, [2.11]]]),
    expected: [[0, 70], [1, 210]],
  },
  'a store counts at the radius and not a metre beyond': {
    scenario: createMilkScenario([[0, 1, [5]], [1, 1, [1, 1, 1]]], [0, 0.001, -1]),
    expected: [[0, 500]],
  },
  'the latest receipt date wins over the order of confirmation': {
    scenario: createMilkScenario([[0, 2, [5]], [0, 9, [4]], [0, 5, [6]]]),
    expected: [[0, 500]],
  },
  'an older price applies when the 10 newest are outliers': {
    scenario: createMilkScenario([[0, 9, [4]], [0, 1, Array(12).fill(50)], [1, 1, Array(10).fill(5)], [2, 1, [6]]]),
    expected: [[0, 400], [1, 500], [2, 600]],
  },
  'the median takes at most 10 prices per store': {
    scenario: createMilkScenario([[0, 1, Array(30).fill(50)], [1, 1, Array(6).fill(5)], [2, 1, Array(5).fill(6)]]),
    expected: [[1, 500], [2, 600]],
  },
  'the median of a GTIN includes stores that print another name': {
    scenario: createMilkScenario([[0, 1, [40], { product: GTIN_MILK }], [1, 1, [5, 5], { product: RENAMED_MILK }]]),
    expected: [],
  },
  'an unverified price counts at a third of the verified median and not below': {
    scenario: createMilkScenario([[0, 1, [6]], [1, 1, [2], UNVERIFIED], [2, 1, Array(10).fill(1.99), UNVERIFIED]]),
    expected: [[1, 200], [0, 600]],
  },
  'unverified prices form the median when there is no verified one': {
    scenario: createMilkScenario([[0, 1, [5, 5], UNVERIFIED], [1, 1, [16], UNVERIFIED]]),
    expected: [[0, 500]],
  },
  'unverified prices do not evict a verified one': {
    scenario: createMilkScenario([[0, 9, [6]], [0, 1, Array.from({ length: 25 }, (_, index) => (index + 1) / 100), UNVERIFIED]]),
    expected: [[0, 600]],
  },
  'a verified receipt replaces its unverified copy, including surplus lines': {
    scenario: createMilkScenario([[0, 1, [3, 3, 3], UNVERIFIED], [0, 4, [5], { receiptNumber: 0 }]]),
    expected: [[0, 500]],
  },
  'an unverified copy does not replace a verified receipt': {
    scenario: createMilkScenario([[0, 4, [5]], [0, 1, [3, 3], { receiptNumber: 0, verified: false }]]),
    expected: [[0, 500]],
  },
};
