import { MAX_FETCHES_PER_HOUR } from '@sobrou/domain/nfce/limits';
import { createRefusal } from '../refusals.js';

const WINDOW_MS = 60 * 60 * 1000;

export function getFetchLogRef(profileRef) {
  return profileRef.collection('rateLimits').doc('fetchReceipt');
}

/** Adds a fetch at `nowMs` to the sliding window in `fetchLogSnapshot`; refuses when the window is full. */
export function recordFetch(transaction, fetchLogSnapshot, nowMs) {
  const timestamps = (fetchLogSnapshot.get('timestamps') ?? []).filter((ms) => ms > nowMs - WINDOW_MS);
  if (timestamps.length >= MAX_FETCHES_PER_HOUR) {
    throw createRefusal('rate_limited', { retryAtMs: Math.min(...timestamps) + WINDOW_MS });
  }
  transaction.set(fetchLogSnapshot.ref, { timestamps: [...timestamps, nowMs] });
}
