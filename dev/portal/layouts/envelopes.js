// Responses that wrap the tabresult markup, or point to it.
import { createHtmlResponse, createXmlResponse, markup, trustMarkup } from './markup.js';
import { renderTabresultFragment } from './tabresult.js';

/** Goiás: the markup is a JavaScript string that the page inserts into itself. */
export function renderEscaped(receipt) {
  const stringContent = JSON.stringify(String(renderTabresultFragment(receipt)))
    .slice(1, -1)
    .replaceAll('</', '<\\/');
  return createHtmlResponse(markup`<div id="danfe-nfce-container"></div>
<script>
window.DanfeNFCe = function (selector, imagePath, content) { document.querySelector(selector).innerHTML = content; };
</script>
<script>new DanfeNFCe('#danfe-nfce-container', '/nfeweb/imagens/', '${trustMarkup(stringContent)}');</script>`);
}

/** Goiás: the markup is entity-escaped text in XML. */
export function renderEscapedXml(receipt) {
  return createXmlResponse(markup`<Map><MESSAGE/><STATUS>SUCCESS</STATUS><PARAMS>
<DANFE_NFCE_HTML>${String(renderTabresultFragment(receipt))}</DANFE_NFCE_HTML>
</PARAMS></Map>`);
}

/** Goiás: the outer page, which loads the receipt in a frame. */
export function renderShell({ accessKey }) {
  return createHtmlResponse(markup`<h1>Consulta da NFC-e</h1>
<iframe title="DANFE NFC-e" width="100%" height="600" src="/nfeweb/sites/nfce/render/danfeNFCe?chNFe=${accessKey}"></iframe>`);
}

/** Ceará: the API response. */
export function renderJsonEnvelope(receipt) {
  return {
    body: JSON.stringify({ xml: String(renderTabresultFragment(receipt)), erro: null }),
    contentType: 'application/json; charset=utf-8',
  };
}
