import { addCalendarDays, countDaysBetween } from '@sobrou/domain/dates';
import { computeInstallmentDate, splitIntoInstallments } from '@sobrou/domain/transactions/installments';
import {
  buildRule,
  getOccurrenceDate,
  listOccurrences,
  rescheduleRule,
} from '@sobrou/domain/transactions/recurrence';
import { getSeriesIndex, selectScope } from '@sobrou/domain/transactions/series';
import { requeueEntry } from '../database/outbox.js';
import { listIds } from '../database/tables.js';

/** Returns the entries that `schedule` makes of `entry`, and creates the rule of a recurring one. */
async function expandSchedule(transaction, entry, { schedule, today }) {
  if (!schedule) return [entry];
  if (schedule.installmentCount) return splitIntoInstallments(entry, schedule);
  const rule = buildRule(entry, schedule);
  await transaction.insert('recurrenceRules', rule);
  return listOccurrences(rule, today);
}

/** `schedule` is absent, `{ installmentCount, firstNumber? }`, or `{ frequency, endDate? }` with `today`. */
export function createTransaction(store, fields, { schedule, today } = {}) {
  return store.write(async (transaction) => {
    if (!schedule) return transaction.insert('transactions', fields);
    const entry = { id: store.generateId(), createdAt: store.getNowMs(), note: '', ...fields };
    return transaction.insert('transactions', await expandSchedule(transaction, entry, { schedule, today }));
  });
}

/** Returns the entries that `selectEntries` picks from a series, and its rule, after detaching the others. */
async function splitSeries(transaction, seriesId, selectEntries) {
  const seriesEntries = await transaction.find('transactions', 'seriesId = ?', [seriesId]);
  const entries = selectEntries(seriesEntries);
  const earlierEntries = seriesEntries.filter((other) => other.recurrenceRuleId && !entries.includes(other));
  await transaction.update('transactions', listIds(earlierEntries), { recurrenceRuleId: null });
  // Another device must never see the changed rule while the earlier entries still follow it.
  await requeueEntry(transaction, 'recurrenceRules', seriesId);
  return { entries, seriesEntries, rule: await transaction.get('recurrenceRules', seriesId) };
}

/** Returns the entries in `scope` and the rule that it covers, if any. */
async function prepareScope(transaction, entry, scope) {
  if (scope === 'single' || !entry.seriesId) return { entries: [entry], seriesEntries: [entry], rule: null };
  return splitSeries(transaction, entry.seriesId, (entries) => selectScope(entries, entry, scope));
}

/** Returns the date of `other` once `entry` of the same series moves to `date`. `rule` is already moved. */
function computeMovedDate(other, { entry, date, rule, seriesEntries }) {
  if (rule) return getOccurrenceDate(rule, getSeriesIndex(other));
  if (entry.installmentNumber)
    return computeInstallmentDate(other, { entry, date, installments: seriesEntries });
  return addCalendarDays(other.date, countDaysBetween(entry.date, date));
}

async function updateSeries(transaction, entry, { date, receiptId, ...patch }, scope) {
  const { entries, seriesEntries, rule: currentRule } = await prepareScope(transaction, entry, scope);
  const rule = currentRule && date ? rescheduleRule(currentRule, getSeriesIndex(entry), date) : currentRule;
  await transaction.update(
    'transactions',
    listIds(entries),
    rule ? patch : { ...patch, recurrenceRuleId: null },
  );
  if (receiptId) {
    const unlinkedEntries = entries.filter((other) => !other.receiptId);
    await transaction.update('transactions', listIds(unlinkedEntries), { receiptId });
  }
  for (const other of date ? entries : []) {
    await transaction.update('transactions', other.id, {
      date: computeMovedDate(other, { entry, date, rule, seriesEntries }),
    });
  }
  if (rule) await transaction.update('recurrenceRules', rule.id, { ...rule, ...patch });
}

/**
 * Applies `patch` to the entries in `scope`, but never replaces a stored `receiptId`, which the rules would
 * refuse. A `schedule` turns an entry that has no series into one.
 */
export function updateTransaction(store, id, patch, { scope = 'single', schedule, today } = {}) {
  return store.write(async (transaction) => {
    const entry = await transaction.get('transactions', id);
    if (!entry) throw Object.assign(new Error(`Transaction ${id} does not exist`), { code: 'entry_deleted' });
    if (entry.seriesId) return updateSeries(transaction, entry, patch, scope);
    const [firstEntry, ...laterEntries] = await expandSchedule(
      transaction,
      { ...entry, ...patch, receiptId: entry.receiptId ?? patch.receiptId ?? null },
      { schedule, today },
    );
    await transaction.update('transactions', id, firstEntry);
    return transaction.insert('transactions', laterEntries);
  });
}

/** A series ends by losing its rule, so that Undo has only rows to restore. */
async function removeEntries(transaction, { entries, rule }, undoToken) {
  await transaction.remove('transactions', listIds(entries), { undoToken });
  if (rule) await transaction.remove('recurrenceRules', rule.id, { undoToken });
}

/** Deletes the entries in `scope`. */
export function deleteTransaction(store, id, { scope = 'single', undoToken } = {}) {
  return store.write(async (transaction) => {
    const entry = await transaction.get('transactions', id);
    if (entry) await removeEntries(transaction, await prepareScope(transaction, entry, scope), undoToken);
  });
}

/** Deletes the rule `seriesId` and its occurrences after `today`. */
export function stopRecurrence(store, seriesId, { today, undoToken }) {
  const selectUpcoming = (entries) => entries.filter(({ date }) => date > today);
  return store.write(async (transaction) =>
    removeEntries(transaction, await splitSeries(transaction, seriesId, selectUpcoming), undoToken),
  );
}
