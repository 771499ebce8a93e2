import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { formatAmount, formatMoney, MAX_AMOUNT_CENTS, parseAmount, parseAmountCents } from './money.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const validCents = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });

describe('parseAmount', () => {
  const TEXTS_BY_CENTS = [
    [1, ['0,01', '0.01', ',01']],
    [700, ['7', '007', '7,', '7.', '7,0', '7 reais ', 'R$ 7 reais', '7 R$']],
    [
      45_050,
      [
        '450,50',
        '450.50',
        '450,5',
        ' 450,50\n',
        'R$450,50',
        'r$ 450,50',
        'R$\u00a0450,50',
        'BRL 450.50',
        '\u200e450,50',
      ],
    ],
    [300_000, ['3000', '3.000', '3.000,00', '3,000.00', '3 000', '3\u202f000,00']],
    [MAX_AMOUNT_CENTS, ['9.999.999,99', '9,999,999.99', '9999999.99']],
  ];
  for (const [cents, texts] of TEXTS_BY_CENTS) {
    test(`reads each notation of ${cents} centavos`, () => {
      for (const text of texts) assert.deepEqual(parseAmount(text), { cents }, text);
    });
  }

  const TEXTS_BY_ERROR = {
    empty: ['', '  ', 'R$ '],
    invalid: ['abc', ',', '1e3', '0x10', '1,2,3', '1.23.456', '12,3456', '10 50', '10R$50', 'Infinity'],
    ambiguous: ['3,000', '0.500', '1234.567'],
    negative: ['-5', '−5,00', '-R$ 5,00', 'R$ -5'],
    zero: ['0', '0,00'],
    tooLarge: ['10.000.000', '10000000,00', '9'.repeat(400)],
  };
  for (const [error, texts] of Object.entries(TEXTS_BY_ERROR)) {
    test(`returns the error "${error}"`, () => {
      for (const text of texts) {
        assert.deepEqual(parseAmount(text), { error }, text);
        assert.equal(parseAmountCents(text), null, text);
      }
    });
  }

  test('accepts zero with allowZero', () => {
    assert.deepEqual(parseAmount('0,00', { allowZero: true }), { cents: 0 });
  });

  test('reads back any amount in Brazilian, English and French notation', () => {
    const formats = ['pt-BR', 'en-US', 'fr-FR'].map(
      (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
    );
    const property = fc.property(validCents, (cents) => {
      const texts = [
        formatMoney(cents),
        String(cents / 100),
        ...formats.map(({ format }) => format(cents / 100)),
      ];
      for (const text of texts) assert.equal(parseAmountCents(text), cents, text);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns null or an integer in range for any text', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- R$e') }), (text) => {
      const cents = parseAmountCents(text);
      assert.ok(cents === null || (Number.isInteger(cents) && cents > 0 && cents <= MAX_AMOUNT_CENTS));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatting', () => {
  test('formatAmount pads centavos and omits the sign', () => {
    assert.deepEqual([0, 5, -254_950].map(formatAmount), ['0,00', '0,05', '2.549,50']);
  });

  test('formatMoney shows no sign for negative zero', () => {
    assert.equal(formatMoney(-0), 'R$\u00a00,00');
  });

  test('formatMoney agrees with Intl, including sums above the maximum amount', () => {
    const { format } = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });
    const property = fc.property(fc.integer({ min: -1e13, max: 1e13 }), (cents) => {
      assert.equal(formatMoney(cents), format(cents / 100));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
