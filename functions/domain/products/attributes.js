import { isMinorWord } from '../titleCase.js';
import { ABBREVIATION_SCORE } from './candidates.js';
import { decodeDescription } from './decode.js';
import { toSingular } from './inflection.js';
import { memoizeByText } from './memoize.js';
import { resolveProductType } from './productType.js';

// Point-of-sale systems cut descriptions at 17 characters or more.
export const MIN_TRUNCATED_LENGTH = 17;
// A complete word this short can also be the start of another: `MEN` of `MENTA`.
const MAX_AMBIGUOUS_LENGTH = 3;

/** Lists the content words of `segments`. A word after `sem` is negated: `sem gas` differs from `gas`. */
function listContentWords(segments) {
  const words = segments.flatMap(({ token, term }) =>
    (term?.stems ?? (token.word ? [toSingular(token.word)] : [])).map((stem) => ({ stem, term })),
  );
  return words
    .map((word, index) => (words[index - 1]?.stem === 'sem' ? { ...word, stem: `sem ${word.stem}` } : word))
    .filter(({ stem }) => !isMinorWord(stem));
}

/**
 * A count multiplies a volume (`350ML C/12`) and the mass of toiletries (`85G C/6`). Food states its total
 * mass (`CHA 40G C/25`).
 */
function computeSize(measure, count, type) {
  if (!measure || type?.isCounted)
    return { size: count ? { amount: count.count, unit: 'un' } : null, packCount: 1 };
  const isMultiplied =
    count && (count.isMultipack || measure.unit === 'ml' || type?.aisle === 'personalCare');
  const packCount = measure.packCount === 1 && isMultiplied ? count.count : measure.packCount;
  return { size: { amount: measure.amount * packCount, unit: measure.unit }, packCount };
}

function readTruncation(text, segments, measure) {
  const { token, term, matchedWords } =
    (text.length >= MIN_TRUNCATED_LENGTH && segments[segments.length - 1]) || {};
  const word = token?.word ?? '';
  const isSize = !measure && !term && /^\d+(?:[.,]\d+)?$/.test(word);
  const isInferred =
    !term ||
    (matchedWords.length === 1 &&
      term.kind !== 'neutral' &&
      (word.length <= MAX_AMBIGUOUS_LENGTH || matchedWords[0].score < ABBREVIATION_SCORE));
  // Receipts print upper case; a typed label is never cut.
  const isWord =
    segments.length > 1 && isInferred && /^[a-z]{2,}$/.test(word) && text.endsWith(word.toUpperCase());
  return {
    truncatedSize: isSize ? word : null,
    truncatedWord: isWord ? { prefix: word, stems: term?.stems ?? [toSingular(word)] } : null,
  };
}

/** A typed parenthesis with an unknown word is a remark: `leite (se tiver promoção)`, not `leite (desnatado)`. */
function removeRemarks(text) {
  return text.replace(/\([^()\dA-Z]+\)/g, (remark) =>
    decodeDescription(remark).segments.every(({ term }) => term) ? remark : '',
  );
}

/**
 * Parses a receipt description or a list label. Words are folded and singular. Callers share the result and
 * must not modify it.
 *
 * - `type`: the product type, or null; `isTypeImplied` when only a brand names it (`coca 2l`).
 * - `brand`: the most specific of `brands`, or null.
 * - `variants`: known qualifiers. `descriptors`: qualifiers that stores often omit. `tokens`: unknown words.
 * - `size`: `{ amount, unit: 'g' | 'ml' | 'un' }` of all `packCount` packs, or null.
 * - `truncatedSize`: the digits that end a description which may have been cut inside its size, or null.
 * - `truncatedWord`: the `prefix` that ends one which may have been cut inside a word and the `stems` that it
 *   was read as, or null.
 */
export const parseProductAttributes = memoizeByText((text) => {
  const { family, segments, headIndex } = decodeDescription(removeRemarks(text));
  const measure = segments.find(({ token }) => token.kind === 'measure')?.token;
  const count = segments.find(({ token }) => token.count > 0)?.token;
  const words = listContentWords(segments.slice(headIndex));
  const { type, isImplied, consumedStems } = resolveProductType(words, family, measure);
  const listStems = (...kinds) =>
    words
      .filter(({ stem, term }) => kinds.includes(term?.kind) && !consumedStems.includes(stem))
      .map(({ stem }) => stem);

  // A name on fresh produce is the chain's own.
  const brands = type?.aisle === 'produce' ? [] : listStems('brand');
  // The measure of counted goods is a capacity, which distinguishes products: `SACO LIXO 50L C/20`.
  const capacities = measure && type?.isCounted ? [`${measure.amount}${measure.unit}`] : [];
  return {
    type: type?.id ?? null,
    isTypeImplied: isImplied,
    firstWord: words[0]?.stem ?? null,
    brand: brands[brands.length - 1] ?? null,
    brands,
    variants: [...listStems('variant', 'type'), ...capacities],
    descriptors: listStems('descriptor'),
    tokens: listStems(undefined),
    ...computeSize(measure, count, type),
    ...readTruncation(text, segments, measure),
  };
});
