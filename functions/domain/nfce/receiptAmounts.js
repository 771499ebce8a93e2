const QUANTITY_FORMAT = new Intl.NumberFormat('pt-BR', { maximumFractionDigits: 4 });
const UNIT_PRICE_FORMAT = new Intl.NumberFormat('pt-BR', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 4,
});

export function formatQuantity(quantity) {
  return QUANTITY_FORMAT.format(quantity);
}

/** `unitPrice` is in reais and keeps its fractions of a centavo, as in a fuel price. */
export function formatUnitPrice(unitPrice) {
  return `R$\u00a0${UNIT_PRICE_FORMAT.format(unitPrice)}`;
}

export function sumLineTotals(items) {
  return items.reduce((sumCents, item) => sumCents + item.lineTotalCents, 0);
}

/** Returns the sum of the lines, and the signed part of `totalCents` that lines and discount do not explain. */
export function computeBreakdown({ items, discountCents, totalCents }) {
  const subtotalCents = sumLineTotals(items);
  return { subtotalCents, differenceCents: totalCents - subtotalCents + discountCents };
}
