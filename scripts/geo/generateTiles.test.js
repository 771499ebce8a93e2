import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { projectPosition } from '@sobrou/domain/geo/projection';
import { getArchiveKey, getTileAt, getTileKey, TILE_LEVELS } from '@sobrou/domain/geo/tiles';
import { getCityTable } from '../../functions/stores/geocoding/cityTable.js';
import { APP_DATA_DIRECTORY, readJson } from './files.js';
import { groupByNonEmptyKey } from './groupByNonEmptyKey.js';

const directory = path.join(APP_DATA_DIRECTORY, 'generated');

test('the committed geographic assets stay under 10 MB', () => {
  const sizes = readdirSync(directory).map((name) => statSync(path.join(directory, name)).size);
  assert.ok(sizes.reduce((sum, size) => sum + size) < 10_000_000);
});

test('every municipality has a land tile at every level', () => {
  const tiles = getCityTable().municipalities.flatMap((city) =>
    TILE_LEVELS.map(({ zoom }) => getTileAt(projectPosition(city), zoom)),
  );
  for (const [archiveKey, members] of groupByNonEmptyKey(tiles, getArchiveKey)) {
    const archive = readJson(directory, `tiles-${archiveKey}.geodata`);
    assert.deepEqual(
      members.map(getTileKey).filter((key) => !archive[key]),
      [],
    );
  }
});
