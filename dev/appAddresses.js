import Constants from 'expo-constants';
import { computePorts } from './ports.js';

// The services run on the host that serves the app: the page's host on web, Metro's on a phone.
const [hostname, appPort] = (Constants.expoConfig?.hostUri ?? globalThis.location.host).split(':');

export const host = hostname;
export const ports = computePorts(Number(appPort));
export const portalOrigin = `http://${host}:${ports.portal}`;
