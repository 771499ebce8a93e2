// A push is a compare-and-swap on the Profile's revisions: the rules refuse it unless this device has
// pulled every earlier write. So the documents that result from it are known without reading them back.
import { findPushableEntries, getEntryRow } from '../database/outbox.js';
import { applyServerRows } from '../database/serverRows.js';
import { areRevisionsEqual, readSyncState, writeSyncState } from './syncState.js';

export const MAX_PUSH_SIZE = 200;
const MAX_SCANNED_DELETION_SIZE = 20;
const MAX_RECENT_PUSH_IDS = 50;

const SCANNED_DELETION_CONDITION = `(collection = 'transactions' AND isDeleted
  AND versionsJson ->> '$.base.receiptId' IS NOT NULL)`;

/** `document` is the server's version after the write; `patch` is set when the write is an update. */
function buildWrite(entry) {
  const { collection, id, base, patch, isDeleted } = entry;
  if (isDeleted) return { collection, document: { id, deleted: true }, patch: null };
  return { collection, document: getEntryRow(entry), patch: base && patch };
}

/** Returns the final deletions that only the `deleteScannedExpenses` callable may carry out. */
export function findScannedDeletions(reader, limit) {
  return findPushableEntries(reader, SCANNED_DELETION_CONDITION, Math.min(limit, MAX_SCANNED_DELETION_SIZE));
}

export function findDirectWrites(reader, limit) {
  return findPushableEntries(reader, `NOT ${SCANNED_DELETION_CONDITION}`, limit);
}

/** Builds the push of `entries` on top of `profile` and records it as unconfirmed. */
export async function preparePush(transaction, entries, profile, generateId) {
  const syncState = await readSyncState(transaction);
  const writes = entries.map(buildWrite);
  const identicalPush = syncState.unconfirmedPushes.find(
    (push) => JSON.stringify(push.writes) === JSON.stringify(writes),
  );
  if (identicalPush) return identicalPush;

  const deviceId = syncState.deviceId ?? generateId();
  const id = `${deviceId}:${generateId()}`;
  const revisions = { ...profile.revisions };
  for (const { collection } of writes) revisions[collection] = profile.revisions[collection] + 1;
  // Each device replaces its own id, so no number of pushes by the others evicts it.
  const otherPushIds = profile.recentPushIds.filter((pushId) => !pushId.startsWith(`${deviceId}:`));
  const recentPushIds = [...otherPushIds, id].slice(-MAX_RECENT_PUSH_IDS);
  const push = { id, writes, baseRevisions: profile.revisions, revisions, recentPushIds };
  const unconfirmedPushes = [...syncState.unconfirmedPushes, push];
  await writeSyncState(transaction, { ...syncState, deviceId, unconfirmedPushes });
  return push;
}

/** Stores the documents of a committed `push` as the server's version and moves the cursors past them. */
export async function acknowledgePush(transaction, push) {
  const syncState = await readSyncState(transaction);
  for (const collection of new Set(push.writes.map((write) => write.collection))) {
    const documents = push.writes
      .filter((write) => write.collection === collection)
      .map((write) => write.document);
    await applyServerRows(transaction, collection, documents);
    if (collection === 'profile') syncState.profile = documents[0];
    else syncState.cursors[collection] = { revision: push.revisions[collection] };
  }
  // The other unconfirmed pushes have the same base revisions, so none of them can commit any more.
  await writeSyncState(transaction, { ...syncState, unconfirmedPushes: [] });
}

export async function dropUnconfirmedPushes(transaction, predicate) {
  const syncState = await readSyncState(transaction);
  const unconfirmedPushes = syncState.unconfirmedPushes.filter((push) => !predicate(push));
  await writeSyncState(transaction, { ...syncState, unconfirmedPushes });
}

/**
 * Settles pushes whose response was lost: one that `profile` lists is acknowledged instead of replayed over
 * newer edits. The others are kept while they can still commit, since a timed-out request may arrive late.
 */
export async function settleUnconfirmedPushes(store, profile) {
  const { unconfirmedPushes } = await readSyncState(store);
  const committedPush = unconfirmedPushes.find(({ id }) => profile.recentPushIds.includes(id));
  const isObsolete = ({ baseRevisions }) => !areRevisionsEqual(baseRevisions, profile.revisions);
  if (committedPush) {
    await store.write((transaction) => acknowledgePush(transaction, committedPush));
  } else if (unconfirmedPushes.some(isObsolete)) {
    await store.write((transaction) => dropUnconfirmedPushes(transaction, isObsolete));
  }
}
