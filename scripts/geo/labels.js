import { findNearestPoint } from '@sobrou/domain/geo/distance';
import { projectPosition } from '@sobrou/domain/geo/projection';
import { ARCHIVE_ZOOM, getTileAt, getTileKey } from '@sobrou/domain/geo/tiles';
import { foldText } from '@sobrou/domain/text';
import { getCityTable } from '../../functions/stores/geocoding/cityTable.js';
import { groupByNonEmptyKey } from './groupByNonEmptyKey.js';

const SAME_DISTRICT_DISTANCE_KM = 10;

/** Removes a postal qualifier such as "(Zona Leste)", and capitalizes the census's upper-case names. */
function formatLabel(name) {
  const label = name.replace(/ ?\(.*/, '');
  if (label !== label.toUpperCase()) return label;
  return label.replace(/\p{L}+/gu, (word) => {
    if (/^[IVX]+$/.test(word)) return word;
    return /^(D[AEO]S?|E)$/.test(word) ? word.toLowerCase() : word[0] + word.slice(1).toLowerCase();
  });
}

/** Returns a Map from archive key to the `[name, lat, lng]` rows of the `places` in that archive. */
export function groupLabelsByArchive(places) {
  const districts = groupByNonEmptyKey(getCityTable().localities, ({ name }) => foldText(name));
  const isBundled = ([name, lat, lng]) =>
    findNearestPoint({ lat, lng }, districts.get(foldText(name)) ?? [], SAME_DISTRICT_DISTANCE_KM);
  return groupByNonEmptyKey(
    places.map(({ name, lat, lng }) => [formatLabel(name), lat, lng]).filter((row) => !isBundled(row)),
    ([, lat, lng]) => getTileKey(getTileAt(projectPosition({ lat, lng }), ARCHIVE_ZOOM)),
  );
}
