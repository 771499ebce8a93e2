import { computeDistanceKm } from '@sobrou/domain/geo/distance';
import { interpolateNumber } from './interpolateNumber.js';
import { scoreName, tokenizeStreet } from './names.js';
import { decodeSegment, findCandidateStreets } from './streetTable.js';

const MIN_NAME_SCORE = 0.6;
const SHORTENED_NAME_SCORE = 0.68;
const MIN_TOTAL_SCORE = 0.76;
const TYPE_BONUS = 0.04;
const NEIGHBORHOOD_BONUS = 0.04;
const NUMBER_BONUS = 0.08;
const CEP_BONUS = 0.3;
const PROXIMITY_BONUS = 0.15;
const PROXIMITY_PENALTY_PER_KM = 0.055;
const MAX_PROXIMITY_PENALTY = 0.45;
const AMBIGUOUS_SCORE_MARGIN = 0.01;
const SAME_STREET_DISTANCE_KM = 5;

function scoreNumber(number, range) {
  if (!number || !range) return 0;
  const isOnSide = range.parity === null || number % 2 === range.parity;
  const gap = Math.max(0, range.minNumber - number, number - (range.maxNumber ?? Infinity));
  if (gap === 0) return isOnSide ? NUMBER_BONUS : NUMBER_BONUS * 0.75;
  return -NUMBER_BONUS * Math.min(1, gap / 2000);
}

function scoreProximity(segment, neighborhoods) {
  if (neighborhoods.length === 0) return 0;
  const distanceKm = Math.min(...neighborhoods.map((place) => computeDistanceKm(place, segment)));
  const penalty = Math.min(MAX_PROXIMITY_PENALTY, distanceKm * PROXIMITY_PENALTY_PER_KM);
  const isInside = neighborhoods.includes(segment.neighborhood);
  return PROXIMITY_BONUS + (isInside ? NEIGHBORHOOD_BONUS - penalty / 10 : -penalty);
}

/** People shorten long names to their first words: "Av Norte" for "Av Norte Miguel Arraes". */
function scoreStreetName(tokens, officialTokens) {
  const isShortened = tokens.every((token, index) => token === officialTokens[index]);
  return Math.max(scoreName(tokens, officialTokens), isShortened ? SHORTENED_NAME_SCORE : 0);
}

/**
 * Returns the position on the street of `table` that best fits a parsed address, or null. `neighborhoods`
 * are the matches of the printed neighbourhood: they tell same-named streets apart, and a partial
 * name counts only near one of them.
 */
export function matchStreet(table, { street, number, cep }, neighborhoods) {
  const { type, tokens } = tokenizeStreet(street);
  if (tokens.length === 0) return null;

  const matches = findCandidateStreets(table, tokens).flatMap((candidate) => {
    const nameScore = scoreStreetName(tokens, candidate.tokens);
    if (nameScore < MIN_NAME_SCORE) return [];
    const segments = candidate.segments.map((row) => decodeSegment(table, row));
    return segments.map((segment) => {
      const score =
        nameScore +
        (candidate.type === type ? TYPE_BONUS : 0) +
        (segment.cep === Number(cep) ? CEP_BONUS : 0) +
        scoreNumber(number, segment.numberRange) +
        scoreProximity(segment, neighborhoods);
      return { ...segment, score, segments, isFullName: nameScore === 1 && tokens.length > 1 };
    });
  });
  const [best, ...others] = matches
    .filter(({ score, isFullName }) => isFullName || score >= MIN_TOTAL_SCORE)
    .sort((left, right) => right.score - left.score || right.addressCount - left.addressCount);
  const isAmbiguous = others.some(
    (other) =>
      best.score - other.score < AMBIGUOUS_SCORE_MARGIN &&
      computeDistanceKm(best, other) > SAME_STREET_DISTANCE_KM,
  );
  if (!best || isAmbiguous) return null;
  const isSameStreet = (segment) => computeDistanceKm(best, segment) <= SAME_STREET_DISTANCE_KM;
  return interpolateNumber(number, best, best.segments.filter(isSameStreet));
}
