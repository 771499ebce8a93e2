import { renderShell } from './envelopes.js';
import { createHtmlResponse, markup } from './markup.js';

function renderNotice(message) {
  return createHtmlResponse(markup`<div class="alert alert-danger">${message}</div>`);
}

const RESPONSES_BY_OUTCOME = {
  captcha: createHtmlResponse(markup`<form method="post">
<h1>Consulta de NFC-e</h1>
<div class="cf-turnstile" data-sitekey="development"></div>
<button type="submit">Não sou um robô</button>
</form>`),
  not_found: renderNotice('A chave de acesso informada não consta na base de dados.'),
  cancelled: renderNotice('NFC-e cancelada pelo emitente.'),
  portal_error: renderNotice('Serviço temporariamente indisponível. Tente novamente mais tarde.'),
  redirect: renderShell({ accessKey: '' }),
  incomplete: {
    body: '<table id="tabResult"><tr><td><span class="txtTit">ARROZ 5KG</span><span class="Rqtd">Qtde.:',
    contentType: 'text/html; charset=utf-8',
  },
  unknown_layout: createHtmlResponse(markup`<h1>Secretaria da Fazenda</h1><p>Conheça o novo portal.</p>`),
};

export const FAILURE_OUTCOMES = Object.keys(RESPONSES_BY_OUTCOME);

/** Returns a `{ body, contentType }` response that the parser classifies as `outcome`. */
export function renderFailurePage(outcome) {
  if (!FAILURE_OUTCOMES.includes(outcome)) {
    throw new RangeError(`outcome must be one of ${FAILURE_OUTCOMES.join(', ')}; received ${outcome}`);
  }
  return { ...RESPONSES_BY_OUTCOME[outcome] };
}
