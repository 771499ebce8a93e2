import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../contexts/SessionContext.js';
import { useForegroundEffect } from './useForegroundEffect.js';

// A cycle with nothing new costs one document read.
const POLL_INTERVAL_MS = 60_000;

/** Synchronizes on returning to the app, and periodically while it is in the foreground. */
export function useSyncTriggers() {
  const { syncEngine } = useSession();

  useForegroundEffect(() => syncEngine.synchronize());
  useEffect(() => {
    const timerId = setInterval(() => {
      if (AppState.currentState === 'active') syncEngine.synchronize();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [syncEngine]);
}
