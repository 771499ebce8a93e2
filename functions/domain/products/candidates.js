// Finds the lexicon terms that a run of tokens can stand for, and scores the spelling evidence.
import { toSingular } from './inflection.js';
import { getLexicon } from './lexiconIndex.js';
import { memoizeByText } from './memoize.js';

export const EXACT_SCORE = 10;
export const INFLECTED_SCORE = 9;
export const ABBREVIATION_SCORE = 8;
// Indexed by the length of the prefix.
const PREFIX_SCORES = [null, -7, -3, 0.5, 3, 5];
const TYPO_SCORE = -1;
const SKELETON_SCORE = -2;
const MIN_TYPO_LENGTH = 6;
const PHRASE_WORD_BONUS = 3;
// `T.ACAO`: an initial is safe when a recognizable word follows it.
const MIN_LEADING_WORD_SCORE = -2;

/** Whether `token` is `word` with letters left out, as in `mrgo` for `morango`. */
function isSkeletonOf(token, word) {
  if (token.length < 3 || token[0] !== word[0] || !/^.[^aeiou]{2}|^[^aeiou]{2}.$/.test(token)) return false;
  let index = 0;
  for (const letter of word) if (letter === token[index]) index += 1;
  return index === token.length && (!/[aeiou]$/.test(token) || word.endsWith(token[token.length - 1]));
}

/** Whether one inner letter of `word` is missing, added or replaced in `token`, as in `craker`. */
function isTypoOf(token, word) {
  if (
    token.length < MIN_TYPO_LENGTH ||
    word.length <= MIN_TYPO_LENGTH ||
    Math.abs(token.length - word.length) > 1
  )
    return false;
  let index = 0;
  while (token[index] === word[index]) index += 1;
  const suffix = (token.length > word.length ? token : word).slice(index + 1);
  return index > 2 && suffix.length > 1 && token.endsWith(suffix) && word.endsWith(suffix);
}

function scoreWord(token, { word, singular, abbreviations }, term) {
  if (token === word) return EXACT_SCORE;
  if (abbreviations.includes(token)) return ABBREVIATION_SCORE;
  if (token[0] !== word[0] || token[0] <= '9') return null;
  if (term.kind !== 'brand' && word.length > 2) {
    const singularToken = toSingular(token);
    if ((term.isAdjective ? singularToken.replace(/a$/, 'o') : singularToken) === singular)
      return INFLECTED_SCORE;
  }
  if (word.startsWith(token)) return PREFIX_SCORES[Math.min(token.length, PREFIX_SCORES.length - 1)];
  if (isTypoOf(token, word)) return TYPO_SCORE;
  return isSkeletonOf(token, word) ? SKELETON_SCORE : null;
}

const findPatternsByFirstToken = memoizeByText((token) =>
  (getLexicon().patternsByInitial.get(token[0]) ?? []).filter(({ term, words, isContraction }) => {
    if (isContraction) return token === words[0].word;
    return (
      (token.length > 1 ||
        words.length > 1 ||
        words[0].word === token ||
        words[0].abbreviations.includes(token)) &&
      scoreWord(token, words[0], term) !== null
    );
  }),
);

function matchPattern({ term, words, isContraction }, tokens, startIndex) {
  const matchedWords = [];
  for (const patternWord of words) {
    const token = tokens[startIndex + matchedWords.length]?.word;
    const score = token ? scoreWord(token, patternWord, term) : null;
    if (score !== null)
      matchedWords.push({ patternWord, token, score: isContraction ? ABBREVIATION_SCORE : score });
    else if (!patternWord.isOptional) return null;
  }
  const lastIndex = matchedWords.length - 1;
  const bestWordScore = Math.max(
    ...matchedWords.map(({ patternWord, score }) => (patternWord.isOptional ? -Infinity : score)),
  );
  if (lastIndex > 0 && bestWordScore < 0) return null;
  const score = matchedWords.reduce((sum, { patternWord, score: wordScore }, index) => {
    if (index === lastIndex) return sum + wordScore;
    return (
      sum + Math.max(wordScore, MIN_LEADING_WORD_SCORE) + (patternWord.isOptional ? 0 : PHRASE_WORD_BONUS)
    );
  }, 0);
  return { term, matchedWords, isContraction, bestWordScore, score };
}

/** Returns every `{ term, matchedWords, score }` that starts at `tokens[startIndex]`. */
export function findCandidates(tokens, startIndex) {
  const { word } = tokens[startIndex];
  if (!word) return [];
  return findPatternsByFirstToken(word)
    .map((pattern) => matchPattern(pattern, tokens, startIndex))
    .filter(Boolean);
}
