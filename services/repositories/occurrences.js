// An occurrence with a `recurrenceRuleId` follows its rule: it has the rule's values and is deleted with
// it. Editing one alone, or changing the series from a later one, detaches it by clearing that field.
import { buildOccurrence, listOccurrences } from '@sobrou/domain/transactions/recurrence';
import { getSeriesIndex } from '@sobrou/domain/transactions/series';
import { pickChangedFields } from '../database/tables.js';

/** Extends every rule to its horizon. `insert` skips the occurrences that exist or were deleted. */
export async function generateOccurrences(transaction, today) {
  const rules = await transaction.query(
    `SELECT *, (SELECT id FROM transactions WHERE seriesId = rule.id ORDER BY date DESC LIMIT 1) AS latestId
     FROM recurrenceRules AS rule`,
  );
  const occurrences = rules.flatMap(({ latestId, ...rule }) =>
    listOccurrences(rule, today, latestId ? getSeriesIndex({ id: latestId, seriesId: rule.id }) + 1 : 0),
  );
  await transaction.insert('transactions', occurrences);
}

/** A sync reconciler: corrects the occurrences that a device generated from an outdated rule. */
export async function reconcileOccurrences(transaction, { changedCollections, today }) {
  if (!changedCollections.has('transactions') && !changedCollections.has('recurrenceRules')) return;
  const rulesById = new Map((await transaction.find('recurrenceRules')).map((rule) => [rule.id, rule]));
  if (rulesById.size === 0) return;

  // An edit reaches every occurrence of the next year directly, so past ones on the server need no check.
  const candidates = await transaction.find(
    'transactions',
    `receiptId IS NULL AND id IN (
       SELECT id FROM transactions WHERE recurrenceRuleId IN (SELECT id FROM recurrenceRules) AND date >= ?
       UNION ALL SELECT id FROM outbox WHERE collection = 'transactions')`,
    [today],
  );
  for (const entry of candidates.filter(({ recurrenceRuleId }) => rulesById.has(recurrenceRuleId))) {
    const expected = buildOccurrence(rulesById.get(entry.recurrenceRuleId), getSeriesIndex(entry));
    if (Object.keys(pickChangedFields(entry, expected)).length === 0) continue;
    // An unpushed row is recreated, because a patch would win over an edit that reaches the server first.
    await transaction.discardUnpushed('transactions', [entry.id]);
    await transaction.insert('transactions', expected);
    await transaction.update('transactions', entry.id, expected);
  }
  await generateOccurrences(transaction, today);
}
