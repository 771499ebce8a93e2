// A price history is the list of one product's PricePoints at one store, newest first.
import { addCalendarDays } from '../dates.js';

const MAX_PRICE_AGE_DAYS = 60;
const MEDIAN_POINTS_PER_STORE = 10;
const MAX_FALLBACK_POINTS = 10;
const OUTLIER_FACTOR = 3;

/** Converts reais to integer millionths, in which 3 × 0.70 is exactly 2.10. */
export function toMicros(unitPrice) {
  return Math.round(unitPrice * 1e6);
}

export function getOldestValidDate(today) {
  return addCalendarDays(today, -MAX_PRICE_AGE_DAYS);
}

/** Orders strings by code unit, so that the result does not depend on a locale. */
export function compareText(left, right) {
  return Number(left > right) - Number(left < right);
}

// A PricePoint has no time. Within a day the higher price counts as the later one, so an estimate does
// not rely on another shopper's loyalty discount.
function compareNewestFirst(left, right) {
  return (
    compareText(right.observedAt, left.observedAt) ||
    right.verified - left.verified ||
    right.unitPrice - left.unitPrice ||
    compareText(left.rawName, right.rawName) ||
    compareText(left.unit, right.unit)
  );
}

function selectRetainedPoints(sortedPoints) {
  const seenPrices = new Set();
  return sortedPoints
    .filter(({ unitPrice }, index) => {
      const isRetained = index < MEDIAN_POINTS_PER_STORE || !seenPrices.has(unitPrice);
      seenPrices.add(unitPrice);
      return isRetained;
    })
    .slice(0, MEDIAN_POINTS_PER_STORE + MAX_FALLBACK_POINTS);
}

/**
 * Builds the bounded history of one product at one store: the points that can enter a median, and older
 * distinct prices, which apply when every newer one is an outlier. Verified and unverified points are
 * bounded separately, so that unverified ones cannot evict verified ones.
 */
export function buildPriceHistory(pricePoints) {
  const sortedPoints = [...pricePoints].sort(compareNewestFirst);
  return [true, false]
    .flatMap((verified) => selectRetainedPoints(sortedPoints.filter((point) => point.verified === verified)))
    .sort(compareNewestFirst);
}

// Plain loops: this runs for every product in range, and `flatMap` is several times slower.
function computeMedianMicros(histories, isSampled) {
  const prices = [];
  for (const history of histories) {
    const maxLength = prices.length + MEDIAN_POINTS_PER_STORE;
    for (const point of history) {
      if (prices.length < maxLength && isSampled(point)) prices.push(toMicros(point.unitPrice));
    }
  }
  if (prices.length === 0) return null;
  prices.sort((left, right) => left - right);
  return (prices[Math.floor((prices.length - 1) / 2)] + prices[Math.floor(prices.length / 2)]) / 2;
}

/**
 * Takes the histories of one product at the stores in range and returns each store's latest valid
 * PricePoint. A store without one is left out.
 */
export function findLatestValidPoints(histories, { oldestValidDate, today }) {
  const isCurrent = ({ observedAt }) => observedAt >= oldestValidDate && observedAt <= today;
  const medianMicros =
    computeMedianMicros(histories, (point) => point.verified && isCurrent(point)) ??
    computeMedianMicros(histories, isCurrent);
  const isValid = (point) => {
    const micros = toMicros(point.unitPrice);
    const isImplausiblyLow = !point.verified && micros * OUTLIER_FACTOR < medianMicros;
    return isCurrent(point) && micros <= medianMicros * OUTLIER_FACTOR && !isImplausiblyLow;
  };
  return histories.map((history) => history.find(isValid)).filter(Boolean);
}
