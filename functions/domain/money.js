export const MAX_AMOUNT_CENTS = 999_999_999;

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const BRAZILIAN_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
const SPACE_GROUPED_PATTERN = /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/;
const ENGLISH_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
// Three digits after a single separator: thousands in one convention, decimals in the other.
// `3.000` is excluded, because it is the usual way to write three thousand in Brazil.
const AMBIGUOUS_PATTERN = /^(?:\d+,|0\.|\d{4,}\.)\d{3}$/;

/**
 * Parses an amount as typed or pasted.
 * @returns {{ cents: number } | { error: 'empty'|'invalid'|'ambiguous'|'negative'|'zero'|'tooLarge' }}
 */
export function parseAmount(text, { allowZero = false } = {}) {
  const numberText = text
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([-−–]?) ?(?:r\$|brl) ?/i, '$1')
    .replace(/ ?(?:r\$|brl|reais|real)$/i, '');
  if (numberText === '') return { error: 'empty' };
  if (/^[-−–] ?\d/.test(numberText)) return { error: 'negative' };
  if (AMBIGUOUS_PATTERN.test(numberText)) return { error: 'ambiguous' };

  const match = [UNGROUPED_PATTERN, BRAZILIAN_GROUPED_PATTERN, SPACE_GROUPED_PATTERN, ENGLISH_GROUPED_PATTERN]
    .map((pattern) => pattern.exec(numberText))
    .find(Boolean);
  if (!match || !/\d/.test(numberText)) return { error: 'invalid' };

  const [, integerPart, fractionPart = ''] = match;
  const cents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  if (cents > MAX_AMOUNT_CENTS) return { error: 'tooLarge' };
  if (cents === 0 && !allowZero) return { error: 'zero' };
  return { cents };
}

/** Returns integer centavos, or null when `text` is invalid, ambiguous or out of range. */
export function parseAmountCents(text) {
  return parseAmount(text).cents ?? null;
}

/** Formats the magnitude of `cents` without a currency symbol: `2.549,50`. */
export function formatAmount(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.')},${digits.slice(-2)}`;
}

/** Formats `cents` as `R$ 2.549,50` (with a no-break space) in every language. */
export function formatMoney(cents) {
  return `${cents < 0 ? '-' : ''}R$\u00a0${formatAmount(cents)}`;
}
