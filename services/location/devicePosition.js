import { isInMapBounds } from '@sobrou/domain/geo/tiles';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const RECENT_POSITION_OPTIONS = { maxAge: 120_000, requiredAccuracy: 500 };

/** Resolves to `{ position }`, or to `{ failure }`: 'denied', 'unavailable' or 'abroad'. Never rejects. */
export async function requestDevicePosition() {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return { failure: 'denied' };
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    const position = { lat: coords.latitude, lng: coords.longitude };
    return isInMapBounds(position) ? { position } : { failure: 'abroad' };
  } catch {
    return { failure: 'unavailable' };
  }
}
