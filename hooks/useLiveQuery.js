import { useEffect, useReducer, useState } from 'react';
import { useSession } from '../contexts/SessionContext.js';

const LOADING_RESULT = { data: undefined, error: null, isLoading: true, paramsJson: null };

/**
 * Runs `query` (`{ tables, run(store, params) }`) now and after each commit that changes one of its tables.
 * `params` must be JSON-serializable. While new `params` load, the previous `data` stays and `isStale` is true.
 */
export function useLiveQuery(query, params = {}) {
  const { store } = useSession();
  const paramsJson = JSON.stringify(params);
  const [result, setResult] = useState(LOADING_RESULT);
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    let latestRunId = 0;
    async function runQuery() {
      const runId = ++latestRunId;
      const outcome = await query.run(store, JSON.parse(paramsJson)).then(
        (data) => ({ data, error: null }),
        (error) => ({ data: undefined, error }),
      );
      if (runId === latestRunId) setResult({ ...outcome, isLoading: false, paramsJson });
    }
    runQuery();
    const unsubscribe = store.subscribe(query.tables, runQuery);
    return () => {
      latestRunId += 1;
      unsubscribe();
    };
  }, [store, query, paramsJson, attemptCount]);

  const { data, error, isLoading } = result;
  return { data, error, isLoading, isStale: result.paramsJson !== paramsJson, retry };
}
