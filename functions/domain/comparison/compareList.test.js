import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createListItem } from '../../../tests/support/prices/listItems.js';
import { compareList } from './compareList.js';
import { deriveNameFields } from './offers.js';

/** `pricesByStore` maps a store id to `{ [rawName]: unitPrice }`. A name ending in ` KG` is sold by weight. */
function runComparison(itemInputs, pricesByStore) {
  const histories = Object.entries(pricesByStore).flatMap(([storeId, prices]) =>
    Object.entries(prices).map(([rawName, unitPrice]) => {
      const unit = rawName.endsWith(' KG') ? 'kg' : 'un';
      return [
        {
          productId: rawName,
          storeId,
          rawName,
          unit,
          unitPrice,
          observedAt: '2027-03-12',
          verified: true,
          ...deriveNameFields({ rawName, unit }),
        },
      ];
    }),
  );
  const stores = Object.keys(pricesByStore).map((id) => ({ id, distanceKm: 1 }));
  return compareList({ items: itemInputs.map(createListItem), stores, histories, today: '2027-03-15' });
}

const listTotals = ({ stores }) => stores.map(({ id, totalCents }) => `${id} ${totalCents}`);

test('ranks by coverage, then by total, and leaves out stores that price nothing', () => {
  const result = runComparison([{ label: 'leite', quantity: 2 }, 'arroz'], {
    partial: { 'LEITE ITALAC 1L': 3 },
    expensive: { 'LEITE ITALAC 1L': 6, 'ARROZ CAMIL 5KG': 30 },
    cheap: { 'LEITE TIROL 1L': 5, 'ARROZ CAMIL 5KG': 25 },
    pharmacy: { 'SABONETE DOVE 90G': 4 },
  });
  assert.deepEqual(listTotals(result), ['cheap 3500', 'expensive 4200', 'partial 600']);
  assert.deepEqual(result.stores[2].missingItemIds, ['arroz']);
  assert.equal(result.stores[0].lines[0].ageDays, 3);
  assert.equal(result.nearbyStoreCount, 4);
});

test('1 kg of rice does not beat 5 kg', () => {
  const result = runComparison(['arroz'], {
    small: { 'ARROZ CAMIL 1KG': 6 },
    large: { 'ARROZ CAMIL 5KG': 25 },
  });
  assert.deepEqual(listTotals(result), ['large 2500', 'small 3000']);
  assert.deepEqual(result.items[0].targetSize, { amount: 5000, unit: 'g' });
  assert.equal(result.stores[1].lines[0].packCount, 5);
});

test('an amount is bought by weight or in whole packs', () => {
  const result = runComparison([{ label: 'batata', quantity: 1.5, unit: 'kg' }], {
    bulk: { 'BATATA KG': 7.99 },
    packed: { 'BATATA 1KG': 7 },
  });
  assert.deepEqual(listTotals(result), ['bulk 1199', 'packed 1400']);
});

test('a pack that is printed with the unit KG is priced as a pack', () => {
  assert.deepEqual(listTotals(runComparison(['arroz 5kg'], { only: { 'ARROZ CAMIL 5 KG': 25 } })), [
    'only 2500',
  ]);
  const cheese = { label: 'mussarela', quantity: 0.5, unit: 'kg' };
  assert.deepEqual(listTotals(runComparison([cheese], { only: { 'QUEIJO MUSSARELA 4 KG': 40 } })), [
    'only 2000',
  ]);
});

test('a price per kg is not compared with a price per unit', () => {
  const prices = { bulk: { 'ABACAXI KG': 4 }, first: { ABACAXI: 7 } };
  assert.deepEqual(listTotals(runComparison(['abacaxi'], prices)), ['bulk 400']);
  assert.deepEqual(listTotals(runComparison(['abacaxi'], { ...prices, second: { ABACAXI: 8 } })), [
    'first 700',
    'second 800',
  ]);
});

test('counted pieces are priced by estimated mass, or each where no store weighs them', () => {
  const item = { label: 'pão francês 6 un', quantity: 0.3, unit: 'kg' };
  assert.deepEqual(listTotals(runComparison([item], { bulk: { 'PAO FRANCES KG': 20 } })), ['bulk 600']);
  assert.deepEqual(listTotals(runComparison([item], { bakery: { 'PAO FRANCES': 0.9 } })), ['bakery 540']);
});

