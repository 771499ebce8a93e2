import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDistanceKm } from '@sobrou/domain/geo/distance';
import { foldText } from '@sobrou/domain/text';
import fc from 'fast-check';
import { writeImportedTables } from '../../scripts/geo/writeImportedTables.js';
import { createCepDataset } from '../../tests/support/geo/cepDataset.js';
import { findMunicipalityCode } from './findMunicipalityCode.js';
import { geocodeAddress } from './geocodeAddress.js';
import { getCityTable } from './geocoding/cityTable.js';

const directories = createCepDataset();
writeImportedTables(directories);
const WITH_IMPORT = { tableDirectory: directories.serverDirectory };
const WITHOUT_IMPORT = { tableDirectory: directories.datasetDirectory };

const MUNICIPALITY_CASES = [
  ['RUA UM , 10 , , CENTRO , GOIANIA , GO', '5208707'],
  ['RUA UM,10,,CENTRO,FORTALEZA,CE', '2304400'],
  ['RUA UM, 10 LOJA 2, CENTRO, 2927408 - SALVAD, BA', '2927408'],
  ['RUA UM, SN, CENTRO, MOSSORO, RN, 59600-000', '2408003'],
  ['Rua Um, 10 - Centro - Niterói/RJ - CEP: 24.020-000', '3303302'],
  ['Rua Um, 10, Loja 1, Centro - Niterói - RJ, Brasil', '3303302'],
  ['RUA UM, 10, CENTRO, MACEI&Oacute;, AL', '2704302'],
  ['RUA UM, 10, CENTRO, S\ufffdO PAULO, SP', '3550308'],
  ['RUA UM, 10, CENTRO, S J DOS CAMPOS, SP', '3549904'],
  ['RUA UM, 10, CENTRO, S. BERNARDO DO CAMPO, SP', '3548708'],
  ['RUA UM, 10, CENTRO, GOV VALADARES, MG', '3127701'],
  ['RUA UM, 10, CENTRO, N SRA DO SOCORRO, SE', '2804805'],
  ['RUA UM, 10, CENTRO, CACHOEIRO DE ITAPEM, ES', '3201209'],
  ['RUA UM, 10, CENTRO, STA BARBARA DOESTE, SP', '3545803'],
  ['RUA UM, 10, CENTRO, MOJI-MIRIM, SP', '3530805'],
  ['RUA UM, 10, CENTRO, PARATI, RJ', '3303807'],
  ['RUA UM, 10, CENTRO, BH, MG', '3106200'],
  ['RUA UM, 10, CENTRO, RJ, RJ', '3304557'],
  ['QD 1, 10, SETOR NORTE, TAGUATINGA, DF', '5300108'],
  ['RUA UM, 10, CENTRO, BOM JESUS, PI', '2201903'],
  ['RUA UM, 10, CENTRO, BOM JESUS, RS', '4302303'],
  ['RUA UM, 10, CENTRO, CURITIBA', '4106902'],
  ['RUA UM, 10, CENTRO, CURITIBA, PARANA', '4106902'],
  ['RUA UM, 10, CENTRO, CAMPINAS, SAO PAULO', '3509502'],
  ['RUA UM, 10, CENTRO, SAO PAULO', '3550308'],
  ['RUA UM 10 CENTRO SAO JOSE DOS PINHAIS PR', '4125506'],
  ['RUA UM, 10, MIRANDOPOLIS, SAO PAULO', '3550308'],
  ['RUA UM, 10, CENTRO, CURITIBA - PR, PR', '4106902'],
  ['RUA UM, 10, CENTRO, SAO PAULO/SP, SP', '3550308'],
  ['RUA UM, 10, CENTRO, SENTO SE, BA', '2930204'],
  ['RUA UM, 10, CENTRO, MUNICIPIO DE CURITIBA, PR', '4106902'],
  ['RUA UM, 10, CENTRO, SAO PAULO CAPITAL, SP', '3550308'],
  ['RUA UM, 10, CENTRO, R DE JANEIRO, RJ', '3304557'],
  ['RUA UM, 10, CENTRO, D DE CAXIAS, RJ', '3301702'],
  ['RUA UM, 10, CENTRO, PTO ALEGRE, RS', '4314902'],
  ['RUA UM, 10, CENTRO, SJ DOS PINHAIS, PR', '4125506'],
  ['RUA UM, 10, CENTRO, SJRP, SP', '3549805'],
  ['RUA UM, 10, CENTRO, JABOATAO, PE', '2607901'],
  ['RUA UM, 10, CENTRO, FOZ, PR', '4108304'],
  ['RUA UM, 10, CENTRO, S?O PAULO, SP', '3550308'],
  ['RUA UM, 10, CENTRO, S&#195;O PAULO, SP', '3550308'],
  ['QE 1, 10, GUARA II, GUARA, DISTRITO FEDERAL', '5300108'],
  ['RUA UM, 10, CENTRO, 3550308, SP', '3550308'],
  ['RUA UM, 10, CENTRO, SAO PAULO, SP, 1302603', '3550308'],
  ['RUA UM, 10, CENTRO, SAO PAULO, SP, 1058 - BRASIL', '3550308'],
  ['RUA UM, 10, CEP 80010-000, CENTRO, CURITIBA, PR, 80010-000, FONE (41) 3333-4444', '4106902'],
  ['RUA UM, 10, CENTRO, NULL, SP, 01310-100', '3550308'],
  ['RUA UM, 10, CENTRO, NULL, RS, 01310-100', undefined],
  ['RUA UM, 10, CENTRO, SAO, SP', undefined],
  ['RUA UM, 10, CENTRO, BOM JESUS', undefined],
  ['RUA UM, 10, CENTRO, CIDADE INVENTADA, SC', undefined],
  ['RUA UM, 10, SANTA MARIA, , RS', undefined],
  ['', undefined],
];

