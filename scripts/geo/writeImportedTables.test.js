import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parseNumberRange } from './cepRecords.js';
import { createCepDataset } from '../../tests/support/geo/cepDataset.js';
import { readJson } from './files.js';
import { writeImportedTables } from './writeImportedTables.js';

function runPredeployCheck(directory) {
  const script = path.join(import.meta.dirname, 'checkImported.js');
  return spawnSync(process.execPath, [script, directory], { encoding: 'utf8' });
}

test('parses postal number ranges', () => {
  assert.deepEqual(parseNumberRange('até 828/829'), [0, 829, null]);
  assert.deepEqual(parseNumberRange('de 351 a 499 - lado ímpar'), [351, 499, 1]);
  assert.deepEqual(parseNumberRange('de 500 ao fim - lado par'), [500, null, 0]);
  assert.deepEqual(parseNumberRange('de 500 a 99998'), [500, null, null]);
  assert.deepEqual(parseNumberRange('(Loteamento Novo)'), []);
});

test('the predeploy check fails with the instruction until the import has run', () => {
  const directories = createCepDataset();
  const { status, stderr } = runPredeployCheck(directories.serverDirectory);
  assert.equal(status, 1);
  assert.match(stderr, /npm run geo:import/);
  writeImportedTables(directories);
  assert.equal(runPredeployCheck(directories.serverDirectory).status, 0);
});

test('writes one row per CEP prefix and municipality for the app', () => {
  const directories = createCepDataset();
  writeImportedTables(directories);
  assert.deepEqual(readJson(directories.appDirectory, 'cep-prefixes.geodata'), [
    [1100000, 1100020, '3550308', -23.509, -46.6],
    [1900000, 1900010, '3550308', -23.7, -46.7],
    [6200000, 6200002, '3534401', -23.49, -46.765],
  ]);
});

test('a wrong directory or a corrupt partition is named and keeps the previous tables', () => {
  const directories = createCepDataset();
  const manifest = writeImportedTables(directories);
  assert.throws(
    () => writeImportedTables({ ...directories, datasetDirectory: directories.appDirectory }),
    /has no NN\.json partition/,
  );
  writeFileSync(path.join(directories.datasetDirectory, 'data/ceps/02.json'), '{"020');
  assert.throws(() => writeImportedTables(directories), /02\.json/);
  assert.deepEqual(readJson(directories.serverDirectory, 'manifest.json'), manifest);
});
