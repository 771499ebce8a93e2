/** Request header with the origin that the server meant to reach. Its absence marks a browser request. */
export const PORTAL_ORIGIN_HEADER = 'x-portal-origin';

/** Returns the path, query and fragment at which the dev portal serves the real portal address `url`. */
export function toDevPortalPath(url) {
  const { pathname, search, hash } = new URL(url);
  return pathname.replace(/^\/+/, '/') + search + hash;
}

/** Returns a `fetch` that sends every request to the dev portal at `portalOrigin`. */
export function createDevTransport(portalOrigin) {
  return (url, options = {}) => {
    const headers = new Headers(options.headers);
    headers.set(PORTAL_ORIGIN_HEADER, new URL(url).origin);
    return fetch(portalOrigin + toDevPortalPath(url), { ...options, headers });
  };
}
