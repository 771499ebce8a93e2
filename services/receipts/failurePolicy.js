const MINUTE_MS = 60_000;
const FIRST_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 6 * 60 * MINUTE_MS;
// About two weeks of attempts with the app always open.
const MAX_AUTOMATIC_ATTEMPT_COUNT = 64;

// isRetried: fetched again automatically. opensPortal: the device fetch follows without a question.
// offersPortal: the user may choose the device fetch. isFinal: no route can read the receipt.
const POLICIES = {
  captcha: { opensPortal: true, offersPortal: true },
  unknown_layout: { opensPortal: true, offersPortal: true },
  blocked: { isRetried: true, opensPortal: true, offersPortal: true },
  timeout: { isRetried: true, opensPortal: true, offersPortal: true },
  portal_error: { isRetried: true, offersPortal: true },
  not_found: { isRetried: true, offersPortal: true },
  incomplete: { isRetried: true, offersPortal: true },
  network: { isRetried: true },
  rate_limited: { isRetried: true },
  no_scans_left: { isRetried: true },
  unexpected: { isRetried: true },
  duplicate: { isRetried: true },
  cancelled: { isFinal: true },
  too_large: { isFinal: true },
};
// A script shell needs a browser as a captcha does, and a firewall's block often looks like a failed connection.
const REASON_ALIASES = { redirect: 'captcha', unreachable: 'blocked' };

/** Maps an outcome of `fetchReceipt`, or an error's reason, to a key of the policy table. */
export function toFailureReason(outcome) {
  const reason = REASON_ALIASES[outcome] ?? outcome;
  return reason in POLICIES ? reason : 'unexpected';
}

export function getFailurePolicy(failureReason) {
  return POLICIES[failureReason] ?? {};
}

/** Returns the columns of a pending receipt after a failed fetch. `retryAtMs` replaces the backoff. */
export function buildFailurePatch({ failureReason, previousAttemptCount, isBrowserOnly, retryAtMs, nowMs }) {
  const { isRetried, isFinal } = POLICIES[failureReason];
  // The receipt is due as soon as a scan is available.
  if (failureReason === 'no_scans_left') return { status: 'pending', failureReason, nextAttemptAt: nowMs };
  const attemptCount = previousAttemptCount + 1;
  const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** previousAttemptCount, MAX_BACKOFF_MS);
  const isScheduled = isRetried && !isBrowserOnly && attemptCount < MAX_AUTOMATIC_ATTEMPT_COUNT;
  return {
    status: isFinal ? 'failed' : 'pending',
    failureReason,
    attemptCount,
    nextAttemptAt: isScheduled ? (retryAtMs ?? nowMs + backoffMs) : null,
  };
}

/** Returns the key under `receipts.status` that describes a pending receipt now. */
export function getStatusKey({ status, failureReason }, { isOnline, scansLeft }) {
  if (status === 'ready') return 'ready';
  if (status === 'failed') return failureReason;
  if (!isOnline) return 'offline';
  if (scansLeft === 0) return 'no_scans_left';
  return failureReason === null || failureReason === 'no_scans_left' ? 'queued' : failureReason;
}
