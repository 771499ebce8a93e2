import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { cleanProductName } from './cleanName.js';

const CASES_BY_RULE = {
  'expands an abbreviation by its context': {
    'COND PANTENE 175ML': 'Condicionador Pantene 175 ml',
    'COND HIKARI COMINHO 20G': 'Condimento Hikari Cominho 20 g',
    'LTE COND ITALAC TP 395G': 'Leite Condensado Italac TP 395 g',
    'SAB DOVE 90G': 'Sabonete Dove 90 g',
    'SAB PO TIXAN 2,2KG': 'Sabão Pó Tixan 2,2 kg',
    'FAR TRIGO D BENTA 5KG': 'Farinha Trigo Dona Benta 5 kg',
  },
  'restores accents and agreement': {
    'LIMOES SICILIANOS': 'Limões Sicilianos',
    'MORT DEF FAT KG': 'Mortadela Defumada Fatiada kg',
    'QJO PRATO FAT 150GR': 'Queijo Prato Fatiado 150 g',
  },
  'completes truncated words and fixes typos': {
    'DETERGENTE MINUANO NEUT': 'Detergente Minuano Neutro',
    'DESENFETANTE SANOL': 'Desinfetante Sanol',
  },
  'formats sizes and promotions': {
    'REFRIG FANTA 1.5LT': 'Refrigerante Fanta 1,5 L',
    'SUCO CAJU 1 5L': 'Suco Caju 1,5 L',
    'PAP HIG MILI L16P15': 'Papel Higiênico Mili Leve 16 Pague 15',
    'MANT TIROL CSAL 200G': 'Manteiga Tirol com Sal 200 g',
    'CERV SKOL 12X350ML': 'Cerveja Skol 12 x 350 ml',
    'VINAGRE MINHOTO 750M': 'Vinagre Minhoto 750 ml',
  },
  'keeps what it cannot decode': {
    'CORTINA ZAMBRÉ XK20': 'Cortina Zambré XK20',
    'BISC MARILAN 350G C': 'Biscoito Marilan 350 g C',
    'TABUA MOR 30X20': 'Tábua Mor 30x20',
    '***': '***',
    '': '',
  },
};

for (const [rule, cases] of Object.entries(CASES_BY_RULE)) {
  describe(rule, () => {
    for (const [rawName, expected] of Object.entries(cases)) {
      test(JSON.stringify(rawName), () => assert.equal(cleanProductName(rawName), expected));
    }
  });
}

test('any text that is not blank gives a name that is not blank', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[clpsxgkm0-9 /.,+]{1,20}$/),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => (cleanProductName(text) === '') === (text.trim() === '')),
    { seed: 1, numRuns: 2000 },
  );
});

test('a size that follows another number is set apart', () => {
  assert.equal(cleanProductName('ARR CAMIL T1 5KG'), 'Arroz Camil Tipo 1 (5 kg)');
  assert.equal(cleanProductName('CERV SKOL C/12 350ML'), 'Cerveja Skol com 12 (350 ml)');
});
