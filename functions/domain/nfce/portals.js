import { splitHttpUrl } from './httpUrl.js';
import { PORTAL_TABLE } from './portalTable.js';

const PORTAL_LIST = Object.entries(PORTAL_TABLE).map(([uf, row]) => ({
  uf,
  aliasHosts: [],
  homologationHosts: [],
  servesXml: false,
  ...row,
}));

/** The rows of `portalTable.js` by UF, each with its `uf` and every optional field present. */
export const PORTALS = Object.fromEntries(PORTAL_LIST.map((portal) => [portal.uf, portal]));

/** The hosts that may be contacted over cleartext HTTP. */
export const CLEARTEXT_HOSTS = PORTAL_LIST.filter(({ url }) => url.startsWith('http:')).flatMap(
  ({ hosts }) => hosts,
);

export function findPortalByAccessKey(accessKey) {
  return PORTAL_LIST.find(({ ibgeCode }) => accessKey.startsWith(ibgeCode)) ?? null;
}

/** Returns the portal that has `host` as a current, alias or homologation host, or null. */
export function findPortalByHost(host) {
  const hasHost = (portal) =>
    [...portal.hosts, ...portal.aliasHosts, ...portal.homologationHosts].includes(host);
  return PORTAL_LIST.find(hasHost) ?? null;
}

/** Whether a server request is known to fail in `uf`, so the app opens the portal in a WebView at once. */
export function requiresBrowser(uf) {
  return PORTALS[uf].flow === 'browser';
}

/** Whether `url` is an HTTP or HTTPS address on one of the hosts of the portal of `uf`. */
export function isPortalUrl(uf, url) {
  return PORTALS[uf].hosts.includes(splitHttpUrl(url)?.host);
}

/** Returns the portal address `url` with the HTTPS scheme, unless its host needs cleartext HTTP. */
export function upgradePortalUrl(url) {
  const { scheme, host, resource } = splitHttpUrl(url);
  return scheme === 'https' || CLEARTEXT_HOSTS.includes(host) ? url : `https://${host}${resource}`;
}

/** Returns the address of the receipt for a valid result of `parseQrCode`. Only the query is scanned data. */
export function buildPortalUrl({ uf, parameters }) {
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${PORTALS[uf].url}?${query}`;
}
