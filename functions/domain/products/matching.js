import { parseProductAttributes } from './attributes.js';
import { PACKAGING_STEMS } from './lexicon/commonWords.js';
import { PIECE_GRAMS, STANDARD_PACK_AMOUNTS } from './lexicon/typicalSizes.js';
import { memoizeByText } from './memoize.js';
import { getTypeDefinition } from './productType.js';

const MIN_PREFIX_LENGTH = 3;

const isAbbreviationOf = (token, word) =>
  token.length >= MIN_PREFIX_LENGTH && !/^\d/.test(token) && word.startsWith(token);
const toWordKey = (word) => `w:${word.slice(0, MIN_PREFIX_LENGTH)}`;

function getItemKey({ type, isTypeImplied, brand, brands, firstWord }) {
  if (type && !isTypeImplied) return type;
  if (brands.includes(firstWord)) return `b:${brand}`;
  return firstWord && toWordKey(firstWord);
}

function listProductKeys({ type, isTypeImplied, brands, firstWord, tokens }) {
  const words = [
    ...(type && !isTypeImplied ? [] : [firstWord]),
    tokens.find((token) => token.length >= MIN_PREFIX_LENGTH),
  ];
  return [
    type,
    ...(getTypeDefinition(type)?.parentIds ?? []),
    ...brands.map((brand) => `b:${brand}`),
    ...words.filter(Boolean).map(toWordKey),
  ].filter(Boolean);
}

function hasMatchingSize(item, product) {
  if (!item.size) return true;
  const type = getTypeDefinition(product.type);
  // A number of pieces or a mass of loose goods is an amount to buy, not a pack size.
  if (item.size.unit === 'un' && (type?.isCountedByPiece || PIECE_GRAMS[product.type])) return true;
  if (!product.size) {
    if (item.size.unit === 'g' && type?.isWeighed) return true;
    if (product.truncatedSize) return String(item.size.amount).startsWith(product.truncatedSize);
    return item.size.amount === STANDARD_PACK_AMOUNTS[product.type];
  }
  const { amount, unit } = product.size;
  return unit === item.size.unit && [amount, amount / product.packCount].includes(item.size.amount);
}

function hasMatchingWords(item, product) {
  const typeStems = getTypeDefinition(product.type)?.nameStems ?? [];
  const productWords = [
    ...typeStems,
    ...product.brands,
    ...product.variants,
    ...product.descriptors,
    ...product.tokens,
  ];
  const isStated = (word) =>
    productWords.includes(word) || product.tokens.some((token) => isAbbreviationOf(token, word));
  // A label taken from a receipt keeps that store's codes and truncated words.
  const isResidue = (token) =>
    item.brand !== null && (token === item.truncatedSize || /^\D{1,2}$/.test(token));
  const isTokenStated = (token) =>
    isStated(token) || isResidue(token) || productWords.some((word) => isAbbreviationOf(token, word));
  const hasOtherVariant = product.variants.some((variant) => !item.variants.includes(variant));
  const isAssumed = (descriptor) =>
    !hasOtherVariant && (item.size !== null || !PACKAGING_STEMS.includes(descriptor));
  return (
    (item.brand === null || isStated(item.brand)) &&
    item.variants.every(isStated) &&
    item.tokens.every(isTokenStated) &&
    item.descriptors.every((descriptor) => isStated(descriptor) || isAssumed(descriptor))
  );
}

/** Returns a predicate on receipt descriptions: true when every attribute that `label` states agrees. */
export function createListItemMatcher(label) {
  const item = parseProductAttributes(label);
  const itemKey = getItemKey(item);
  return (rawName) => {
    if (!getProductIndexKeys(rawName).includes(itemKey)) return false;
    const product = parseProductAttributes(rawName);
    return hasMatchingSize(item, product) && hasMatchingWords(item, product);
  };
}

export function matchesListItem(label, rawName) {
  return createListItemMatcher(label)(rawName);
}

/** A label matches `rawName` only if it has one of these keys. The keys depend on the lexicon. */
export const getProductIndexKeys = memoizeByText((rawName) => [
  ...new Set(listProductKeys(parseProductAttributes(rawName))),
]);

export function getLabelIndexKeys(label) {
  const itemKey = getItemKey(parseProductAttributes(label));
  return itemKey ? [itemKey] : [];
}
