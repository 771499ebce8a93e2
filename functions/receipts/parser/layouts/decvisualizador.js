// The Federal District's viewer: the DANFE labels in Bootstrap lists.
import {
  findAccessKey,
  findCnpj,
  formatAddress,
  parseCents,
  parseCommaDecimal,
  parsePointDecimal,
} from '../fields.js';
import { findIssueTime } from '../issueTime.js';
import { readDanfeTotals } from '../totals.js';

const CODE_LABEL_PATTERN = /\( ?C\S{1,4}d ?:/;
const ITEM_PATTERN = /^(.*)\( ?C\S{1,4}d ?:.*Qtde\.? ?: ?(\S+) UN ?:(.{0,20})Vl\. Unit\.? ?: ?(\S+) (\S+)$/;

function readItem(rowText) {
  const [, name = '', quantity, unit = '', unitPrice, lineTotal] = ITEM_PATTERN.exec(rowText) ?? [];
  return {
    rawName: name.trim(),
    quantity: parsePointDecimal(quantity),
    unit: unit.trim(),
    unitPrice: parseCommaDecimal(unitPrice),
    lineTotalCents: parseCents(lineTotal),
  };
}

function readStore(page, firstRow) {
  const header = page.findAll('.card-header', { index: -1, endIndex: firstRow.index }).at(-1);
  if (!header) return {};
  const [name, cnpjText = '', addressText] = page.findTexts('div', header);
  return { cnpj: findCnpj(cnpjText), name, address: formatAddress(addressText) };
}

export function findItemRows(page) {
  return page
    .findAll('.list-group-item')
    .filter((row) => CODE_LABEL_PATTERN.test(page.findText('small', row)));
}

export function readReceipt(page, rows) {
  const textAfterItems = page.text.slice(rows.at(-1).textEnd);
  return {
    ...readDanfeTotals(textAfterItems),
    accessKey: findAccessKey(textAfterItems),
    printedIssueTime: findIssueTime(textAfterItems),
    store: readStore(page, rows[0]),
    items: rows.map((row) => readItem(page.getText(row))),
  };
}
