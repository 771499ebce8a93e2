// An in-memory server with the revision checks of firestore.rules, for tests that need many histories or
// mocked timers. tests/sync runs the engine against the real rules.
import { COLLECTIONS } from '@sobrou/domain/collections';

const COLLECTION_NAMES = Object.keys(COLLECTIONS);

function compareByCursor(first, second) {
  return first.revision - second.revision || Number(first.id > second.id) - Number(first.id < second.id);
}

export function createMemoryRemote() {
  const documentsByCollection = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
  const profile = {
    displayName: 'Ana',
    availableCapitalCents: 0,
    createdAt: 1,
    deletionRequestedAt: null,
    recentPushIds: [],
    revisions: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, 0])),
  };

  function isWriteAllowed({ collection, document }, revisions) {
    const stored = documentsByCollection[collection].get(document.id);
    const isScannedDeletion = document.deleted && stored?.receiptId;
    return (
      revisions[collection] === profile.revisions[collection] + 1 && !stored?.deleted && !isScannedDeletion
    );
  }

  return {
    readProfile: async () => structuredClone(profile),

    async listChanges(collection, { cursor, maxRevision, pageSize }) {
      return [...documentsByCollection[collection].values()]
        .filter((document) => compareByCursor(document, cursor) > 0 && document.revision <= maxRevision)
        .sort(compareByCursor)
        .slice(0, pageSize);
    },

    async commitPush({ writes, revisions, recentPushIds }) {
      const isStale = COLLECTION_NAMES.some((name) => revisions[name] < profile.revisions[name]);
      if (isStale || !writes.every((write) => isWriteAllowed(write, revisions))) {
        throw Object.assign(new Error('The push was denied'), { code: 'permission-denied' });
      }
      for (const { collection, document, patch } of writes) {
        const documents = documentsByCollection[collection];
        const fields = patch ? { ...documents.get(document.id), ...patch } : document;
        if (collection === 'profile') Object.assign(profile, patch);
        else documents.set(document.id, { ...fields, revision: revisions[collection] });
      }
      Object.assign(profile, structuredClone({ revisions, recentPushIds }));
    },

    async deleteScannedExpenses(transactionIds) {
      profile.revisions.transactions += 1;
      const revision = profile.revisions.transactions;
      for (const id of transactionIds)
        documentsByCollection.transactions.set(id, { id, deleted: true, revision });
    },
  };
}
