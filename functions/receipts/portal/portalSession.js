import { CookieJar } from 'tough-cookie';
import { MAX_PAGE_BYTES, MAX_REDIRECTS } from '@sobrou/domain/nfce/limits';
import { isPortalUrl, upgradePortalUrl } from '@sobrou/domain/nfce/portals';

const DEFAULT_HEADERS = {
  'user-agent': 'Sobrou/1.0 (NFC-e look-up requested by the buyer)',
  accept: 'text/html, application/xml, application/json, */*;q=0.8',
  'accept-language': 'pt-BR',
};
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];
const BLOCK_STATUSES = [401, 403, 406, 410, 429, 451];

/** Ends a portal exchange with `outcome`. It carries no URL, access key or page content. */
export class PortalError extends Error {
  constructor(outcome) {
    super(`The portal exchange ended with outcome "${outcome}"`);
    this.outcome = outcome;
  }
}

/** `response.body` yields decompressed chunks on demand, so an oversized page is never fully inflated. */
async function readLimitedBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_PAGE_BYTES) throw new PortalError('too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Returns `requestPage(url, { method?, headers?, body? })`, which resolves to `{ body, contentType }`. Its
 * calls share one cookie jar and one redirect count, and reach only the hosts of the portal of `uf`.
 */
export function createPortalSession({ uf, transport, signal }) {
  const cookieJar = new CookieJar();
  let redirectCount = 0;

  async function sendRequest(url, options) {
    const cookie = await cookieJar.getCookieString(url);
    const headers = { ...DEFAULT_HEADERS, ...options.headers, ...(cookie && { cookie }) };
    const response = await transport(url, { ...options, headers, redirect: 'manual', signal });
    for (const setCookieHeader of response.headers.getSetCookie()) {
      await cookieJar.setCookie(setCookieHeader, url, { ignoreError: true });
    }
    return response;
  }

  return async function requestPage(targetUrl, options = {}) {
    if (!isPortalUrl(uf, targetUrl)) throw new PortalError('blocked');
    const url = upgradePortalUrl(targetUrl);
    const response = await sendRequest(url, options);
    const { ok, status, headers } = response;
    if (ok)
      return {
        body: await readLimitedBody(response),
        contentType: headers.get('content-type') ?? 'text/html',
      };

    await response.body?.cancel();
    if (!REDIRECT_STATUSES.includes(status) || !headers.has('location')) {
      throw new PortalError(BLOCK_STATUSES.includes(status) ? 'blocked' : 'portal_error');
    }
    redirectCount += 1;
    if (redirectCount > MAX_REDIRECTS) throw new PortalError('portal_error');
    const nextUrl = new URL(headers.get('location'), url).href;
    return requestPage(nextUrl, METHOD_PRESERVING_STATUSES.includes(status) ? options : {});
  };
}
