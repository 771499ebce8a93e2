import { getCityTable } from './geocoding/cityTable.js';
import { IMPORTED_DIRECTORY } from './geocoding/importedTables.js';
import { matchMunicipality } from './geocoding/matchMunicipality.js';
import { matchStreet } from './geocoding/matchStreet.js';
import { findBestMatches, tokenizeName } from './geocoding/names.js';
import { parseAddress } from './geocoding/parseAddress.js';
import { readStreetTable } from './geocoding/streetTable.js';

const MAX_ADDRESS_LENGTH = 500;
const MIN_NEIGHBORHOOD_SCORE = 0.8;
const MIN_NEIGHBORHOOD_HINT_SCORE = 0.6;

function listBundledDistricts(municipalityCode) {
  return getCityTable()
    .localities.filter((place) => place.municipalityCode === municipalityCode)
    .map((place) => ({ ...place, tokens: tokenizeName(place.name) }));
}

/**
 * Locates a store's printed address. Resolves to `{ lat, lng, precision, municipalityCode }`, or to
 * null when `address` names no municipality. `precision` is 'street', 'neighborhood' or
 * 'municipality'; the first needs the tables of `npm run geo:import` in `tableDirectory`.
 */
export async function geocodeAddress(address, { tableDirectory = IMPORTED_DIRECTORY } = {}) {
  if (!address || address.length > MAX_ADDRESS_LENGTH) return null;
  const fields = parseAddress(address);
  const municipality = matchMunicipality(fields);
  if (!municipality) return null;

  const { municipalityCode } = municipality;
  const toResult = ({ lat, lng }, precision) => ({ lat, lng, precision, municipalityCode });
  const table = readStreetTable(tableDirectory, municipalityCode);
  const neighborhoods = [...table.neighborhoods, ...listBundledDistricts(municipalityCode)];
  const tokens = tokenizeName(fields.neighborhood);

  const hints = findBestMatches(tokens, neighborhoods, MIN_NEIGHBORHOOD_HINT_SCORE);
  const segment = matchStreet(table, fields, hints);
  if (segment) return toResult(segment, 'street');

  const [neighborhood] = findBestMatches(tokens, hints, MIN_NEIGHBORHOOD_SCORE);
  if (neighborhood) return toResult(neighborhood, 'neighborhood');
  return toResult(municipality, 'municipality');
}
