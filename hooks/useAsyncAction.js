import { useRef, useState } from 'react';

const IDLE_STATE = { isPending: false, error: null };

/**
 * Tracks `action`. `run` never rejects and ignores calls while one is pending, so a double tap runs it once.
 * An `isInstant` action never reports `isPending`, since rendering that would take longer than the action.
 */
export function useAsyncAction(action, { isInstant = false } = {}) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState(IDLE_STATE);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    if (!isInstant) setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState(IDLE_STATE);
    } catch (error) {
      setState({ isPending: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run };
}
