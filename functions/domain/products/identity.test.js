import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getProductKey, normalizeGtin, normalizeSaleUnit } from './identity.js';

test('a valid GTIN identifies a product at any padding and under any name', () => {
  const key = getProductKey({ gtin: '7891234567895', rawName: 'LEITE', unit: 'UN' });
  assert.equal(key, 'gtin:07891234567895');
  assert.equal(getProductKey({ gtin: '07891234567895', rawName: 'LTE', unit: 'CX' }), key);
  assert.equal(normalizeGtin('78912342'), '00000078912342');
});

test('invalid and in-store codes are no GTIN', () => {
  const codes = [
    null,
    undefined,
    '',
    'SEM GTIN',
    '7891234567890',
    '123',
    '2000000000008',
    '0200000000004',
    '400000000008',
    '20000004',
    '0000000000000',
    '0000000001236',
  ];
  for (const code of codes) assert.equal(normalizeGtin(code), null, String(code));
});

test('without a GTIN, only case, accents and spacing are ignored', () => {
  const getKey = (rawName, unit) => getProductKey({ gtin: null, rawName, unit });
  assert.equal(getKey(' Maçã  Gala', 'Kg'), 'name:kg:maca gala');
  assert.notEqual(getKey('MACA GALA', 'KG'), getKey('MACA GALA', 'UN'));
  assert.notEqual(getKey('LTE ITALAC', 'UN'), getKey('LEITE ITALAC', 'UN'));
});

test('packaging units are units', () => {
  assert.deepEqual(['KG', 'kg1', 'Litro', 'LT', 'PCT', '', null].map(normalizeSaleUnit), [
    'kg',
    'kg',
    'l',
    'un',
    'un',
    'un',
    'un',
  ]);
});
