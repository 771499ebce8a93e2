import { useSession } from '../contexts/SessionContext.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Returns the `refreshing` and `onRefresh` props that run a sync cycle. */
export function usePullToRefresh() {
  const { syncEngine } = useSession();
  const { isPending, run } = useAsyncAction(() => syncEngine.synchronizeData());
  return { refreshing: isPending, onRefresh: run };
}
