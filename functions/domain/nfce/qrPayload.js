// Real issuers omit, truncate and misformat every field after the key, so each one is optional here.
import { isCalendarDate } from '../dates.js';
import { parseAmountCents } from '../money.js';
import { ACCESS_KEY_SOURCE, parseAccessKey } from './accessKey.js';

const KEY_AND_FIELDS_PATTERN = new RegExp(
  `(?:^|[^0-9A-Z])(?:NFe|CFe)?(${ACCESS_KEY_SOURCE})(?![0-9A-Z])(\\|[\\w|.,+/=-]*)?`,
  'i',
);
const TOTAL_PATTERN = /^\d{1,13}(?:[.,]\d{1,2})?$/;
const VERSION_1_PARAMETER_NAMES = [
  'nVersao',
  'tpAmb',
  'cDest',
  'dhEmi',
  'vNF',
  'vICMS',
  'digVal',
  'cIdToken',
  'cHashQRCode',
];

function decodeHexByte(hexDigits) {
  return String.fromCharCode(parseInt(hexDigits, 16));
}

/** Decodes percent-encoding applied any number of times. Unlike `decodeURIComponent`, it never throws. */
export function decodePercentEncoding(text) {
  return text.replace(/%(?:25)*([0-9a-f]{2})/gi, (match, hexDigits) => decodeHexByte(hexDigits));
}

function parseTotalCents(total = '') {
  return TOTAL_PATTERN.test(total) ? parseAmountCents(total) : null;
}

function parseDate(date) {
  return isCalendarDate(date) ? date : null;
}

/** Versions 2 and 3: `key|version|tpAmb|...`, with the day and the total next in the offline layout. */
function parseDelimitedPayload(accessKey, delimitedFields) {
  const [, version, environment, day = '', total, ...otherFields] = delimitedFields.split('|');
  const { monthKey, isOffline } = parseAccessKey(accessKey);
  const totalCents = isOffline || otherFields.length > 1 ? parseTotalCents(total) : null;
  return {
    accessKey,
    version: Number(version) || null,
    environment: environment || null,
    totalCents,
    date: totalCents === null ? null : parseDate(`${monthKey}-${day.padStart(2, '0')}`),
    parameters: { p: accessKey + delimitedFields },
  };
}

/** Version 1: one query parameter per field, with `dhEmi` as the hexadecimal of an ISO 8601 timestamp. */
function parseNamedPayload(accessKey, text) {
  const parameters = { chNFe: accessKey };
  for (const name of VERSION_1_PARAMETER_NAMES) {
    const match = new RegExp(`[?&;]${name}=([\\w.,:+/=-]*)`, 'i').exec(text);
    if (match) parameters[name] = match[1];
  }
  const { nVersao, tpAmb, vNF, dhEmi = '' } = parameters;
  return {
    accessKey,
    version: nVersao ? 1 : null,
    environment: tpAmb || null,
    totalCents: parseTotalCents(vNF),
    date: parseDate(dhEmi.slice(0, 20).replace(/[0-9a-f]{2}/gi, decodeHexByte)),
    parameters,
  };
}

/** Returns the first access key in the percent-decoded `text` and the fields around it, or null. */
export function findQrPayload(text) {
  const match = KEY_AND_FIELDS_PATTERN.exec(text);
  if (!match) return null;
  const [, key, delimitedFields = ''] = match;
  const accessKey = key.toUpperCase();
  return delimitedFields === '' && /[?&;](?:chNFe|tpAmb)=/i.test(text)
    ? parseNamedPayload(accessKey, text)
    : parseDelimitedPayload(accessKey, delimitedFields);
}
