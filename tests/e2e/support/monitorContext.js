const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
// Chromium logs this for every refused or offline request, which the app is expected to handle.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Appends to `errors` each external request, uncaught exception and console error in `context`. */
export function monitorContext(context, errors) {
  const checkDestination = (request) => {
    // data: and blob: URLs have no hostname.
    const { hostname, href } = new URL(request.url());
    if (hostname && !LOOPBACK_HOSTNAMES.includes(hostname)) errors.push(`Request outside loopback: ${href}`);
  };
  context.on('request', checkDestination);
  context.on('page', (page) => page.on('websocket', checkDestination));
  context.on('weberror', (webError) =>
    errors.push(`Page error: ${webError.error().stack || webError.error()}`),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
      errors.push(`Console error: ${message.text()}`);
    }
  });
}
