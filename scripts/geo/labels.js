import { projectPosition } from '@sobrou/domain/geo/projection';
import { ARCHIVE_ZOOM, getTileAt, getTileKey } from '@sobrou/domain/geo/tiles';
import { groupBy } from './groupBy.js';

/** Returns a Map from archive key to the `[name, lat, lng]` rows of the `places` in that archive. */
export function groupLabelsByArchive(places) {
  return groupBy(
    places.map(({ name, lat, lng }) => [name, lat, lng]),
    ([, lat, lng]) => getTileKey(getTileAt(projectPosition({ lat, lng }), ARCHIVE_ZOOM)),
  );
}
