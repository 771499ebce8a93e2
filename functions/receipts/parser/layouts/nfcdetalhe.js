// Rio Grande do Sul's lookup by access key.
import { sumLineTotals } from '@sobrou/domain/nfce/receiptAmounts';
import {
  findAccessKey,
  findCnpj,
  formatAddress,
  parseCents,
  parseOptionalCents,
  parsePointDecimal,
} from '../fields.js';
import { findIssueTime } from '../issueTime.js';
import { inferAmountPayable, readDiscount, readTotal } from '../totals.js';
import { isItemRow, readItem } from './itemColumns.js';

function readStore(page) {
  const [cnpjText = '', addressText] = page.findTexts('.NFCCabecalho_SubTitulo1');
  return {
    cnpj: findCnpj(cnpjText),
    name: page.findText('.NFCCabecalho_SubTitulo'),
    address: formatAddress(addressText),
  };
}

function readTotals(summaryText, items) {
  const [totalsText, paymentText = ''] = summaryText.split(/VALOR PAGO/i);
  const printedCents = parseCents(readTotal(totalsText));
  const discountCents = parseOptionalCents(readDiscount(totalsText));
  // The label does not say whether the total is gross or net; it is gross when it equals the lines.
  const netCents = printedCents === sumLineTotals(items) ? printedCents - discountCents : printedCents;
  const paidCents = paymentText
    .split(' ')
    .filter((word) => /,\d\d$/.test(word))
    .reduce((sumCents, amount) => sumCents + parseCents(amount), 0);
  return { discountCents, totalCents: inferAmountPayable({ netCents, paidCents, paymentText }) };
}

export function findItemRows(page) {
  if (!page.find('.NFCDetalhe_Item')) return [];
  return page.findInnermost('tr').filter((row) => page.find('.NFCDetalhe_Item', row) && isItemRow(page, row));
}

export function readReceipt(page, rows) {
  const textBeforeItems = page.text.slice(0, rows[0].textStart);
  const lastRow = rows.at(-1);
  const items = rows.map((row) => readItem(page, row));
  return {
    accessKey: findAccessKey(textBeforeItems),
    store: readStore(page),
    printedIssueTime: findIssueTime(textBeforeItems),
    items,
    // Row ids are `Item + 1`, `Item + 2` and so on.
    printedItemCount: parsePointDecimal(lastRow.attributes.id) || rows.length,
    // No count is printed, so a damaged last row shows only as values left before the summary.
    isTruncated: /\d/.test(page.text.slice(lastRow.textEnd).split(/Valor total|Qtde?\.? total/i, 1)[0]),
    ...readTotals(page.findText('table', { index: lastRow.index, endIndex: Infinity }), items),
  };
}
