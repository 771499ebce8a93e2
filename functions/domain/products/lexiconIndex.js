// Compiles the data files in lexicon/ on first use. docs/products.md describes their format.
import { foldText } from '../text.js';
import { isMinorWord } from '../titleCase.js';
import { toSingular } from './inflection.js';
import { ABBREVIATIONS } from './lexicon/abbreviations.js';
import { BAKERY_FAMILIES } from './lexicon/bakery.js';
import { BEVERAGE_FAMILIES } from './lexicon/beverages.js';
import { CLEANING_FAMILIES } from './lexicon/cleaning.js';
import {
  COMMON_BRANDS,
  COMMON_VARIANTS,
  DESCRIPTORS,
  NEUTRAL_WORDS,
  OTHER_WORDS,
} from './lexicon/commonWords.js';
import { CONDIMENT_FAMILIES } from './lexicon/condiments.js';
import { DAIRY_FAMILIES } from './lexicon/dairy.js';
import { HOUSEHOLD_FAMILIES } from './lexicon/household.js';
import { MEAT_FAMILIES } from './lexicon/meat.js';
import { PANTRY_FAMILIES } from './lexicon/pantry.js';
import { PERSONAL_CARE_FAMILIES } from './lexicon/personalCare.js';
import { PRODUCE_FAMILIES } from './lexicon/produce.js';
import { SNACK_FAMILIES } from './lexicon/snacks.js';

// An abbreviation that fits several terms equally well resolves to the earliest.
const FAMILIES = [
  ...DAIRY_FAMILIES,
  ...PANTRY_FAMILIES,
  ...BEVERAGE_FAMILIES,
  ...PERSONAL_CARE_FAMILIES,
  ...CLEANING_FAMILIES,
  ...PRODUCE_FAMILIES,
  ...MEAT_FAMILIES,
  ...SNACK_FAMILIES,
  ...BAKERY_FAMILIES,
  ...CONDIMENT_FAMILIES,
  ...HOUSEHOLD_FAMILIES,
];

const splitList = (list = '') =>
  list
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
const foldWords = (text) => foldText(text).replace(/['.&]/g, '').split(/[ -]+/);

function appendValue(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}

function addPattern(lexicon, term, words, isContraction = false) {
  const displayWords = term.text.split(' ');
  const patternWords = words.map((word, index) => ({
    word,
    singular: toSingular(word),
    display: displayWords[index],
    isOptional: index > 0 && index < words.length - 1 && isMinorWord(word) && word !== 'sem',
    abbreviations: lexicon.abbreviationsByText.get(word) ?? [],
  }));
  const initials = new Set([words[0], ...patternWords[0].abbreviations].map((word) => word[0]));
  for (const initial of initials) {
    appendValue(lexicon.patternsByInitial, initial, { term, words: patternWords, isContraction });
  }
}

/** Returns the term of `kind` for `spelling`, and creates it if absent. `meaning` is its canonical synonym. */
function addTerm(lexicon, kind, spelling, meaning = spelling) {
  const key = `${kind}:${spelling}:${meaning}`;
  if (lexicon.termsByKey.has(key)) return lexicon.termsByKey.get(key);
  const text = spelling.replace('/a', '');
  const words = foldWords(text);
  const meaningWords = meaning === spelling ? words : foldWords(meaning.replace('/a', ''));
  const term = {
    kind,
    text,
    isAdjective: text !== spelling,
    stems: kind === 'brand' ? [meaningWords.join(' ')] : meaningWords.map(toSingular),
    rankByFamily: new Map(),
    impliedTypes: [],
  };
  lexicon.termsByKey.set(key, term);
  words.forEach((word) => lexicon.knownWords.add(word));
  addPattern(lexicon, term, words);
  if (words.length > 1) {
    const contractions = [words.join(''), ...(lexicon.abbreviationsByText.get(words.join(' ')) ?? [])];
    contractions.forEach((contraction) => addPattern(lexicon, term, [contraction], true));
  }
  return term;
}

/** Adds each entry of `list` to `family`; a null `family` makes the entries valid in every family. */
function addTerms(lexicon, kind, list, family) {
  return splitList(list).flatMap((entry) =>
    entry.split('|').map((spelling, _, spellings) => {
      const term = addTerm(lexicon, kind, spelling, spellings[0]);
      if (!term.rankByFamily.has(family)) term.rankByFamily.set(family, (lexicon.entryCount += 1));
      return term;
    }),
  );
}

function addType(
  lexicon,
  { name, synonyms, subtypes, brands, parents, typeByUnit = {}, ...overrides },
  family,
) {
  const { aisle, isWeighed = false, isCounted = false } = family;
  const parentIds = splitList(parents).map(foldText);
  const type = {
    id: foldText(name),
    parentIds,
    family,
    typeByUnit,
    aisle,
    isWeighed,
    isCounted,
    ...overrides,
  };
  lexicon.typesById.set(type.id, type);
  const getContentStems = (term) => term.stems.filter((stem) => !isMinorWord(stem));
  const nameTerms = addTerms(lexicon, 'type', `${name},${synonyms ?? ''}`, family);
  type.nameStems = getContentStems(nameTerms[0]);

  type.headStems = nameTerms.map((term) => term.stems[0]);
  for (const term of [...nameTerms, ...addTerms(lexicon, 'type', subtypes, family)]) {
    const stems = getContentStems(term);
    term.impliedTypes.push(type);
    appendValue(lexicon.typeRulesByHead, stems[0], {
      type,
      qualifiers: stems.slice(1),
      consumedStems: nameTerms.includes(term) ? stems : type.headStems,
    });
  }
  addTerms(lexicon, 'brand', brands, family).forEach((term) => term.impliedTypes.push(type));
}

function buildLexicon() {
  const lexicon = {
    abbreviationsByText: new Map(
      splitList(ABBREVIATIONS).map((entry) => {
        const [text, abbreviations] = entry.split(': ');
        return [text, abbreviations.split(' ')];
      }),
    ),
    entryCount: 0,
    knownWords: new Set(),
    patternsByInitial: new Map(),
    termsByKey: new Map(),
    typeRulesByHead: new Map(),
    typesById: new Map(),
  };
  for (const family of FAMILIES) {
    family.types
      .flatMap((entry) => (typeof entry === 'string' ? splitList(entry).map((name) => ({ name })) : entry))
      .forEach((definition) => addType(lexicon, definition, family));
    addTerms(lexicon, 'variant', family.variants, family);
    addTerms(lexicon, 'descriptor', family.descriptors, family);
    addTerms(lexicon, 'neutral', family.neutralWords, family);
    addTerms(lexicon, 'brand', family.brands, family);
  }
  addTerms(lexicon, 'descriptor', DESCRIPTORS, null);
  addTerms(lexicon, 'neutral', NEUTRAL_WORDS, null);
  addTerms(lexicon, 'variant', COMMON_VARIANTS, null);
  addTerms(lexicon, 'brand', COMMON_BRANDS, null);
  splitList(OTHER_WORDS).forEach((spelling) => addTerm(lexicon, 'variant', spelling));
  return lexicon;
}

let cachedLexicon = null;

export function getLexicon() {
  cachedLexicon ??= buildLexicon();
  return cachedLexicon;
}
