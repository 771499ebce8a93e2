import { sumLineTotals } from '@sobrou/domain/nfce/receiptAmounts';
import { MAX_AMOUNT_CENTS } from '@sobrou/domain/money';
import { parseIssueTime } from './issueTime.js';

// The authorizer accepts a gross total within one centavo of the sum of the lines.
const GROSS_TOLERANCE_CENTS = 1;
// A field whose end tag is missing absorbs the text after it, which can include the buyer's block.
// These bounds are above the NF-e schema's, so that only such a field exceeds them.
const MAX_LENGTHS = { cnpj: 18, name: 150, address: 300, unit: 20 };
const ACCESS_KEY_SHAPE_PATTERN = /^\d{2}[\dA-Z]{36,44}\d{2}$/;
const CPF_LENGTH = 11;
const BUYER_LABEL_PATTERN = /(?:CPF|Nome) ?:|Destinat\S{1,4}rio/i;

function isAmount(cents) {
  return cents >= 0 && cents <= MAX_AMOUNT_CENTS;
}

function isText(text, maxLength) {
  return Boolean(text) && text.length <= maxLength;
}

/** A CPF is the issuer's, and not the buyer's, only when it is part of `accessKey`. */
function isIssuerId(cnpj, accessKey) {
  return cnpj?.length === CPF_LENGTH ? accessKey.includes(cnpj) : isText(cnpj, MAX_LENGTHS.cnpj);
}

function isReadableStore({ cnpj, name, address }, accessKey) {
  return (
    isIssuerId(cnpj, accessKey) &&
    isText(name, MAX_LENGTHS.name) &&
    address.length <= MAX_LENGTHS.address &&
    !BUYER_LABEL_PATTERN.test(`${name} ${address}`)
  );
}

function isReadableItem({ rawName, quantity, unit, lineTotalCents }) {
  return (
    isText(rawName, MAX_LENGTHS.name) &&
    unit.length <= MAX_LENGTHS.unit &&
    quantity > 0 &&
    Number.isFinite(quantity) &&
    isAmount(lineTotalCents)
  );
}

/** Prefers whole centavos, as on a shelf label, when that price reproduces the line total. */
function deriveUnitPrice({ quantity, lineTotalCents }) {
  const exactCents = lineTotalCents / quantity;
  const wholeCents = Math.round(exactCents);
  if (Math.abs(wholeCents * quantity - lineTotalCents) < 1) return wholeCents / 100;
  return Math.round(exactCents * 100) / 10_000;
}

/** `1.255` is a thousands group in most states and a decimal in others; the line's own prices decide. */
function resolveQuantity({ quantity, unitPrice, lineTotalCents }) {
  const computeErrorCents = (candidate) => Math.abs(candidate * unitPrice * 100 - lineTotalCents);
  const isDecimal =
    quantity >= 1000 && computeErrorCents(quantity / 1000) <= 1 && computeErrorCents(quantity) > 1;
  return isDecimal ? quantity / 1000 : quantity;
}

function completeItem(item) {
  const { rawName, unit, unitPrice, gtin = null, lineTotalCents, lineDiscountCents } = item;
  return {
    rawName,
    quantity: resolveQuantity(item),
    unit,
    unitPrice: isAmount(unitPrice * 100) ? unitPrice : deriveUnitPrice(item),
    gtin,
    lineTotalCents,
    ...(lineDiscountCents > 0 && lineDiscountCents <= lineTotalCents && { lineDiscountCents }),
  };
}

/**
 * Either the printed count or the gross total proves that no line is missing. Requiring both would
 * reject receipts whose total includes surcharges or taxes that the lines do not.
 */
function hasAllLines({ items, printedItemCount, grossCents }) {
  const lineSumCents = sumLineTotals(items);
  if (printedItemCount > 0) return items.length === printedItemCount || lineSumCents === grossCents;
  return lineSumCents >= grossCents - GROSS_TOLERANCE_CENTS;
}

/** Turns the `fields` that a layout read from `page` into the parser's result. */
export function validateReceipt(fields, page) {
  const { accessKey, store, items, totalCents, discountCents } = fields;
  if (fields.isTruncated) return { outcome: 'incomplete' };
  const issuedAt = parseIssueTime(fields.printedIssueTime, accessKey);
  const isReadable =
    ACCESS_KEY_SHAPE_PATTERN.test(accessKey) &&
    isReadableStore(store, accessKey) &&
    issuedAt &&
    isAmount(totalCents) &&
    isAmount(discountCents) &&
    items.every(isReadableItem);
  if (!isReadable) return { outcome: page.hasUnclosedElements ? 'incomplete' : 'unknown_layout' };
  if (!hasAllLines(fields)) return { outcome: 'incomplete' };
  return {
    outcome: 'receipt',
    receipt: { accessKey, store, issuedAt, totalCents, discountCents, items: items.map(completeItem) },
  };
}
