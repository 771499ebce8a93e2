// The server as the sync engine sees it. The Lite SDK has no cache or write queue to compete with the outbox.
import { SCHEMA_VERSION } from '@sobrou/domain/collections';
import {
  collection,
  doc,
  documentId,
  endAt,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  writeBatch,
} from 'firebase/firestore/lite';

/** `callFunction(name, data)` resolves with the result of a callable. */
export function createFirestoreRemote({ firestore, uid, callFunction }) {
  const profileReference = doc(firestore, 'users', uid);

  return {
    async readProfile() {
      return (await getDoc(profileReference)).data() ?? null;
    },

    /** Returns the documents after `cursor` and up to `maxRevision`, ordered by revision and id. */
    async listChanges(collectionName, { cursor, maxRevision, pageSize }) {
      const { docs } = await getDocs(
        query(
          collection(profileReference, collectionName),
          orderBy('revision'),
          orderBy(documentId()),
          cursor.id === undefined ? startAfter(cursor.revision) : startAfter(cursor.revision, cursor.id),
          endAt(maxRevision),
          limit(pageSize),
        ),
      );
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },

    /** Commits atomically. `revisions` is written whole, so the rules refuse it if any counter is stale. */
    async commitPush({ writes, revisions, recentPushIds }) {
      const batch = writeBatch(firestore);
      const profilePatch = { revisions, recentPushIds };
      for (const { collection: collectionName, document, patch } of writes) {
        const { id, ...fields } = document;
        const metadata = { revision: revisions[collectionName], updatedAt: serverTimestamp() };
        if (collectionName === 'profile') {
          Object.assign(profilePatch, patch, metadata);
          continue;
        }
        const reference = doc(profileReference, collectionName, id);
        if (patch) batch.update(reference, { ...patch, ...metadata });
        else batch.set(reference, { deleted: false, ...fields, ...metadata, schemaVersion: SCHEMA_VERSION });
      }
      await batch.update(profileReference, profilePatch).commit();
    },

    async deleteScannedExpenses(transactionIds) {
      await callFunction('deleteScannedExpenses', { transactionIds });
    },
  };
}
