// Turning an entry into a series changes several rows, so it cannot merge field by field with what another
// device did to that entry meanwhile. A pull records each such conflict, and a reconciler resolves it.
import { splitIntoInstallments } from '@sobrou/domain/transactions/installments';
import { findEntriesById } from '../database/outbox.js';
import { listIds } from '../database/tables.js';

const CONFLICTS_KEY = 'seriesConflicts';

const readConflicts = async (reader) => (await reader.getLocalValue(CONFLICTS_KEY)) ?? [];

/** Must run before the pulled transaction `documents` replace the base of their outbox entries. */
export async function recordSeriesConflicts(transaction, documents) {
  const entriesById = await findEntriesById(transaction, 'transactions', listIds(documents));
  const conflicts = documents.flatMap((serverRow) => {
    const entry = entriesById.get(serverRow.id);
    const originalRow = entry?.base ?? entry?.created;
    const isConflict = originalRow?.seriesId === null && (entry.patch.seriesId || serverRow.seriesId);
    return isConflict ? { entry, localRow: { ...originalRow, ...entry.patch }, serverRow } : [];
  });
  if (conflicts.length === 0) return;
  await transaction.setLocalValue(CONFLICTS_KEY, [...(await readConflicts(transaction)), ...conflicts]);
}

/**
 * The queued series wins, as any later edit does. Two rules, or two splits of one count, generate the same
 * ids, and generated rows never overwrite the server's, so then the server's series stays.
 */
async function keepOneSeries(transaction, { localRow, serverRow, laterEntries }) {
  const hasSameIds = localRow.installmentCount === serverRow.installmentCount;
  const keptRow = hasSameIds ? serverRow : localRow;
  const { id, amountCents, recurrenceRuleId, installmentNumber, installmentCount } = keptRow;
  const patch = { amountCents, recurrenceRuleId, installmentNumber, installmentCount };
  await transaction.update('transactions', id, patch);
  if (hasSameIds) await transaction.discardUnpushed('transactions', listIds(laterEntries));
  const supersededEntries = laterEntries.filter((entry) => entry.installmentCount !== installmentCount);
  await transaction.remove('transactions', listIds(supersededEntries));
  if (installmentCount) await transaction.remove('recurrenceRules', id);
}

/** Divides `totalCents`, an edit of the unsplit entry, among the installments that begin at `firstEntry`. */
async function applyInstallmentTotal(transaction, firstEntry, totalCents) {
  const { installmentCount, installmentNumber: firstNumber } = firstEntry;
  const unsplitEntry = { ...firstEntry, amountCents: Math.max(totalCents, installmentCount) };
  for (const { id, amountCents } of splitIntoInstallments(unsplitEntry, { installmentCount, firstNumber })) {
    await transaction.update('transactions', id, { amountCents });
  }
}

async function resolveConflict(transaction, { entry, localRow, serverRow }) {
  const { id, patch, isDeleted, undoToken } = entry;
  const firstEntry = await transaction.get('transactions', id);
  const laterEntries = await transaction.find('transactions', 'seriesId = ?1 AND id != ?1', [id]);
  if (!firstEntry) {
    // This device deleted only the first entry of its own series.
    if (isDeleted && patch.seriesId && !serverRow.deleted) return;
    await transaction.remove('transactions', listIds(laterEntries), { undoToken });
    await transaction.remove('recurrenceRules', id, { undoToken });
    return;
  }

  if (patch.seriesId && serverRow.seriesId) {
    await keepOneSeries(transaction, { localRow, serverRow, laterEntries });
  } else if (!firstEntry.installmentCount) {
    // Otherwise the rule's values would replace the other edit.
    await transaction.update('transactions', id, { recurrenceRuleId: null });
  } else if (serverRow.seriesId && patch.amountCents) {
    await applyInstallmentTotal(transaction, firstEntry, patch.amountCents);
  }
  const unlinkedEntries = laterEntries.filter((entry) => entry.installmentCount && !entry.receiptId);
  await transaction.update('transactions', listIds(unlinkedEntries), { receiptId: firstEntry.receiptId });
}

export async function resolveSeriesConflicts(transaction, { changedCollections }) {
  const conflicts = changedCollections.has('transactions') ? await readConflicts(transaction) : [];
  for (const conflict of conflicts) await resolveConflict(transaction, conflict);
  if (conflicts.length > 0) await transaction.setLocalValue(CONFLICTS_KEY, null);
}
