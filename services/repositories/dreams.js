import { getMonthKey } from '@sobrou/domain/dates';
import { computeProgress } from '@sobrou/domain/dreams/progress';
import { queueCelebrations } from './dreamsCelebrations.js';

const OWN_CONTRIBUTIONS = 'FROM dreamContributions WHERE dreamId = dreams.id';

// Its one parameter is the first day of the current month.
const SUMMARY_COLUMNS = `dreams.*,
  (SELECT coalesce(sum(amountCents), 0) ${OWN_CONTRIBUTIONS}) AS netCents,
  (SELECT coalesce(sum(amountCents), 0) ${OWN_CONTRIBUTIONS} AND date >= ? AND NOT isInitialAmount)
    AS thisMonthCents,
  (SELECT amountCents ${OWN_CONTRIBUTIONS} AND amountCents > 0 AND NOT isInitialAmount
    ORDER BY date DESC, createdAt DESC LIMIT 1) AS lastDepositCents`;

const getMonthStart = (today) => `${getMonthKey(today)}-01`;

function decodeDream(record, today) {
  return {
    ...record,
    isPinned: Boolean(record.isPinned),
    isArchived: Boolean(record.isArchived),
    ...computeProgress(record, today),
  };
}

const tables = ['dreams', 'dreamContributions'];

/** Every Dream with its sums and progress: pinned ones first, then by nearest date. */
export const dreamListQuery = {
  tables,
  async run(store, { today }) {
    const records = await store.query(
      `SELECT ${SUMMARY_COLUMNS} FROM dreams ORDER BY isPinned DESC, targetDate NULLS LAST, createdAt, id`,
      [getMonthStart(today)],
    );
    return records.map((record) => decodeDream(record, today));
  },
};

/** One Dream with its `monthlyTotals` and latest `contributions`, or null when it was deleted. */
export const dreamDetailQuery = {
  tables,
  async run(store, { dreamId, today, contributionLimit }) {
    const record = await store.queryFirst(
      `SELECT ${SUMMARY_COLUMNS},
         (SELECT json_group_array(json_object('monthKey', monthKey, 'amountCents', totalCents))
          FROM (SELECT substr(date, 1, 7) AS monthKey, sum(amountCents) AS totalCents ${OWN_CONTRIBUTIONS}
                AND NOT isInitialAmount GROUP BY monthKey ORDER BY monthKey)) AS monthlyTotals,
         (SELECT json_group_array(json_object('id', id, 'dreamId', dreamId, 'amountCents', amountCents,
                   'date', date, 'isInitialAmount', isInitialAmount))
          FROM (SELECT * ${OWN_CONTRIBUTIONS} ORDER BY date DESC, createdAt DESC LIMIT ?)) AS contributions
       FROM dreams WHERE id = ?`,
      [getMonthStart(today), contributionLimit + 1, dreamId],
    );
    if (!record) return null;
    const contributions = JSON.parse(record.contributions);
    return {
      ...decodeDream(record, today),
      monthlyTotals: JSON.parse(record.monthlyTotals),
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
