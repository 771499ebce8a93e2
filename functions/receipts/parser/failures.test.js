import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAILURE_OUTCOMES, renderFailurePage, renderReceiptPage } from '../../../dev/portal/layouts/index.js';
import { createReceipt } from '../../../dev/portal/receiptFactory.js';
import { parseReceiptPage } from './parseReceiptPage.js';

const IMAGE_CAPTCHA = '<img id="img_captcha" src="image.aspx">';
const FIREWALL_SCRIPT = '<script src="/TSPD/?type=18"></script>';

const BODIES_BY_OUTCOME = {
  captcha: [
    '<div class="g-recaptcha"></div>',
    '<div class="h-captcha"></div>',
    '<script src="https://challenges.cloudflare.com/turnstile/v0/api.js"></script><p>Em caso de erro, recarregue.</p>',
    '<title>Just a moment...</title>',
    FIREWALL_SCRIPT,
    `${IMAGE_CAPTCHA}<p>Se a nota não foi encontrada, aguarde.</p>`,
    `${IMAGE_CAPTCHA}<div style="display: none"><div class="alert-danger">NFC-e não encontrada</div></div>`,
    '<div class="avisoErro">Erro na digitação.</div><p>Código reCaptcha inválido.</p>',
  ],
  not_found: [
    '<p>NFC-e não encontrada.</p>',
    '<p>Não foi possível localizar a nota.</p>',
    `${IMAGE_CAPTCHA}<span id="lbl_invalido">Documento inexistente</span>`,
    `${FIREWALL_SCRIPT}<p>A NFC-e emitida em contingência ainda não foi autorizada.</p>`,
    '{"xml":null,"erro":"Nota fiscal não localizada"}',
    '<Map><MESSAGE>NFC-e nao encontrada</MESSAGE><STATUS>ERROR</STATUS></Map>',
  ],
  cancelled: ['{"erro":"NFC-e cancelada"}', '<retConsSitNFe><cStat>101</cStat></retConsSitNFe>'],
  portal_error: [
    'Service Unavailable',
    '<title>Consulta NFC-e</title><h1>Página não encontrada</h1>',
    '<p>Url do QRCode mal formatado.</p>',
    '<html><body>Url do QRCode mal formatado.',
    '<form><input type="hidden" name="msgErro" value="QRCode mal formatado"></form>',
    '{"mensagem":"Url do QRCode mal formatado."}',
    '<p>Sistema em manutenÃ§Ã£o</p>',
    `${IMAGE_CAPTCHA}<span id="lbl_invalido">Ocorreu um erro no processamento.</span>`,
    `${FIREWALL_SCRIPT}<p>Hash inválido</p>`,
    '<nfeProc><erro>100</erro><consulta>0</consulta>null</nfeProc>',
    '{"erro":{"codigo":500}}',
    '<html ng-app="consulta"><script src="/recaptcha/api.js"></script><div ng-view></div></html>',
  ],
  redirect: [
    '<meta http-equiv="Refresh" content="0; URL=/consulta">',
    '<script src="/turnstile/v0/api.js"></script><iframe src="/nfce/render/danfeNFCe?chNFe=1"></iframe>',
  ],
  incomplete: ['{"xml":"<div'],
  unknown_layout: [
    '',
    '{}',
    '{',
    '[]',
    '<table id="tabResult"></table>',
    '<table id="myTable"><tr><td>1</td></tr></table>',
  ],
};

for (const outcome of FAILURE_OUTCOMES) {
  test(`classifies the dev portal's ${outcome} page`, () => {
    assert.deepEqual(parseReceiptPage(renderFailurePage(outcome)), { outcome });
  });

  for (const body of BODIES_BY_OUTCOME[outcome]) {
    test(`classifies ${JSON.stringify(body)} as ${outcome}`, () => {
      assert.deepEqual(parseReceiptPage({ body: Buffer.from(body) }), { outcome });
    });
  }
}

for (const [layoutName, searchText, replacement, expectedOutcome] of [
  ['tabresult', '</body>', '<input type="hidden" id="hdfNotaCancelada">$&', 'cancelled'],
  ['tabresult', '</body>', '<input type="hidden" id="hdfNotaDenegada">$&', 'cancelled'],
  ['tabresult', '<div id="avisos">', '$&NFC-e CANCELADA', 'cancelled'],
  ['completa', 'AUTORIZADA', 'CANCELADA', 'cancelled'],
  ['mdadosnfce', 'Autorizada', 'Denegada', 'cancelled'],
  ['nfeproc', '<cStat>100', '<cStat>101', 'cancelled'],
  ['nfeproc', '</proc>', '$&<evento><tpEvento>110111</tpEvento></evento>', 'cancelled'],
  [
    'tabresult',
    '</body>',
    `<script>$('#hdfNotaCancelada')</script>${FIREWALL_SCRIPT}${IMAGE_CAPTCHA}`,
    'receipt',
  ],
  ['tabresult', '</body>', '<div class="alert d-none">NFC-e cancelada</div>', 'receipt'],
  ['tabresult', '</body>', '<li>Substitui a nota cancelada 12</li>', 'receipt'],
  ['tabresult', '</body>', '<div hidden><h2>NFC-e cancelada</h2></div>', 'receipt'],
]) {
  test(`classifies ${layoutName} with ${replacement} as ${expectedOutcome}`, () => {
    const { body } = renderReceiptPage(layoutName, createReceipt());
    assert.ok(body.includes(searchText));
    assert.equal(parseReceiptPage({ body: body.replace(searchText, replacement) }).outcome, expectedOutcome);
  });
}
