// Decides when sync cycles run, one at a time, and publishes their state.
import { createObservable } from '../../utils/createObservable.js';
import {
  UNDO_WINDOW_MS,
  clearRefusals,
  discardRefusedEntries,
  releaseHeldEntries,
  summarizeOutbox,
} from '../database/outbox.js';
import { createUnavailableError, guardRemote } from './guardRemote.js';
import { createReconciliation } from './reconciliation.js';
import { runSyncCycle } from './syncCycle.js';
import { readSyncState } from './syncState.js';

export const PUSH_DELAY_MS = 300;
export const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

const INITIAL_STATE = Object.freeze({
  status: 'idle',
  isInitialPullComplete: false,
  downloadedRowCount: 0,
  pendingCount: 0,
  refusedCount: 0,
  accountStatus: 'unknown',
});

const logFailure = (error) => console.warn('Synchronization failed', error);

export function createSyncEngine({ store, getRemote, reconcilers, getNowMs }) {
  const { getState, setState, subscribe } = createObservable(INITIAL_STATE);
  const reconciliation = createReconciliation({ store, reconcilers, getNowMs });
  let isStarted = false;
  let isOnline = true;
  let unsubscribeFunctions = [];
  let lastCycle = Promise.resolve();
  let queuedCycle = null;
  // Set while a cycle runs.
  let abortController = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cycleTimer = null;
  let holdTimer = null;

  function updateState(patch) {
    if (Object.keys(patch).every((key) => getState()[key] === patch[key])) return;
    setState(Object.freeze({ ...getState(), ...patch }));
  }

  function scheduleCycle(delayMs) {
    if (isStarted && isOnline && !abortController) cycleTimer ??= setTimeout(requestCycle, delayMs);
  }

  function cancelScheduledCycle() {
    clearTimeout(cycleTimer);
    cycleTimer = null;
  }

  async function releaseHolds(minimumAgeMs) {
    await store.write(async (transaction) => {
      const collections = await releaseHeldEntries(transaction, getNowMs(), minimumAgeMs);
      collections.forEach(reconciliation.markChanged);
    });
  }

  /** Publishes the outbox's counts, and schedules its next push and the end of its earliest Undo hold. */
  async function inspectOutbox() {
    if (!isStarted) return;
    const { pendingCount, refusedCount, pushableCount, earliestHeldAt } = await summarizeOutbox(store);
    updateState({ pendingCount, refusedCount });
    if (pushableCount > 0) scheduleCycle(PUSH_DELAY_MS);
    clearTimeout(holdTimer);
    if (!isStarted || earliestHeldAt === null) return;
    holdTimer = setTimeout(
      () => releaseHolds(UNDO_WINDOW_MS).then(inspectOutbox).catch(logFailure),
      Math.max(0, UNDO_WINDOW_MS - Math.abs(getNowMs() - earliestHeldAt)),
    );
  }

  function recordPull({ pages, isInitialPullComplete }) {
    pages.forEach(({ collection }) => reconciliation.markChanged(collection));
    const rowCount = pages.reduce((sum, { documents }) => sum + documents.length, 0);
    updateState({ isInitialPullComplete, downloadedRowCount: getState().downloadedRowCount + rowCount });
  }

  /** Resolves with the error that ended the cycle, or null. */
  async function attemptCycle() {
    if (!isStarted) return createUnavailableError('The sync engine is not started');
    if (!isOnline) return createUnavailableError('The device is offline');
    cancelScheduledCycle();
    abortController = new AbortController();
    const { signal } = abortController;
    let failure = null;
    try {
      // A retry stays `failed` until the server answers, so the indicator does not flicker.
      if (getState().status !== 'failed') updateState({ status: 'syncing' });
      await releaseHolds(UNDO_WINDOW_MS);
      await runSyncCycle({
        store,
        remote: guardRemote(await getRemote(), signal),
        writeReconciled: reconciliation.writeReconciled,
        onAccountStatus: (accountStatus) =>
          updateState({ accountStatus, status: isOnline ? 'syncing' : 'offline' }),
        onPull: recordPull,
      });
    } catch (error) {
      failure = error;
      // Network and server errors have a code and are expected.
      if (!error.code) logFailure(error);
    }
    abortController = null;
    const hasFailed = failure !== null && !signal.aborted;
    if (hasFailed) scheduleCycle(retryDelayMs);
    retryDelayMs = hasFailed ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : FIRST_RETRY_DELAY_MS;
    await inspectOutbox().catch(logFailure);
    if (isOnline) updateState({ status: hasFailed ? 'failed' : 'idle' });
    return failure;
  }

  /** Callers share the next cycle that has not begun. */
  function requestCycle() {
    queuedCycle ??= lastCycle.then(() => {
      queuedCycle = null;
      return attemptCycle().catch((error) => error);
    });
    lastCycle = queuedCycle;
    return queuedCycle;
  }

  async function synchronizeData() {
    await requestCycle();
    return getState();
  }

  function interruptCycles() {
    cancelScheduledCycle();
    abortController?.abort();
  }

  return {
    /**
     * Loads the persisted state and begins a first cycle, without waiting for it. A device that already has
     * its data postpones that cycle by `deferralMs`.
     */
    async start({ deferralMs = 0 } = {}) {
      if (isStarted) return;
      isStarted = true;
      unsubscribeFunctions = [
        ...reconciliation.observeStore(),
        store.subscribe(['outbox'], () => inspectOutbox().catch(logFailure)),
      ];
      const { isInitialPullComplete } = await readSyncState(store);
      updateState({ isInitialPullComplete });
      await inspectOutbox();
      if (isInitialPullComplete && deferralMs > 0 && isOnline) {
        updateState({ status: 'syncing' });
        scheduleCycle(deferralMs);
      } else {
        requestCycle();
      }
    },

    /** Abandons any remote call and resolves when the engine no longer uses the store. */
    async stop() {
      isStarted = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(holdTimer);
      interruptCycles();
      await lastCycle;
    },

    setOnline(isNowOnline) {
      if (isOnline === isNowOnline) return;
      isOnline = isNowOnline;
      updateState({ status: isOnline ? 'idle' : 'offline' });
      if (isOnline) requestCycle();
      else interruptCycles();
    },

    /** Never rejects. Resolves with the state after a cycle that began after the call. */
    synchronizeData,

    /** Like `synchronizeData`, but rejects when the cycle fails. `includeHeld` ends every Undo window first. */
    async flush({ includeHeld = false } = {}) {
      if (includeHeld) await releaseHolds(0);
      const failure = await requestCycle();
      if (failure) throw failure;
      return getState();
    },

    async retryRefused() {
      await store.write(clearRefusals);
      await inspectOutbox();
      return synchronizeData();
    },

    async discardRefused() {
      await store.write(discardRefusedEntries);
      await inspectOutbox();
      return getState();
    },

    getState,
    subscribe,
  };
}
