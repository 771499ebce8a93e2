import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toTitleCase } from './titleCase.js';

for (const [text, expected] of [
  ['  PÃO  DE AÇÚCAR ', 'Pão de Açúcar'],
  ['A CASA DO ÓLEO', 'A Casa do Óleo'],
  ['RUA XV DE NOVEMBRO BLOCO A', 'Rua XV de Novembro Bloco A'],
  ["SANTA BÁRBARA D'OESTE", "Santa Bárbara D'Oeste"],
  ['EMBU-GUAÇU', 'Embu-Guaçu'],
  ['', ''],
]) {
  test(`toTitleCase(${JSON.stringify(text)})`, () => assert.equal(toTitleCase(text), expected));
}
