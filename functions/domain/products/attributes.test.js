import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldText } from '../text.js';
import { AISLES, getAisle } from './aisles.js';
import { parseProductAttributes } from './attributes.js';
import { getLexicon } from './lexiconIndex.js';

test('separates type, brand, variants and unknown words', () => {
  const { type, brand, variants, tokens } = parseProductAttributes('LTE UHT ITALAC DESN ZORBA 1L');
  assert.deepEqual(
    { type, brand, variants, tokens },
    { type: 'leite', brand: 'italac', variants: ['desnatado'], tokens: ['zorba'] },
  );
});

for (const [text, amount, unit] of [
  ['ARROZ CAMIL T1 5KG', 5000, 'g'],
  ['ARROZ CAMIL TP 1 5 KG', 5000, 'g'],
  ['FEIJAO CAMIL 1K', 1000, 'g'],
  ['IOG VIGOR 1.250G', 1250, 'g'],
  ['IOG VIGOR 1250KG', 1250, 'g'],
  ['SABAO PO OMO 1.600KG', 1600, 'g'],
  ['coca 2 litros', 2000, 'ml'],
  ['CERV SKOL 12X350ML', 4200, 'ml'],
  ['CERV SKOL LT 350ML C/12', 4200, 'ml'],
  ['SAB DOVE 90G L6P5', 540, 'g'],
  ['CHA LEAO 16G C/10', 16, 'g'],
  ['OVOS VERM C/12', 12, 'un'],
  ['OVOS BRANCOS DZ', 12, 'un'],
  ['OVO CAIPIRA 1/2 DZ', 6, 'un'],
  ['PAPEL HIG MILI 30M 12 ROLOS', 12, 'un'],
  ['SACO LIXO 50L C/30', 30, 'un'],
  ['MARGARINA QUALY CS 50'],
  ['TOMATE KG'],
  ['ARROZ 0KG'],
]) {
  test(`size of ${text}`, () =>
    assert.deepEqual(parseProductAttributes(text).size, unit ? { amount, unit } : null));
}

test('assigns aisles', () => {
  const aisleByLabel = {
    bananas: 'produce',
    'pão de sal': 'bakery',
    picanha: 'meat',
    'caixa de leite': 'dairy',
    'leite moça': 'pantry',
    'coca 2l': 'beverages',
    omo: 'cleaning',
    'pasta de dente': 'personalCare',
    'presente da Ana': 'other',
  };
  for (const [label, aisle] of Object.entries(aisleByLabel)) assert.equal(getAisle(label), aisle, label);
});

test('every reference in the lexicon resolves', () => {
  const { typesById, abbreviationsByText, knownWords } = getLexicon();
  for (const type of typesById.values()) {
    assert.ok(AISLES.includes(type.aisle), type.id);
    for (const name of [...type.parentIds, ...Object.values(type.typeByUnit)])
      assert.ok(typesById.has(foldText(name)), name);
  }
  const unknownWords = [...abbreviationsByText.keys()]
    .flatMap((text) => text.split(' '))
    .filter((word) => !knownWords.has(word));
  assert.deepEqual(unknownWords, []);
});
