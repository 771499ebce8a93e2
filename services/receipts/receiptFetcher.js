import { MAX_FETCHES_PER_HOUR, MAX_PAGE_BYTES } from '@sobrou/domain/nfce/limits';
import { findPortalByAccessKey, requiresBrowser } from '@sobrou/domain/nfce/portals';
import { computeEntitlements } from '@sobrou/domain/plans';
import { createObservable } from '../../utils/createObservable.js';
import { getErrorReason } from '../../utils/errors.js';
import {
  deleteRecordedPendingReceipts,
  getPendingReceipt,
  listDueAccessKeys,
  listRecordedAccessKeys,
  updatePendingReceipt,
} from '../repositories/pendingReceipts.js';
import { profileQuery } from '../repositories/profile.js';
import { findRecordedReceipt } from '../repositories/receipts.js';
import { buildFailurePatch, toFailureReason } from './failurePolicy.js';
import { flushReceiptDeletion } from './flushOutbox.js';

const HOUR_MS = 60 * 60 * 1000;
const FETCH_LOG_KEY = 'automaticFetchTimestamps';
/** The rest of the server's hourly limit stays available for the user's own scans. */
export const MAX_AUTOMATIC_FETCHES_PER_HOUR = MAX_FETCHES_PER_HOUR / 2;
// These refusals show that the local copy is out of date.
const STALE_COPY_REASONS = ['duplicate', 'no_scans_left'];
// After one of these, every other receipt would fail the same way.
const ACCOUNT_WIDE_OUTCOMES = ['offline', 'network', 'rate_limited', 'no_scans_left'];

/** Fetches pending receipts and stores each result. The observable state lists the keys in flight. */
export function createReceiptFetcher({ store, syncEngine, callFunction, connectivity }) {
  const { getState, setState, subscribe } = createObservable([]);
  const attemptsByAccessKey = new Map();
  let lastSweep = Promise.resolve();

  async function hasScansLeft() {
    return computeEntitlements(await profileQuery.run(store), store.getNowMs()).scansLeft > 0;
  }

  async function requestReceipt({ accessKey, rawUrl }, { page, isBrowserOnly }) {
    if (!(await hasScansLeft())) return { outcome: 'no_scans_left' };
    if (isBrowserOnly && !page) return { outcome: 'captcha' };
    if (page?.text.length > MAX_PAGE_BYTES) return { outcome: 'too_large' };
    try {
      await flushReceiptDeletion({ store, syncEngine }, accessKey);
      return await callFunction('fetchReceipt', { url: rawUrl, page });
    } catch (error) {
      const outcome = getErrorReason(error);
      if (STALE_COPY_REASONS.includes(outcome)) await syncEngine.synchronizeData();
      return { outcome, retryAtMs: error.details?.retryAtMs };
    }
  }

  /** Deletes the scans that are still recorded after a sync. Without a sync they wait for the next sweep. */
  async function verifyRecordedScans() {
    const accessKeys = await listRecordedAccessKeys(store);
    if (accessKeys.length === 0 || !connectivity.getState()) return;
    await syncEngine.flush().then(
      () => deleteRecordedPendingReceipts(store, accessKeys),
      () => {},
    );
  }

  /** Resolves to `receipt`, `offline`, `absent` (no row awaits this fetch) or a failure reason. */
  async function attemptFetch(accessKey, page = null) {
    if (await findRecordedReceipt(store, accessKey)) await verifyRecordedScans();
    const pending = await getPendingReceipt(store, accessKey);
    if (!pending || (await findRecordedReceipt(store, accessKey))) return 'absent';
    if (pending.status === 'ready') return 'receipt';
    if (!connectivity.getState()) {
      await updatePendingReceipt(store, accessKey, { nextAttemptAt: 0 }, "status = 'pending'");
      return 'offline';
    }

    const isBrowserOnly = requiresBrowser(findPortalByAccessKey(accessKey).uf);
    const { outcome, receipt, retryAtMs } = await requestReceipt(pending, { page, isBrowserOnly });
    const failureReason = receipt ? null : toFailureReason(outcome);
    const patch = receipt
      ? { status: 'ready', failureReason, nextAttemptAt: null, previewJson: JSON.stringify(receipt) }
      : buildFailurePatch({
          failureReason,
          previousAttemptCount: pending.attemptCount,
          isBrowserOnly,
          retryAtMs,
          nowMs: store.getNowMs(),
        });
    // A slow server fetch can fail after the device fetch has succeeded.
    const { changes } = await updatePendingReceipt(
      store,
      accessKey,
      patch,
      receipt ? 'true' : "status != 'ready'",
    );
    return changes === 0 ? 'absent' : (failureReason ?? 'receipt');
  }

  /** Concurrent callers share one request. */
  function fetchFromServer(accessKey) {
    if (!attemptsByAccessKey.has(accessKey)) {
      const attempt = attemptFetch(accessKey).finally(() => {
        attemptsByAccessKey.delete(accessKey);
        setState([...attemptsByAccessKey.keys()]);
      });
      attemptsByAccessKey.set(accessKey, attempt);
      setState([...attemptsByAccessKey.keys()]);
    }
    return attemptsByAccessKey.get(accessKey);
  }

  /** Counts one automatic fetch in a sliding window that survives restarts. False when the window is full. */
  async function reserveAutomaticFetch() {
    const nowMs = store.getNowMs();
    const storedTimestamps = (await store.getLocalValue(FETCH_LOG_KEY)) ?? [];
    const timestamps = storedTimestamps.filter((timestamp) => Math.abs(nowMs - timestamp) < HOUR_MS);
    if (timestamps.length >= MAX_AUTOMATIC_FETCHES_PER_HOUR) return false;
    await store.setLocalValue(FETCH_LOG_KEY, [...timestamps, nowMs]);
    return true;
  }

  async function sweepDueReceipts({ includeNetworkFailures = false, onResult }) {
    await verifyRecordedScans();
    const attemptedKeys = new Set();
    while (connectivity.getState()) {
      const dueKeys = await listDueAccessKeys(store, { includeNetworkFailures });
      const accessKey = dueKeys.find((key) => !attemptedKeys.has(key) && !attemptsByAccessKey.has(key));
      if (!accessKey || !(await hasScansLeft()) || !(await reserveAutomaticFetch())) return;
      attemptedKeys.add(accessKey);
      const outcome = await fetchFromServer(accessKey);
      onResult({ accessKey, outcome });
      if (ACCOUNT_WIDE_OUTCOMES.includes(outcome)) return;
    }
  }

  return {
    getState,
    subscribe,
    fetchFromServer,
    /** Sends the `page` that the portal showed on this device. */
    submitPage: attemptFetch,
    /** Fetches the due receipts one at a time. `includeNetworkFailures` skips the backoff of those failures. */
    fetchDueReceipts(options) {
      const sweep = lastSweep.then(() => sweepDueReceipts(options));
      lastSweep = sweep.catch(() => {});
      return sweep;
    },
  };
}
