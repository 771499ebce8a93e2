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

/** Returns the readable form of a receipt description. Text that the lexicon cannot decode is kept. */
export function cleanProductName(rawName) {
  const { segments, headIndex } = decodeDescription(rawName);
  const head = segments[headIndex];
  const headNoun = head?.term?.kind === 'type' ? formatSegment(head, '').split(' ')[0] : '';
  const name = segments.map((segment) => segment.token.separator + formatSegment(segment, headNoun)).join('');
  return capitalizeFirstLetter(name.trim() || collapseWhitespace(rawName));
}
