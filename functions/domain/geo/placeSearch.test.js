import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCityTable } from '../../stores/geocoding/cityTable.js';
import { MUNICIPALITY_CEP_RANGES, STATE_CEP_RANGES } from './cepRanges.js';
import { createPlaceSearch } from './placeSearch.js';

const searchPlaces = createPlaceSearch(getCityTable());

function searchLabels(query, preferredUf) {
  return searchPlaces(query, preferredUf).places.map(({ name, uf }) => `${name}, ${uf}`);
}

const FIRST_RESULTS = [
  ['  SAO  PAULO ', 'São Paulo, SP'],
  ['sao', 'São Paulo, SP'],
  ['rio', 'Rio de Janeiro, RJ'],
  ['são pa', 'São Paulo, SP'],
  ['saopaulo-sp', 'São Paulo, SP'],
  ['rio janeiro', 'Rio de Janeiro, RJ'],
  ['sao luiz', 'São Luís, MA'],
  ['santa barbara doeste', "Santa Bárbara d'Oeste, SP"],
  ['campo grande', 'Campo Grande, MS'],
  ['Bom Jesus/RS', 'Bom Jesus, RS'],
  ['bom jesus, piauí', 'Bom Jesus, PI'],
  ['01310-100', 'São Paulo, SP'],
  ['CEP 50.030 230', 'Recife, PE'],
];

for (const [query, expected] of FIRST_RESULTS) {
  test(`"${query}" finds ${expected} first`, () => assert.equal(searchLabels(query)[0], expected));
}

test('lists every same-named city, with the preferred state first', () => {
  const expected = ['PB', 'PI', 'RN', 'RS', 'SC'].map((uf) => `Bom Jesus, ${uf}`);
  assert.deepEqual(searchLabels('bom jesus').slice(0, 5).sort(), expected);
  assert.equal(searchLabels('bom jesus', 'SC')[0], 'Bom Jesus, SC');
});

test('names the cause when there is no result', () => {
  const outcomes = [' ', 'xyzzy', '0131', '00000-000', '013101000'].map(
    (query) => searchPlaces(query).outcome,
  );
  assert.deepEqual(outcomes, ['empty', 'not_found', 'incomplete_cep', 'invalid_cep', 'invalid_cep']);
  assert.deepEqual(searchPlaces('37140-000'), {
    outcome: 'state_only',
    places: [],
    uf: 'MG',
    stateName: 'Minas Gerais',
  });
});

test('the imported prefix table gives a CEP its own position or its town', () => {
  const searchImported = createPlaceSearch(getCityTable(), [
    [1310000, 1310946, '3550308', -23.56, -46.66],
    [37140000, 37140000, '3104304'],
  ]);
  const { lat, lng, cep } = searchImported('01310100').places[0];
  assert.deepEqual({ lat, lng, cep }, { lat: -23.56, lng: -46.66, cep: '01310-100' });
  assert.equal(searchImported('37140-970').places[0].name, 'Areado');
});

test('CEP ranges cover every state without gaps and keep each municipality in its state', () => {
  assert.equal(new Set(STATE_CEP_RANGES.map(([, , uf]) => uf)).size, 27);
  STATE_CEP_RANGES.slice(1).forEach(([first], index) => {
    assert.equal(Number(first), Number(STATE_CEP_RANGES[index][1]) + 1);
  });
  assert.ok(new Set(MUNICIPALITY_CEP_RANGES.map(([, , code]) => code)).size >= 100);
  for (const [first, last] of MUNICIPALITY_CEP_RANGES) {
    const [, , uf] = STATE_CEP_RANGES.find((range) => range[0] <= first && last <= range[1]);
    assert.equal(searchPlaces(`${first}000`).places[0].uf, uf);
  }
});
