/** Counts what exists only on this device: `editCount` queued edits and `receiptCount` pending receipts. */
export const unsyncedWorkQuery = {
  tables: ['outbox', 'pendingReceipts'],
  run: (store) =>
    store.queryFirst(
      'SELECT (SELECT COUNT(*) FROM outbox) AS editCount, (SELECT COUNT(*) FROM pendingReceipts) AS receiptCount',
    ),
};
