import { queueMergedCelebrations } from '../repositories/dreamsCelebrations.js';
import { removeSupersededInstallments } from '../repositories/installments.js';
import { reconcileOccurrences } from '../repositories/occurrences.js';
import { moveEntriesOfDeletedCategories, removeChildrenOfDeletedParents } from './orphanReconcilers.js';

/**
 * Each is an idempotent `async (transaction, { changedCollections, today })`, run in this order after a
 * complete pull and before each push. `changedCollections` is the Set of collections changed by a pull or
 * a local write since the last run, and holds all of them on the first run.
 */
export const reconcilers = [
  moveEntriesOfDeletedCategories,
  removeChildrenOfDeletedParents,
  reconcileOccurrences,
  queueMergedCelebrations,
  removeSupersededInstallments,
];
