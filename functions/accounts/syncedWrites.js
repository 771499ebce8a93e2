// The server's side of the sync protocol; firestore.rules enforces the same protocol for clients.
import { SCHEMA_VERSION } from '@sobrou/domain/collections';
import { FieldValue } from 'firebase-admin/firestore';

export function createSyncMetadata(revision) {
  return { schemaVersion: SCHEMA_VERSION, revision, updatedAt: FieldValue.serverTimestamp(), deleted: false };
}

export function createTombstone(id) {
  return { id, deleted: true };
}

/**
 * Queues `changes` in `transaction` and increments the revision of each collection that they touch.
 * Call it once per transaction, with the `profileSnapshot` that the transaction read.
 *
 * @param changes `{ profile?: patch, [collection]: rows }`; a row is a whole document with its `id`.
 */
export function queueSyncedWrites(transaction, profileSnapshot, changes) {
  const { profile: profilePatch, ...rowsByCollection } = changes;
  const revisions = { ...profileSnapshot.get('revisions') };

  for (const [collectionName, rows] of Object.entries(rowsByCollection)) {
    if (rows.length === 0) continue;
    revisions[collectionName] += 1;
    const metadata = createSyncMetadata(revisions[collectionName]);
    const collectionRef = profileSnapshot.ref.collection(collectionName);
    for (const { id, ...fields } of rows) transaction.set(collectionRef.doc(id), { ...metadata, ...fields });
  }

  if (profilePatch) revisions.profile += 1;
  transaction.update(profileSnapshot.ref, {
    ...(profilePatch && { ...profilePatch, ...createSyncMetadata(revisions.profile) }),
    revisions,
  });
}

/** Returns the row that `snapshot` stores: its id and fields, without the sync metadata. */
export function toRow(snapshot) {
  const { schemaVersion, revision, updatedAt, deleted, ...fields } = snapshot.data();
  return { id: snapshot.id, ...fields };
}
