import { decodeCityTable } from '@sobrou/domain/geo/cityTable';
import { createPlaceSearch, isLargeCity } from '@sobrou/domain/geo/placeSearch';
import { projectPosition } from '@sobrou/domain/geo/projection';
import { getArchiveKey, getTileKey } from '@sobrou/domain/geo/tiles';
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

function toLabelPlace(kind, place) {
  return { kind, name: place.name, ...projectPosition(place) };
}

const loadBundledPlaces = cacheByKey(async () => {
  const { municipalities, localities } = await loadCityTable();
  return [
    ...municipalities.filter(isLargeCity).map((city) => toLabelPlace('largeCity', city)),
    ...municipalities.filter((city) => !isLargeCity(city)).map((city) => toLabelPlace('city', city)),
    // Outside large cities, many localities are other spellings of a seat.
    ...localities.filter(isLargeCity).map((place) => toLabelPlace('neighborhood', place)),
  ];
});

const loadArchive = cacheByKey(async (archiveKey) => {
  const [tiles, neighborhoods] = await Promise.all([
    readGeoAsset(`generated/tiles-${archiveKey}`),
    readGeoAsset(`imported/neighborhoods-${archiveKey}`),
  ]);
  return {
    tiles: tiles ?? {},
    neighborhoods: (neighborhoods ?? []).map(([name, lat, lng]) =>
      toLabelPlace('neighborhood', { name, lat, lng }),
    ),
  };
});

/**
 * Loads the archives `archiveKeys`. Resolves to `places` (labels, most important first) and `getPaths(tile)`,
 * which returns path data by layer, null on the open sea, or no layers for a tile of another archive.
 */
export async function loadBaseMap(archiveKeys) {
  const [bundledPlaces, ...archives] = await Promise.all([
    loadBundledPlaces(),
    ...archiveKeys.map(loadArchive),
  ]);
  return {
    places: [...bundledPlaces, ...archives.flatMap(({ neighborhoods }) => neighborhoods)],
    getPaths(tile) {
      const archive = archives[archiveKeys.indexOf(getArchiveKey(tile))];
      return archive ? (archive.tiles[getTileKey(tile)] ?? null) : {};
    },
  };
}
