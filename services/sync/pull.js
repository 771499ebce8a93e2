import { COLLECTIONS } from '@sobrou/domain/collections';
import { PROFILE_ID } from '../database/localStore.js';
import { applyServerRows, clearServerRows } from '../database/serverRows.js';
import { buildRow } from '../database/tables.js';
import { recordSeriesConflicts } from './seriesConflicts.js';
import { INITIAL_SYNC_STATE, readSyncState, writeSyncState } from './syncState.js';

export const PULL_PAGE_SIZE = 1000;

const PULLED_COLLECTIONS = Object.keys(COLLECTIONS).filter((collection) => collection !== 'profile');

const getCursor = (syncState, collection) => syncState.cursors[collection] ?? { revision: 0 };

function listOutdatedCollections(syncState, revisions) {
  return PULLED_COLLECTIONS.filter((collection) => {
    const cursor = getCursor(syncState, collection);
    return cursor.id !== undefined || cursor.revision < revisions[collection];
  });
}

/** True when the account was recreated or restored from a backup, which invalidates the cursors. */
function isHistoryReplaced(syncState, profile) {
  return (
    syncState.profile !== null &&
    (syncState.profile.createdAt !== profile.createdAt ||
      PULLED_COLLECTIONS.some((name) => getCursor(syncState, name).revision > profile.revisions[name]))
  );
}

async function fetchPage(remote, collection, cursor, maxRevision) {
  const documents = await remote.listChanges(collection, { cursor, maxRevision, pageSize: PULL_PAGE_SIZE });
  if (documents.length < PULL_PAGE_SIZE) return { collection, documents, cursor: { revision: maxRevision } };
  const { revision, id } = documents.at(-1);
  return { collection, documents, cursor: { revision, id } };
}

/**
 * Pulls one page of each collection that is behind `profile.revisions`, and commits the pages, the Profile
 * and the cursors together. `isComplete` in the result is false when more pages remain.
 */
export async function pullPages(store, remote, profile) {
  const storedState = await readSyncState(store);
  const isReplaced = isHistoryReplaced(storedState, profile);
  const syncState = isReplaced ? INITIAL_SYNC_STATE : storedState;
  const pages = await Promise.all(
    listOutdatedCollections(syncState, profile.revisions).map((collection) =>
      fetchPage(remote, collection, getCursor(syncState, collection), profile.revisions[collection]),
    ),
  );
  const profileRow = buildRow('profile', { ...profile, id: PROFILE_ID });
  const hasProfileChanged = JSON.stringify(profileRow) !== JSON.stringify(syncState.profile);
  const isComplete = pages.every(({ cursor }) => cursor.id === undefined);
  const isInitialPullComplete = syncState.isInitialPullComplete || isComplete;

  if (pages.length > 0 || hasProfileChanged) {
    await store.write(async (transaction) => {
      if (isReplaced) await clearServerRows(transaction);
      if (hasProfileChanged) await applyServerRows(transaction, 'profile', [profileRow]);
      const cursors = { ...syncState.cursors };
      for (const { collection, documents, cursor } of pages) {
        if (collection === 'transactions') await recordSeriesConflicts(transaction, documents);
        await applyServerRows(transaction, collection, documents);
        cursors[collection] = cursor;
      }
      await writeSyncState(transaction, {
        ...syncState,
        profile: profileRow,
        cursors,
        isInitialPullComplete,
      });
    });
  }
  return { pages, isComplete, isInitialPullComplete };
}
