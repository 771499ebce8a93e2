// Rewrites colloquial wording into the forms that listLine.js parses.
import { parseProductAttributes } from '../products/attributes.js';
import { toSingular } from '../products/inflection.js';
import { CONTAINER_WORDS } from '../products/lexicon/commonWords.js';
import { foldText } from '../text.js';

const REQUEST_PREFIX_PATTERN =
  /^(?:(?:amor|e|mais|tamb[eé]m|compr(?:ar?|e)|tra(?:z|zer|ga)|pegar?|falta(?:m|ndo)?|acabou|precis(?:o|a|amos)|n[aã]o esque[cç][ea]r?|d?[oa]s?|de|uns|umas),? )+/i;
const REQUEST_SUFFIX_PATTERN = /,? (?:por favor|pfv?r?|tamb[eé]m|tbm?)$/i;

/** `não esquece o café, por favor` becomes `café`. */
export function stripRequestWords(text) {
  const { type, brand } = parseProductAttributes(text);
  const startsWithName = type !== null || (brand !== null && foldText(text).startsWith(brand));
  return (startsWithName ? text : text.replace(REQUEST_PREFIX_PATTERN, '')).replace(
    REQUEST_SUFFIX_PATTERN,
    '',
  );
}

/** Expands `pra`, takes the upper end of `2 ou 3`, and leads `1 e meio kg`, `dúzia` and `fardo` with a number. */
export function normalizeWording(text) {
  return text
    .replace(/ pr[ao]s? /, ' para ')
    .replace(/^(\d+)(?: e mei[oa]| (?:e )?1\/2| ?½)(?= |k)/i, '$1,5')
    .replace(/^\d+(?: ou | a |-)(?=\d+ )/i, '')
    .replace(/^(.+) (\d+ fardos?)$/i, '$2 $1')
    .replace(/^(?:d[uú]zia|fardo) /i, '1 $&');
}

/** `latas milho` becomes `latas de milho`, in which the decoder skips the container. */
export function completeContainerPhrase(label) {
  const [firstWord, ...otherWords] = label.split(' ');
  const container = toSingular(foldText(firstWord));
  const namesContents = ![null, container].includes(parseProductAttributes(label).type);
  if (!CONTAINER_WORDS.has(container) || namesContents || otherWords.length === 0) return label;
  const phrase = [firstWord, 'de', ...otherWords].join(' ');
  return parseProductAttributes(phrase).type ? phrase : label;
}
