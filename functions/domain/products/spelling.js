// Corrects typed words. Receipt descriptions are never corrected: their unknown words are mostly brands.
import { foldText } from '../text.js';
import { parseProductAttributes } from './attributes.js';
import { toSingular } from './inflection.js';
import { getLexicon } from './lexiconIndex.js';

// Below these lengths, a misspelling is often another real word: `dose` for `doce`, `conta` for `contra`.
const WORD_PATTERN = /[a-zà-öø-ÿ]{5,}/gi;
const MIN_OMISSION_LENGTH = 6;
// Correct words that resemble a product word: `centro` is not `coentro`, nor `turfa` `trufa`.
const EXEMPT_WORDS = new Set(['blade', 'centro', 'cidra', 'foram', 'natalina', 'parto', 'turfa']);
// A final `y` marks a brand, not a misspelling: `Cremmy` is not `creme`.
const BRAND_ENDING_PATTERN = /ys?$/i;

/** Applied in order. Each maps spellings that Brazilian Portuguese pronounces alike to one letter. */
const PHONETIC_RULES = [
  [/[cs]h/g, 'x'],
  [/^h/, ''],
  [/y/g, 'i'],
  [/[sx]?c(?=[ei])|z/g, 's'],
  [/qu(?=[ei])|[cq]/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/(.)\1/g, '$1'],
  [/m(?![aeiou])/g, 'n'],
  [/ei(?=[jrxg])/g, 'e'],
  [/ou|([^aeiou])u$/g, '$1o'],
  [/([^aeiou])i$/, '$1e'],
  [/l(?![aeiouh])/g, 'u'],
];

function toPhoneticKey(word) {
  const stem = toSingular(foldText(word.replace(/ç/gi, 'ss')));
  return PHONETIC_RULES.reduce((key, rule) => key.replace(...rule), stem);
}

/** Lists the forms of `word` with one inner letter dropped, two neighbours swapped, or a displaced `r`. */
function listTypos(word) {
  const typos = [word.replace(/([^aeiou][aeiou])r/, 'r$1')];
  for (let index = 1; index < word.length - 1; index += 1) {
    const prefix = word.slice(0, index) + word[index + 1];
    typos.push(prefix + word[index] + word.slice(index + 2));
    if (word.length > MIN_OMISSION_LENGTH) typos.push(prefix + word.slice(index + 2));
  }
  return typos;
}

/** Maps each of `listKeys(word)` to that product word, or to null when several words share the key. */
function indexProductWords(listKeys) {
  const terms = [...getLexicon().termsByKey.values()].filter(({ kind }) => kind === 'type');
  const wordsByKey = new Map();
  for (const word of new Set(terms.flatMap(({ text }) => text.toLowerCase().match(WORD_PATTERN) ?? []))) {
    for (const key of new Set(listKeys(word))) wordsByKey.set(key, wordsByKey.has(key) ? null : word);
  }
  return wordsByKey;
}

let wordsByPhoneticKey = null;
let wordsByTypo = null;

function findCorrection(word) {
  if (EXEMPT_WORDS.has(toSingular(foldText(word))) || BRAND_ENDING_PATTERN.test(word)) return null;
  wordsByPhoneticKey ??= indexProductWords((productWord) => [toPhoneticKey(productWord)]);
  wordsByTypo ??= indexProductWords((productWord) => listTypos(foldText(productWord)));
  return wordsByPhoneticKey.get(toPhoneticKey(word)) ?? wordsByTypo.get(toSingular(foldText(word)));
}

/** Replaces an unknown word of `text` with the product word that it misspells, if that changes the type. */
export function correctSpelling(text) {
  return (text.match(WORD_PATTERN) ?? []).reduce((currentText, word) => {
    const { type, tokens } = parseProductAttributes(currentText);
    const correction = tokens.includes(toSingular(foldText(word))) && findCorrection(word);
    if (!correction) return currentText;
    const correctedText = currentText.replace(word, correction);
    return [type, null].includes(parseProductAttributes(correctedText).type) ? currentText : correctedText;
  }, text);
}

/** Reverts the corrections in `label`, which was parsed from `typedText`. */
export function restoreTypedSpelling(label, typedText) {
  return (typedText.match(WORD_PATTERN) ?? []).reduce((currentLabel, word) => {
    const correction = !label.includes(word) && findCorrection(word);
    return correction ? currentLabel.replace(correction, word) : currentLabel;
  }, label);
}
