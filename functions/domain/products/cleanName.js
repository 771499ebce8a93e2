import { collapseWhitespace } from '../text.js';
import { capitalizeFirstLetter, toTitleCase } from '../titleCase.js';
import { EXACT_SCORE, INFLECTED_SCORE } from './candidates.js';
import { decodeDescription } from './decode.js';
import { copyEnding, inflectAdjective } from './inflection.js';

function formatUnknownWord({ word, printed }) {
  if (word === 'e') return printed;
  const isCode = word.length <= 2 || /\d/.test(word) || !/[aeiouy]/.test(word);
  return isCode ? printed.toUpperCase() : toTitleCase(printed);
}

function formatSegment({ token, term, matchedWords, isContraction }, headNoun) {
  if (!term) return token.text ?? formatUnknownWord(token);
  if (term.kind === 'brand' || isContraction || term.text.includes('-')) return term.text;
  return matchedWords
    .map(({ patternWord: { display }, token: word, score }) => {
      if (score === INFLECTED_SCORE) return copyEnding(display, word);
      return term.isAdjective && score !== EXACT_SCORE ? inflectAdjective(display, headNoun) : display;
    })
    .join(' ');
}

/** A size after another number goes in parentheses, because `Tipo 1 5 kg` reads as 1.5 or 15 kg. */
function appendSegment(name, { kind, separator }, text) {
  const isAmbiguous = ['measure', 'count'].includes(kind) && /\d$/.test(name) && /^\d/.test(text);
  return name + separator + (isAmbiguous ? `(${text})` : text);
}

/** Returns the readable form of a receipt description. Text that the lexicon cannot decode is kept. */
export function cleanProductName(rawName) {
  const { segments, headIndex } = decodeDescription(rawName);
  const head = segments[headIndex];
  const headNoun = head?.term?.kind === 'type' ? formatSegment(head, '').split(' ')[0] : '';
  const name = segments.reduce(
    (text, segment) => appendSegment(text, segment.token, formatSegment(segment, headNoun)),
    '',
  );
  return capitalizeFirstLetter(name.trim() || collapseWhitespace(rawName));
}
