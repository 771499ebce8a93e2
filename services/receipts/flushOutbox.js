// A callable reads the server's rows, so the local edits that concern it are pushed first.

/** Pushes the deletion of the expense that recorded `accessKey`, which the server would call a duplicate. */
export async function flushReceiptDeletion({ store, syncEngine }, accessKey) {
  const deletedReceipt = await store.queryFirst(
    `SELECT 1 FROM receipts
     WHERE accessKey = ? AND NOT EXISTS (SELECT 1 FROM transactions WHERE receiptId = receipts.id)`,
    [accessKey],
  );
  if (deletedReceipt) await syncEngine.flush({ includeHeld: true });
}

/** Pushes any queued edit of the expense or the category that `confirmReceipt` will read. */
export async function flushExpenseEdits({ store, syncEngine }, { transactionId, categoryId }) {
  const { entryCount, heldCount } = await store.queryFirst(
    `SELECT count(*) AS entryCount, count(undoToken) AS heldCount FROM outbox
     WHERE (collection = 'transactions' AND id = ?) OR (collection = 'categories' AND id = ?)`,
    [transactionId, categoryId],
  );
  if (entryCount > 0) await syncEngine.flush({ includeHeld: heldCount > 0 });
}
