/** The Receipt `receiptId` with its `items` and the store's `nickname`, or null. */
export const receiptQuery = {
  tables: ['receipts', 'receiptItems', 'storePreferences'],
  async run(store, { receiptId }) {
    const receipt = await store.get('receipts', receiptId);
    if (!receipt) return null;
    const items = await store.find('receiptItems', 'receiptId = ? ORDER BY lineIndex', [receiptId]);
    const preference = await store.get('storePreferences', receipt.storeId);
    return { ...receipt, items, nickname: preference?.nickname ?? null };
  },
};

/** Returns the recorded receipt of `accessKey` with the `transactionId` of its expense, or null. */
export function findRecordedReceipt(store, accessKey) {
  return store.queryFirst(
    `SELECT transactions.id AS transactionId, receipts.date, totalCents,
       coalesce(nickname, storeName) AS storeName
     FROM receipts JOIN transactions ON receiptId = receipts.id
     LEFT JOIN storePreferences ON storePreferences.id = storeId
     WHERE accessKey = ? ORDER BY installmentNumber LIMIT 1`,
    [accessKey],
  );
}

/** An empty `nickname` restores the store's own name. */
export function setStoreNickname(store, storeId, nickname) {
  return store.write((transaction) =>
    transaction.upsert('storePreferences', storeId, { nickname: nickname || null }),
  );
}

/** Gives the expense `transactionId` the category and makes it the default for the store's next receipts. */
export function setReceiptCategory(store, { storeId, transactionId, categoryId }) {
  return store.write(async (transaction) => {
    await transaction.upsert('storePreferences', storeId, { categoryId });
    await transaction.update('transactions', transactionId, { categoryId });
  });
}
