import { parseProductAttributes } from './attributes.js';
import { getTypeDefinition } from './productType.js';

/** In the order of a walk through a supermarket. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'pantry',
  'snacks',
  'beverages',
  'frozen',
  'cleaning',
  'personalCare',
  'baby',
  'pets',
  'household',
  'other',
];

/** Returns the member of `AISLES` for a list label. */
export function getAisle(label) {
  return getTypeDefinition(parseProductAttributes(label).type)?.aisle ?? 'other';
}
