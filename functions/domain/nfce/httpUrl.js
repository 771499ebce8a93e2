// React Native's `URL` is not the WHATWG parser. This pattern admits only an authority that every parser
// reads alike: no userinfo, backslash, percent-encoding or non-ASCII character.
const HTTP_URL_PATTERN = /^(https?):\/\/([a-z0-9.-]+)(?::(\d{1,5}))?([/?#].*)?$/i;
const DEFAULT_PORTS = { http: '80', https: '443' };

/**
 * Splits an absolute HTTP or HTTPS URL, or returns null. `host` includes a non-default port and `resource`
 * is the path, query and fragment.
 */
export function splitHttpUrl(url) {
  const match = HTTP_URL_PATTERN.exec(url);
  if (!match) return null;
  const [, rawScheme, hostname, port, resource = ''] = match;
  const scheme = rawScheme.toLowerCase();
  const portSuffix = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return { scheme, host: hostname.toLowerCase() + portSuffix, resource };
}
