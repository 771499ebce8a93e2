import { useEffect, useReducer, useState } from 'react';

/**
 * Calls `load` whenever its identity changes and returns the shape of `useLiveQuery`. While a new `load`
 * runs, the previous `data` stays and `isStale` is true.
 */
export function useAsyncValue(load) {
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    load()
      .then(
        (data) => ({ data }),
        (error) => ({ error }),
      )
      .then((outcome) => isCurrent && setResult({ ...outcome, load, attemptCount }));
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const isStale = result.load !== load || result.attemptCount !== attemptCount;
  const error = isStale ? null : (result.error ?? null);
  return { data: result.data, error, isLoading: result.data === undefined && !error, isStale, retry };
}
