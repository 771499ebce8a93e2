// What each state's portal does between the QR URL and the receipt, according to public reports.
import { requiresBrowser } from '@sobrou/domain/nfce/portals';
import { sendPage, sendRedirect, sendText } from './html.js';
import {
  renderApplicationPage,
  renderCaptchaPage,
  renderChallengePage,
  renderFramePage,
} from './intermediatePages.js';

const SESSION_COOKIE = 'JSESSIONID=dev';
const STATE_LAYOUTS = {
  DF: 'decvisualizador',
  GO: 'escaped',
  MG: 'portalsped',
  PE: 'nfeproc',
  RN: 'mdadosnfce',
};

export function getStateLayout(uf) {
  return STATE_LAYOUTS[uf] ?? 'tabresult';
}

function startSession(response) {
  response.setHeader('set-cookie', `${SESSION_COOKIE}; Path=/; HttpOnly`);
}

/** A browser is exempt: the app frames the dev portal, and browsers can withhold a frame's cookies. */
function hasSession({ request, portalOrigin }) {
  return !portalOrigin || Boolean(request.headers.cookie?.includes(SESSION_COOKIE));
}

function serveDirectly({ response, page }) {
  sendPage(response, page);
}

function serveAfterCaptcha({ request, response, page }) {
  sendPage(response, request.method === 'POST' ? page : renderCaptchaPage(request.url));
}

function serveAsLatin1({ response, page }) {
  const body = page.body.replace(/[\u0100-\u{10ffff}]/gu, (character) => `&#${character.codePointAt(0)};`);
  sendPage(response, { body, contentType: page.contentType.replace(/utf-8/i, 'iso-8859-1') });
}

function serveAfterRedirect({ response, url, isEntry, page }) {
  if (!isEntry) return sendPage(response, page);
  sendRedirect(response, `/NFCeConsultaPublica/Paginas/ConsultaQRCode.aspx${url.search}`);
}

function serveAfterSessionRedirect(exchange) {
  const { response, url, isEntry } = exchange;
  if (!isEntry) return hasSession(exchange) ? serveDirectly(exchange) : serveAfterCaptcha(exchange);
  startSession(response);
  sendRedirect(response, `modulos/geral/NFCEC_consulta_danfe.aspx${url.search}`);
}

function serveInFrame(exchange) {
  const { response, url, accessKey, isEntry, page } = exchange;
  const framePath = '/nfeweb/sites/nfce/render/danfeNFCe';
  if (isEntry) {
    startSession(response);
    return sendPage(response, renderFramePage(`${framePath}?chNFe=${accessKey}`));
  }
  if (url.pathname !== framePath || !hasSession(exchange)) return sendText(response, 403, 'Sessão expirada.');
  sendPage(response, page);
}

function serveThroughJsonApi({ request, response, url, accessKey, isEntry, page }) {
  if (isEntry) {
    const htmlExpression = `fetch('/nfce/api/notasFiscal/qrcodev3/', { method: 'POST', body: '{"chave_acesso":"${accessKey}"}' })
      .then((response) => response.json()).then(({ xml }) => xml)`;
    return sendPage(response, renderApplicationPage(htmlExpression));
  }
  if (request.method !== 'POST' || !/^\/nfce\/api\/notasFiscal\/qrcodev[23]\/$/.test(url.pathname)) {
    return sendText(response, 404, 'Not Found');
  }
  sendPage(response, {
    body: JSON.stringify({ xml: page.body, erro: null }),
    contentType: 'application/json',
  });
}

function serveAfterChallenge({ request, response, url, portalOrigin, isEntry, page }) {
  if (!isEntry)
    return sendPage(response, request.method === 'POST' ? page : renderChallengePage(request.url));
  // The real portal redirects to HTTP although that port is closed.
  const cleartextOrigin = portalOrigin?.replace('https:', 'http:') ?? '';
  sendRedirect(response, `${cleartextOrigin}/consultaNFCe/paginas/consultaQRCode.faces${url.search}`);
}

const STATE_FLOWS = {
  AM: serveAsLatin1,
  BA: serveAfterSessionRedirect,
  CE: serveThroughJsonApi,
  GO: serveInFrame,
  PA: serveDirectly,
  RJ: serveAfterChallenge,
  SP: serveAfterRedirect,
};

export function getStateFlow(uf) {
  return STATE_FLOWS[uf] ?? (requiresBrowser(uf) ? serveAfterCaptcha : serveDirectly);
}

/** Pará has the payload in the URL fragment, which only its application can read, and refuses servers. */
export function serveFragmentApplication({ response, portalOrigin }) {
  if (portalOrigin) return sendText(response, 410, 'Gone');
  sendPage(
    response,
    renderApplicationPage(`fetch('?' + location.hash.split('?')[1]).then((response) => response.text())`),
  );
}
