import { existsSync, readFileSync } from 'node:fs';

/** Replaces services/geo/readGeoAsset.js under Jest, which has no Metro assets. Reads committed data only. */
export async function readGeoAsset(name) {
  const filePath = `assets/geo/${name}.geodata`;
  const isAvailable = name.startsWith('generated/') && existsSync(filePath);
  return isAvailable ? JSON.parse(readFileSync(filePath, 'utf8')) : null;
}
