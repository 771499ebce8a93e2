import { foldText } from '@sobrou/domain/text';
import { getCityTable } from './cityTable.js';

/** Some portals escape accented letters twice, so entities survive HTML parsing. */
const ACCENT_ENTITY = /&([a-z])(?:acute|grave|tilde|cedil|circ|uml);/gi;
const CEP = /(?:\bcep:? ?|\b)(\d{2})\.?(\d{3})-?(\d{3})\b/;
const MUNICIPALITY_CODE = /\b(\d{7}) ?-/;
const FIELD_SEPARATOR = /,| - /;
const LEADING_NUMBER = /^(?:n[o.º°]* ?|numero )?(\d{1,2}\.\d{3}|\d+)/;
const TRAILING_NUMBER = /^(\S+ .*[a-z]{3}.*?) (?:n[o.º°]* ?)?(\d+)$/;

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
  if (suffix?.toUpperCase() in stateNames) return { uf: suffix.toUpperCase(), remainder };

  // São Paulo is also a city, so a full name is the state only after one of its municipalities.
  const [city, stateName] = splitFields(text, FIELD_SEPARATOR).slice(-2);
  const uf = Object.keys(stateNames).find((key) => foldText(stateNames[key]) === stateName);
  const isState = getCityTable().municipalities.some(
    (place) => place.uf === uf && foldText(place.name) === city,
  );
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
  const text = foldText(address.replace(ACCENT_ENTITY, '$1'));
  const { uf, remainder } = extractState(
    text
      .replace(CEP, '')
      .replace(MUNICIPALITY_CODE, '')
      .replace(/[,-] ?brasil\W*$/, ''),
  );
  // A dash separates fields only in the last one, or where commas do not: "BR 101 - KM 5" is one name.
  const commaFields = remainder.split(',');
  const lastFields = splitFields(commaFields.pop(), FIELD_SEPARATOR);
  const city = lastFields.pop() ?? '';
  const separator = commaFields.length >= 3 ? ',' : FIELD_SEPARATOR;
  const fields = [...splitFields(commaFields.join(), separator), ...lastFields];
  const hasNeighborhood = fields.length > 2 || /[a-z]{3}/.test(fields[1] ?? '');
  const neighborhood = hasNeighborhood ? fields.pop() : '';
  return {
    ...parseStreetFields(fields),
    neighborhood,
    city,
    uf,
    municipalityCode: text.match(MUNICIPALITY_CODE)?.[1] ?? null,
    cep: text.match(CEP)?.slice(1).join('') ?? null,
  };
}
