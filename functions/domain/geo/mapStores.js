import { computeDistanceKm } from './distance.js';

/** A store has a pin only when its distance, and therefore its position, is known. */
export function hasPin({ distanceKm }) {
  return distanceKm !== null;
}

/** Returns the stores of an earlier `nearbyStores` result that also belong to another search area. */
export function reuseNearbyStores({ stores, municipalityCode }, location, radiusKm) {
  const locatedStores = stores
    .filter(hasPin)
    .map((store) => ({ ...store, distanceKm: computeDistanceKm(location, store) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((left, right) => left.distanceKm - right.distanceKm);
  const isSameMunicipality = municipalityCode && municipalityCode === location.municipalityCode;
  return [...locatedStores, ...stores.filter((store) => isSameMunicipality && !hasPin(store))];
}

/**
 * Adds each store's `visit`, or null. With `isVisitedOnly`, keeps the visited stores and appends those
 * outside the search area, which have no position.
 */
export function joinVisits(nearbyStores, visits, isVisitedOnly) {
  const visitsByStoreId = new Map(visits.map((visit) => [visit.storeId, visit]));
  const stores = nearbyStores.map((store) => ({ ...store, visit: visitsByStoreId.get(store.id) ?? null }));
  if (!isVisitedOnly) return stores;

  const nearbyIds = new Set(nearbyStores.map(({ id }) => id));
  const otherStores = visits
    .filter(({ storeId }) => !nearbyIds.has(storeId))
    .map((visit) => ({
      id: visit.storeId,
      name: visit.storeName,
      address: visit.storeAddress,
      locationPrecision: null,
      distanceKm: null,
      visit,
    }));
  return [...stores.filter(({ visit }) => visit), ...otherStores];
}
