import { normalizeAddress } from '@sobrou/domain/geo/address';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const DIRECTIONS_URL_PREFIX = Platform.select({
  // A geo: URI opens the user's own choice of maps app.
  android: 'geo:0,0?q=',
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

/** Hands the printed address to the maps app, which geocodes better. Rejects if no app opens it. */
export function openDirections({ name, address }) {
  return openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(normalizeAddress(address) || name));
}