test('a product of unknown size counts only where the store has no other', () => {
  const result = runComparison(['arroz'], {
    both: { 'ARROZ CAMIL': 5, 'ARROZ CAMIL 5KG': 25 },
    unsized: { 'ARROZ CAMIL': 6 },
  });
  assert.deepEqual(listTotals(result), ['unsized 600', 'both 2500']);
  assert.equal(result.stores[0].lines[0].size, null);
});

test('a pinned product is priced under another spelling, and cheaper brands are not', () => {
  const item = {
    label: 'leite',
    productId: 'LEITE ITALAC INTEGRAL 1L',
    productRawName: 'LEITE ITALAC INTEGRAL 1L',
  };
  const result = runComparison([item], {
    exact: { 'LEITE ITALAC INTEGRAL 1L': 6, 'LEITE TIROL INTEGRAL 1L': 4 },
    respelled: { 'LEITE INTEGRAL ITALAC 1L': 5.5, 'LEITE TIROL INTEGRAL 1L': 4 },
    other: { 'LEITE TIROL INTEGRAL 1L': 4 },
  });
  assert.deepEqual(listTotals(result), ['respelled 550', 'exact 600']);
});

test('an excluded product gives way to the next match', () => {
  const item = { label: 'leite', excludedProductIds: ['LEITE TIROL 1L'] };
  assert.deepEqual(
    listTotals(runComparison([item], { only: { 'LEITE TIROL 1L': 4, 'LEITE ITALAC 1L': 6 } })),
    ['only 600'],
  );
});

test('a difference covers only the items that both stores have', () => {
  const { stores } = runComparison(['leite', 'arroz'], {
    complete: { 'LEITE ITALAC 1L': 5, 'ARROZ CAMIL 5KG': 25 },
    partial: { 'LEITE ITALAC 1L': 6 },
  });
  assert.deepEqual(stores[1].differenceFromBest, { commonItemCount: 1, extraCents: 100 });
});

test('a product of unknown size yields neither a saving nor a split', () => {
  const { stores, split } = runComparison(['leite', 'arroz', 'tomate'], {
    complete: { 'LEITE ITALAC 1L': 5, 'ARROZ CAMIL 5KG': 25, 'TOMATE KG': 8 },
    unsized: { 'LEITE ITALAC 1L': 6, 'ARROZ CAMIL': 6 },
  });
  assert.deepEqual(stores[1].differenceFromBest, { commonItemCount: 1, extraCents: 100 });
  assert.equal(split, null);
});

test('the best split may leave out the first store', () => {
  const { split } = runComparison(['leite', 'arroz'], {
    complete: { 'LEITE ITALAC 1L': 6, 'ARROZ CAMIL 5KG': 30 },
    dairy: { 'LEITE ITALAC 1L': 4 },
    grains: { 'ARROZ CAMIL 5KG': 20 },
  });
  assert.deepEqual(split, {
    parts: [
      { storeId: 'dairy', itemIds: ['leite'], totalCents: 400 },
      { storeId: 'grains', itemIds: ['arroz'], totalCents: 2000 },
    ],
    totalCents: 2400,
    pricedItemCount: 2,
    extraItemCount: 0,
    commonItemCount: 2,
    savingCents: 1200,
  });
});

test('a split that only covers more claims no saving', () => {
  const { split } = runComparison(['leite', 'arroz'], {
    dairy: { 'LEITE ITALAC 1L': 4 },
    grains: { 'ARROZ CAMIL 5KG': 20 },
  });
  assert.deepEqual([split.extraItemCount, split.savingCents], [1, 0]);
});

test('there is no split when one store is at least as good on every item', () => {
  const prices = { 'LEITE ITALAC 1L': 4, 'ARROZ CAMIL 5KG': 20 };
  assert.equal(
    runComparison(['leite', 'arroz'], { first: prices, second: { ...prices, 'LEITE ITALAC 1L': 5 } }).split,
    null,
  );
});
