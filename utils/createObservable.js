/** Returns an immutable state holder with the interface that `useSyncExternalStore` takes. */
export function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      [...listeners].forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
