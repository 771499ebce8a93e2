import { findNearestPoint } from '@sobrou/domain/geo/distance';
import { getCityTable } from './geocoding/cityTable.js';
import { IMPORTED_DIRECTORY, readImportedTable } from './geocoding/importedTables.js';

const MAX_DISTANCE_KM = 100;

function decodeSamples(rows) {
  return rows.map(([municipalityCode, lat, lng]) => ({ municipalityCode, lat, lng }));
}

/**
 * Returns the IBGE code of the municipality that owns the known place nearest to `position`, or null
 * far from any. It is an approximation near borders: no boundary polygons are bundled.
 */
export function findMunicipalityCode(position, { tableDirectory = IMPORTED_DIRECTORY } = {}) {
  const { municipalities, localities } = getCityTable();
  const samples = readImportedTable(tableDirectory, 'municipality-samples', decodeSamples) ?? [];
  const candidates = [municipalities, localities, samples]
    .map((places) => findNearestPoint(position, places, MAX_DISTANCE_KM))
    .filter(Boolean);
  return findNearestPoint(position, candidates)?.municipalityCode ?? null;
}
