export const MAX_COMPARED_ITEMS = 200;

/** Returns the fields of a ListItem that a comparison depends on. */
export function pickComparedFields({
  id,
  label,
  quantity,
  unit,
  productId,
  productRawName,
  excludedProductIds,
}) {
  return { id, label, quantity, unit, productId, productRawName, excludedProductIds };
}

/** Returns text that is equal for two sets of ListItems exactly when their compared fields are. */
export function computeItemsKey(items) {
  return items
    .map((item) => JSON.stringify(pickComparedFields(item)))
    .sort()
    .join();
}
