// Chooses the most plausible reading of a description. Each reading of its head (the first product word or
// brand) selects a family, whose vocabulary is preferred for the other tokens: `COND MONANGE` is a
// conditioner and `COND KITANO` a condiment.
import { findCandidates } from './candidates.js';
import { isSafeExpansion, isSafeHead } from './expansionSafety.js';
import { CONTAINER_WORDS, LEADING_WORDS } from './lexicon/commonWords.js';
import { getLexicon } from './lexiconIndex.js';
import { toSingular } from './inflection.js';
import { createWordToken, tokenizeDescription } from './tokenize.js';

const FAMILY_BONUS = 4;
const OTHER_FAMILY_PENALTY = 4;
const HEAD_TYPE_BONUS = 3;
const OWN_BRAND_BONUS = 2;
// After the head, a product word is less likely than a variant with the same spelling.
const INNER_TYPE_PENALTY = 0.25;
// Small enough that the order of the lexicon only breaks ties.
const RANK_PENALTY = 1e-6;

/** Splits a preposition whose slash the store dropped: `CSAL` is `C/SAL`. */
function splitPreposition(token) {
  const { knownWords } = getLexicon();
  const { word = '' } = token;
  const isJoined =
    /^(?:[csp](?:[^aeiouhlr]..|aba|acu|alc|ovo|osso)|s[lr]|plixo|plimp)/.test(word) &&
    knownWords.has(word.slice(1)) &&
    !findCandidates([token], 0).some(({ score }) => score > 0);
  if (!isJoined) return token;
  return [...tokenizeDescription(`${word[0]}/`), { ...createWordToken(word.slice(1)), separator: ' ' }];
}

function scoreInContext({ term, matchedWords, score, bestWordScore }, { family, type }) {
  const familyRank = family && term.rankByFamily.get(family);
  if (familyRank) {
    const isOwnBrand = term.kind === 'brand' && bestWordScore > 0 && term.impliedTypes.includes(type);
    return (
      score +
      FAMILY_BONUS * matchedWords.length +
      (isOwnBrand ? OWN_BRAND_BONUS : 0) -
      familyRank * RANK_PENALTY
    );
  }
  const commonRank = term.rankByFamily.get(null);
  return score - (commonRank ? commonRank * RANK_PENALTY : OTHER_FAMILY_PENALTY * matchedWords.length);
}

/** Returns the best path through `candidatesByIndex` from `startIndex`, as a linked list. */
function findBestPath(candidatesByIndex, startIndex, reading) {
  const paths = [];
  paths[candidatesByIndex.length] = { score: 0, hasFamilyTerm: false };
  for (let index = candidatesByIndex.length - 1; index >= startIndex; index -= 1) {
    paths[index] = { ...paths[index + 1], candidate: null, next: paths[index + 1] };
    for (const candidate of candidatesByIndex[index]) {
      const { term, matchedWords } = candidate;
      const next = paths[index + matchedWords.length];
      const score =
        next.score + scoreInContext(candidate, reading) - (term.kind === 'type' ? INNER_TYPE_PENALTY : 0);
      if (score > paths[index].score && isSafeExpansion(candidate, { candidatesByIndex, index, reading })) {
        paths[index] = {
          score,
          hasFamilyTerm: next.hasFamilyTerm || term.rankByFamily.has(reading.family),
          candidate,
          next,
        };
      }
    }
  }
  return paths[startIndex];
}

const canBeHead = ({ term }) => term.kind === 'type' || term.kind === 'brand';

function findBestReading(tokens) {
  const candidatesByIndex = tokens.map((_, index) => findCandidates(tokens, index));
  let bestReading = { family: null, path: findBestPath(candidatesByIndex, 0, {}) };
  for (const candidate of (candidatesByIndex[0] ?? []).filter(canBeHead)) {
    const { term, matchedWords } = candidate;
    if (!isSafeHead(candidate, { hasFamilyTerm: true })) continue;
    for (const family of term.rankByFamily.keys()) {
      const reading = { family, type: term.impliedTypes.find((type) => type.family === family) };
      const next = findBestPath(candidatesByIndex, matchedWords.length, reading);
      const score =
        next.score + scoreInContext(candidate, reading) + (term.kind === 'type' ? HEAD_TYPE_BONUS : 0);
      if (score > bestReading.path.score && isSafeHead(candidate, next)) {
        bestReading = { family, path: { score, candidate, next } };
      }
    }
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

function isLeadingToken({ word }, index, tokens) {
  if (!word) return true;
  const isContainer = CONTAINER_WORDS.has(toSingular(word)) && tokens[index + 1]?.word === 'de';
  if (!isContainer && !LEADING_WORDS.has(word) && !/^\d/.test(word)) return false;
  // `SACO DE LIXO` and `3 CORACOES` are heads.
  return !findCandidates(tokens, index).some(
    (candidate) =>
      canBeHead(candidate) &&
      candidate.matchedWords.length > 1 &&
      candidate.matchedWords.every(({ score }) => score > 0),
  );
}

/**
 * Returns the `segments` of `description`: each has its first `token` and, when the lexicon knows it, a `term`
 * and its `matchedWords`. `headIndex` is the first segment after codes and packaging (`CAIXA DE`).
 */
export function decodeDescription(description) {
  const tokens = tokenizeDescription(description).flatMap(splitPreposition);
  const headTokenIndex = Math.max(
    0,
    tokens.findIndex((token, index) => !isLeadingToken(token, index, tokens)),
  );
  const leadingSegments = decodeTokens(tokens.slice(0, headTokenIndex)).segments;
  const { family, segments } = decodeTokens(tokens.slice(headTokenIndex));
  return { family, segments: [...leadingSegments, ...segments], headIndex: leadingSegments.length };
}
