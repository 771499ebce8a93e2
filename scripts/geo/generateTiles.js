// Cuts the bundled vector tiles. See docs/places.md for the inputs.
import path from 'node:path';
import { getArchiveKey, getTileKey, listTiles, TILE_LEVELS, WORLD_BOUNDS } from '@sobrou/domain/geo/tiles';
import { APP_DATA_DIRECTORY, exitWithError, writeJson } from './files.js';
import { groupByNonEmptyKey } from './groupByNonEmptyKey.js';
import { readLayers } from './mapLayers.js';
import { createTileEncoder } from './tileEncoder.js';

const [landDirectory, naturalEarthDirectory] = process.argv.slice(2);
if (!naturalEarthDirectory) {
  exitWithError('Usage: node scripts/geo/generateTiles.js LAND_DIRECTORY NATURAL_EARTH_DIRECTORY');
}

const layers = readLayers(landDirectory, naturalEarthDirectory);
const tiles = TILE_LEVELS.flatMap((level) => {
  const encodeTile = createTileEncoder(layers, level);
  return listTiles(WORLD_BOUNDS.topLeft, WORLD_BOUNDS.bottomRight, level.zoom)
    .map((tile) => ({ ...tile, paths: encodeTile(tile) }))
    .filter(({ paths }) => paths);
});

const archives = groupByNonEmptyKey(tiles, getArchiveKey);
for (const [archiveKey, members] of archives) {
  writeJson(
    path.join(APP_DATA_DIRECTORY, `generated/tiles-${archiveKey}.geodata`),
    Object.fromEntries(members.map((tile) => [getTileKey(tile), tile.paths])),
  );
}
console.log(`${tiles.length} tiles in ${archives.size} archives`);