for (const [address, expected] of MUNICIPALITY_CASES) {
  test(`geocodes "${address}" to municipality ${expected}`, async () => {
    assert.equal((await geocodeAddress(address, WITHOUT_IMPORT))?.municipalityCode, expected);
  });
}

test('resolves municipalities by their unaccented upper-case name', async () => {
  const property = fc.asyncProperty(fc.constantFrom(...getCityTable().municipalities), async (city) => {
    const address = foldText(`Rua Um, 1, , Centro, ${city.name}, ${city.uf}`).toUpperCase();
    const { lat, lng, municipalityCode } = city;
    const expected = { lat, lng, municipalityCode, precision: 'municipality' };
    assert.deepEqual(await geocodeAddress(address, WITHOUT_IMPORT), expected);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('locates a bundled district without the import', async () => {
  const location = await geocodeAddress('RUA UM, 1, , VL MARIANA, SAO PAULO, SP', WITHOUT_IMPORT);
  assert.equal(location.precision, 'neighborhood');
  assert.ok(computeDistanceKm(location, { lat: -23.588, lng: -46.635 }) < 1);
});

const STREET_CASES = [
  ['AV DR LUIS QUIMERA, 1000, , VL FICTICIA', 'street', -23.5045, -46.6],
  ['LUIZ QUIMERA, 2.000 LOJA 3, VILA FICTIC', 'street', -23.5135, -46.6],
  ['AV. DOUTOR LUIZ QUIME 1500, S/N, , VILA FICTICIA', 'street', -23.509, -46.6],
  ['R 27 DE BRUMARIO, 5, , VILA FICTICIA', 'street', -23.505, -46.605],
  ['RUA DAS MIRAGENS, 5, , VILA FICTICIA', 'street', -23.506, -46.606],
  ['RUA DAS MIRAJENS, 5, , JD INVENTADO', 'street', -23.7, -46.7],
  ['RUA SEM MEDICAO, 5, , JD INVENTADO', 'neighborhood', -23.7, -46.7],
  ['RUA DAS MIRAGENS, 5, , OUTRO', 'municipality', -23.5475, -46.6361],
];

for (const [street, precision, lat, lng] of STREET_CASES) {
  test(`locates "${street}" with ${precision} precision`, async () => {
    const location = await geocodeAddress(`${street}, SAO PAULO, SP`, WITH_IMPORT);
    assert.equal(location.precision, precision);
    assert.ok(computeDistanceKm(location, { lat, lng }) < 0.05, JSON.stringify(location));
  });
}

test('returns finite coordinates for arbitrary street text', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.string(), async (street, number) => {
    const { lat, lng } = await geocodeAddress(`${street}, ${number}, , X, SAO PAULO, SP`, WITH_IMPORT);
    assert.ok(Number.isFinite(lat + lng));
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
  assert.equal(await geocodeAddress(`${'A '.repeat(1e5)}, SAO PAULO, SP`), null);
});

test('findMunicipalityCode uses districts, then imported streets, and is null abroad', () => {
  const borderPosition = { lat: -23.49, lng: -46.765 };
  assert.equal(findMunicipalityCode({ lat: -23.54, lng: -46.46 }, WITHOUT_IMPORT), '3550308');
  assert.equal(findMunicipalityCode(borderPosition, WITHOUT_IMPORT), '3550308');
  assert.equal(findMunicipalityCode(borderPosition, WITH_IMPORT), '3534401');
  assert.equal(findMunicipalityCode({ lat: 38.72, lng: -9.14 }, WITH_IMPORT), null);
});
