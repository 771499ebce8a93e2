import { foldText } from '@sobrou/domain/text';
import { getCityTable } from './cityTable.js';

/** Some portals escape accented letters twice, so entities survive HTML parsing. */
const ACCENT_ENTITY = /&([a-z])(?:acute|grave|tilde|cedil|circ|uml);/gi;
const CEP = /(?:\bcep:? ?|\b)(\d{2})\.?(\d{3})-?(\d{3})\b/;
const MUNICIPALITY_CODE = /\b(\d{7}) ?-/;
const LEADING_NUMBER = /^(?:n[o.º°]* ?|numero )?(\d{1,2}\.\d{3}|\d+)/;
const TRAILING_NUMBER = /^(\S+ .*[a-z]{3}.*?) (?:n[o.º°]* ?)?(\d+)$/;

function splitFields(text, separator) {
  return text
    .split(separator)
    .map((field) => field.replace(/^[^a-z0-9]+|[^a-z0-9)]+$/g, ''))
    .filter(Boolean);
}

/** Splits "CITY - UF", "CITY/UF" or "CITY, UF" off the end of `text`. */
function extractState(text) {
  const [, remainder, suffix] = text.match(/^(.*)[ ,/-]([a-z]{2})[^a-z0-9]*$/) ?? [];
  const uf = suffix?.toUpperCase();
  return uf in getCityTable().stateNames ? { uf, remainder } : { uf: null, remainder: text };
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
  const commaFields = splitFields(remainder, ',');
  const fields = commaFields.length >= 4 ? commaFields : splitFields(remainder, /,| - /);
  const city = fields.pop() ?? '';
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
