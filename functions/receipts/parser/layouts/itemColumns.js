// The item table that mdadosnfce and nfcdetalhe share: an identifier, then five values.
import { parseCents, parseCommaDecimal } from '../fields.js';

const COLUMN_COUNT = 6;

function readColumns(page, row) {
  const texts = page.findTexts('td', row);
  // Some versions add empty spacer cells.
  return texts.length > COLUMN_COUNT ? texts.filter(Boolean) : texts;
}

/** Returns false for the header row, which has no digits, and for rows of other tables. */
export function isItemRow(page, row) {
  return readColumns(page, row).length === COLUMN_COUNT && /\d/.test(page.getText(row));
}

export function readItem(page, row) {
  const [, rawName, quantity, unit, unitPrice, lineTotal] = readColumns(page, row);
  return {
    rawName,
    quantity: parseCommaDecimal(quantity),
    unit,
    unitPrice: parseCommaDecimal(unitPrice),
    lineTotalCents: parseCents(lineTotal),
  };
}
