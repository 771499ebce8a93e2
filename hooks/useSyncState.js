import { useSession } from '../contexts/SessionContext.js';
import { useObservable } from './useObservable.js';

/** Returns one field of the sync engine's state. */
export function useSyncState(fieldName) {
  return useObservable(useSession().syncEngine, (state) => state[fieldName]);
}
