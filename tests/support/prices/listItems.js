/** Completes a label or a partial ListItem. The id defaults to the label. */
export function createListItem(input) {
  const fields = typeof input === 'string' ? { label: input } : input;
  return {
    id: fields.label,
    quantity: 1,
    unit: 'un',
    checked: false,
    productId: null,
    productRawName: null,
    excludedProductIds: [],
    ...fields,
  };
}
