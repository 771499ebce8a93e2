import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { collapseWhitespace, foldText } from './text.js';

test('collapseWhitespace handles tabs, line breaks and no-break spaces', () => {
  assert.equal(collapseWhitespace('\ufeff Pão\t de\u00a0\r\nQueijo '), 'Pão de Queijo');
  assert.equal(collapseWhitespace(' \n'), '');
});

test('foldText removes case and diacritics but keeps digits and punctuation', () => {
  assert.equal(foldText(' AÇÚCAR  União 1,5KG c/2 '), 'acucar uniao 1,5kg c/2');
});

test('foldText gives one key for every case, Unicode form and spacing of a text', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aAáÀâãçÇeéÊíóôÕúüz19-/ ') });
  const property = fc.property(texts, (text) => {
    const key = foldText(text);
    assert.match(key, /^[a-z\d/ -]*$/);
    for (const variant of [
      key,
      text.toUpperCase(),
      text.normalize('NFD'),
      text.replaceAll(' ', '\u00a0\t'),
    ]) {
      assert.equal(foldText(variant), key);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
