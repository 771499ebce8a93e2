import NetInfo from '@react-native-community/netinfo';
import { createObservable } from '../utils/createObservable.js';

/** Returns an observable that is true while the device has a network connection. */
export function createConnectivity() {
  const connectivity = createObservable(true);
  // The default reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => connectivity.setState(isConnected !== false));
  return connectivity;
}
