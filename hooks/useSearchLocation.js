import { DEFAULT_RADIUS_KM } from '@sobrou/domain/comparison/radius';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../contexts/SessionContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { requestDevicePosition } from '../services/location/devicePosition.js';
import { saveSearchPlace, saveSearchRadius, searchAreaQuery } from '../services/repositories/searchArea.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useTranslation } from './useTranslation.js';

const POSITION_TIMEOUT_MS = 8000;

/** Returns the outcome of request `requestId` (null for none): `{ position }`, `{ failure }` or `{}`. */
function useDevicePosition(requestId) {
  const [result, setResult] = useState({});
  useEffect(() => {
    if (requestId === null) return undefined;
    let isCurrent = true;
    const timer = setTimeout(() => setResult({ requestId, failure: 'unavailable' }), POSITION_TIMEOUT_MS);
    // A position after the timeout still counts: the permission dialog may have been open that long.
    requestDevicePosition().then((outcome) => {
      clearTimeout(timer);
      if (isCurrent) setResult({ requestId, ...outcome });
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [requestId]);
  return result.requestId === requestId ? result : {};
}

function toSearchPlace({ lat, lng, name, uf, municipalityCode, cep }) {
  const label = cep ? `${cep}, ${name}` : `${name}, ${uf}`;
  return { lat, lng, label, municipalityCode, source: cep ? 'cep' : 'city' };
}

/**
 * The centre and radius of a search for stores: the remembered city or CEP, or else the device's position,
 * which is never saved. `status` is 'locating', 'needsInput' or 'ready'. When ready, `location` is
 * `{ lat, lng, label, municipalityCode?, source: 'device'|'city'|'cep' }` and keeps its identity.
 */
export function useSearchLocation() {
  const { store } = useSession();
  const { t, describeError } = useTranslation();
  const showSnackbar = useSnackbar();
  const { data, isLoading } = useLiveQuery(searchAreaQuery);
  const [request, setRequest] = useState({ id: 0, replacesPlace: false });

  const needsDevice = request.replacesPlace || (!isLoading && !data?.place);
  const { position, failure = null } = useDevicePosition(needsDevice ? request.id : null);
  const reportError = (error) => showSnackbar(describeError(error));

  const hasReplacedPlace = Boolean(position && data?.place && request.replacesPlace);
  useEffect(() => {
    if (hasReplacedPlace) saveSearchPlace(store, null).catch((error) => showSnackbar(describeError(error)));
  }, [hasReplacedPlace, store, showSnackbar, describeError]);

  const deviceLocation = position && { ...position, label: t('location.current'), source: 'device' };
  const locationJson = JSON.stringify(deviceLocation ?? data?.place ?? null);
  const location = useMemo(() => JSON.parse(locationJson), [locationJson]);
  const pendingStatus = failure ? 'needsInput' : 'locating';

  return {
    status: location ? 'ready' : pendingStatus,
    location,
    radiusKm: data?.radiusKm ?? DEFAULT_RADIUS_KM,
    deviceFailure: failure,
    isLocating: needsDevice && !position && !failure,
    setRadiusKm: (radiusKm) => saveSearchRadius(store, radiusKm).catch(reportError),
    locateDevice: () => setRequest({ id: request.id + 1, replacesPlace: true }),
    selectPlace(place) {
      setRequest({ ...request, replacesPlace: false });
      return saveSearchPlace(store, toSearchPlace(place)).catch(reportError);
    },
  };
}
