// The national DANFE stylesheet, used by most states.
import {
  findAccessKey,
  findCnpj,
  formatAddress,
  parseCents,
  parseCommaDecimal,
  removeLabel,
  removePunctuation,
} from '../fields.js';
import { findIssueTime } from '../issueTime.js';
import { readDanfeTotals } from '../totals.js';

function readItem(page, row) {
  // The line total's cell also has the class `txtTit`.
  const name = [...page.findAll('.txtTit2', row), ...page.findAll('.txtTit', row)].find(
    (element) => !page.find('.valor', element),
  );
  return {
    rawName: page.getText(name),
    quantity: parseCommaDecimal(removeLabel(page.findText('.Rqtd', row))),
    unit: removeLabel(page.findText('.RUN', row)),
    unitPrice: parseCommaDecimal(removeLabel(page.findText('.RvlUnit', row))),
    lineTotalCents: parseCents(page.findText('.valor', row)),
  };
}

function readStore(page, firstRow) {
  const name = page.findAll('.txtTopo', { index: -1, endIndex: firstRow.index }).at(-1);
  if (!name) return {};
  const [cnpjText = '', addressText] = page.findTexts('.text', {
    index: name.index,
    endIndex: firstRow.index,
  });
  return { cnpj: findCnpj(cnpjText), name: page.getText(name), address: formatAddress(addressText) };
}

export function findItemRows(page) {
  if (!page.find('.Rqtd')) return [];
  return page.findInnermost('tr').filter((row) => page.find('.Rqtd', row));
}

export function readReceipt(page, rows) {
  const textAfterItems = page.text.slice(rows.at(-1).textEnd);
  return {
    accessKey: removePunctuation(page.findText('.chave')) || findAccessKey(textAfterItems),
    store: readStore(page, rows[0]),
    printedIssueTime: findIssueTime(textAfterItems),
    items: rows.map((row) => readItem(page, row)),
    ...readDanfeTotals(textAfterItems),
  };
}
