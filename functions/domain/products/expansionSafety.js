// A wrong expansion misleads more than an abbreviation left as printed. These rules reject doubtful ones.
import { isMinorWord } from '../titleCase.js';
import { ABBREVIATION_SCORE, INFLECTED_SCORE } from './candidates.js';
import { getLexicon } from './lexiconIndex.js';

const MIN_DISTINCTIVE_LENGTH = 5;

const isSpelledOut = ({ score }) => score >= INFLECTED_SCORE;
/** A single word that is neither spelled out nor a listed abbreviation. */
const isInferred = ({ matchedWords, score }) => matchedWords.length === 1 && score < ABBREVIATION_SCORE;

/** `C SAL` is `com Sal`; the initial in `D BENTA` or at the end of a description is no preposition. */
function precedesKnownNoun({ candidatesByIndex, index, reading }) {
  const isBrandPhrase = ({ term, matchedWords, bestWordScore }) =>
    term.kind === 'brand' &&
    matchedWords.length > 1 &&
    bestWordScore >= INFLECTED_SCORE &&
    term.rankByFamily.has(reading.family);
  const isKnownNoun = ({ term, score, matchedWords }) =>
    term.kind !== 'brand' && score > 0 && matchedWords[0].token.length > 1;
  return (
    index > 0 &&
    !candidatesByIndex[index].some(isBrandPhrase) &&
    Boolean(candidatesByIndex[index + 1]?.some(isKnownNoun))
  );
}

function isSafeInOtherFamily({ matchedWords }) {
  return matchedWords.every((matchedWord) => {
    const { token, patternWord } = matchedWord;
    const isPrefix = matchedWords.length === 1 && patternWord.word.startsWith(token);
    return isSpelledOut(matchedWord) || token.length >= (isPrefix ? MIN_DISTINCTIVE_LENGTH : 3);
  });
}

/** Whether `candidate`, which starts at token `index`, may be used under the head's `reading`. */
export function isSafeExpansion(candidate, position) {
  const { candidatesByIndex, index, reading } = position;
  const { term, matchedWords } = candidate;
  const { token } = matchedWords[0];
  if (token.length === 1 && isMinorWord(term.text)) return precedesKnownNoun(position);
  if (matchedWords.every(isSpelledOut)) return true;
  if (!term.rankByFamily.has(reading.family) && !term.rankByFamily.has(null))
    return isSafeInOtherFamily(candidate);
  if (matchedWords.length > 1) return true;
  // An abbreviation that starts a description is no qualifier: `FT MORANGO`.
  if (index === 0 && token.length < 3 && term.kind !== 'neutral') return false;

  const isRepetition = (other) => other.term.text === term.text && isSpelledOut(other);
  if (candidatesByIndex.some((candidates) => candidates.some(isRepetition))) return false;
  if (!isInferred(candidate)) return true;
  if (token.length > 3 && getLexicon().knownWords.has(token)) return false;
  if (token.length >= MIN_DISTINCTIVE_LENGTH) return true;
  if (term.kind === 'type') return token.length > 3 && term.impliedTypes.includes(reading.type);

  const isLastToken = index === candidatesByIndex.length - 1;
  if (token.length > 2) return isLastToken || token.length > 3 || term.rankByFamily.has(reading.family);
  // Two letters are completed only at the end of a description, and only to a single term of the family.
  const isAlternative = (alternative) =>
    isInferred(alternative) &&
    alternative.term.kind !== 'type' &&
    alternative.term.text !== term.text &&
    alternative.term.rankByFamily.has(reading.family);
  return isLastToken && !candidatesByIndex[index].some(isAlternative);
}

/** Whether `candidate` may select a family. A short head needs another term of that family as evidence. */
export function isSafeHead(candidate, { hasFamilyTerm }) {
  const { term, matchedWords, score, isContraction } = candidate;
  const { token } = matchedWords[0];
  if (matchedWords.length > 1 || isContraction || isSpelledOut(candidate)) return true;
  if (!isInferred(candidate)) return token.length > 2 || hasFamilyTerm || !/[aeiou]/.test(token);
  if (token.length <= 2 || getLexicon().knownWords.has(token)) return false;
  if (term.kind === 'brand') return score > 0 && token.length >= MIN_DISTINCTIVE_LENGTH && hasFamilyTerm;
  return token.length >= MIN_DISTINCTIVE_LENGTH || (score > 0 && hasFamilyTerm);
}
