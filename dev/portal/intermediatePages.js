// Pages that portals show before a receipt.
import { escapeHtml, renderHtmlPage } from './html.js';

const TITLE = 'Consulta de NFC-e';

function renderForm(action, content) {
  return `<form method="post" action="${escapeHtml(action)}">${content}</form>`;
}

/** A captcha that one click passes. A POST to `action` is the proof. */
export function renderCaptchaPage(action) {
  return renderHtmlPage({
    title: TITLE,
    style: `body { margin: 0; font: 16px/1.5 sans-serif; color: #222; background: #fff; text-align: center; }
      h1 { margin: 0 0 32px; padding: 16px; font-size: 18px; color: #fff; background: #24486b; }
      button { padding: 20px 32px; font: inherit; color: inherit; background: #f7f7f7; border: 1px solid #888; cursor: pointer; }
      button::before { content: ''; display: inline-block; width: 20px; height: 20px; margin-right: 12px;
        vertical-align: middle; background: #fff; border: 2px solid #555; }`,
    content: `<main><h1>Portal de desenvolvimento</h1><p>Confirme que você é humano para ver a nota.</p>
      ${renderForm(action, '<div class="cf-turnstile" data-sitekey="dev"><button>Não sou um robô</button></div>')}</main>`,
  });
}

/** A firewall's script challenge, which a browser passes unattended. */
export function renderChallengePage(action) {
  return renderHtmlPage({
    title: TITLE,
    content: `${renderForm(action, '')}<script>window['bobcmn'] = '/TSPD/'; document.forms[0].submit();</script>
      <noscript>Please enable JavaScript to view the page content.</noscript>`,
  });
}

export function renderFramePage(frameUrl) {
  return renderHtmlPage({
    title: TITLE,
    style: 'iframe { width: 100%; height: 95vh; border: 0; }',
    content: `<iframe class="iframe-danfe-nfce" title="DANFE" src="${escapeHtml(frameUrl)}"></iframe>`,
  });
}

/** A single-page application. `htmlExpression` is browser code for a promise of the receipt's markup. */
export function renderApplicationPage(htmlExpression) {
  return renderHtmlPage({
    title: TITLE,
    content: `<div ng-app ng-view>Carregando…</div><script>
      addEventListener('load', async () => {
        document.querySelector('[ng-view]').innerHTML = await ${htmlExpression};
      });</script>`,
  });
}
