import { collapseWhitespace } from '../text.js';
import { toTitleCase } from '../titleCase.js';

// Road and block codes (`BR-116`, `SQS`, `S/N`) and a final state abbreviation.
const CODE_PATTERN = /(?:^| )(?:[^aeiouyà-ÿ .]+|\S*\d\S*)(?= |$)|(?:^|[ /-])[a-z]{2}$/gi;

/** Removes the empty fields and the IBGE code from a printed address, which maps apps would misread. */
export function normalizeAddress(address) {
  return address
    .replace(/\b\d{7} ?- ?/, '')
    .split(',')
    .map(collapseWhitespace)
    .filter(Boolean)
    .join(', ');
}

/** Returns the normalized `address` in title case, for display. */
export function formatAddress(address) {
  return normalizeAddress(address)
    .split(', ')
    .map((field) => toTitleCase(field).replace(CODE_PATTERN, (code) => code.toUpperCase()))
    .join(', ');
}
