import { foldText } from '../text.js';

// Product ids depend on this table: a changed row gives existing products a new id.
const SPELLINGS_BY_SALE_UNIT = {
  kg: 'kg kgs kgr kilo kilos quilo quilos kilograma quilograma kl',
  g: 'g gr grs grama gramas',
  l: 'l litro litros ltr lit',
  m: 'm mt mts metro metros',
};
const SALE_UNIT_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_SALE_UNIT).flatMap(([saleUnit, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, saleUnit]),
  ),
);

// Restricted-circulation prefixes (2, 02, 04; 0 and 2 for 8 digits) and coupons (98, 99), on 14 digits.
const IN_STORE_PATTERN = /^(?:\d(?:2|02|04|9[89])|0{6}[02])/;

/**
 * Maps a printed sale unit to `kg`, `g`, `l`, `m` or `un`. Every packaging unit is `un`, including `LT`,
 * which receipts print for a can (lata).
 */
export function normalizeSaleUnit(unit) {
  return SALE_UNIT_BY_SPELLING.get(foldText(unit ?? '').replace(/[^a-z]/g, '')) ?? 'un';
}

/** Returns `code` padded to 14 digits, or null when it is no GTIN or is only valid inside one store. */
export function normalizeGtin(code) {
  const digits = (code ?? '').trim();
  if (!/^(?:\d{8}|\d{12,14})$/.test(digits)) return null;
  const gtin = digits.padStart(14, '0');
  const checksum = [...gtin].reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0);
  return checksum % 10 === 0 && !IN_STORE_PATTERN.test(gtin) ? gtin : null;
}

/** Returns the identity of a product. It does not depend on the lexicon. */
export function getProductKey({ gtin, rawName, unit }) {
  const normalizedGtin = normalizeGtin(gtin);
  return normalizedGtin ? `gtin:${normalizedGtin}` : `name:${normalizeSaleUnit(unit)}:${foldText(rawName)}`;
}
