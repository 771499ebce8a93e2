import { foldText } from '@sobrou/domain/text';
import { COMMON_WORDS, NUMBER_WORDS, STREET_TYPES, TITLES } from './abbreviations.js';

const STOP_WORDS = new Set(['d', 'da', 'das', 'de', 'do', 'dos', 'e']);
const EXPANSIONS = new Map(
  Object.entries({ ...STREET_TYPES, ...TITLES, ...COMMON_WORDS, ...NUMBER_WORDS }).flatMap(
    ([word, variants]) => variants.map((variant) => [variant, word]),
  ),
);
const SPELLING_VARIANTS = { ph: 'f', th: 't', y: 'i', z: 's', w: 'v', k: 'c' };
const STREET_TYPE_TOKENS = new Set(Object.keys(STREET_TYPES).map(normalizeSpelling));
const OPTIONAL_TOKENS = new Set(
  [...Object.keys(TITLES), 'bairro', 'setor', 'loteamento', 'residencial'].map(normalizeSpelling),
);
const OPTIONAL_TOKEN_WEIGHT = 0.25;

/** Merges old and new orthography: Luiz and Luis, Mattos and Matos, Ruy and Rui. */
function normalizeSpelling(word) {
  return word
    .replace(/ph|th|[yzwk]/g, (variant) => SPELLING_VARIANTS[variant])
    .replace(/g(?=[ei])/g, 'j')
    .replace(/([a-z])\1/g, '$1')
    .replace(/^0+(?=\d)/, '');
}

/** Returns the comparable words of a place name, without any text in parentheses. */
export function tokenizeName(name) {
  const words =
    foldText(name)
      .replace(/\([^)]*\)?|\ufffd/g, '')
      .match(/[a-z]+|\d+/g) ?? [];
  return words
    .map((word, index) => (word === 'r' && index > 0 ? word : (EXPANSIONS.get(word) ?? word)))
    .join(' ')
    .replace(/\b([2-9])0 e ([1-9])\b/g, '$1$2')
    .split(' ')
    .filter((word, index, all) => word && (!STOP_WORDS.has(word) || index === all.length - 1))
    .map(normalizeSpelling);
}

/** Splits a street name into its type ('' if absent) and the remaining tokens. */
export function tokenizeStreet(street) {
  const tokens = tokenizeName(street);
  let type = '';
  // Some issuers repeat the type: "RUA AV BRASIL".
  while (tokens.length > 1 && STREET_TYPE_TOKENS.has(tokens[0])) type = tokens.shift();
  return { type, tokens };
}

/** Tells whether the Damerau-Levenshtein distance of two words is at most `maxEdits`. */
function isWithinEdits(left, right, maxEdits) {
  if (left === right) return true;
  if (maxEdits === 0 || Math.abs(left.length - right.length) > maxEdits) return false;
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const matchesAfter = (leftSkip, rightSkip) =>
    isWithinEdits(left.slice(index + leftSkip), right.slice(index + rightSkip), maxEdits - 1);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isTransposed && matchesAfter(2, 2))
  );
}

function scoreToken(printed, official) {
  if (printed === official) return 1;
  if (/\d/.test(printed[0])) return 0;
  const length = Math.max(printed.length, official.length);
  if (length >= 5 && isWithinEdits(printed, official, 1)) return 0.85;
  if (official.startsWith(printed)) return printed.length >= 4 ? 0.8 : 0.7;
  if (length >= 7 && printed[0] === official[0] && isWithinEdits(printed, official, 2)) return 0.65;
  return printed === 'st' && /^(sant[oa]|setor)$/.test(official) ? 0.9 : 0;
}

function getTokenWeight(token) {
  return OPTIONAL_TOKENS.has(token) ? OPTIONAL_TOKEN_WEIGHT : 1;
}

/**
 * Returns the similarity, from 0 to 1, of two token lists: the weight of their best in-order
 * alignment over their total weight. A printed token may be truncated or have one typo.
 */
export function scoreName(printedTokens, officialTokens) {
  let previousRow = new Array(officialTokens.length + 1).fill(0);
  for (const printed of printedTokens) {
    const row = [0];
    officialTokens.forEach((official, index) => {
      const weight = getTokenWeight(printed) + getTokenWeight(official);
      const aligned = previousRow[index] + weight * scoreToken(printed, official);
      row.push(Math.max(aligned, previousRow[index + 1], row[index]));
    });
    previousRow = row;
  }
  const totalWeight = [...printedTokens, ...officialTokens].reduce(
    (sum, token) => sum + getTokenWeight(token),
    0,
  );
  if (totalWeight === 0) return 0;
  return printedTokens.join('') === officialTokens.join('') ? 1 : previousRow.at(-1) / totalWeight;
}

/** Returns the `candidates` (each with `tokens`) that tie for the best score of at least `minScore`. */
export function findBestMatches(printedTokens, candidates, minScore) {
  let bestScore = minScore;
  let matches = [];
  for (const candidate of candidates) {
    const score = scoreName(printedTokens, candidate.tokens);
    if (score > bestScore) [bestScore, matches] = [score, []];
    if (score === bestScore) matches.push(candidate);
  }
  return matches;
}
