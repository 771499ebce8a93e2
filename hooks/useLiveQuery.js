import { useEffect, useReducer, useState } from 'react';
import { useSession } from '../contexts/SessionContext.js';
import { getCurrentResult, observeQuery } from '../services/database/liveQueries.js';

/**
 * Runs `query` (`{ tables, run(store, params) }`) now and after each commit that changes one of its tables.
 * `params` must be JSON-serializable. While new `params` load, the previous `data` stays and `isStale` is true.
 */
export function useLiveQuery(query, params = {}) {
  const { store } = useSession();
  const paramsJson = JSON.stringify(params);
  const [result, setResult] = useState(() => getCurrentResult(store, query, paramsJson));
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);

  useEffect(
    () => observeQuery(store, query, paramsJson, setResult),
    [store, query, paramsJson, attemptCount],
  );

  return {
    data: result?.data,
    error: result?.error ?? null,
    isLoading: result === null,
    isStale: result?.paramsJson !== paramsJson,
    retry,
  };
}

/** Keeps the result of `query` current without rendering, so that a screen that mounts later has it at once. */
export function usePreloadedQuery(query, params = {}) {
  const { store } = useSession();
  const paramsJson = JSON.stringify(params);
  useEffect(() => observeQuery(store, query, paramsJson, () => {}), [store, query, paramsJson]);
}
