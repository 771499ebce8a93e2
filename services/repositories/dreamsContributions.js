import { pickChangedFields } from '../database/tables.js';
import { queueCelebrations } from './dreamsCelebrations.js';

async function readNetCents(transaction, dreamId) {
  const record = await transaction.queryFirst(
    'SELECT coalesce(sum(amountCents), 0) AS netCents FROM dreamContributions WHERE dreamId = ?',
    [dreamId],
  );
  return record.netCents;
}

/**
 * Runs `operation(transaction)`, and rolls it back when it withdraws more than is saved. A sum that is
 * already negative may rise, so that conflicting withdrawals can be corrected one at a time.
 */
function writeWithinSavings(store, dreamId, operation) {
  return store.write(async (transaction) => {
    const previousNetCents = await readNetCents(transaction, dreamId);
    await operation(transaction);
    const netCents = await readNetCents(transaction, dreamId);
    if (netCents < Math.min(0, previousNetCents)) {
      const error = new Error(`The contributions of Dream ${dreamId} would sum to ${netCents} centavos`);
      throw Object.assign(error, { code: 'dream_overdrawn' });
    }
    await queueCelebrations(transaction, store.getNowMs(), dreamId);
  });
}

export async function insertDeposit(transaction, deposit, nowMs) {
  await transaction.insert('dreamContributions', deposit);
  await queueCelebrations(transaction, nowMs, deposit.dreamId);
}

/**
 * Creates a contribution, or writes the fields that differ from `original`, the row as the editor opened it.
 * A withdrawal's amount is negative.
 */
export function saveContribution(store, { original, dreamId, amountCents, date }) {
  if (!original && amountCents > 0) {
    return store.write((transaction) =>
      insertDeposit(transaction, { dreamId, amountCents, date }, store.getNowMs()),
    );
  }
  return writeWithinSavings(store, dreamId, (transaction) =>
    original
      ? transaction.update(
          'dreamContributions',
          original.id,
          pickChangedFields(original, { amountCents, date }),
        )
      : transaction.insert('dreamContributions', { dreamId, amountCents, date }),
  );
}

export function removeContribution(store, { id, dreamId }, undoToken) {
  return writeWithinSavings(store, dreamId, (transaction) =>
    transaction.remove('dreamContributions', id, { undoToken }),
  );
}
