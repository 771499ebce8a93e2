import { parseProductAttributes } from './attributes.js';

export function createListItemMatcher(label) {
  const item = parseProductAttributes(label);
  return (rawName) => {
    const product = parseProductAttributes(rawName);
    return (
      item.type !== null &&
      item.type === product.type &&
      item.tokens.every((token) => product.tokens.includes(token)) &&
      (!item.size || (item.size.amount === product.size?.amount && item.size.unit === product.size.unit))
    );
  };
}

export function matchesListItem(label, rawName) {
  return createListItemMatcher(label)(rawName);
}

export function getProductIndexKeys(rawName) {
  const { type } = parseProductAttributes(rawName);
  return type ? [type] : [];
}

export function getLabelIndexKeys(label) {
  return getProductIndexKeys(label);
}
