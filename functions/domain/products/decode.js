// Chooses the most plausible reading of a description. Each reading of its head (the first product word or
// brand) selects a family, whose vocabulary is preferred for the other tokens: `COND MONANGE` is a
// conditioner and `COND KITANO` a condiment.
import { ABBREVIATION_SCORE, findCandidates, INFLECTED_SCORE } from './candidates.js';
import { LEADING_WORDS } from './lexicon/commonWords.js';
import { getLexicon } from './lexiconIndex.js';
import { createWordToken, tokenizeDescription } from './tokenize.js';

const FAMILY_BONUS = 4;
const OTHER_FAMILY_PENALTY = -4;
const HEAD_TYPE_BONUS = 3;
const OWN_BRAND_BONUS = 2;
// Small enough that the order of the lexicon only breaks ties.
const RANK_PENALTY = 1e-6;

/** Splits a preposition whose slash the store dropped: `CSAL` is `C/SAL`. */
function splitPreposition(token) {
  const { knownWords } = getLexicon();
  const { word } = token;
  const isJoined =
    word?.length > 3 && /^[csp]/.test(word) && !knownWords.has(word) && knownWords.has(word.slice(1));
  if (!isJoined || /^(?:[csp][aeiu]|[cp][lr]|[cs]h|[csp]o(?!vo|sso))/.test(word)) return token;
  if (findCandidates([token], 0).some(({ score }) => score > 0)) return token;
  return [...tokenizeDescription(`${word[0]}/`), { ...createWordToken(word.slice(1)), separator: ' ' }];
}

function scoreCandidate({ term, matchedWords, score, bestWordScore }, { family, type }) {
  const familyRank = family && term.rankByFamily.get(family);
  if (familyRank) {
    const brandBonus =
      term.kind === 'brand' && bestWordScore > 0 && term.impliedTypes.includes(type) ? OWN_BRAND_BONUS : 0;
    return score + FAMILY_BONUS * matchedWords.length + brandBonus - familyRank * RANK_PENALTY;
  }
  const commonRank = term.rankByFamily.get(null);
  if (commonRank) return score - commonRank * RANK_PENALTY;
  const isRecognizable = matchedWords.every(
    ({ token, score: wordScore }) => wordScore >= INFLECTED_SCORE || token.length > 2,
  );
  return isRecognizable ? score + OTHER_FAMILY_PENALTY * matchedWords.length : -Infinity;
}

const isGuess = ({ matchedWords, score }) => matchedWords.length === 1 && score < ABBREVIATION_SCORE;

/** Two letters are completed only at the end of a description, and only to a single term of the family. */
function isSafe(candidate, rivals, family, isLastToken) {
  if (!isGuess(candidate)) return true;
  if (candidate.matchedWords[0].token.length > 2) return true;
  const isRival = (rival) =>
    isGuess(rival) &&
    rival.term.kind !== 'type' &&
    rival.term.text !== candidate.term.text &&
    rival.term.rankByFamily.has(family);
  return isLastToken && candidate.term.kind !== 'type' && !rivals.some(isRival);
}

/** Returns the best path through `candidatesByIndex` from `startIndex`, as a linked list. */
function findBestPath(candidatesByIndex, startIndex, context) {
  const tokenCount = candidatesByIndex.length;
  const paths = [];
  paths[tokenCount] = { score: 0 };
  for (let index = tokenCount - 1; index >= startIndex; index -= 1) {
    const candidates = candidatesByIndex[index];
    paths[index] = { score: paths[index + 1].score, candidate: null, next: paths[index + 1] };
    for (const candidate of candidates) {
      const next = paths[index + candidate.matchedWords.length];
      // After the head, a product word is less likely than a variant with the same spelling.
      const score =
        next.score + scoreCandidate(candidate, context) - (candidate.term.kind === 'type' ? 0.25 : 0);
      if (
        score > paths[index].score &&
        isSafe(candidate, candidates, context.family, index === tokenCount - 1)
      ) {
        paths[index] = { score, candidate, next };
      }
    }
  }
  return paths[startIndex];
}

function listHeadReadings(candidates, word) {
  const allowsGuess = word.length > 2 && !getLexicon().knownWords.has(word);
  return candidates
    .filter(({ term }) => term.kind === 'type' || term.kind === 'brand')
    .filter(
      (candidate) =>
        !isGuess(candidate) || (allowsGuess && candidate.score > (candidate.term.kind === 'type' ? 0 : 1)),
    )
    .flatMap((candidate) =>
      [...candidate.term.rankByFamily.keys()].map((family) => ({
        candidate,
        family,
        type: candidate.term.impliedTypes.find((type) => type.family === family),
      })),
    );
}

function findBestReading(tokens) {
  const candidatesByIndex = tokens.map((_, index) => findCandidates(tokens, index));
  const readings = tokens[0]?.word ? listHeadReadings(candidatesByIndex[0], tokens[0].word) : [];
  let bestReading = { family: null, path: findBestPath(candidatesByIndex, 0, {}) };
  for (const reading of readings) {
    const { candidate, family } = reading;
    const next = findBestPath(candidatesByIndex, candidate.matchedWords.length, reading);
    const score =
      next.score +
      scoreCandidate(candidate, reading) +
      (candidate.term.kind === 'type' ? HEAD_TYPE_BONUS : 0);
    if (score > bestReading.path.score) bestReading = { family, path: { score, candidate, next } };
  }
  return bestReading;
}

function decodeTokens(tokens) {
  const { family, path } = findBestReading(tokens);
  const segments = [];
  for (let node = path, index = 0; index < tokens.length; node = node.next) {
    segments.push({ token: tokens[index], ...node.candidate });
    index += node.candidate?.matchedWords.length ?? 1;
  }
  return { family, segments };
}

/**
 * Returns the `segments` of `description`: each has its first `token` and, when the lexicon knows it, a `term`
 * and its `matchedWords`. `headIndex` is the first segment after codes and packaging (`CAIXA DE`).
 */
export function decodeDescription(description) {
  const tokens = tokenizeDescription(description).flatMap(splitPreposition);
  const isHead = ({ word }, index) =>
    word &&
    (!(LEADING_WORDS.has(word) || /^\d/.test(word)) || findCandidates(tokens, index).some(isHeadPhrase));
  const headTokenIndex = Math.max(0, tokens.findIndex(isHead));
  const leadingSegments = decodeTokens(tokens.slice(0, headTokenIndex)).segments;
  const { family, segments } = decodeTokens(tokens.slice(headTokenIndex));
  return { family, segments: [...leadingSegments, ...segments], headIndex: leadingSegments.length };
}

function isHeadPhrase({ term, matchedWords }) {
  return (
    ['type', 'brand'].includes(term.kind) &&
    matchedWords.length > 1 &&
    matchedWords.every(({ score }) => score > 0)
  );
}
