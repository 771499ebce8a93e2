import { foldText } from '@sobrou/domain/text';
import { getCityTable } from './cityTable.js';

/** Some portals escape accented letters twice, so entities survive HTML parsing. */
const ACCENT_ENTITY = /&([a-z])(?:acute|grave|tilde|cedil|circ|uml);/gi;
const UNKNOWN_LETTER = /\?|&#\w+;/g;
const CEP = /(?:\bcep:? ?|\b)(\d{2})\.?(\d{3})-?(\d{3})\b/g;
const MUNICIPALITY_CODE = /\b(\d{7})\b(?: ?-)?/g;
const COUNTRY_OR_PHONE = /[,-] ?(?:(?:1058 ?- ?)?(?:brasil|br)|(?:tele)?fone[\W\d]*|tel[\W\d]*)\W*$/;
const CITY_QUALIFIER = /^(?:municipio|cidade) de | capital$/g;
const FIELD_SEPARATOR = /,| - /;
const LEADING_NUMBER = /^(?:n[o.º°]* ?|numero )?(\d{1,2}\.\d{3}|\d+)/;
const TRAILING_NUMBER = /^(\S+ .*[a-z]{3}.*?) (?:n[o.º°]* ?)?(\d+)$/;
// Street, number, neighbourhood and city.
const FIELD_COUNT_WITHOUT_STATE = 4;

function splitFields(text, separator) {
  return text
    .split(separator)
    .map((field) => field.replace(/^[^a-z0-9]+|[^a-z0-9)\ufffd]+$/g, ''))
    .filter(Boolean);
}

/** Splits the state, as a UF or in full, off the end of `text`. */
function extractState(text) {
  const { stateNames } = getCityTable();
  const [, remainder, suffix] = text.match(/^(.*?) ?[ ,/-] ?([a-z]{2})[^a-z0-9]*$/) ?? [];
  if (suffix?.toUpperCase() in stateNames) {
    // Some issuers also type the UF in the city field.
    return {
      uf: suffix.toUpperCase(),
      remainder: remainder.replace(new RegExp(`(?<=[a-z])[ /-]+${suffix}$`), ''),
    };
  }

  // São Paulo is also a city, whose neighbourhoods can share the name of another municipality.
  const fields = splitFields(text, FIELD_SEPARATOR);
  const [city, stateName] = fields.slice(-2);
  const uf = Object.keys(stateNames).find((key) => foldText(stateNames[key]) === stateName);
  const isMunicipality = (name) =>
    getCityTable().municipalities.some((place) => place.uf === uf && foldText(place.name) === name);
  const isState =
    uf === 'DF' ||
    (isMunicipality(city) && (fields.length !== FIELD_COUNT_WITHOUT_STATE || !isMunicipality(stateName)));
  if (!isState) return { uf: null, remainder: text.replace(/\W+$/, '') };
  return { uf, remainder: text.slice(0, text.lastIndexOf(stateName)).replace(/\W+$/, '') };
}

function parseStreetFields([streetField = '', numberField = '']) {
  const street = streetField.replace(/ s\/?n$/, '');
  const number = Number(numberField.match(LEADING_NUMBER)?.[1].replace('.', ''));
  const [, name, trailingNumber] = (!number && street.match(TRAILING_NUMBER)) || [];
  if (name) return { street: name, number: Number(trailingNumber) };
  return { street, number: number || null };
}

/**
 * Splits "STREET, NUMBER[, COMPLEMENT], NEIGHBORHOOD, [IBGE_CODE - ]CITY, UF[, CEP]" into folded
 * fields. A dash may replace a comma. Absent fields are '' (names) or null.
 */
export function parseAddress(address) {
  const text = foldText(address.replace(ACCENT_ENTITY, '$1').replace(UNKNOWN_LETTER, '\ufffd'));
  const findLastMatch = (pattern) => [...text.matchAll(pattern)].at(-1)?.slice(1).join('') ?? null;
  const { uf, remainder } = extractState(
    text.replace(CEP, '').replace(MUNICIPALITY_CODE, '').replace(COUNTRY_OR_PHONE, ''),
  );
  // A dash separates fields only in the last one, or where commas do not: "BR 101 - KM 5" is one name.
  const commaFields = remainder.split(',');
  const lastFields = splitFields(commaFields.pop(), FIELD_SEPARATOR);
  const city = lastFields.pop()?.replace(CITY_QUALIFIER, '') ?? '';
  const separator = commaFields.length >= 3 ? ',' : FIELD_SEPARATOR;
  const fields = [...splitFields(commaFields.join(), separator), ...lastFields];
  const hasNeighborhood = fields.length > 2 || /[a-z]{3}/.test(fields[1] ?? '');
  const neighborhood = hasNeighborhood ? fields.pop() : '';
  return {
    ...parseStreetFields(fields),
    neighborhood,
    city,
    uf,
    municipalityCode: findLastMatch(MUNICIPALITY_CODE),
    cep: findLastMatch(CEP),
  };
}
