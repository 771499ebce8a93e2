import { useSyncTriggers } from '../../hooks/useSyncTriggers.js';

/** Hosts the effects that run for the whole session, including the first download. */
export function SessionMonitor() {
  useSyncTriggers();
  return null;
}
