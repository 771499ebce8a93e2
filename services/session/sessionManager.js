import { createObservable } from '../../utils/createObservable.js';
import { reconcilers } from '../sync/reconcilers.js';
import { createSyncEngine } from '../sync/syncEngine.js';

// Loading Firebase must not compete with the first render of Home.
const FIRST_SYNC_DEFERRAL_MS = 400;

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
  getNowMs,
}) {
  const { getState, setState, subscribe } = createObservable({ status: 'restoring' });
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

  async function openSession(account) {
    try {
      const store = await openStore(account.uid);
      const getRemote = async () => (await loadBackend()).createRemote(account.uid);
      const syncEngine = createSyncEngine({ store, getRemote, reconcilers, getNowMs });
      syncEngine.setOnline(connectivity.getState());
      await syncEngine.start({ deferralMs: FIRST_SYNC_DEFERRAL_MS });
      setState({ status: 'signedIn', account, store, syncEngine, callFunction });
      reportConnectivity();
    } catch (error) {
      setState({ status: 'storageFailed', error });
    }
  }

  async function closeSession({ shouldKeepStore = false, reason = null } = {}) {
    const { status, account, store, syncEngine } = getState();
    if (status !== 'signedIn') return;
    setState({ status: 'restoring' });
    try {
      await syncEngine.stop();
      await store.close();
      if (!shouldKeepStore) await deleteStore(account.uid);
    } finally {
      await deviceSettings.update({ account: null });
      setState({ status: 'signedOut', reason });
      await (await loadBackend()).auth.signOut();
    }
  }

  return {
    getState,
    subscribe,
    loadBackend,

    async restore() {
      await deviceSettings.load();
      const { account } = deviceSettings.getState();
      if (account) await openSession(account);
      else setState({ status: 'signedOut', reason: null });
    },

    /** `authenticate(authService)` resolves to the account. `newProfile` is the input of `createProfile`. */
    async signIn(authenticate, newProfile) {
      const account = await authenticate((await loadBackend()).auth);
      if (!account) return;
      // After a failure here the account has no Profile, so the app asks for the 18+ confirmation again.
      if (newProfile) await callFunction('createProfile', newProfile).catch(() => {});
      await deviceSettings.update({ account });
      await openSession(account);
    },

    /** Signs out and erases the local database, including unsynced edits. */
    signOut: () => closeSession(),
    closeDeletedAccount: () => closeSession({ reason: 'deleted' }),

    /** Ends a session that the server no longer accepts. Unsynced work is kept for the next sign-in. */
    async expireIfRevoked() {
      const backend = await loadBackend().catch(() => null);
      const currentUid = await backend?.auth.getCurrentUid();
      const { status, account, store } = getState();
      if (!backend || status !== 'signedIn' || currentUid === account.uid) return;
      const unsyncedRow = await store.queryFirst(
        'SELECT 1 FROM outbox UNION ALL SELECT 1 FROM pendingReceipts LIMIT 1',
      );
      await closeSession({ shouldKeepStore: unsyncedRow !== null, reason: 'expired' });
    },
  };
}
