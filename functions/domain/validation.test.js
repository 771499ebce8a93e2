import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDefaultCategories } from './categories.js';
import { validatePatch, validateRow } from './validation.js';

// Columns: collection, field, valid values, invalid values.
const FIELD_CASES = [
  ['transactions', 'amountCents', [1, 999_999_999], [0, 1.5, 1_000_000_000, '1', NaN, null, undefined]],
  [
    'transactions',
    'note',
    ['', '🍞🍞', 'a'.repeat(200)],
    ['a'.repeat(201), 'a\ud83c', '\udf5e', '🍞\udf5e', 'a\0', 1],
  ],
  ['transactions', 'date', ['2028-02-29'], ['2027-02-29', '05/01/2027', ['2027-01-05']]],
  ['transactions', 'type', ['income'], ['transfer']],
  ['transactions', 'receiptId', [null, 'a'], ['']],
  ['transactions', 'isOpeningBalance', [false], [0]],
  ['transactions', 'constructor', [], ['a']],
  ['categories', 'color', ['#aaBB00'], ['red', '#abc']],
  ['listItems', 'quantity', [0.001, 9999], [0, Infinity]],
  ['listItems', 'excludedProductIds', [[], ['a']], ['a', [1], ['a/b'], Array(51).fill('a')]],
];

for (const [collection, fieldName, validValues, invalidValues] of FIELD_CASES) {
  test(`validatePatch checks ${collection}.${fieldName}`, () => {
    for (const value of validValues) validatePatch(collection, { [fieldName]: value });
    for (const value of invalidValues) {
      assert.throws(() => validatePatch(collection, { [fieldName]: value }), {
        name: 'ValidationError',
        fieldName,
      });
    }
  });
}

test('validateRow needs every field and an id that Firestore accepts', () => {
  const [category] = listDefaultCategories('pt-BR');
  validateRow('categories', category);
  assert.throws(() => validateRow('categories', { id: 'a', name: 'Feira' }), /kind is required/);
  for (const id of [undefined, '', 'a/b', '.', '..', '__a__', 'a'.repeat(129)]) {
    assert.throws(() => validateRow('categories', { ...category, id }), { fieldName: 'id' });
  }
});
