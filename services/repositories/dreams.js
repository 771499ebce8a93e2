import { getMonthKey } from '@sobrou/domain/dates';
import { computeProgress } from '@sobrou/domain/dreams/progress';
import { queueCelebrations } from './dreamsCelebrations.js';

const OWN_CONTRIBUTIONS = 'FROM dreamContributions WHERE dreamId = dreams.id';

/** Returns Dreams with their sums and progress, the nearest date first. */
async function findDreams(store, today, whereSql = 'true', params = []) {
  const records = await store.query(
    `SELECT dreams.*,
       (SELECT coalesce(sum(amountCents), 0) ${OWN_CONTRIBUTIONS}) AS netCents,
       (SELECT coalesce(sum(amountCents), 0) ${OWN_CONTRIBUTIONS} AND date >= ? AND NOT isInitialAmount)
         AS thisMonthCents,
       (SELECT amountCents ${OWN_CONTRIBUTIONS} AND amountCents > 0 AND NOT isInitialAmount
         ORDER BY date DESC, createdAt DESC LIMIT 1) AS lastDepositCents
     FROM dreams WHERE ${whereSql} ORDER BY isPinned DESC, targetDate NULLS LAST, createdAt, id`,
    [`${getMonthKey(today)}-01`, ...params],
  );
  return records.map((record) => ({
    ...record,
    isPinned: Boolean(record.isPinned),
    isArchived: Boolean(record.isArchived),
    ...computeProgress(record, today),
  }));
}

const tables = ['dreams', 'dreamContributions'];

export const dreamListQuery = { tables, run: (store, { today }) => findDreams(store, today) };

/** One Dream with its `monthlyTotals` and latest `contributions`, or null when it was deleted. */
export const dreamDetailQuery = {
  tables,
  async run(store, { dreamId, today, contributionLimit }) {
    const [[dream], monthlyTotals, contributions] = await Promise.all([
      findDreams(store, today, 'id = ?', [dreamId]),
      store.query(
        `SELECT substr(date, 1, 7) AS monthKey, sum(amountCents) AS amountCents FROM dreamContributions
         WHERE dreamId = ? AND NOT isInitialAmount GROUP BY monthKey ORDER BY monthKey`,
        [dreamId],
      ),
      store.find('dreamContributions', 'dreamId = ? ORDER BY date DESC, createdAt DESC LIMIT ?', [
        dreamId,
        contributionLimit + 1,
      ]),
    ]);
    if (!dream) return null;
    return {
      ...dream,
      monthlyTotals,
      contributions: contributions.slice(0, contributionLimit),
      hasMoreContributions: contributions.length > contributionLimit,
    };
  },
};

export function createDream(store, { initialAmountCents, ...fields }, today) {
  return store.write(async (transaction) => {
    const dreamId = await transaction.insert('dreams', { ...fields, startDate: today });
    if (initialAmountCents > 0) {
      const contribution = { dreamId, amountCents: initialAmountCents, date: today, isInitialAmount: true };
      await transaction.insert('dreamContributions', contribution);
    }
    await queueCelebrations(transaction, store.getNowMs(), dreamId);
    return dreamId;
  });
}

/** A new target amount or date restarts the plan from `today`. */
export function updateDream(store, dreamId, patch, today) {
  return store.write(async (transaction) => {
    const dream = await transaction.get('dreams', dreamId);
    const isPlanChanged = ['targetAmountCents', 'targetDate'].some(
      (fieldName) => fieldName in patch && patch[fieldName] !== dream?.[fieldName],
    );
    await transaction.update('dreams', dreamId, isPlanChanged ? { ...patch, startDate: today } : patch);
    await queueCelebrations(transaction, store.getNowMs(), dreamId);
  });
}

/** The sync engine removes the contributions once the deletion is final. */
export function removeDream(store, dreamId, undoToken) {
  return store.write((transaction) => transaction.remove('dreams', dreamId, { undoToken }));
}
