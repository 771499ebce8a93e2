import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const APP_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/geo');
export const SERVER_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'functions/stores');

export function readJson(...segments) {
  const filePath = path.join(...segments);
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  }
}

export function writeJson(filePath, value) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value));
}

/** Rounds `degrees` to four decimals, about 11 m. */
export function roundCoordinate(degrees) {
  return Math.round(Number(degrees) * 1e4) / 1e4;
}

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}
