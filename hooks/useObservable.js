import { useSyncExternalStore } from 'react';

/** Returns `select(state)` of an object with `subscribe` and `getState`; renders only when that changes. */
export function useObservable({ subscribe, getState }, select = (state) => state) {
  return useSyncExternalStore(subscribe, () => select(getState()));
}
