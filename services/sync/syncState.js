// The persisted state of synchronization, changed in the same SQLite transaction as the rows it describes.
import { upsertRecords } from '../database/tables.js';

export const INITIAL_SYNC_STATE = {
  deviceId: null,
  isInitialPullComplete: false,
  // The server's version of the Profile row.
  profile: null,
  // By collection: `{ revision }` when pulled through that revision, with `id` when stopped inside it.
  cursors: {},
  // Pushes that were sent without a known outcome.
  unconfirmedPushes: [],
};

export async function readSyncState(reader) {
  const record = await reader.queryFirst('SELECT stateJson FROM syncState');
  return record ? JSON.parse(record.stateJson) : INITIAL_SYNC_STATE;
}

export function writeSyncState(transaction, syncState) {
  return upsertRecords(transaction, 'syncState', ['id', 'stateJson'], [[1, JSON.stringify(syncState)]]);
}

export function areRevisionsEqual(first, second) {
  return Object.keys(first).every((collection) => first[collection] === second[collection]);
}
