import { fileURLToPath } from 'node:url';
import { computePorts, DEFAULT_APP_PORT } from './ports.js';

export { PROJECT_ID } from './ports.js';

export const LOOPBACK_HOST = '127.0.0.1';
export const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
export const ports = computePorts(Number(process.env.SOBROU_PORT || DEFAULT_APP_PORT));

/** Returns the loopback origin of `serviceName`, a key of `ports`. */
export function getOrigin(serviceName) {
  return `http://${LOOPBACK_HOST}:${ports[serviceName]}`;
}

export const portalOrigin = getOrigin('portal');
