import { addCalendarMonths, toSaoPauloDate } from '@sobrou/domain/dates';

export const RICE = { productId: 'rice', rawName: 'ARROZ T1 SERRANO 5KG', cleanName: 'Arroz Serrano 5 kg' };
export const COFFEE = {
  productId: 'coffee',
  rawName: 'CAFE TORR MATINAL',
  cleanName: 'Café Torrado Matinal',
};
export const BANANA = { productId: 'banana', rawName: 'BANANA PRATA', cleanName: 'Banana Prata', unit: 'KG' };
export const MARKET = { storeId: 'market', storeName: 'Mercado Ipê' };
export const WHOLESALER = { storeId: 'wholesaler', storeName: 'Atacado Jatobá' };

/** Returns a groceries expense, unless `overrides` say otherwise. */
export function buildEntry(amountCents, date, overrides) {
  const defaults = {
    type: 'expense',
    categoryId: 'groceries',
    note: '',
    isOpeningBalance: false,
    createdAt: 1,
  };
  return { ...defaults, amountCents, date, ...overrides };
}

export const buildIncome = (amountCents, date, overrides) =>
  buildEntry(amountCents, date, { type: 'income', categoryId: 'salary', ...overrides });

/**
 * Returns the complete rows of `purchases`: `{ store, date, time?, lines: [[product, unitPrice, quantity?]] }`.
 * The ids are `receipt-INDEX` and `expense-INDEX`.
 */
export function buildReceiptRows(purchases) {
  const rows = { receipts: [], receiptItems: [], transactions: [] };
  purchases.forEach(({ store, date, time = '10:30', lines }, index) => {
    const receiptId = `receipt-${index}`;
    const items = lines.map(([product, unitPrice, quantity = 1], lineIndex) => ({
      id: `${receiptId}-${lineIndex}`,
      unit: 'UN',
      ...product,
      receiptId,
      lineIndex,
      quantity,
      unitPrice,
      lineTotalCents: Math.round(unitPrice * quantity * 100),
    }));
    const totalCents = items.reduce((sum, item) => sum + item.lineTotalCents, 0);
    rows.receiptItems.push(...items);
    rows.transactions.push(buildEntry(totalCents, date, { id: `expense-${index}`, receiptId }));
    rows.receipts.push({
      ...store,
      id: receiptId,
      accessKey: String(index).padStart(44, '0'),
      storeLegalName: store.storeName.toUpperCase(),
      storeAddress: 'Rua das Acácias, 120, Centro, Curitiba, PR',
      issuedAt: `${date}T${time}:00-03:00`,
      date,
      totalCents,
      discountCents: 0,
      itemCount: items.length,
      status: 'confirmed',
      verified: true,
      rawUrl: '',
    });
  });
  return rows;
}

/** Returns three receipts (R$ 50,00, R$ 112,50 and, today, R$ 39,00) and three salaries, a month apart. */
export function buildHouseholdRows() {
  const dates = [-2, -1, 0].map((offset) => addCalendarMonths(toSaoPauloDate(Date.now()), offset));
  const rows = buildReceiptRows([
    { store: MARKET, date: dates[0], lines: [[RICE, 25, 2]] },
    {
      store: WHOLESALER,
      date: dates[1],
      lines: [
        [RICE, 22.5],
        [COFFEE, 18, 5],
      ],
    },
    {
      store: MARKET,
      date: dates[2],
      lines: [
        [RICE, 30],
        [BANANA, 6, 1.5],
      ],
    },
  ]);
  rows.transactions.push(...dates.map((date) => buildIncome(30_000, date)));
  return rows;
}
