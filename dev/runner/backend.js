import { getOrigin, LOOPBACK_HOST, ports } from '../environment.js';
import { startPortalServer } from '../portal/server.js';
import { startEmulators } from './emulators.js';
import { checkPortsAvailable } from './prerequisites.js';
import { registerCleanup } from './processes.js';

/** Starts the dev portal and the emulators, which stop at shutdown. Returns the emulators' process. */
export async function startBackend({ host = LOOPBACK_HOST, hasLivePortals = false, pagesDirectory } = {}) {
  await checkPortsAvailable(['portal']);
  const portalServer = await startPortalServer({ host, port: ports.portal, pagesDirectory });
  registerCleanup(() => portalServer.close());
  return startEmulators({ host, hasLivePortals });
}

async function isBackendRunning() {
  try {
    const response = await fetch(`${getOrigin('hub')}/emulators`, { signal: AbortSignal.timeout(30_000) });
    return 'functions' in (await response.json());
  } catch {
    return false;
  }
}

/** Starts the backend unless one is already listening on the configured ports. */
export async function ensureBackend() {
  if (await isBackendRunning()) return;
  await startBackend();
}
