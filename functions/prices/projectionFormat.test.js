import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareList } from '@sobrou/domain/comparison/compareList';
import { addCalendarDays } from '@sobrou/domain/dates';
import { normalizeSaleUnit } from '@sobrou/domain/products/identity';
import fc from 'fast-check';
import { createListItem } from '../../tests/support/prices/listItems.js';
import { computeReferenceRanking, summarizeRanking } from '../../tests/support/prices/referenceComparison.js';
import { createScenarioArbitrary } from '../../tests/support/prices/scenarios.js';
import { getProductId } from './productId.js';
import { decodePage, encodePages, MAX_PAGE_COUNT } from './projectionFormat.js';

const today = '2027-03-15';
const FIRESTORE_DOCUMENT_LIMIT_BYTES = 1024 * 1024;

function createPricePoints({ storeIndex = 0, ageDays = 0, verified = true, items }) {
  return items.map((item) => ({
    productId: getProductId(item),
    storeId: String(storeIndex),
    rawName: item.rawName,
    unit: normalizeSaleUnit(item.unit),
    unitPrice: item.unitPrice,
    observedAt: addCalendarDays(today, -ageDays),
    verified,
  }));
}

const decodePages = (storeId, pages) => pages.flatMap((page) => decodePage(storeId, page));

test('a projection built one receipt at a time ranks stores as the brute-force reference does', () => {
  const property = fc.property(createScenarioArbitrary(30), (scenario) => {
    const stores = ['0', '1', '2'].map((id) => ({ id, distanceKm: 1, pages: [] }));
    for (const receipt of scenario.receipts) {
      const store = stores[receipt.storeIndex];
      store.pages = encodePages([
        ...decodePages(store.id, store.pages).flat(),
        ...createPricePoints(receipt),
      ]);
    }
    const items = scenario.items.map((item, index) => createListItem({ ...item, id: String(index) }));
    const histories = stores.flatMap((store) => decodePages(store.id, store.pages));
    const pricePoints = scenario.receipts.flatMap(createPricePoints);
    assert.deepEqual(
      summarizeRanking(compareList({ items, stores, histories, today }).stores),
      computeReferenceRanking({ items, stores, pricePoints, radius: 5, today }),
    );
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});

test('names with separators and quotes survive encoding', () => {
  const pricePoints = createPricePoints({
    items: [{ rawName: 'PÃO "A"\n[1],\\', unit: 'KG', unitPrice: 1.2345 }],
  });
  const [[{ indexKeys, size, ...decodedPoint }]] = decodePages('0', encodePages(pricePoints));
  assert.deepEqual([decodedPoint], pricePoints);
});

test('the history of a popular product is bounded', () => {
  const items = Array.from({ length: 5000 }, (_, index) => ({ rawName: 'LEITE 1L', unitPrice: 1 + index }));
  assert.equal(decodePages('0', encodePages(createPricePoints({ items }))).flat().length, 20);
});

test('an oversized store fits the document limit and keeps its most recent products', () => {
  const createItems = (prefix, length) =>
    Array.from({ length }, (_, index) => ({ gtin: null, rawName: `${prefix}${index}`, unitPrice: 1 }));
  // One long name for all products keeps the test fast, because parsing names dominates its cost.
  const pricePoints = [
    ...createPricePoints({ ageDays: 30, items: createItems('old', 30_000) }),
    ...createPricePoints({ ageDays: 0, items: createItems('new', 100) }),
  ].map((point) => ({ ...point, rawName: `ARROZ ${'Ã'.repeat(114)}` }));
  const pages = encodePages(pricePoints);

  assert.equal(pages.length, MAX_PAGE_COUNT);
  for (const page of pages) {
    assert.ok(Buffer.byteLength(Object.entries(page).flat().join(' ')) < FIRESTORE_DOCUMENT_LIMIT_BYTES);
  }
  const points = decodePages('0', pages).flat();
  assert.ok(points.length < pricePoints.length);
  assert.equal(points.filter((point) => point.observedAt === today).length, 100);
});
