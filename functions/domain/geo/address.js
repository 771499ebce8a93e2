import { collapseWhitespace } from '../text.js';

/** Removes the empty fields and the IBGE code from a printed address, which maps apps would misread. */
export function formatAddress(address) {
  return address
    .replace(/\b\d{7} ?- ?/, '')
    .split(',')
    .map(collapseWhitespace)
    .filter(Boolean)
    .join(', ');
}
