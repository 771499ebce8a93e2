import { DEFAULT_RADIUS_KM } from '@sobrou/domain/comparison/radius';

const PLACE_KEY = 'searchPlace';
const RADIUS_KEY = 'searchRadiusKm';

/** The remembered `{ place, radiusKm }`; `place` is null while the device's position is used. */
export const searchAreaQuery = {
  tables: ['localValues'],
  run: async (store) => ({
    place: await store.getLocalValue(PLACE_KEY),
    radiusKm: (await store.getLocalValue(RADIUS_KEY)) ?? DEFAULT_RADIUS_KM,
  }),
};

export function saveSearchPlace(store, place) {
  return store.setLocalValue(PLACE_KEY, place);
}

export function saveSearchRadius(store, radiusKm) {
  return store.setLocalValue(RADIUS_KEY, radiusKm);
}
