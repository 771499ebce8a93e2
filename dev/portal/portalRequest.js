import { text as readText } from 'node:stream/consumers';
import { PORTALS, findPortalByAccessKey, isPortalUrl } from '@sobrou/domain/nfce/portals';
import { decodePercentEncoding, findQrPayload } from '@sobrou/domain/nfce/qrPayload';
import { FAILURES } from './failures.js';
import { sendText } from './html.js';
import { renderFailurePage } from './layouts/index.js';
import { getStateFlow, serveFragmentApplication } from './stateFlows.js';
import { PORTAL_ORIGIN_HEADER } from './transport.js';

function isEntryPath(portal, url) {
  return url.pathname === new URL(portal.url).pathname;
}

/** A portal listens only on its own hosts, and only with the scheme of its address in the table. */
function isListeningAt(portal, origin) {
  return isPortalUrl(portal.uf, origin) && new URL(origin).protocol === new URL(portal.url).protocol;
}

/** Answers as the portal of the state whose access key is in the request's URL or body. */
export async function handlePortalRequest({ request, response, url, publications }) {
  const portalOrigin = request.headers[PORTAL_ORIGIN_HEADER];
  const accessKey = findQrPayload(
    `${decodePercentEncoding(url.search)} ${await readText(request)}`,
  )?.accessKey;
  const portal = accessKey && findPortalByAccessKey(accessKey);
  if (!portal) {
    if (isEntryPath(PORTALS.PA, url)) return serveFragmentApplication({ response, portalOrigin });
    return sendText(response, 404, 'Not Found');
  }
  if (portalOrigin && !isListeningAt(portal, portalOrigin)) return response.destroy();

  const {
    page = renderFailurePage('not_found'),
    failure: failureName,
    serverOnly,
  } = publications.get(accessKey) ?? {};
  const failure = serverOnly && !portalOrigin ? undefined : FAILURES[failureName];
  const isEntry = isEntryPath(portal, url);
  const exchange = {
    request,
    response,
    url,
    portalOrigin,
    accessKey,
    isEntry,
    page: failure?.replacePage?.(page) ?? page,
  };
  const runStateFlow = () => getStateFlow(portal.uf)(exchange);
  // A browser's later requests follow its answer to a captcha, which is a POST to the entry path.
  const isGuarded = Boolean(portalOrigin) || (isEntry && request.method === 'GET');
  return failure?.intercept && isGuarded ? failure.intercept(exchange, runStateFlow) : runStateFlow();
}
