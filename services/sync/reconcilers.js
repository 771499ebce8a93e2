import { queueMergedCelebrations } from '../repositories/dreamsCelebrations.js';
import { reconcileOccurrences } from '../repositories/occurrences.js';
import { removeDuplicateTotals, removeSupersededTotals } from '../repositories/totalOnlyExpenses.js';
import {
  moveEntriesOfDeletedCategories,
  removeChildrenOfDeletedParents,
  unlinkDeletedReceipts,
} from './orphanReconcilers.js';
import { resolveSeriesConflicts } from './seriesConflicts.js';

/**
 * Each is an idempotent `async (transaction, { changedCollections, today })`, run in this order after a
 * complete pull and before each push. `changedCollections` is the Set of collections changed by a pull or
 * a local write since the last run, and holds all of them on the first run.
 */
export const reconcilers = [
  resolveSeriesConflicts,
  unlinkDeletedReceipts,
  moveEntriesOfDeletedCategories,
  removeChildrenOfDeletedParents,
  reconcileOccurrences,
  queueMergedCelebrations,
  removeSupersededTotals,
  removeDuplicateTotals,
];
