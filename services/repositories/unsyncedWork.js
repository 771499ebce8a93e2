import { COLLECTIONS } from '@sobrou/domain/collections';

/** Counts what exists only on this device: `editCount` queued edits and `receiptCount` pending receipts. */
export const unsyncedWorkQuery = {
  tables: ['outbox', 'pendingReceipts'],
  run: (store) =>
    store.queryFirst(
      'SELECT (SELECT COUNT(*) FROM outbox) AS editCount, (SELECT COUNT(*) FROM pendingReceipts) AS receiptCount',
    ),
};

/** The plan features that the refused new rows require. */
export const refusedFeaturesQuery = {
  tables: ['outbox'],
  async run(store) {
    const rows = await store.query(`SELECT DISTINCT collection FROM outbox
       WHERE refusal IS NOT NULL AND json_extract(versionsJson, '$.base') IS NULL`);
    return rows.flatMap(({ collection }) => COLLECTIONS[collection]?.requiredFeature ?? []);
  },
};
