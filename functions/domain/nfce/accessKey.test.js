import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeCheckDigit, isValidAccessKey, parseAccessKey } from './accessKey.js';

const KEY_WITHOUT_CHECK_DIGIT =
  '41' + '2612' + '7XK2M9QA000144' + '65' + '003' + '000004521' + '9' + '00731846';
const ACCESS_KEY = KEY_WITHOUT_CHECK_DIGIT + computeCheckDigit(KEY_WITHOUT_CHECK_DIGIT);

test("computes the check digits of Receita Federal's example CNPJ, 12.ABC.345/01DE-35", () => {
  assert.equal(computeCheckDigit('12ABC34501DE'), '3');
  assert.equal(computeCheckDigit('12ABC34501DE3'), '5');
});

test('maps remainders 0 and 1 to the check digit 0', () => {
  assert.deepEqual(['0', '6', '1'].map(computeCheckDigit), ['0', '0', '9']);
});

test('accepts exactly one check digit', () => {
  const candidates = [...'0123456789'].map((digit) => KEY_WITHOUT_CHECK_DIGIT + digit);
  assert.deepEqual(candidates.filter(isValidAccessKey), [ACCESS_KEY]);
});

test('rejects other lengths, lower case and values that are not strings', () => {
  const values = [KEY_WITHOUT_CHECK_DIGIT, `${ACCESS_KEY}0`, ACCESS_KEY.toLowerCase(), [ACCESS_KEY], null];
  assert.deepEqual(values.filter(isValidAccessKey), []);
});

test('splits a key into its fields', () => {
  assert.deepEqual(parseAccessKey(ACCESS_KEY), {
    ibgeCode: '41',
    monthKey: '2026-12',
    cnpj: '7XK2M9QA000144',
    model: '65',
    series: 3,
    number: 4521,
    isOffline: true,
  });
});
