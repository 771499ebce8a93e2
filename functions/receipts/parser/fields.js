// Label patterns throughout the parser write an accented letter as `\S{1,4}`, which also matches
// U+FFFD, double-encoded UTF-8 and the unaccented letter.

const DECIMAL_COMMA_PATTERN = /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d+)?$/;
const DECIMAL_POINT_PATTERN = /^(?:\d+|(?:\d*|[1-9]\d{0,2}(?:,\d{3})+)\.\d+)$/;
const ACCESS_KEY_LABEL_PATTERN = /chave de acesso/i;
const ACCESS_KEY_PATTERN =
  /(?<!\d)(?:\d[ ./-]{0,3}){6}(?:[\dA-Z][ ./-]{0,3}){12}(?:\d[ ./-]{0,3}){25}\d(?!\d)/;
const ISSUER_ID_PATTERN = /(?:CNPJ|CPF) ?:? ?([\dA-Z][\dA-Z./-]{9,18}\d)/;
const MUNICIPALITY_CODE_PATTERN = /^\d{7} ?- ?/;

function extractNumberText(text) {
  return /[.,]?\d[\d.,]*/.exec(text ?? '')?.[0];
}

/** Parses the first number in `text`, reading `1.000` as one thousand. Returns NaN without one. */
export function parseCommaDecimal(text) {
  const numberText = extractNumberText(text);
  if (!numberText) return NaN;
  if (DECIMAL_COMMA_PATTERN.test(numberText)) return Number(numberText.replaceAll('.', '').replace(',', '.'));
  return DECIMAL_POINT_PATTERN.test(numberText) ? Number(numberText.replaceAll(',', '')) : NaN;
}

/** Parses the first number in `text`, reading `1.000` as one. Returns NaN without one. */
export function parsePointDecimal(text) {
  const number = Number(extractNumberText(text));
  return Number.isNaN(number) ? parseCommaDecimal(text) : number;
}

/** Parses an amount in reais with either decimal separator. Returns NaN without one. */
export function parseCents(text) {
  return Math.round(parseCommaDecimal(text) * 100);
}

/** Parses an amount that pages omit or leave empty when it is zero. */
export function parseOptionalCents(text) {
  return text ? parseCents(text) : 0;
}

/** Returns a function that gives the number printed after `labelPattern` in a text, or undefined. */
export function createValueReader(labelPattern) {
  const pattern = new RegExp(`(?:${labelPattern.source})(?:R\\$|[ :()-]){0,10}([.,]?\\d[\\d.,]*)`, 'i');
  return (text) => pattern.exec(text)?.[1];
}

export function removeLabel(text) {
  return text.slice(text.indexOf(':') + 1).trim();
}

export function removePunctuation(text) {
  return text.replace(/[^\dA-Z]/gi, '').toUpperCase();
}

/** Returns the first access key after its label or, without that label, anywhere in `text`. */
export function findAccessKey(text) {
  const labelIndex = Math.max(0, text.search(ACCESS_KEY_LABEL_PATTERN));
  return removePunctuation(ACCESS_KEY_PATTERN.exec(text.slice(labelIndex))?.[0] ?? '');
}

/** `issuerText` must exclude the buyer's block. A rural producer issues under a CPF. */
export function findCnpj(issuerText) {
  return removePunctuation(ISSUER_ID_PATTERN.exec(issuerText)?.[1] ?? '');
}

/** Returns null for `SEM GTIN` and any other non-numeric value. */
export function parseGtin(text) {
  return /^\d+$/.test(text) ? text : null;
}

/** Joins `fields` with commas, without empty parts or the IBGE code before the municipality. */
export function formatAddress(...fields) {
  return fields
    .join(',')
    .split(',')
    .map((part) => part.trim().replace(MUNICIPALITY_CODE_PATTERN, ''))
    .filter(Boolean)
    .join(', ');
}
