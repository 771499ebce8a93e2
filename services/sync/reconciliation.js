import { COLLECTIONS } from '@sobrou/domain/collections';
import { toCalendarDate } from '@sobrou/domain/dates';

/** Runs `reconcilers` with the collections that changed since their last run; all of them at first. */
export function createReconciliation({ store, reconcilers, getNowMs }) {
  let pendingCollections = new Set(Object.keys(COLLECTIONS));
  const markChanged = (collection) => pendingCollections.add(collection);

  return {
    markChanged,

    /** Marks the collections of every later commit. Returns the unsubscribe functions. */
    observeStore: () =>
      Object.keys(COLLECTIONS).map((name) => store.subscribe([name], () => markChanged(name))),

    /** Runs the reconcilers and then `operation` in one write, and returns the operation's result. */
    async writeReconciled(operation) {
      let changedCollections = new Set();
      try {
        return await store.write(async (transaction) => {
          changedCollections = pendingCollections;
          pendingCollections = new Set();
          const today = toCalendarDate(getNowMs());
          for (const reconcile of reconcilers) await reconcile(transaction, { changedCollections, today });
          return operation(transaction);
        });
      } catch (error) {
        changedCollections.forEach(markChanged);
        throw error;
      }
    },
  };
}
