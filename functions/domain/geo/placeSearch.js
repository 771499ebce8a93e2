import { foldText } from '../text.js';
import { MUNICIPALITY_CEP_RANGES, STATE_CEP_RANGES } from './cepRanges.js';

const MAX_RESULT_COUNT = 20;
const CEP_LENGTH = 8;
// The city table has no population, so the number of CEP prefixes ranks the large cities.
const CEP_PREFIX_COUNTS = MUNICIPALITY_CEP_RANGES.reduce(
  (counts, [first, last, code]) => counts.set(code, (counts.get(code) ?? 0) + (last - first + 1)),
  new Map(),
);
const STOP_WORDS = new Set(['d', 'da', 'das', 'de', 'do', 'dos']);

export function isLargeCity({ municipalityCode }) {
  return CEP_PREFIX_COUNTS.has(municipalityCode);
}

const countCepPrefixes = ({ municipalityCode }) => CEP_PREFIX_COUNTS.get(municipalityCode) ?? 0;

function splitWords(text) {
  return (
    foldText(text)
      .replace(/z/g, 's')
      .replace(/y/g, 'i')
      .match(/[a-z]+/g) ?? []
  );
}

function indexMunicipality(place, stateKeys) {
  const words = splitWords(place.name);
  const key = words.join('');
  const uf = place.uf.toLowerCase();
  return { place, words, uf, key, fullKeys: [key + uf, key + stateKeys[place.uf]] };
}

/** Returns how well a city fits a query, 0 being best, or null if it does not. */
function rankCity(city, queryKey, queryWords) {
  if (city.key === queryKey || city.fullKeys.includes(queryKey)) return 0;
  if (city.key.startsWith(queryKey)) return 1;
  if (city.fullKeys.some((key) => key.startsWith(queryKey))) return 2;
  const isInName = (queryWord, index) =>
    (index > 0 && (queryWord === city.uf || STOP_WORDS.has(queryWord))) ||
    city.words.some((word) => word.startsWith(queryWord));
  return queryWords.every(isInName) ? 2 : null;
}

function searchCities(cities, query, preferredUf) {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  const queryKey = queryWords.join('');
  return cities
    .map((city) => ({ place: city.place, rank: rankCity(city, queryKey, queryWords) }))
    .filter(({ rank }) => rank !== null)
    .sort(
      (left, right) =>
        (right.place.uf === preferredUf) - (left.place.uf === preferredUf) ||
        left.rank - right.rank ||
        countCepPrefixes(right.place) - countCepPrefixes(left.place),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(({ place }) => place);
}

/** Returns `{ municipalityCode, lat?, lng? }` for eight `digits`, or null outside both tables. */
export function locateCep(digits, cepPrefixes) {
  const cep = Number(digits);
  const prefix = digits.slice(0, 5);
  const rows = cepPrefixes.filter(([first]) => Math.floor(first / 1000) === Number(prefix));
  const row =
    rows
      .filter(([first, last]) => first <= cep && cep <= last)
      .sort((left, right) => left[1] - left[0] - (right[1] - right[0]))[0] ??
    (rows.length === 1 ? rows[0] : null) ??
    MUNICIPALITY_CEP_RANGES.find(([first, last]) => first <= prefix && prefix <= last);
  if (!row) return null;
  const [, , municipalityCode, lat, lng] = row;
  return lat === undefined ? { municipalityCode } : { municipalityCode, lat, lng };
}

function searchCep(digits, { municipalities, stateNames }, cepPrefixes) {
  if (digits.length < CEP_LENGTH) return { outcome: 'incomplete_cep', places: [] };
  const prefix = digits.slice(0, 5);
  const state = STATE_CEP_RANGES.find(([first, last]) => first <= prefix && prefix <= last);
  if (!state || digits.length > CEP_LENGTH) return { outcome: 'invalid_cep', places: [] };

  const match = locateCep(digits, cepPrefixes);
  const city = municipalities.find((place) => place.municipalityCode === match?.municipalityCode);
  if (!city) return { outcome: 'state_only', places: [], uf: state[2], stateName: stateNames[state[2]] };
  // The CEP is reported only when the position is its own rather than the city's seat.
  const cep = match.lat === undefined ? null : `${prefix}-${digits.slice(5)}`;
  return { outcome: 'found', places: [{ ...city, ...match, cep }] };
}

/**
 * Returns `searchPlaces(query, preferredUf?)` for a decoded city table and the rows of the imported
 * CEP prefix table, if any. It returns `{ outcome, places, uf? }`, where `outcome` is 'empty',
 * 'found', 'not_found', 'incomplete_cep', 'invalid_cep' or 'state_only'.
 */
export function createPlaceSearch({ municipalities, stateNames }, cepPrefixes = []) {
  const stateKeys = Object.fromEntries(
    Object.entries(stateNames).map(([uf, name]) => [uf, splitWords(name).join('')]),
  );
  const cities = municipalities.map((place) => indexMunicipality(place, stateKeys));

  return function searchPlaces(query, preferredUf) {
    if (!query.trim()) return { outcome: 'empty', places: [] };
    const digits = query.replace(/\D/g, '');
    if (digits) return searchCep(digits, { municipalities, stateNames }, cepPrefixes);
    const places = searchCities(cities, query, preferredUf);
    return { outcome: places.length > 0 ? 'found' : 'not_found', places };
  };
}
