import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReadableStoreName } from './storeName.js';
import { TRADE_NAMES } from './tradeNames.js';

const CNPJ = '99001100000152';

for (const [name, expectedName] of [
  ['ARCOS DOURADOS COM. DE ALIMENTOS S.A.', "McDonald's"],
  ['Sendas  Distribuidora S/A', 'Assaí'],
  ['ATACADÃO S. A.', 'Atacadão'],
  ['CIA. BRASILEIRA DE DISTRIBUIÇÃO', 'Pão de Açúcar / Extra'],
  ['A. ANGELONI & CIA LTDA', 'Angeloni'],
  ['(12) RAIA DROGASIL S/A', 'Raia / Drogasil'],
  ['ATACADAO SAO BENTO LTDA', 'Atacadão São Bento'],
  ['DROGARIA SAO PAULO DO NORTE LTDA', 'Drogaria São Paulo do Norte'],
  ['PADARIA FLOR DE MAIO LTDA - ME', 'Padaria Flor de Maio'],
  ['IRMAOS TAVARES & CIA. LTDA. EPP', 'Irmãos Tavares'],
  ['MERCADO BOA VISTA LTDA LOJA 12', 'Mercado Boa Vista'],
  ['JKL COMERCIO DE ALIMENTOS LT', 'JKL Comércio de Alimentos'],
  ['S.A. MOREIRA MERCEARIA EIRELI', 'S.A. Moreira Mercearia'],
  ['LOJAS AURORA SA EM RECUPERACAO JUDICIAL', 'Lojas Aurora'],
  ['FARMACIA DA LUCIA', 'Farmácia da Lucia'],
  ['ANA PEREIRA LIMA 00000000191', 'Ana Pereira Lima'],
  ['99.001.100 ANA PEREIRA LIMA', 'Ana Pereira Lima'],
  ['LTDA', 'Ltda'],
  [' ', `CNPJ ${CNPJ}`],
]) {
  test(`"${name}" is shown as "${expectedName}"`, () => {
    assert.equal(getReadableStoreName({ cnpj: CNPJ, name }), expectedName);
  });
}

test('every prefix in the table selects its own trade name', () => {
  for (const [tradeName, ...prefixes] of TRADE_NAMES) {
    for (const name of prefixes)
      assert.equal(getReadableStoreName({ cnpj: CNPJ, name: `${name} filial` }), tradeName);
  }
});

test('an oversized name is truncated', () => {
  assert.equal(getReadableStoreName({ cnpj: CNPJ, name: `A${'-.'.repeat(500_000)}Z` }).length, 120);
});

test('expands abbreviations and drops the preposition that ends a truncated name', () => {
  assert.equal(
    getReadableStoreName({ name: 'SUPERM. E COML FLOR DO VALE DO' }),
    'Supermercado e Comercial Flor do Vale',
  );
});
