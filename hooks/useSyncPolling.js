import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../contexts/SessionContext.js';

/** Synchronizes every `intervalMs` in the foreground. A cycle with nothing new costs one document read. */
export function useSyncPolling(intervalMs, isEnabled = true) {
  const { syncEngine } = useSession();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timerId = setInterval(() => {
      if (AppState.currentState === 'active') syncEngine.synchronizeData();
    }, intervalMs);
    return () => clearInterval(timerId);
  }, [syncEngine, intervalMs, isEnabled]);
}
