import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEFAULT_DURATION_MS = 3500;

const ShowSnackbarContext = createContext(null);
const CurrentSnackbarContext = createContext(null);

/** Returns `showSnackbar(message, { action?: { label, onPress }, durationMs?, subjectId? })`. */
export function useSnackbar() {
  return useContext(ShowSnackbarContext);
}

/** Returns `{ message, action, subjectId, dismiss }`, or null when no snackbar is shown. */
export function useCurrentSnackbar() {
  return useContext(CurrentSnackbarContext);
}

/** Owns the snackbar and its timeout, so that both outlive the screen that showed it. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback((message, options) => {
    setSnackbar({ message, dismiss: () => setSnackbar(null), ...options });
  }, []);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timerId = setTimeout(snackbar.dismiss, snackbar.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <CurrentSnackbarContext value={snackbar}>{children}</CurrentSnackbarContext>
    </ShowSnackbarContext>
  );
}
