// Decides whether two receipt descriptions name the same product. Unlike a typed label, a description rules out
// the variants that it does not state.
import { MIN_TRUNCATED_LENGTH, parseProductAttributes } from './attributes.js';
import { decodeDescription } from './decode.js';
import { toSingular } from './inflection.js';
import { DEFINING_STEMS, PACKAGING_STEMS } from './lexicon/commonWords.js';
import {
  createListItemMatcher,
  getLabelIndexKeys,
  getProductIndexKeys,
  hasMatchingSize,
} from './matching.js';
import { memoizeByText } from './memoize.js';

const MIN_ABBREVIATION_LENGTH = 3;
const WHOLE_BY_DEFAULT_TYPE_PATTERN = /^(?:leite|iogurte|suco)/;

const collapseLetters = (words) => words.join('').replace(/(\D)\1| /g, '$1');

/**
 * Lists the words of `rawName` as `printed` and as decoded (`meaning`). The brand, variants and unknown words
 * are `isRequired`; descriptors and a truncated word can only be their counterparts.
 */
const listDistinguishingWords = memoizeByText((rawName) => {
  const { brand, variants, tokens } = parseProductAttributes(rawName);
  const qualifiers = [brand, ...variants, ...tokens];
  const { segments } = decodeDescription(rawName);
  return segments.flatMap(({ token, term, matchedWords }, index) => {
    if (!token.word || /^[\d.,]+$/.test(token.word)) return [];
    const stems = term?.stems ?? [toSingular(token.word)];
    const printed = collapseLetters(matchedWords?.map((word) => word.token) ?? [token.word]);
    // A cut at a space leaves a description one character shorter.
    const isTruncated = index === segments.length - 1 && rawName.length >= MIN_TRUNCATED_LENGTH - 1;
    const isQualifier = [stems.join(' '), ...stems].some((stem) => qualifiers.includes(stem));
    const isStoreCode = !term && !isTruncated && token.word.length < MIN_ABBREVIATION_LENGTH;
    const isPrefix = isTruncated || (!term && !isStoreCode);
    const isRequired = isQualifier && !isStoreCode;
    const isListed = isRequired || isTruncated || term?.kind === 'descriptor';
    return isListed ? [{ printed, meaning: collapseLetters(stems), isPrefix, isRequired }] : [];
  });
});

function isPrefixOf({ printed, isPrefix }, word) {
  return isPrefix && (word.printed.startsWith(printed) || word.meaning.startsWith(printed));
}

function hasUnpairedWord(rawName, otherRawName) {
  const otherWords = listDistinguishingWords(otherRawName);
  return listDistinguishingWords(rawName).some(
    (word) =>
      word.isRequired &&
      !otherWords.some(
        (other) => word.meaning === other.meaning || isPrefixOf(word, other) || isPrefixOf(other, word),
      ),
  );
}

/** An initial alone identifies nothing: `CREME DE RICOTA P`. */
function hasIdentifyingWord(rawName) {
  return listDistinguishingWords(rawName).some(
    ({ isRequired, printed }) => isRequired && printed.length >= MIN_ABBREVIATION_LENGTH,
  );
}

function listDefiningStems({ type, variants, tokens }) {
  return [...variants, ...tokens].filter(
    (stem) =>
      DEFINING_STEMS.includes(stem) && !(stem === 'integral' && WHOLE_BY_DEFAULT_TYPE_PATTERN.test(type)),
  );
}

function addsDefiningStem(product, otherProduct) {
  return listDefiningStems(product).some((stem) => !listDefiningStems(otherProduct).includes(stem));
}

function isSameKind(pinned, product) {
  const isPackagingStated = (stem) => !PACKAGING_STEMS.includes(stem) || product.descriptors.includes(stem);
  return (
    pinned.type === product.type &&
    !addsDefiningStem(pinned, product) &&
    (pinned.size !== null || pinned.descriptors.every(isPackagingStated))
  );
}

/** Returns a predicate on receipt descriptions: true for other spellings of `pinnedRawName`. */
export function createProductMatcher(pinnedRawName) {
  const pinned = parseProductAttributes(pinnedRawName);
  const [indexKey] = getLabelIndexKeys(pinnedRawName);
  const matchesAttributes = createListItemMatcher(pinnedRawName);
  return (rawName) => {
    if (!getProductIndexKeys(rawName).includes(indexKey)) return false;
    const product = parseProductAttributes(rawName);
    if (!hasMatchingSize(pinned, product) || addsDefiningStem(product, pinned)) return false;
    const lacksWord = hasUnpairedWord(pinnedRawName, rawName);
    const addsWord = hasUnpairedWord(rawName, pinnedRawName);
    if (lacksWord && addsWord) return false;
    if (matchesAttributes(rawName)) return true;
    // Paired words match however the lexicon completed the truncated ones.
    return (
      !lacksWord &&
      !addsWord &&
      [pinnedRawName, rawName].every(hasIdentifyingWord) &&
      isSameKind(pinned, product)
    );
  };
}
