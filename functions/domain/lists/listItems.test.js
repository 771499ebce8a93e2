import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createItemFromPurchase,
  formatListText,
  mergeItems,
  parseQuantity,
  stepQuantity,
  truncateText,
} from './listItems.js';
import { parseListText } from './listText.js';

test('shared text pastes back as the same items, in aisle order', () => {
  const items = [
    { label: 'Tomate', quantity: 1.5, unit: 'kg' },
    { label: 'Presunto', quantity: 0.3, unit: 'kg' },
    { label: 'Ovos', quantity: 2, unit: 'un' },
    { label: 'Ovos 6 un', quantity: 1, unit: 'un' },
    { label: 'Arroz 5kg', quantity: 1, unit: 'un' },
    { label: 'Coca-Cola 1,5 L', quantity: 3, unit: 'un' },
  ];
  const text = formatListText(
    { name: 'Feira', items: [{ ...items[5], checked: true }, ...items.slice(0, 5)] },
    String,
  );
  assert.deepEqual(parseListText(text), { items, rejectedLines: [] });
});

test('parses a quantity with either separator', () => {
  assert.deepEqual([' 2 ', '1,5', '0.25', ',5'].map(parseQuantity), [2, 1.5, 0.25, 0.5]);
  for (const text of ['', ',', '0', '-1', '1e3', '10000', '0,0001', '1,2,3'])
    assert.equal(parseQuantity(text), null, text);
});

test('steps to the next multiple and stops above zero', () => {
  assert.equal(stepQuantity(2, 'un', 1), 3);
  assert.equal(stepQuantity(1, 'un', -1), 1);
  assert.equal(stepQuantity(0.87, 'kg', 1), 1);
  assert.equal(stepQuantity(0.87, 'kg', -1), 0.75);
  assert.equal(stepQuantity(9999, 'un', 1), 9999);
});

test('a purchase loses the sale unit in its name and keeps its size', () => {
  const getLabel = (cleanName) =>
    createItemFromPurchase({ cleanName, rawName: 'X', quantity: 1, unit: 'UN' }).label;
  assert.deepEqual(['Cebola kg kg', 'Arroz 5 kg un', 'Ovos 12 un'].map(getLabel), [
    'Cebola',
    'Arroz 5 kg',
    'Ovos 12 un',
  ]);
});

test('truncation does not split an emoji', () => assert.equal(truncateText('ab🍌', 3), 'ab'));

test('a plural merges with its singular', () => {
  assert.deepEqual(mergeItems([], parseListText('2 leites\nleite').items), [
    { label: 'leites', quantity: 3, unit: 'un', checked: false },
  ]);
});
