import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGenericLabel } from './genericLabel.js';

for (const [text, expectedLabel] of [
  ['LTE UHT ITALAC 1L DESN', 'Leite Desnatado 1 L'],
  ['LEITE MOCA 395G', 'Leite Condensado 395 g'],
  ['café zorba', 'Café'],
  ['leite integral', null],
  ['ZORBA 500G', null],
]) {
  test(`createGenericLabel(${text})`, () => assert.equal(createGenericLabel(text), expectedLabel));
}
