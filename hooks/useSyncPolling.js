import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../contexts/SessionContext.js';

/** Synchronizes every `intervalMs` in the foreground. A cycle with nothing new costs one document read. */
export function useSyncPolling(intervalMs, isEnabled = true) {
  const { syncEngine } = useSession();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timerId = setInterval(() => {
      // A failed cycle has its own retry, whose backoff a poll would cancel.
      const isIdle = syncEngine.getState().status === 'idle';
      if (isIdle && AppState.currentState === 'active') syncEngine.synchronizeData();
    }, intervalMs);
    return () => clearInterval(timerId);
  }, [syncEngine, intervalMs, isEnabled]);
}
