// The first device to see a target reached sets the synced `celebratedAt` and queues the celebration for
// itself. Both happen before the contribution is pushed, so no other device finds it uncelebrated.
import { toLocalDate } from '@sobrou/domain/dates';
import { ID_LIST_CONDITION, listIds } from '../database/tables.js';

const QUEUE_KEY = 'dreamCelebrationIds';

const readQueue = async (reader) => (await reader.getLocalValue(QUEUE_KEY)) ?? [];

/** Checks the Dream `dreamId`, or every Dream when it is omitted. */
export async function queueCelebrations(transaction, nowMs, dreamId = null) {
  const records = await transaction.query(
    `SELECT id FROM dreams WHERE id = coalesce(?, id) AND celebratedAt IS NULL AND NOT isArchived
       AND targetAmountCents <= (SELECT sum(amountCents) FROM dreamContributions WHERE dreamId = dreams.id)`,
    [dreamId],
  );
  if (records.length === 0) return;
  const ids = listIds(records);
  await transaction.update('dreams', ids, { celebratedAt: nowMs });
  await transaction.setLocalValue(QUEUE_KEY, [...(await readQueue(transaction)), ...ids]);
}

/** A reconciler, for a target that only the contributions of several devices reach together. */
export async function queueMergedCelebrations(transaction, { changedCollections, today }) {
  if (changedCollections.has('dreams') || changedCollections.has('dreamContributions')) {
    await queueCelebrations(transaction, toLocalDate(today).getTime());
  }
}

export const nextCelebrationQuery = {
  tables: ['localValues'],
  async run(store) {
    const ids = await readQueue(store);
    if (ids.length === 0) return null;
    const dreams = await store.find('dreams', ID_LIST_CONDITION, [JSON.stringify(ids)]);
    return dreams[0] ?? null;
  },
};

export function dequeueCelebration(store, dreamId) {
  return store.write(async (transaction) => {
    const remainingIds = (await readQueue(transaction)).filter((id) => id !== dreamId);
    await transaction.setLocalValue(QUEUE_KEY, remainingIds);
  });
}
