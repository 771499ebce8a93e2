import { ACCESS_KEY_SOURCE } from '@sobrou/domain/nfce/accessKey';
import { PORTALS } from '@sobrou/domain/nfce/portals';

export const POLL_INTERVAL_MS = 300;

/**
 * The script that the portal WebView injects into each top-level page. It is a string because Hermes keeps
 * no function source. It polls the page and its same-origin frames, and posts the JSON
 * `{ signature, text, contentType }` when a receipt with its items, or a final refusal, is unchanged between
 * two polls. `signature` identifies that finding, and a page posts each finding once.
 */
const POLL_FUNCTION_SOURCE = String.raw`(servesXml) => {
  if (window.isSobrouPolling) return;
  window.isSobrouPolling = true;

  const ITEM_SELECTOR = [
    '.Rqtd', // tabresult
    '#myTable td:first-child', // portalsped
    '.list-group-item p small', // decvisualizador
    '#tbItensList tr + tr', // mdadosnfce
    'td.NFCDetalhe_Item:last-child', // nfcdetalhe
    '.fixo-prod-serv-descricao span', // completa
  ].join();
  const ACCESS_KEY_PATTERN = /${ACCESS_KEY_SOURCE}/;
  const CAPTCHA_SELECTOR = '[data-sitekey], [id*="captcha" i], [name*="captcha" i], img[src*="captcha" i]';
  const NOTICE_SELECTOR = '[class*="erro" i], [id*="erro" i], [id*="invalido" i], .alert-danger';
  const REFUSAL_PATTERNS = [
    /\b(nota|nfc?-?e|documento|chave)\b[^.\n]{0,100}(nao (foi )?(consta|existe|encontrad|localizad)|inexistente)/i,
    /nao foi possivel (encontrar|localizar) (\w+ )?(nota|nfc?-?e|documento|chave)/i,
    /ainda nao (foi |esta )?(autorizad|transmitid|recebid|processad)/i,
    /\b(nota|nfc?-?e|documento|uso)( fiscal)?( foi| esta| encontra-se)? (cancelad|denegad)[ao]\b/i,
  ];
  const postedSignatures = new Set();
  let previousSignature = null;
  let sourceDocument = null;

  function listDocuments(parentDocument) {
    // contentDocument is null for a frame of another origin.
    const frames = [...parentDocument.querySelectorAll('iframe, frame')].filter((frame) => frame.contentDocument);
    return [parentDocument].concat(...frames.map((frame) => listDocuments(frame.contentDocument)));
  }

  function findXmlReceipt(candidate) {
    // A browser's XML viewer nests the original root inside its own markup. Without items it is a refusal.
    const root = candidate.getElementsByTagNameNS('*', 'nfeProc')[0];
    const itemCount = candidate.getElementsByTagNameNS('*', 'det').length;
    return root && { root, mediaType: 'text/xml', signature: 'xml:' + itemCount };
  }

  function countItems(root) {
    // The escaped layout holds another layout as text until the portal's script has rendered it.
    const isEscaped = root.querySelector('DANFE_NFCE_HTML') || /(DanfeNFCe|XmlNFE)\(/.test(root.textContent);
    const escapedItems = isEscaped && root.textContent.match(/class=\\?"(Rqtd|fixo-prod-serv-descricao)/g);
    return (escapedItems || root.querySelectorAll(ITEM_SELECTOR)).length;
  }

  function findHtmlReceipt(candidate) {
    const root = candidate.documentElement;
    const itemCount = countItems(root);
    const keyMatch = itemCount > 0 && ACCESS_KEY_PATTERN.exec(root.textContent.replace(/[\s./-]/g, ''));
    return keyMatch && { root, mediaType: 'text/html', signature: keyMatch[0] + ':' + itemCount };
  }

  function getVisibleText(element) {
    // innerText omits hidden descendants only when the element itself is rendered.
    return element && element.getClientRects().length > 0 ? element.innerText : '';
  }

  function findRefusal(candidate) {
    // A captcha form's help text can mention any refusal, so only its error notices count.
    const hasCaptcha = candidate.querySelector(CAPTCHA_SELECTOR) !== null;
    const elements = hasCaptcha ? [...candidate.querySelectorAll(NOTICE_SELECTOR)] : [candidate.body];
    const text = elements.map(getVisibleText).join('\n').normalize('NFD').replace(/[\u0300-\u036f]/g, '');
    const isRefusal = REFUSAL_PATTERNS.some((pattern) => pattern.test(text));
    return isRefusal && { root: candidate.documentElement, mediaType: 'text/html', signature: 'refusal' };
  }

  function findResult() {
    const candidates = [sourceDocument, ...listDocuments(document)].filter(
      (candidate) => candidate && candidate.documentElement && candidate.readyState !== 'loading',
    );
    for (const find of [findXmlReceipt, findHtmlReceipt, findRefusal]) {
      const result = candidates.map(find).find(Boolean);
      if (result) return result;
    }
    return null;
  }

  function pollPage() {
    const result = findResult();
    const signature = result && result.signature;
    const isStable = signature !== null && signature === previousSignature;
    previousSignature = signature;
    if (!isStable || postedSignatures.has(signature)) return;

    const { root, mediaType } = result;
    const text = mediaType === 'text/xml' ? new XMLSerializer().serializeToString(root) : root.outerHTML;
    const contentType = mediaType + '; charset=utf-8';
    postedSignatures.add(signature);
    window.ReactNativeWebView.postMessage(JSON.stringify({ signature, text, contentType }));
  }

  // An XSLT stylesheet replaces the XML with markup of unknown structure, so the source is requested again.
  if (servesXml && !findResult()) {
    fetch(location.href)
      .then((response) => response.text())
      .then((text) => (sourceDocument = new DOMParser().parseFromString(text, 'text/xml')))
      .catch(() => (sourceDocument = null));
  }
  pollPage();
  setInterval(pollPage, ${POLL_INTERVAL_MS});
}`;

/** Returns the script for the portal of `uf`. iOS needs its last value to be serializable. */
export function createPortalScript(uf) {
  return `(${POLL_FUNCTION_SOURCE})(${PORTALS[uf].servesXml}); true;`;
}
