import { createValueReader, parseCents, parseCommaDecimal, parseOptionalCents } from './fields.js';

const AMOUNT_PAYABLE_LABEL = /Valor (?:total )?a pagar/i;

const readAmountPayable = createValueReader(AMOUNT_PAYABLE_LABEL);
export const readItemCount = createValueReader(/Qtde?\.? total de \S{1,4}tens/);
export const readTotal = createValueReader(/Valor total(?: dos produtos)?/);
export const readDiscount = createValueReader(/Descontos?/);
export const readAmountPaid = createValueReader(/Valor pago/);

/** Reads the national DANFE summary, which prints the gross and discount rows only when they apply. */
export function readDanfeTotals(textAfterItems) {
  const [textBeforeAmountPayable] = textAfterItems.split(AMOUNT_PAYABLE_LABEL, 1);
  const amountPayable = readAmountPayable(textAfterItems);
  return {
    printedItemCount: parseCommaDecimal(readItemCount(textBeforeAmountPayable)),
    grossCents: parseCents(readTotal(textBeforeAmountPayable) ?? amountPayable),
    discountCents: parseOptionalCents(readDiscount(textBeforeAmountPayable)),
    totalCents: parseCents(amountPayable),
  };
}

/**
 * For layouts that print no amount payable. A payment above `netCents` is a surcharge or tax when
 * made by card or Pix; otherwise it may include change.
 */
export function inferAmountPayable({ netCents, paidCents, paymentText }) {
  const isExactPayment = /cart\S{1,4}o|pix/i.test(paymentText) && !/dinheiro/i.test(paymentText);
  return isExactPayment && paidCents > netCents ? paidCents : netCents;
}
