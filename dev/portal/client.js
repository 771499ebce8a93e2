/**
 * Makes the dev portal serve `receipt`, replacing an earlier publication of its access key.
 *
 * `failure` is a key of `FAILURES` in failures.js. With `serverOnly`, a browser gets the receipt despite
 * `failure`. `layout` replaces the layout of the receipt's state.
 */
export async function publishReceipt(portalOrigin, receipt, { failure, serverOnly, layout } = {}) {
  const response = await fetch(`${portalOrigin}/publications`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ receipt, failure, serverOnly, layout }),
  });
  if (!response.ok)
    throw new Error(`publishReceipt failed with HTTP ${response.status}: ${await response.text()}`);
}
