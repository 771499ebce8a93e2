// Runs each query once for all of its observers, and again after each commit that changes one of its tables.
// A query is `{ tables, run(store, params) }`; a result is `{ data, error, paramsJson }`.
import isDeepEqual from 'fast-deep-equal/es6/index.js';

const liveQueries = new Set();

function findLiveQuery(store, query, paramsJson) {
  return [...liveQueries].find(
    (candidate) =>
      candidate.store === store && candidate.query === query && candidate.paramsJson === paramsJson,
  );
}

async function refreshLiveQuery(liveQuery) {
  const { store, query, paramsJson, listeners } = liveQuery;
  const pendingRun = query.run(store, JSON.parse(paramsJson)).then(
    (data) => ({ data, error: null, paramsJson }),
    (error) => ({ data: undefined, error, paramsJson }),
  );
  liveQuery.pendingRun = pendingRun;
  const result = await pendingRun;
  if (liveQuery.pendingRun !== pendingRun) return;
  liveQuery.pendingRun = null;
  // An unchanged result keeps its identity, so that nothing renders for it.
  if (result.error || !isDeepEqual(result, liveQuery.result)) liveQuery.result = result;
  listeners.forEach((listener) => listener(liveQuery.result));
}

function startLiveQuery(store, query, paramsJson) {
  const liveQuery = { store, query, paramsJson, listeners: new Set(), result: null, pendingRun: null };
  liveQuery.unsubscribe = store.subscribe(query.tables, () => refreshLiveQuery(liveQuery));
  liveQueries.add(liveQuery);
  return liveQuery;
}

/** Returns the result that another observer already has, or null when there is none or it is outdated or failed. */
export function getCurrentResult(store, query, paramsJson) {
  const { result, pendingRun } = findLiveQuery(store, query, paramsJson) ?? {};
  return result && !result.error && !pendingRun ? result : null;
}

/** Calls `listener` with the current result and each later one. Returns the function that stops observing. */
export function observeQuery(store, query, paramsJson, listener) {
  const liveQuery = findLiveQuery(store, query, paramsJson) ?? startLiveQuery(store, query, paramsJson);
  liveQuery.listeners.add(listener);
  const currentResult = getCurrentResult(store, query, paramsJson);
  if (currentResult) listener(currentResult);
  else if (!liveQuery.pendingRun) refreshLiveQuery(liveQuery);

  return () => {
    liveQuery.listeners.delete(listener);
    if (liveQuery.listeners.size > 0) return;
    liveQuery.unsubscribe();
    liveQueries.delete(liveQuery);
  };
}
