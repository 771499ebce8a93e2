// Invented pages with the structure of each state portal's layout.
import { sumLineTotals } from '@sobrou/domain/nfce/receiptAmounts';
import { renderCompleta } from './completa.js';
import { renderDecvisualizador } from './decvisualizador.js';
import { renderEscaped, renderEscapedXml, renderJsonEnvelope, renderShell } from './envelopes.js';
import { renderMdadosnfce } from './mdadosnfce.js';
import { renderNfcdetalhe } from './nfcdetalhe.js';
import { renderNfeproc } from './nfeproc.js';
import { renderPortalsped } from './portalsped.js';
import { renderTabresult } from './tabresult.js';

export { FAILURE_OUTCOMES, renderFailurePage } from './failures.js';

const RENDERERS = {
  tabresult: renderTabresult,
  escaped: renderEscaped,
  'escaped-xml': renderEscapedXml,
  'json-envelope': renderJsonEnvelope,
  portalsped: renderPortalsped,
  decvisualizador: renderDecvisualizador,
  mdadosnfce: renderMdadosnfce,
  nfcdetalhe: renderNfcdetalhe,
  completa: renderCompleta,
  nfeproc: renderNfeproc,
  shell: renderShell,
};

/** The layouts that contain the receipt; `shell` only points to it. */
export const LAYOUT_NAMES = Object.keys(RENDERERS).filter((layoutName) => layoutName !== 'shell');

/**
 * Returns the `{ body, contentType }` response that shows `receipt`, which has the parser's shape
 * plus an optional `buyer: { cpf, name }` and `surchargeCents` (by default, the part of `totalCents`
 * that the lines and the discount do not explain).
 */
export function renderReceiptPage(layoutName, receipt) {
  if (!Object.hasOwn(RENDERERS, layoutName)) {
    throw new RangeError(
      `layoutName must be one of ${Object.keys(RENDERERS).join(', ')}; received ${layoutName}`,
    );
  }
  const grossCents = sumLineTotals(receipt.items);
  const { totalCents, discountCents = 0, surchargeCents = totalCents + discountCents - grossCents } = receipt;
  return RENDERERS[layoutName]({ ...receipt, discountCents, surchargeCents, grossCents });
}
