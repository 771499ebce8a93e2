import { findNearestPoint } from '@sobrou/domain/geo/distance';
import { getCityTable } from './geocoding/cityTable.js';

const MAX_DISTANCE_KM = 100;

/**
 * Returns the IBGE code of the municipality that owns the known place nearest to `position`, or null
 * far from any. It is an approximation near borders: no boundary polygons are bundled.
 */
export function findMunicipalityCode(position) {
  const { municipalities, localities } = getCityTable();
  const places = [...municipalities, ...localities];
  return findNearestPoint(position, places, MAX_DISTANCE_KM)?.municipalityCode ?? null;
}
