import { collapseWhitespace } from './text.js';

const MINOR_WORDS = new Set(
  'a à ao aos as às com da das de do dos e em na nas no nos o os ou para por pra sem'.split(' '),
);
const ROMAN_NUMERAL_PATTERN = /^(?=..)x{0,3}(?:ix|iv|v?i{0,3})$/;

/** Whether lower-case `word` is a Portuguese article, preposition or conjunction. */
export function isMinorWord(word) {
  return MINOR_WORDS.has(word);
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function capitalizeWord(word) {
  if (ROMAN_NUMERAL_PATTERN.test(word)) return word.toUpperCase();
  return word.replace(/(^d['’]|^|[-/(.&"])([a-zà-ÿ])/g, (_, prefix, letter) =>
    (prefix + letter).toUpperCase(),
  );
}

/** Sets `text` in Portuguese title case: `PAO DE ACUCAR` becomes `Pao de Acucar`. */
export function toTitleCase(text) {
  const words = collapseWhitespace(text).toLowerCase().split(' ');
  const isInnerWord = (index) => index > 0 && index < words.length - 1;
  return words
    .map((word, index) => (isInnerWord(index) && isMinorWord(word) ? word : capitalizeWord(word)))
    .join(' ');
}
