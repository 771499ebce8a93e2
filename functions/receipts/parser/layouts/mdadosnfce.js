// Rio Grande do Norte's mobile viewer.
import { sumLineTotals } from '@sobrou/domain/nfce/receiptAmounts';
import {
  findAccessKey,
  findCnpj,
  formatAddress,
  parseCents,
  parseOptionalCents,
  removeLabel,
  removePunctuation,
} from '../fields.js';
import { findIssueTime } from '../issueTime.js';
import { inferAmountPayable, readAmountPaid, readDiscount, readTotal } from '../totals.js';
import { isItemRow, readItem } from './itemColumns.js';

function readStore(page) {
  // The buyer's block repeats the labels, so only the ids distinguish the store's fields.
  const texts = page
    .findAll('span')
    .filter(({ attributes }) => /Emitente/i.test(attributes.id))
    .map((element) => page.getText(element));
  const readField = (labelPattern, selector) =>
    removeLabel(texts.find((text) => labelPattern.test(text)) ?? page.findText(selector));
  return {
    cnpj: findCnpj(texts.join(' ')) || removePunctuation(page.findText('#lblCPFCNPJEmitente')),
    name: readField(/^RAZ\S{1,4}O SOCIAL/i, '#lblRazaoSocialEmitente'),
    address: formatAddress(readField(/^ENDERE\S{1,4}O/i, '#lblEnderecoEmitente')),
  };
}

export function findItemRows(page) {
  // A script can copy the table, without its rows, as a fixed header.
  return page
    .findInnermost('#tbItensList')
    .flatMap((table) => page.findInnermost('tr', table))
    .filter((row) => isItemRow(page, row));
}

export function readReceipt(page, rows) {
  const textAfterItems = page.text.slice(rows.at(-1).textEnd);
  const items = rows.map((row) => readItem(page, row));
  const printedCents = parseCents(page.findText('#lblValorTotal') || readTotal(textAfterItems));
  const discountCents = parseOptionalCents(
    page.findText('#lblValorDesconto') || readDiscount(textAfterItems),
  );
  const isNetTotal = printedCents + discountCents === sumLineTotals(items);
  const grossCents = isNetTotal ? printedCents + discountCents : printedCents;
  return {
    accessKey: findAccessKey(textAfterItems) || removePunctuation(page.findText('#lblChave')),
    store: readStore(page),
    printedIssueTime: findIssueTime(page.text),
    items,
    grossCents,
    discountCents,
    totalCents: inferAmountPayable({
      netCents: grossCents - discountCents,
      paidCents: parseCents(readAmountPaid(textAfterItems)),
      paymentText: page.findText('#lblFormaPagamento'),
    }),
  };
}
