import { useSession } from '../contexts/SessionContext.js';
import { useForegroundEffect } from './useForegroundEffect.js';
import { useSyncPolling } from './useSyncPolling.js';

const POLL_INTERVAL_MS = 60_000;

/** Synchronizes on returning to the app, and periodically while it is in the foreground. */
export function useSyncTriggers() {
  const { syncEngine } = useSession();
  useForegroundEffect(() => syncEngine.synchronizeData());
  useSyncPolling(POLL_INTERVAL_MS);
}
