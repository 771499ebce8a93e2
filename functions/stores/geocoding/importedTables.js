import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** Tables hold tokenized names: increment this when their layout or the tokenizer changes. */
export const FORMAT_VERSION = 1;
export const IMPORTED_DIRECTORY = fileURLToPath(new URL('../imported', import.meta.url));

const MAX_CACHED_TABLES = 12;
const cache = new Map();

/**
 * Returns the table `name` that `npm run geo:import` wrote to `directory`, passed through `decode`,
 * or null if it is absent. The most recently used tables stay in memory.
 */
export function readImportedTable(directory, name, decode) {
  const filePath = path.join(directory, `${name}.json`);
  if (!cache.has(filePath) && !existsSync(filePath)) return null;
  const table = cache.get(filePath) ?? decode(JSON.parse(readFileSync(filePath, 'utf8')));
  cache.delete(filePath);
  cache.set(filePath, table);
  if (cache.size > MAX_CACHED_TABLES) cache.delete(cache.keys().next().value);
  return table;
}
