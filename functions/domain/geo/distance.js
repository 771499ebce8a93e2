const EARTH_RADIUS_KM = 6371.0088;

/** Length of one degree of latitude. */
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle (haversine) distance between two `{ lat, lng }` points. */
export function computeDistanceKm(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the element of `points` nearest to `origin`, or null if none is within `maxDistanceKm`. */
export function findNearestPoint(origin, points, maxDistanceKm = Infinity) {
  let nearestPoint = null;
  let nearestDistanceKm = maxDistanceKm;
  for (const point of points) {
    // The latitude difference is a lower bound that avoids most trigonometric calls.
    if (Math.abs(point.lat - origin.lat) * KM_PER_DEGREE > nearestDistanceKm) continue;
    const distanceKm = computeDistanceKm(origin, point);
    if (distanceKm < nearestDistanceKm) {
      nearestPoint = point;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestPoint;
}
