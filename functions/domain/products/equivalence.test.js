import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProductMatcher } from './equivalence.js';

// Pinned description, the same product, other products.
for (const [pinnedRawName, matchText, nonMatchText] of [
  ['COCA COLA PET 2L', 'REFRIG COCA COLA ORIG 2000ML', 'COCA COLA S/ACUCAR 2L|COCA COLA ZERO PET 2L'],
  ['FAR TRIGO ZORBA 1KG', 'FARINHA DE TRIGO ZORBA T1 1KG', 'FARINHA TRIGO INTEGRAL ZORBA 1KG'],
  ['LEITE TIROL 1L', 'LEITE UHT TIROL INT 1L', 'LEITE TIROL DESN 1L|LEITE TIROL Z/LACT 1L'],
  ['CERV AMSTEL SLEEK 350ML', 'CERVEJA AMSTEL LT 350ML', 'CERVEJA AMSTEL 0,0% 350ML|CERV AMSTEL 600ML'],
  [
    'CERVEJA ZORBA LT MAL',
    'CERV ZORBA MALZBIER LT 350ML',
    'CERV ZORBA WEISS LT 350ML|CERV ZORBA MALZBIER 600ML',
  ],
  ['BISC ZORBETTO COCO 100G', 'BISCOITO COCO ZORBETO 100G', 'BISCOITO ZORBETO LIMAO 100G'],
  ['ENERGETICO LT MONSTER Q', 'ENERG MONSTER QUASAR LT 473ML', 'ENERG MONSTER NEBULA LT 473ML'],
  ['QJO PRATO PRESIDENT KG', 'QUEIJO PRATO KG PRESID', 'QUEIJO PRATO ZORBA PR'],
  ['PATINHO BOV FRESCO KG', 'PATINHO KG', 'ALCATRA KG'],
]) {
  test(pinnedRawName, () => {
    const matches = [pinnedRawName, ...matchText.split('|')];
    const rawNames = [...matches, ...nonMatchText.split('|')];
    assert.deepEqual(rawNames.filter(createProductMatcher(pinnedRawName)), matches);
  });
}
