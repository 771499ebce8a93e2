import { createObservable } from '../../utils/createObservable.js';
import { unsyncedWorkQuery } from '../repositories/unsyncedWork.js';
import { createUnavailableError } from '../sync/guardRemote.js';
import { reconcilers } from '../sync/reconcilers.js';
import { createSyncEngine } from '../sync/syncEngine.js';
import { createSessionCleanup, eraseSyncedData, logCleanupFailure } from './sessionCleanup.js';

// Loading Firebase must not compete with the first render of Home.
const FIRST_SYNC_DEFERRAL_MS = 400;
// An expired session may belong to a deleted account, whose rows must not outlast this period.
const UNSYNCED_WORK_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const hasUnsyncedWork = async (store) => Object.values(await unsyncedWorkQuery.run(store)).some(Boolean);

/**
 * Owns the signed-in account's local store and sync engine. The state's `status` is `restoring`,
 * `signedOut`, `storageFailed` (with `error`) or `signedIn` (with `account`, `store`, `syncEngine` and
 * `callFunction`). The account is cached on the device, so restoring waits for neither Firebase nor the network.
 */
export function createSessionManager({
  createBackend,
  connectivity,
  deviceSettings,
  openStore,
  deleteStore,
  deleteExportedFiles,
  getNowMs,
}) {
  const { getState, setState, subscribe } = createObservable({ status: 'restoring' });
  const cleanup = createSessionCleanup({
    deviceSettings,
    deleteStore,
    deleteExportedFiles,
    loadBackend,
    getNowMs,
  });
  let backendPromise = null;

  const reportConnectivity = () => getState().syncEngine?.setOnline(connectivity.getState());
  connectivity.subscribe(reportConnectivity);

  function loadBackend() {
    backendPromise ??= createBackend().catch((error) => {
      backendPromise = null;
      throw error;
    });
    return backendPromise;
  }

  const callFunction = async (name, data) => (await loadBackend()).callFunction(name, data);

  /** Every sync cycle starts here, so none runs after the credentials of `uid` are revoked. */
  async function connectRemote(uid) {
    const backend = await loadBackend();
    if ((await backend.auth.getCurrentUid()) === uid) return backend.createRemote(uid);
    // Not awaited, because closing waits for the cycle that is calling.
    closeSession('expired');
    throw createUnavailableError('The session has expired');
  }

  async function openSession(account) {
    const store = await openStore(account.uid);
    const getRemote = () => connectRemote(account.uid);
    const syncEngine = createSyncEngine({ store, getRemote, reconcilers, getNowMs });
    syncEngine.subscribe(({ accountStatus }) => accountStatus === 'deleted' && closeSession('deleted'));
    syncEngine.setOnline(connectivity.getState());
    await syncEngine.start({ deferralMs: FIRST_SYNC_DEFERRAL_MS }).catch(async (error) => {
      await store.close();
      throw error;
    });
    setState({ status: 'signedIn', account, store, syncEngine, callFunction });
    reportConnectivity();
  }

  /** `reason` is null, `deleted` or `expired`; only the last keeps unsynced work for the next sign-in. */
  async function closeSession(reason) {
    const { status, account, store, syncEngine } = getState();
    if (status !== 'signedIn') return;
    setState({ status: 'restoring' });
    await syncEngine.stop();
    const shouldKeepStore = reason === 'expired' && (await hasUnsyncedWork(store).catch(() => true));
    const erasureTimeMs = shouldKeepStore ? getNowMs() + UNSYNCED_WORK_RETENTION_MS : 0;
    await cleanup.recordSignOut(account.uid, erasureTimeMs).catch(logCleanupFailure);
    if (shouldKeepStore) await eraseSyncedData(store).catch(logCleanupFailure);
    await store.close().catch(logCleanupFailure);
    await cleanup.eraseDueData();
    setState({ status: 'signedOut', reason });
  }

  const reportStorageFailure = (error) => setState({ status: 'storageFailed', error });

  async function restoreSession() {
    await deviceSettings.load();
    const { account } = deviceSettings.getState();
    if (account) await openSession(account);
    else setState({ status: 'signedOut', reason: null });
    await cleanup.eraseDueData();
  }

  return {
    getState,
    subscribe,
    loadBackend,
    restore: () => restoreSession().catch(reportStorageFailure),

    /** `authenticate(authService)` resolves to the account. `newProfile` is the input of `createProfile`. */
    async signIn(authenticate, newProfile) {
      await cleanup.eraseDueData();
      const account = await authenticate((await loadBackend()).auth);
      if (!account) return;
      // After a failure here the account has no Profile, so the app asks for the 18+ confirmation again.
      if (newProfile) await callFunction('createProfile', newProfile).catch(() => {});
      await cleanup.recordSignIn(account);
      await openSession(account).catch(reportStorageFailure);
    },

    /** Signs out and erases the local database, including unsynced edits. */
    signOut: () => closeSession(null),
    closeDeletedAccount: () => closeSession('deleted'),
  };
}
