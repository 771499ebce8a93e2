import { decodeCityTable } from '@sobrou/domain/geo/cityTable';
import { createPlaceSearch } from '@sobrou/domain/geo/placeSearch';
import { readGeoAsset } from './readGeoAsset.js';

/** Caches the promise of `load` per key. A failure is not cached, so the next call retries. */
function cacheByKey(load) {
  const promises = new Map();
  return function loadCached(key) {
    if (!promises.has(key)) {
      promises.set(key, load(key));
      promises.get(key).catch(() => promises.delete(key));
    }
    return promises.get(key);
  };
}

const loadCityTable = cacheByKey(async () => decodeCityTable(await readGeoAsset('generated/cities')));

export const loadPlaceSearch = cacheByKey(async () => {
  const [cityTable, cepPrefixes] = await Promise.all([
    loadCityTable(),
    readGeoAsset('imported/cep-prefixes'),
  ]);
  return createPlaceSearch(cityTable, cepPrefixes ?? []);
});
