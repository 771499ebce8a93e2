import { getCityTable } from './geocoding/cityTable.js';
import { matchMunicipality } from './geocoding/matchMunicipality.js';
import { findBestMatches, tokenizeName } from './geocoding/names.js';
import { parseAddress } from './geocoding/parseAddress.js';

const MAX_ADDRESS_LENGTH = 500;

/**
 * Locates a store's printed address. Resolves to `{ lat, lng, precision, municipalityCode }`, or to
 * null when `address` names no municipality.
 */
export async function geocodeAddress(address) {
  if (!address || address.length > MAX_ADDRESS_LENGTH) return null;
  const fields = parseAddress(address);
  const municipality = matchMunicipality(fields);
  if (!municipality) return null;

  const { municipalityCode } = municipality;
  const districts = getCityTable()
    .localities.filter((place) => place.municipalityCode === municipalityCode)
    .map((place) => ({ ...place, tokens: tokenizeName(place.name) }));
  const [district] = findBestMatches(tokenizeName(fields.neighborhood), districts, 1);
  const { lat, lng } = district ?? municipality;
  return { lat, lng, precision: district ? 'neighborhood' : 'municipality', municipalityCode };
}
