const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

function getDateParams(period) {
  const { startDate, endDate } = period ?? ALL_DATES;
  return [startDate, endDate];
}

/** One row per store with a receipt in `period` (inclusive; null for all), named as on its last receipt. */
export const storeVisitsQuery = {
  tables: ['recordedReceipts'],
  run: (store, { period }) =>
    store.query(
      `SELECT storeId, storeName, storeAddress, MAX(date) AS lastDate, COUNT(*) AS receiptCount,
         SUM(totalCents) AS totalCents
       FROM recordedReceipts WHERE date BETWEEN ? AND ? GROUP BY storeId ORDER BY lastDate DESC`,
      getDateParams(period),
    ),
};

/** The products bought at `storeId` in `period`, by amount spent. */
export const visitProductsQuery = {
  tables: ['recordedReceipts', 'receiptItems'],
  run: (store, { storeId, period }) =>
    store.query(
      `SELECT productId, cleanName, unit, SUM(quantity) AS quantity, SUM(lineTotalCents) AS spentCents,
         MAX(date) AS lastDate
       FROM recordedReceipts JOIN receiptItems ON receiptId = recordedReceipts.id
       WHERE storeId = ? AND date BETWEEN ? AND ?
       GROUP BY productId, unit ORDER BY spentCents DESC, cleanName`,
      [storeId, ...getDateParams(period)],
    ),
};
