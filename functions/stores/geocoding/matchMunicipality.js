import { isLargeCity, locateCep } from '@sobrou/domain/geo/placeSearch';
import { foldText } from '@sobrou/domain/text';
import { isMinorWord } from '@sobrou/domain/titleCase';
import { CITY_ALIASES } from './abbreviations.js';
import { getCityTable } from './cityTable.js';
import { findBestMatches, tokenizeName } from './names.js';

const MIN_CITY_SCORE = 0.7;
const MIN_TRUNCATED_LENGTH = 10;

function selectPlaces(places, uf) {
  return places
    .filter((place) => !uf || place.uf === uf)
    .map((place) => ({ ...place, tokens: tokenizeName(place.name) }));
}

function getInitials(tokens) {
  return tokens.map((token) => token[0]).join('');
}

/** Whether `letters` are the initial and any further letters of each word of `name`: `ptoalegre`, `sjcampos`. */
function isContractionOf(letters, name) {
  const wordPatterns = foldText(name)
    .match(/[a-z]+/g)
    .map((word) =>
      [...word].map((letter, index) => (index > 0 || isMinorWord(word) ? `${letter}?` : letter)),
    );
  return new RegExp(`^${wordPatterns.flat().join('')}$`).test(letters);
}

/** Finds the municipality that ends `text`, for an address printed without separators. */
function findLongestSuffix(text, municipalities) {
  const matches = municipalities.filter((place) => text.endsWith(` ${foldText(place.name)}`));
  const maxLength = Math.max(...matches.map(({ name }) => name.length));
  return matches.filter(({ name }) => name.length === maxLength);
}

/** Compares folded names. U+FFFD stands for one accented letter that the portal encoded wrongly. */
function isSameName(printed, official) {
  return (
    printed.length === official.length &&
    [...printed].every((letter, index) => letter === official[index] || letter === '\ufffd')
  );
}

/** Returns the IBGE code that `city` identifies unambiguously within `uf` (or Brazil), or null. */
function matchCityName({ street, city, uf }) {
  const municipalities = selectPlaces(getCityTable().municipalities, uf);
  // The Federal District has one municipality, and receipts name its administrative regions.
  if (municipalities.length === 1) return municipalities[0].municipalityCode;

  const letters = city.replace(/[^a-z]/g, '');
  const aliases = CITY_ALIASES[uf] ?? {};
  const tokens = tokenizeName(Object.hasOwn(aliases, letters) ? aliases[letters] : city);
  const prefix = tokens.join('');
  const strategies = [
    () => municipalities.filter((place) => isSameName(city, foldText(place.name))),
    () => findBestMatches(tokens, municipalities, 1),
    () => findBestMatches(tokens, selectPlaces(getCityTable().localities, uf), 1),
    () =>
      municipalities.filter(
        (place) => prefix.length >= MIN_TRUNCATED_LENGTH && place.tokens.join('').startsWith(prefix),
      ),
    () =>
      findBestMatches(
        tokens,
        municipalities.filter((place) => place.tokens.length === tokens.length),
        MIN_CITY_SCORE,
      ),
    () => municipalities.filter((place) => letters.length > 1 && getInitials(place.tokens) === letters),
    () => municipalities.filter((place) => isLargeCity(place) && isContractionOf(letters, place.name)),
    () => municipalities.filter((place) => foldText(place.name).startsWith(`${city} `)),
    () => (street ? [] : findLongestSuffix(city, municipalities)),
  ];
  for (const findMatches of strategies) {
    const matches = findMatches();
    // Within a state, a short form means the best-known city that it fits.
    const preferredMatches = uf && matches.some(isLargeCity) ? matches.filter(isLargeCity) : matches;
    const codes = new Set(preferredMatches.map((place) => place.municipalityCode));
    if (codes.size > 0) return codes.size === 1 ? [...codes][0] : null;
  }
  return null;
}

/** Returns the city table's municipality for the fields of a parsed address, or null. */
export function matchMunicipality(fields) {
  const findByCode = (code) =>
    getCityTable().municipalities.find(
      (place) => place.municipalityCode === code && (!fields.uf || place.uf === fields.uf),
    );
  return (
    findByCode(fields.municipalityCode) ??
    findByCode(matchCityName(fields)) ??
    findByCode(fields.cep && locateCep(fields.cep, [])?.municipalityCode) ??
    null
  );
}
