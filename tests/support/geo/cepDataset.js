import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { writeJson } from '../../../scripts/geo/files.js';

/** Invented streets of São Paulo and Osasco: `[cep, street, range, neighborhood, lat, lng]`. */
const ROWS = [
  ['01100000', 'Avenida Doutor Luiz Quimera', 'até 999/1000', 'Vila Fictícia', -23.5, -46.6],
  ['01100001', 'Avenida Doutor Luiz Quimera', 'de 1001/1002 a 1999/2000', 'Vila Fictícia', -23.509, -46.6],
  ['01100002', 'Avenida Doutor Luiz Quimera', 'de 2001/2002 ao fim', 'Vila Fictícia', -23.518, -46.6],
  ['01100010', 'Rua Vinte e Sete de Brumário', null, 'Vila Fictícia', -23.505, -46.605],
  ['01100020', 'Rua das Miragens', null, 'Vila Fictícia', -23.506, -46.606],
  ['01900000', 'Rua das Miragens', null, 'Jardim Inventado', -23.7, -46.7],
  ['01900010', 'Rua Sem Medição', null, 'Jardim Inventado', -23.7, -46.7, { precisao: 'bairro' }],
  ['01900020', 'Rua Sem Posição', null, 'Jardim Inventado', null, null],
  ...['0', '1', '2'].map((digit) => [
    `0620000${digit}`,
    `Rua Divisa ${digit}`,
    null,
    'Limítrofe',
    -23.49,
    -46.765,
    { codigo_ibge: '3534401' },
  ]),
];

/** Writes a small data set to a temporary directory; returns the options of `writeImportedTables`. */
export function createCepDataset() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sobrou-cep-'));
  after(() => rmSync(directory, { recursive: true }));
  const defaults = { codigo_ibge: '3550308', precisao: 'cnefe_cep', n_enderecos: 50 };
  const entries = ROWS.map(([cep, logradouro, complemento, bairro, lat, lng, overrides]) => [
    cep,
    { ...defaults, cep, logradouro, complemento, bairro, lat, lng, ...overrides },
  ]);
  writeJson(path.join(directory, 'data/ceps/01.json'), Object.fromEntries(entries));
  return {
    datasetDirectory: directory,
    serverDirectory: path.join(directory, 'server'),
    appDirectory: path.join(directory, 'app'),
  };
}
