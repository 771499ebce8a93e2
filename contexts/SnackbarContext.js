import { createContext, useCallback, useContext, useState } from 'react';
import { AppSnackbar } from '../components/common/AppSnackbar.js';

const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, { action?: { label, onPress }, durationMs? })`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback((message, options) => {
    setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, ...options }));
  }, []);
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar ? <AppSnackbar key={snackbar.id} {...snackbar} onDismiss={() => setSnackbar(null)} /> : null}
    </SnackbarContext>
  );
}
