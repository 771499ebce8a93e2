import { ARCHIVE_ZOOM, getTileKey, listTiles, TILE_LEVELS } from '@sobrou/domain/geo/tiles';
import { useCallback } from 'react';
import { loadBaseMap } from '../services/geo/geoData.js';
import { getVisibleBounds } from '../utils/map/camera.js';
import { useAsyncValue } from './useAsyncValue.js';

function useArchives(joinedKeys) {
  return useAsyncValue(useCallback(() => loadBaseMap(joinedKeys.split(',')), [joinedKeys]));
}

/** Loads the `tiles` (each with `paths` and `extent`) and label `places` of a surface of `size`. */
export function useBaseMap(camera, size) {
  const { topLeft, bottomRight } = getVisibleBounds(camera, size);
  const { data, error, retry } = useArchives(
    listTiles(topLeft, bottomRight, ARCHIVE_ZOOM).map(getTileKey).join(),
  );
  const { zoom, extent } = TILE_LEVELS.findLast(({ minCameraZoom }) => camera.zoom >= minCameraZoom);
  const tiles = data
    ? listTiles(topLeft, bottomRight, zoom).map((tile) => ({ ...tile, extent, paths: data.getPaths(tile) }))
    : [];
  const places = (data?.places ?? []).filter(
    ({ x, y }) => x >= topLeft.x && x <= bottomRight.x && y >= topLeft.y && y <= bottomRight.y,
  );
  return { tiles, places, error, retry };
}
