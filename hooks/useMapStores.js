import { joinVisits, reuseNearbyStores } from '@sobrou/domain/geo/mapStores';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useSession } from '../contexts/SessionContext.js';
import { fetchNearbyStores, readCachedNearbyStores } from '../services/location/nearbyStores.js';
import { applyNicknames, storeNicknamesQuery } from '../services/repositories/storeNicknames.js';
import { storeVisitsQuery } from '../services/repositories/storeVisits.js';
import { useAsyncValue } from './useAsyncValue.js';
import { useIsOnline } from './useIsOnline.js';
import { useLiveQuery } from './useLiveQuery.js';

/** The map's stores: all those nearby, or with a `period`, those visited in it. */
export function useMapStores({ location, radiusKm }, period) {
  const { store, callFunction } = useSession();
  const request = useAsyncValue(
    useCallback(
      () => fetchNearbyStores({ store, callFunction }, location, radiusKm),
      [store, callFunction, location, radiusKm],
    ),
  );
  const cachedStores = useAsyncValue(
    useCallback(async () => {
      const result = await readCachedNearbyStores(store);
      return result ? reuseNearbyStores(result, location, radiusKm) : [];
    }, [store, location, radiusKm]),
  );
  const visits = useLiveQuery(storeVisitsQuery, { period });
  const { data: nicknamesById } = useLiveQuery(storeNicknamesQuery);

  const isOnline = useIsOnline();
  const retryFailedRequest = useEffectEvent(() => request.error && request.retry());
  useEffect(() => {
    if (isOnline) retryFailedRequest();
  }, [isOnline]);

  const nearbyStores = (!request.isStale && request.data?.stores) || cachedStores.data;
  const isVisitedOnly = period !== null;
  const stores = useMemo(
    () =>
      applyNicknames(
        joinVisits(nearbyStores ?? [], visits.data ?? [], isVisitedOnly),
        nicknamesById ?? new Map(),
      ),
    [nearbyStores, visits.data, isVisitedOnly, nicknamesById],
  );
  const { error, retry } = visits.error ? visits : request;
  return { stores, isLoading: request.isStale || visits.isStale, error, retry };
}
