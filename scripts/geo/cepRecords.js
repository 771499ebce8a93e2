import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { foldText } from '@sobrou/domain/text';
import { readJson, roundCoordinate } from './files.js';

/** Values of `precisao` whose coordinates belong to the street, not to its neighbourhood or city. */
const STREET_PRECISIONS = new Set(['cnefe_cep', 'logradouro']);
/** Some ranges write "a 99998" instead of "ao fim". */
const OPEN_ENDED_NUMBER = 90000;

export function listPartitionFiles(datasetDirectory) {
  const directory = path.join(datasetDirectory, 'data/ceps');
  const names = existsSync(directory) ? readdirSync(directory) : [];
  const files = names.filter((name) => /^\d{2}\.json$/.test(name)).sort();
  if (files.length === 0) {
    throw new Error(`${directory} has no NN.json partition; pass the root of cep-geodata-br`);
  }
  return files.map((name) => path.join(directory, name));
}

/** Parses a postal number range, such as "de 351 a 499 - lado ímpar", to `[min, max, parity]`. */
export function parseNumberRange(complement) {
  const text = foldText(complement ?? '');
  const minNumber = text.match(/\bde (\d+)/)?.[1];
  const maxNumber = text.match(/\b(?:a|ate) (?:\d+\/)?(\d+)/)?.[1];
  const side = text.match(/\blado (par|impar)/)?.[1];
  if (!minNumber && !maxNumber && !side) return [];
  const parity = side ? Number(side === 'impar') : null;
  return [Number(minNumber ?? 0), maxNumber < OPEN_ENDED_NUMBER ? Number(maxNumber) : null, parity];
}

/** Returns the records of one partition that have coordinates, in CEP order. */
export function readPartition(filePath) {
  return Object.values(readJson(filePath))
    .filter((row) => Number.isFinite(row.lat) && /^\d{7}$/.test(row.codigo_ibge))
    .map((row) => ({
      cep: Number(row.cep),
      municipalityCode: row.codigo_ibge,
      street: STREET_PRECISIONS.has(row.precisao) ? row.logradouro : null,
      neighborhood: row.precisao === 'municipio' ? null : row.bairro,
      censusStreet: row.divergencias?.logradouro,
      censusNeighborhood: row.divergencias?.bairro,
      numberRange: parseNumberRange(row.complemento),
      addressCount: row.n_enderecos ?? 0,
      streetCount: row.n_logradouros || 1,
      lat: roundCoordinate(row.lat),
      lng: roundCoordinate(row.lng),
    }))
    .sort((left, right) => left.cep - right.cep);
}
