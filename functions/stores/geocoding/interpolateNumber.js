import { computeDistanceKm } from '@sobrou/domain/geo/distance';

// A Brazilian house number is roughly its distance in metres from the start of the street.
const TYPICAL_METERS_PER_NUMBER = 0.95;
const MAX_SCALE_ERROR = Math.log(3);
const MIN_BASELINE_METERS = 50;
const MAX_NUMBER_GAP = 2500;
const MIN_OPEN_RANGE_LENGTH = 400;
const MEDIAN_ITERATION_COUNT = 8;
const CENTROID_ERROR_METERS = 30;
const OPPOSITE_SIDE_DISTANCE_KM = 0.5;

/** Returns the number at the centre of `segment`. An open-ended range is measured from `other`. */
function getMiddleNumber(segment, other, meters) {
  const getRangeMiddle = ({ numberRange }) => (numberRange.minNumber + numberRange.maxNumber) / 2;
  if (segment.numberRange.maxNumber) return getRangeMiddle(segment);
  return Math.max(
    segment.numberRange.minNumber + MIN_OPEN_RANGE_LENGTH / 2,
    getRangeMiddle(other) + meters / TYPICAL_METERS_PER_NUMBER,
  );
}

/** A centroid strays from the middle of a long segment, and when other streets use its CEP. */
function getCentroidVariance({ numberRange, streetCount }, middleNumber) {
  const halfLength = middleNumber - numberRange.minNumber;
  return streetCount * CENTROID_ERROR_METERS ** 2 + (0.15 * halfLength) ** 2;
}

/** Places `number` on the line through two segments; null if their numbering does not allow it. */
function estimateFromPair(number, start, end) {
  if (!start.numberRange.maxNumber && !end.numberRange.maxNumber) return null;
  const meters = computeDistanceKm(start, end) * 1000;
  const startNumber = getMiddleNumber(start, end, meters);
  const endNumber = getMiddleNumber(end, start, meters);
  const expectedMeters = Math.abs(endNumber - startNumber) * TYPICAL_METERS_PER_NUMBER;
  const scaleError = Math.abs(Math.log(meters / expectedMeters));
  const [startGap, endGap] = [Math.abs(number - startNumber), Math.abs(number - endNumber)];
  if (meters < MIN_BASELINE_METERS || scaleError > MAX_SCALE_ERROR) return null;
  if (Math.min(startGap, endGap) > MAX_NUMBER_GAP) return null;

  const fraction = (number - startNumber) / (endNumber - startNumber);
  const curvatureVariance = 0.012 * startGap * endGap;
  const variance =
    curvatureVariance +
    (1 - fraction) ** 2 * getCentroidVariance(start, startNumber) +
    fraction ** 2 * getCentroidVariance(end, endNumber) +
    ((scaleError * meters) / 2) ** 2;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
    weight: 1 / variance,
  };
}

function computeMeanPosition(points) {
  const totalWeight = points.reduce((sum, { weight = 1 }) => sum + weight, 0);
  const computeMean = (axis) =>
    points.reduce((sum, point) => sum + (point[axis] * (point.weight ?? 1)) / totalWeight, 0);
  return { lat: Number(computeMean('lat').toFixed(5)), lng: Number(computeMean('lng').toFixed(5)) };
}

/** Weighted geometric median (Weiszfeld's algorithm), which a misplaced centroid barely moves. */
function computeMedianPosition(points) {
  let center = computeMeanPosition(points);
  for (let iteration = 0; iteration < MEDIAN_ITERATION_COUNT; iteration += 1) {
    const reweighted = points.map((point) => {
      const meters = computeDistanceKm(point, center) * 1000;
      return { ...point, weight: point.weight / (CENTROID_ERROR_METERS + meters) };
    });
    center = computeMeanPosition(reweighted);
  }
  return center;
}

function isOppositeSide(segment, other) {
  const parities = [segment, other].map(({ numberRange }) => numberRange?.parity);
  return (
    parities.includes(0) &&
    parities.includes(1) &&
    computeDistanceKm(segment, other) < OPPOSITE_SIDE_DISTANCE_KM
  );
}

/**
 * Returns the position of house `number` on a street: the median of the estimates of every pair of its
 * numbered `segments`, weighted by their variance, or else the centre of the matched `segment`.
 */
export function interpolateNumber(number, segment, segments) {
  const numberedSegments = segments.filter(
    ({ numberRange }) => number && (numberRange?.minNumber || numberRange?.maxNumber),
  );
  const estimates = numberedSegments
    .flatMap((start, index) =>
      numberedSegments.slice(index + 1).map((end) => estimateFromPair(number, start, end)),
    )
    .filter(Boolean);
  if (estimates.length > 0) return computeMedianPosition(estimates);
  return computeMeanPosition([segment, ...segments.filter((other) => isOppositeSide(segment, other))]);
}
