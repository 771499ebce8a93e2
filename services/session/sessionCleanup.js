// What an ended session leaves on the device is listed in the device settings until it is removed, so a
// failure or an interruption is retried at the next start and before the next sign-in.
import { clearServerRows } from '../database/serverRows.js';

export const logCleanupFailure = (error) => console.warn('Session cleanup failed', error);

/** Reduces `store` to its queued edits and pending receipts. The next session downloads the rest again. */
export async function eraseSyncedData(store) {
  await store.write(async (transaction) => {
    await clearServerRows(transaction);
    for (const tableName of ['syncState', 'localValues'])
      await transaction.execute(`DELETE FROM ${tableName}`);
  });
  // Deleted rows stay in the file's free pages until it is rebuilt.
  await store.query('VACUUM');
}

export function createSessionCleanup({
  deviceSettings,
  deleteStore,
  deleteExportedFiles,
  loadBackend,
  getNowMs,
}) {
  let lastRun = Promise.resolve();

  function omitErasureTime(uid) {
    const { [uid]: _omittedTime, ...erasureTimesByUid } = deviceSettings.getState().erasureTimesByUid;
    return { erasureTimesByUid };
  }

  async function eraseStore(uid) {
    await deleteStore(uid);
    await deviceSettings.update(omitErasureTime(uid));
  }

  async function finishSignOut() {
    await (await loadBackend()).auth.signOut();
    deleteExportedFiles();
    await deviceSettings.update({ isSignOutPending: false });
  }

  async function eraseDueData() {
    const { erasureTimesByUid, isSignOutPending } = deviceSettings.getState();
    for (const [uid, erasureTimeMs] of Object.entries(erasureTimesByUid)) {
      if (erasureTimeMs <= getNowMs()) await eraseStore(uid).catch(logCleanupFailure);
    }
    if (isSignOutPending) await finishSignOut().catch(logCleanupFailure);
  }

  return {
    /** Caches `account` and cancels the cleanup of its database and credentials. */
    recordSignIn: (account) =>
      deviceSettings.update({ account, isSignOutPending: false, ...omitErasureTime(account.uid) }),

    /** Clears the cached account, and schedules the erasure of its database for `erasureTimeMs`. */
    recordSignOut(uid, erasureTimeMs) {
      const erasureTimesByUid = { ...deviceSettings.getState().erasureTimesByUid, [uid]: erasureTimeMs };
      return deviceSettings.update({ account: null, isSignOutPending: true, erasureTimesByUid });
    },

    /** Never rejects. Runs do not overlap. */
    eraseDueData: () => (lastRun = lastRun.then(eraseDueData)),
  };
}
