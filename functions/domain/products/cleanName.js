import { toTitleCase } from '../titleCase.js';

export function cleanProductName(rawName) {
  return toTitleCase(rawName);
}
