import { cleanProductName } from '@sobrou/domain/products/cleanName';

/** Returns the rows of recorded receipts. Each receipt is a list of `[rawName, quantity, unit]`. */
export function createPurchaseRows(...receipts) {
  const getDate = (index) => `2027-01-0${index + 1}`;
  return {
    receipts: receipts.map((lines, index) => ({
      id: `receipt-${index}`,
      storeId: 'store',
      storeName: 'Mercado Ipê',
      date: getDate(index),
      issuedAt: `${getDate(index)}T10:00:00-03:00`,
      totalCents: 100,
      itemCount: lines.length,
    })),
    transactions: receipts.map((_, index) => ({
      type: 'expense',
      amountCents: 100,
      categoryId: 'groceries',
      note: '',
      isOpeningBalance: false,
      date: getDate(index),
      receiptId: `receipt-${index}`,
    })),
    receiptItems: receipts.flatMap((lines, index) =>
      lines.map(([rawName, quantity = 1, unit = 'UN'], lineIndex) => ({
        receiptId: `receipt-${index}`,
        lineIndex,
        rawName,
        cleanName: cleanProductName(rawName),
        productId: rawName,
        unitPrice: 1,
        lineTotalCents: quantity * 100,
        quantity,
        unit,
      })),
    ),
  };
}
