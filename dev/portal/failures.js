import { Readable, pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';
import { FETCH_TIMEOUT_MS } from '@sobrou/domain/nfce/limits';
import { sendPage, sendRedirect, sendText } from './html.js';
import { renderCaptchaPage } from './intermediatePages.js';
import { renderFailurePage, renderReceiptPage } from './layouts/index.js';
import { createReceipt } from './receiptFactory.js';

const SLOW_RESPONSE_DELAY_MS = FETCH_TIMEOUT_MS + 5000;
const ENDLESS_CHUNK_INTERVAL_MS = 50;
const BOMB_CHUNKS = Array(1024).fill(Buffer.alloc(1024 * 1024, ' '));

/**
 * The failures that a publication can name. `replacePage(page)` changes the page at the end of the state's
 * flow. `intercept(exchange, runStateFlow)` answers the first request instead of that flow.
 */
export const FAILURES = {
  outage: { replacePage: () => renderFailurePage('portal_error') },
  not_found: { replacePage: () => renderFailurePage('not_found') },
  cancelled: { replacePage: () => renderFailurePage('cancelled') },
  truncated: { replacePage: (page) => ({ ...page, body: page.body.slice(0, page.body.length / 2) }) },
  other_key: { replacePage: () => renderReceiptPage('tabresult', createReceipt()) },
  captcha: { intercept: ({ request, response }) => sendPage(response, renderCaptchaPage(request.url)) },
  blocked: { intercept: ({ response }) => sendText(response, 403, 'Acesso negado.') },
  http_error: { intercept: ({ response }) => sendText(response, 503, 'Service Unavailable') },
  connection_reset: { intercept: ({ response }) => response.destroy() },
  redirect_loop: { intercept: ({ request, response }) => sendRedirect(response, request.url) },
  // The `.invalid` top-level domain is reserved and never resolves.
  redirect_outside: { intercept: ({ response }) => sendRedirect(response, 'https://outside.invalid/') },
  slow: {
    intercept({ response }, runStateFlow) {
      const timer = setTimeout(runStateFlow, SLOW_RESPONSE_DELAY_MS);
      response.on('close', () => clearTimeout(timer));
    },
  },
  endless: {
    intercept({ response }) {
      response.writeHead(200, { 'content-type': 'text/html' });
      const timer = setInterval(() => response.write(' '), ENDLESS_CHUNK_INTERVAL_MS);
      response.on('close', () => clearInterval(timer));
    },
  },
  decompression_bomb: {
    intercept({ response }) {
      response.writeHead(200, { 'content-type': 'text/html', 'content-encoding': 'gzip' });
      // The client is expected to close the connection long before the last of these 1,024 MiB.
      pipeline(Readable.from(BOMB_CHUNKS), createGzip(), response, () => {});
    },
  },
};
