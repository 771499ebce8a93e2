import { parseProductAttributes } from './attributes.js';
import { OFFAL_STEMS_BY_TYPE, PACKAGING_STEMS, SPECIAL_USES } from './lexicon/commonWords.js';
import { PIECE_GRAMS, STANDARD_PACK_AMOUNTS } from './lexicon/typicalSizes.js';
import { memoizeByText } from './memoize.js';
import { getTypeDefinition } from './productType.js';

const MIN_PREFIX_LENGTH = 3;

const isAbbreviationOf = (token, word) =>
  token.length >= MIN_PREFIX_LENGTH && !/^\d/.test(token) && word.startsWith(token);
const toWordKey = (word) => `w:${word.slice(0, MIN_PREFIX_LENGTH)}`;

function findSpecialUse({ type, variants, tokens }) {
  return SPECIAL_USES.find(
    ({ types, stemPattern }) =>
      types.includes(type) && [...variants, ...tokens].some((stem) => stemPattern.test(stem)),
  )?.name;
}

function getTypeKey(attributes) {
  const { type, variants } = attributes;
  const subtype = OFFAL_STEMS_BY_TYPE[type]?.includes(variants[0]) ? variants[0] : findSpecialUse(attributes);
  return subtype ? `${type}:${subtype}` : type;
}

function getItemKey(item) {
  const { type, isTypeImplied, brand, brands, firstWord } = item;
  if (type && !isTypeImplied) return getTypeKey(item);
  if (brands.includes(firstWord)) return `b:${brand}`;
  return firstWord && toWordKey(firstWord);
}

function listProductKeys(product) {
  const { type, isTypeImplied, brands, firstWord, tokens } = product;
  const words = [
    ...(type && !isTypeImplied ? [] : [firstWord]),
    tokens.find((token) => token.length >= MIN_PREFIX_LENGTH),
  ];
  return [
    getTypeKey(product),
    ...(getTypeDefinition(type)?.parentIds ?? []),
    ...brands.map((brand) => `b:${brand}`),
    ...words.filter(Boolean).map(toWordKey),
  ].filter(Boolean);
}

/** Whether `truncatedSize` can be the start of the size of one pack or of all. */
function isSizePrefix(truncatedSize, { size, packCount }) {
  const digits = truncatedSize.replace(/^[0.,]+|[.,]/g, '');
  return [size.amount, size.amount / packCount, packCount].some(
    (amount) => amount > 1 && String(amount).startsWith(digits),
  );
}

export function hasMatchingSize(item, product) {
  if (!item.size)
    return (
      !item.truncatedSize ||
      !product.size ||
      product.tokens.includes(item.truncatedSize) ||
      isSizePrefix(item.truncatedSize, product)
    );
  const type = getTypeDefinition(product.type);
  // A number of pieces or a mass of loose goods is an amount to buy, not a pack size.
  if (item.size.unit === 'un' && (type?.isCountedByPiece || PIECE_GRAMS[product.type])) return true;
  if (!product.size) {
    if (item.size.unit === 'g' && type?.isWeighed) return true;
    if (product.truncatedSize) return isSizePrefix(product.truncatedSize, item);
    return item.size.amount === STANDARD_PACK_AMOUNTS[product.type];
  }
  const { amount, unit } = product.size;
  return unit === item.size.unit && [amount, amount / product.packCount].includes(item.size.amount);
}

function listQualifiers({ brands, variants, descriptors, tokens }) {
  return [...brands, ...variants, ...descriptors, ...tokens];
}

/** Whether the description with `attributes` can have been cut inside `word`, which it does not state otherwise. */
function isCompletion(attributes, word) {
  const { truncatedWord } = attributes;
  return (
    truncatedWord !== null &&
    word.startsWith(truncatedWord.prefix) &&
    !listQualifiers(attributes).includes(word)
  );
}

/** An unknown word is probably a brand: `QUEIJO ZORBA PR` is not cut from `Président`. */
function hasOtherBrand(item, { brand, tokens }) {
  const isOtherName = (token) =>
    token.length > MIN_PREFIX_LENGTH && !listQualifiers(item).some((word) => word.startsWith(token));
  return brand !== null || tokens.some(isOtherName);
}

function hasMatchingWords(item, product) {
  const productQualifiers = listQualifiers(product);
  const productWords = [...(getTypeDefinition(product.type)?.nameStems ?? []), ...productQualifiers];
  const hasOtherVariant = product.variants.some((variant) => !item.variants.includes(variant));
  const isTruncatedInLabel = (word) => Boolean(item.truncatedWord?.stems.includes(word));
  const isTruncatedInProduct = (word) =>
    isCompletion(product, word) && (word === item.brand ? !hasOtherBrand(item, product) : !hasOtherVariant);
  const isStated = (word) =>
    productWords.includes(word) ||
    product.tokens.some((token) => isAbbreviationOf(token, word)) ||
    isTruncatedInProduct(word) ||
    (isTruncatedInLabel(word) && productQualifiers.some((qualifier) => isCompletion(item, qualifier)));
  // A label taken from a receipt keeps that store's codes and truncated words.
  const isIgnorable = (token) =>
    item.brand !== null &&
    (token === item.truncatedSize ||
      (/^\D{1,2}$/.test(token) && !(isTruncatedInLabel(token) && hasOtherVariant)));
  const isTokenStated = (token) =>
    isStated(token) || isIgnorable(token) || productWords.some((word) => isAbbreviationOf(token, word));
  const isAssumed = (descriptor) =>
    !hasOtherVariant && (item.size !== null || !PACKAGING_STEMS.includes(descriptor));
  return (
    (item.brand === null || isStated(item.brand)) &&
    item.variants.every(isStated) &&
    item.tokens.every(isTokenStated) &&
    item.descriptors.every((descriptor) => isStated(descriptor) || isAssumed(descriptor))
  );
}

/** In `TEKITOS SEARA` the last brand is only the maker's, so the type that the first implies must agree. */
function hasMatchingImpliedType(item, product) {
  return !item.isTypeImplied || item.brands.length === 1 || item.type === product.type;
}

/** Returns a predicate on receipt descriptions: true when every attribute that `label` states agrees. */
export function createListItemMatcher(label) {
  const item = parseProductAttributes(label);
  const itemKey = getItemKey(item);
  return (rawName) => {
    if (!getProductIndexKeys(rawName).includes(itemKey)) return false;
    const product = parseProductAttributes(rawName);
    return (
      hasMatchingImpliedType(item, product) &&
      hasMatchingSize(item, product) &&
      hasMatchingWords(item, product)
    );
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
