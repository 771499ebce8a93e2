import { hasPin } from '@sobrou/domain/geo/mapStores';
import { formatDistance } from '../../utils/formatDistance.js';

/** Returns a store's distance, or why it has none. `translator` is the result of `useTranslation`. */
export function describePosition(store, { t, language }) {
  const distance = hasPin(store) ? formatDistance(store.distanceKm, language) : null;
  return t(`map.positions.${store.locationPrecision ?? 'outside'}`, { distance });
}
