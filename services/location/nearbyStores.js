const CACHE_KEY = 'nearbyStores';

/** Calls `nearbyStores` and keeps the result on the device for the next or an offline visit to the map. */
export async function fetchNearbyStores({ store, callFunction }, { lat, lng, municipalityCode }, radiusKm) {
  const { stores } = await callFunction('nearbyStores', { lat, lng, radius: radiusKm, municipalityCode });
  const result = { stores, municipalityCode };
  // Awaited, so that pins on screen are also on disk. A failed write does not fail the map.
  await store
    .setLocalValue(CACHE_KEY, result)
    .catch((error) => console.warn('Caching nearbyStores failed', error));
  return result;
}

export function readCachedNearbyStores(store) {
  return store.getLocalValue(CACHE_KEY);
}
