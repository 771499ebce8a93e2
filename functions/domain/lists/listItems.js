import { COLLECTIONS } from '../collections.js';
import { AISLES, getAisle } from '../products/aisles.js';
import { normalizeSaleUnit } from '../products/identity.js';
import { toSingular } from '../products/inflection.js';
import { roundToThousandths } from '../products/measures.js';
import { foldText } from '../text.js';
import { capitalizeFirstLetter } from '../titleCase.js';

const {
  label: LABEL_FIELD,
  quantity: QUANTITY_FIELD,
  productRawName: RAW_NAME_FIELD,
} = COLLECTIONS.listItems.fields;
const TRAILING_SALE_UNIT_PATTERN = /(\D)(?: (?:kg|un))+$/;
const STEP_BY_UNIT = { un: 1, kg: 0.25, l: 0.5 };

export const MAX_LABEL_LENGTH = LABEL_FIELD.maxLength;
export const MAX_LIST_NAME_LENGTH = COLLECTIONS.shoppingLists.fields.name.maxLength;
export const LIST_UNITS = COLLECTIONS.listItems.fields.unit.values;

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function clampQuantity(quantity) {
  return Math.min(QUANTITY_FIELD.max, Math.max(QUANTITY_FIELD.min, roundToThousandths(quantity)));
}

/** Parses a typed quantity with either decimal separator. Returns null when invalid or out of range. */
export function parseQuantity(text) {
  if (!/^\d*(?:[.,]\d{0,3})?$/.test(text.trim())) return null;
  const quantity = Number(text.replace(',', '.'));
  return quantity === clampQuantity(quantity) ? quantity : null;
}

/** Moves `quantity` to the next multiple of the unit's step in `direction` (1 or -1), but never to zero. */
export function stepQuantity(quantity, unit, direction) {
  const step = STEP_BY_UNIT[unit];
  const stepCount = (direction > 0 ? Math.floor : Math.ceil)(quantity / step) + direction;
  return stepCount > 0 ? clampQuantity(stepCount * step) : quantity;
}

export function formatQuantityNumber(quantity) {
  return String(quantity).replace('.', ',');
}

/** `2 un`, `1,5 kg`, `300 g`. */
export function formatItemQuantity({ quantity, unit }) {
  if (unit !== 'un' && quantity < 1) return `${Math.round(quantity * 1000)} ${unit === 'kg' ? 'g' : 'ml'}`;
  return `${formatQuantityNumber(quantity)} ${unit === 'l' ? 'L' : unit}`;
}

/** For display: a size stays on one line. */
export function formatItemLabel(label) {
  return capitalizeFirstLetter(label).replace(/(\d) (kg|g|ml|l|un)\b/gi, '$1\u00a0$2');
}

/** Formats `item` as a line that `parseListLine` reads back. */
export function formatItemLine(item) {
  if (item.unit !== 'un') return `${formatItemQuantity(item)} ${item.label}`;
  return item.quantity === 1 ? item.label : `${formatQuantityNumber(item.quantity)} × ${item.label}`;
}

/** Returns the non-empty sections in display order: each aisle's unchecked items, then `checked`. */
export function groupByAisle(items) {
  const sections = new Map([...AISLES, 'checked'].map((name) => [name, { name, items: [] }]));
  for (const item of items) {
    sections.get(item.checked ? 'checked' : getAisle(item.productRawName ?? item.label)).items.push(item);
  }
  return [...sections.values()].filter((section) => section.items.length > 0);
}

/** Formats a list for sharing, as text that `parseListText` reads back. */
export function formatListText({ name, items }, getSectionTitle) {
  const sectionTexts = groupByAisle(items).map((section) =>
    [
      `${getSectionTitle(section.name)}:`,
      ...section.items.map((item) => `${item.checked ? '☑' : '☐'} ${formatItemLine(item)}`),
    ].join('\n'),
  );
  return [`${name}:`, ...sectionTexts].join('\n\n');
}

/** Converts a receipt item to a list item that is pinned to its product. */
export function createItemFromPurchase({ cleanName, rawName, productId, quantity, unit }) {
  const saleUnit = normalizeSaleUnit(unit);
  return {
    label: truncateText(cleanName.replace(TRAILING_SALE_UNIT_PATTERN, '$1'), MAX_LABEL_LENGTH),
    quantity: clampQuantity((saleUnit === 'g' ? quantity / 1000 : quantity) || 1),
    unit: { kg: 'kg', g: 'kg', l: 'l' }[saleUnit] ?? 'un',
    productId,
    productRawName: truncateText(rawName, RAW_NAME_FIELD.maxLength),
  };
}

const getMergeKey = ({ label, unit }) => [unit, ...foldText(label).split(' ').map(toSingular)].join(' ');

/**
 * Returns the items that change when `newItems` are added to `currentItems`; a new one has no id. A repeated
 * label adds to the quantity of an unchecked item, and replaces the quantity of a checked one.
 */
export function mergeItems(currentItems, newItems) {
  const currentItemsByKey = new Map(currentItems.map((item) => [getMergeKey(item), item]));
  const changedItemsByKey = new Map();
  for (const newItem of newItems) {
    const key = getMergeKey(newItem);
    const item = changedItemsByKey.get(key) ?? currentItemsByKey.get(key);
    const quantity = clampQuantity((item && !item.checked ? item.quantity : 0) + newItem.quantity);
    changedItemsByKey.set(key, { ...(item ?? newItem), quantity, checked: false });
  }
  return [...changedItemsByKey.values()];
}
