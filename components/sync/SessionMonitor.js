import { useSessionExpiry } from '../../hooks/useSessionExpiry.js';
import { useSyncTriggers } from '../../hooks/useSyncTriggers.js';

/** Hosts the session's effects in a leaf, so that sync status changes render nothing else. */
export function SessionMonitor() {
  useSyncTriggers();
  useSessionExpiry();
  return null;
}
