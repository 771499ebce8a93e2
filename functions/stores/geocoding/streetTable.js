import { readImportedTable } from './importedTables.js';

function decodeStreetTable({ neighborhoods, streets }) {
  return {
    neighborhoods: neighborhoods.map(([name, lat, lng]) => ({ tokens: name.split(' '), lat, lng })),
    streets,
  };
}

/** Returns `{ neighborhoods, streets }` for a municipality; both are empty without an import. */
export function readStreetTable(directory, municipalityCode) {
  const table = readImportedTable(directory, `streets/${municipalityCode}`, decodeStreetTable);
  return table ?? { neighborhoods: [], streets: [] };
}

/**
 * Returns the streets of `table` that share a word prefix with `tokens`. Rows stay encoded until
 * here, because a large city has 50,000 streets and an address concerns a few hundred.
 * A segment is the part of a street that has one CEP.
 */
export function findCandidateStreets(table, tokens) {
  const longWords = tokens.filter((token) => token.length > 2);
  const prefixes = (longWords.length > 0 ? longWords : tokens).map((token) => token.slice(0, 3));
  const pattern = new RegExp(`\\b(?:${prefixes.join('|')})`);
  return table.streets
    .filter(([, name]) => pattern.test(name))
    .map(([type, name, segments]) => ({ type, tokens: name.split(' '), segments }));
}

export function decodeSegment(table, row) {
  const [cep, lat, lng, neighborhoodIndex, addressCount, streetCount, ...range] = row;
  const [minNumber, maxNumber, parity] = range;
  const neighborhood = table.neighborhoods[neighborhoodIndex];
  const numberRange = range.length === 0 ? null : { minNumber, maxNumber, parity };
  return { cep, lat, lng, neighborhood, addressCount, streetCount, numberRange };
}
