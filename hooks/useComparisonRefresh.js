import { useIsFocused } from '@react-navigation/native';
import { computeItemsKey } from '@sobrou/domain/comparison/comparedItems';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useSession } from '../contexts/SessionContext.js';
import { fetchComparison, saveComparison } from '../services/prices/comparisons.js';
import { useIsOnline } from './useIsOnline.js';

/**
 * Compares `list` and saves the result whenever its items, `location` or `radiusKm` change, on
 * reconnection and on returning to the screen. The answer to a superseded request is discarded.
 */
export function useComparisonRefresh({ list, location, radiusKm }) {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [attemptCount, refresh] = useReducer((count) => count + 1, 0);
  const [outcome, setOutcome] = useState(null);

  const { lat, lng, municipalityCode } = location ?? {};
  const request = { listId: list.id, lat, lng, municipalityCode, radius: radiusKm };
  const requestKey =
    isFocused && isOnline && location
      ? JSON.stringify([request, computeItemsKey(list.items), attemptCount])
      : null;

  const runRequest = useEffectEvent(async (signal) => {
    const comparison = await fetchComparison(session, request);
    if (!signal.aborted) await saveComparison(session.store, list.id, comparison);
  });

  useEffect(() => {
    if (!requestKey) return undefined;
    const controller = new AbortController();
    const settleRequest = (error) => controller.signal.aborted || setOutcome({ requestKey, error });
    runRequest(controller.signal).then(() => settleRequest(null), settleRequest);
    return () => {
      controller.abort();
      setOutcome(null);
    };
  }, [requestKey]);

  const isSettled = outcome?.requestKey === requestKey;
  return {
    isRefreshing: requestKey !== null && !isSettled,
    error: isSettled ? outcome.error : null,
    refresh,
  };
}
