// Minas Gerais. It prints no unit price and no discount row.
import { sumLineTotals } from '@sobrou/domain/nfce/receiptAmounts';
import {
  findAccessKey,
  findCnpj,
  formatAddress,
  parseCents,
  parsePointDecimal,
  removeLabel,
} from '../fields.js';
import { readAmountPaid, readItemCount, readTotal } from '../totals.js';

function readItem(page, row) {
  const [description = '', quantity = '', unit = '', lineTotal = ''] = page.findTexts('td', row);
  return {
    rawName: description.replace(/ ?\( ?C\S{1,4}digo ?:[^:]*$/, ''),
    quantity: parsePointDecimal(removeLabel(quantity)),
    unit: removeLabel(unit),
    lineTotalCents: parseCents(readTotal(lineTotal)),
  };
}

function readStore(page, firstRow) {
  const table = page
    .findInnermost('table', { index: -1, endIndex: firstRow.index })
    .find((candidate) => findCnpj(page.findText('td', candidate)));
  if (!table) return {};
  const [cnpjText, addressText] = page.findTexts('td', table);
  return {
    cnpj: findCnpj(cnpjText),
    name: page.findTexts('th', table).at(-1),
    address: formatAddress(addressText),
  };
}

/** Returns the text of the cell under the column header that matches `headerPattern`. */
function readColumn(page, headerPattern) {
  const header = page.findAll('th').find((element) => headerPattern.test(page.getText(element)));
  const valueRow = header && page.find('tr', { index: header.index, endIndex: Infinity });
  if (!valueRow) return '';
  return page.findTexts('td', valueRow)[page.findAll('th', header.parent).indexOf(header)] ?? '';
}

export function findItemRows(page) {
  const table = page.find('#myTable');
  return table ? page.findInnermost('tr', table).filter((row) => page.find('td', row)) : [];
}

export function readReceipt(page, rows) {
  const textAfterItems = page.text.slice(rows.at(-1).textEnd);
  const items = rows.map((row) => readItem(page, row));
  // The summary's total may be gross, and the amount paid may include change. The document's own
  // total settles it when the payment confirms it.
  const documentCents = parseCents(readColumn(page, /^Valor total do servi/i));
  const isConfirmed = documentCents > 0 && documentCents === parseCents(readAmountPaid(textAfterItems));
  const grossCents = parseCents(readTotal(textAfterItems));
  const totalCents = isConfirmed ? documentCents : grossCents;
  return {
    accessKey: findAccessKey(textAfterItems),
    store: readStore(page, rows[0]),
    printedIssueTime: readColumn(page, /^Data (?:de )?Emiss/i),
    items,
    printedItemCount: parsePointDecimal(readItemCount(textAfterItems)),
    grossCents,
    discountCents: Math.max(0, sumLineTotals(items) - totalCents),
    totalCents,
    // A row outside the table has the summary's labels and would be read as the summary.
    isTruncated: /\bUN ?:|R\$ ?: ?R\$/.test(textAfterItems.split(/Valor pago/i, 1)[0]),
  };
}
