import { readFileSync } from 'node:fs';
import { decodeCityTable } from '@sobrou/domain/geo/cityTable';

let cityTable;

/** Returns the bundled city table. It is read on first use to keep it out of cold starts. */
export function getCityTable() {
  cityTable ??= decodeCityTable(
    JSON.parse(readFileSync(new URL('../generated/cities.json', import.meta.url), 'utf8')),
  );
  return cityTable;
}
