import { createPortalScript } from '../../services/receipts/portalScript.js';
import { escapeHtml, renderHtmlPage } from './html.js';
import { toDevPortalPath } from './transport.js';

/**
 * Returns a page that does a WebView's job for `dev/PortalFrame.js`, which cannot inject a script across
 * origins. It frames the dev portal's version of `url`, runs the production script in each page that
 * loads there, and posts `{ type: 'message', data }`, `{ type: 'loadEnd' }` and `{ type: 'error' }` to its parent.
 */
export function renderWebViewPage({ uf, url }) {
  return renderHtmlPage({
    title: 'WebView',
    style:
      'body { margin: 0; } iframe { display: block; width: 100%; height: 100vh; border: 0; background: #fff; }',
    content: `<script>
      function injectScript(frame) {
        if (frame.contentDocument) {
          frame.contentWindow.ReactNativeWebView = { postMessage: (data) => parent.postMessage({ type: 'message', data }, '*') };
          frame.contentWindow.eval(frame.dataset.script);
        } else {
          parent.postMessage({ type: 'error' }, '*');
        }
        parent.postMessage({ type: 'loadEnd' }, '*');
      }</script>
      <iframe title="Portal" src="${escapeHtml(toDevPortalPath(url))}" data-script="${escapeHtml(createPortalScript(uf))}"
        onload="injectScript(this)"></iframe>`,
  });
}
