import { projectPosition } from './projection.js';

/** The area that the tiles cover, in degrees: Brazil and a margin. */
const MAP_BOUNDS = { north: 6, south: -34.5, west: -74.5, east: -32 };

export const WORLD_BOUNDS = {
  topLeft: projectPosition({ lat: MAP_BOUNDS.north, lng: MAP_BOUNDS.west }),
  bottomRight: projectPosition({ lat: MAP_BOUNDS.south, lng: MAP_BOUNDS.east }),
};

/** One archive file holds every tile below one tile of this zoom level. */
export const ARCHIVE_ZOOM = 5;

/** Tile levels, coarsest first. Path coordinates within a tile run from 0 to `extent`. */
export const TILE_LEVELS = [
  { zoom: 6, extent: 1024, minCameraZoom: 0 },
  { zoom: 9, extent: 4096, minCameraZoom: 9.5 },
];

export function getTileKey({ zoom, x, y }) {
  return `${zoom}-${x}-${y}`;
}

/** Returns the tile of level `zoom` that contains a point given in world coordinates. */
export function getTileAt(point, zoom) {
  return { zoom, x: Math.floor(point.x * 2 ** zoom), y: Math.floor(point.y * 2 ** zoom) };
}

export function getArchiveKey({ zoom, x, y }) {
  return getTileKey(getTileAt({ x: x / 2 ** zoom, y: y / 2 ** zoom }, ARCHIVE_ZOOM));
}

/** Lists the tiles of level `zoom` that intersect a rectangle given by two world coordinates. */
export function listTiles(topLeft, bottomRight, zoom) {
  const first = getTileAt(topLeft, zoom);
  const last = getTileAt(bottomRight, zoom);
  const tiles = [];
  for (let y = first.y; y <= last.y; y += 1) {
    for (let x = first.x; x <= last.x; x += 1) tiles.push({ zoom, x, y });
  }
  return tiles;
}

export function isInMapBounds({ lat, lng }) {
  const { north, south, west, east } = MAP_BOUNDS;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
