import { foldText } from '../text.js';
import { getLexicon } from './lexiconIndex.js';

// `BATATA 2KG` is a bag of potatoes and `BATATA 90G` a snack.
const MIN_LOOSE_GRAMS = 500;
// `SAB BARRA 180G` is laundry soap and `SAB BARRA 85G` toilet soap.
const MAX_SMALL_PACK_GRAMS = 90;

/** Among the type names that start with `stems[0]`, prefers the nearest qualifier and then the longest name. */
function findTypeRule(stems, family) {
  let bestRule = null;
  let bestCost = Infinity;
  for (const rule of getLexicon().typeRulesByHead.get(stems[0]) ?? []) {
    const indexes = rule.qualifiers.map((qualifier) => stems.indexOf(qualifier, 1));
    if (indexes.includes(-1)) continue;
    const cost =
      Math.min(stems.length, ...indexes) * 100 - indexes.length * 2 - Number(rule.type.family === family);
    if (cost < bestCost) [bestRule, bestCost] = [rule, cost];
  }
  return bestRule;
}

/**
 * After a leading brand, the head is a product word of its own family that is not its flavour:
 * `FANTA LARANJA` is no fruit and `DORIANA MANTEIGA` no butter.
 */
function findHeadWordIndex(words, family) {
  const firstTerm = words[0]?.term;
  if (firstTerm?.kind !== 'brand') return firstTerm?.kind === 'type' ? 0 : -1;
  const flavorStems = firstTerm.impliedTypes.map(({ flavorStem }) => flavorStem);
  return words.findIndex(
    ({ stem, term }) =>
      term?.kind === 'type' && (!family || term.rankByFamily.has(family)) && !flavorStems.includes(stem),
  );
}

/** Narrows an unqualified product word by its brand (`LEITE MOCA`) or its size (`LEITE 400G`). */
function narrowType(type, { headStem, brandTypes, measure }) {
  const brandType = brandTypes.includes(type)
    ? type
    : brandTypes.find(({ headStems }) => headStems.includes(headStem));
  const namedType = brandType ?? type;
  const isLooseAmount = namedType?.isWeighed && measure?.amount >= MIN_LOOSE_GRAMS;
  const isSmallPack = measure?.unit === 'g' && measure.amount <= MAX_SMALL_PACK_GRAMS;
  const nameForSize =
    (isSmallPack && namedType?.smallPackType) || (!isLooseAmount && namedType?.typeByUnit[measure?.unit]);
  return nameForSize ? getLexicon().typesById.get(foldText(nameForSize)) : namedType;
}

/**
 * Resolves the lexicon type of a description from its content `words`.
 * `isImplied` means that only a brand names it; `consumedStems` are the words that its name accounts for.
 */
export function resolveProductType(words, family, measure) {
  const brandTypes = words.flatMap(({ term }) => (term?.kind === 'brand' ? term.impliedTypes : []));
  const headWordIndex = findHeadWordIndex(words, family);
  if (headWordIndex === -1) {
    const impliedType = words[0]?.term?.kind === 'brand' && brandTypes.find((type) => type.family === family);
    const type = impliedType ? narrowType(impliedType, { brandTypes, measure }) : null;
    return { type, isImplied: type !== null, consumedStems: [] };
  }
  const stems = words.slice(headWordIndex).map(({ stem }) => stem);
  const rule = findTypeRule(stems, family);
  const usableBrandTypes = rule?.qualifiers.length > 0 ? [] : brandTypes;
  const type = narrowType(rule?.type, { headStem: stems[0], brandTypes: usableBrandTypes, measure }) ?? null;
  // A volume or a packaged-food brand marks a processed product: `BATATA SADIA` is no fresh potato.
  const isOtherFamilyBrand = ({ term }) =>
    term?.kind === 'brand' && !term.rankByFamily.has(family) && !term.rankByFamily.has(null);
  const isProcessed = measure?.unit === 'ml' || (!stems.includes('kg') && words.some(isOtherFamilyBrand));
  if (type?.aisle === 'produce' && isProcessed) return { type: null, isImplied: false, consumedStems: [] };
  return {
    type,
    isImplied: false,
    consumedStems: [...(rule?.consumedStems ?? []), ...(type?.nameStems ?? [])],
  };
}

/** Returns the lexicon's definition of `typeId`, or undefined when `typeId` is null. */
export function getTypeDefinition(typeId) {
  return getLexicon().typesById.get(typeId);
}
