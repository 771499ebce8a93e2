import { listIds } from '../database/tables.js';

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

/** Sets the category of expense `transactionId`, of its other installments and of the store's next receipts. */
export function setReceiptCategory(store, { storeId, transactionId, categoryId }) {
  return store.write(async (transaction) => {
    await transaction.upsert('storePreferences', storeId, { categoryId });
    const expenses = await transaction.query(
      'SELECT id FROM transactions WHERE receiptId = (SELECT receiptId FROM transactions WHERE id = ?) OR id = ?',
      [transactionId, transactionId],
    );
    const expenseIds = listIds(expenses);
    await transaction.update('transactions', expenseIds, { categoryId });
  });
}
