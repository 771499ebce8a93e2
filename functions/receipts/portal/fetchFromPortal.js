import { FETCH_TIMEOUT_MS } from '@sobrou/domain/nfce/limits';
import { PORTALS } from '@sobrou/domain/nfce/portals';
import { parseScannedPage } from './parseScannedPage.js';
import { PORTAL_FLOWS } from './portalFlows.js';
import { PortalError, createPortalSession } from './portalSession.js';

function getFailureOutcome(error, signal) {
  if (error instanceof PortalError) return error.outcome;
  // Node's fetch has its own 10 s connection timeout, which a firewall that drops packets reaches first.
  if (signal.aborted || error.cause?.code === 'UND_ERR_CONNECT_TIMEOUT') return 'timeout';
  return error instanceof SyntaxError ? 'portal_error' : 'unreachable';
}

/**
 * Requests and parses the receipt for a valid result of `parseQrCode`. It never throws and logs nothing,
 * because a URL, a page or a network error's message can identify the buyer.
 *
 * @param options.transport Has the signature of `fetch`.
 * @param options.timeoutMs Limit for the whole exchange.
 * @returns `{ outcome, receipt? }`. `outcome` is one of `parseReceiptPage`, `timeout`, `unreachable` (a DNS,
 *   TCP or TLS failure), `blocked` (an HTTP refusal, or a redirect that leaves the portal) or `too_large`.
 */
export async function fetchFromPortal(qrCode, { transport, timeoutMs = FETCH_TIMEOUT_MS }) {
  const signal = AbortSignal.timeout(timeoutMs);
  const runFlow = PORTAL_FLOWS[PORTALS[qrCode.uf].flow];
  try {
    return await runFlow({
      qrCode,
      requestPage: createPortalSession({ uf: qrCode.uf, transport, signal }),
      parsePage: (page) => parseScannedPage(qrCode, page),
    });
  } catch (error) {
    return { outcome: getFailureOutcome(error, signal) };
  }
}
