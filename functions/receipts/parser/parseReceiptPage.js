import { MAX_PAGE_BYTES, MAX_RECEIPT_ITEMS } from '@sobrou/domain/nfce/limits';
import { decodeBuffer } from 'encoding-sniffer';
import { classifyFailure, isCancelled } from './failures.js';
import { readJsonEnvelope } from './jsonEnvelope.js';
import * as completa from './layouts/completa.js';
import * as decvisualizador from './layouts/decvisualizador.js';
import { findEscapedMarkup } from './layouts/escaped.js';
import * as mdadosnfce from './layouts/mdadosnfce.js';
import * as nfcdetalhe from './layouts/nfcdetalhe.js';
import * as nfeproc from './layouts/nfeproc.js';
import * as portalsped from './layouts/portalsped.js';
import * as tabresult from './layouts/tabresult.js';
import { MarkupIndex, MarkupLimitError } from './markupIndex.js';
import { validateReceipt } from './validateReceipt.js';

// Each exports `findItemRows(page)` and `readReceipt(page, rows)`. The first with item rows is used.
const LAYOUTS = [nfeproc, tabresult, completa, decvisualizador, mdadosnfce, nfcdetalhe, portalsped];
// A browser's viewer around a portal's own envelope.
const MAX_ENVELOPE_DEPTH = 2;
// `decodeBuffer` ignores unknown labels but throws on `x-user-defined`.
const CHARSET_PATTERN = /charset=["']?(?!x-user-defined)([\w-]+)/i;
const JSON_OBJECT_PATTERN = /^\s*\{/;

function parseEnvelope(jsonText, envelopeDepth) {
  const { markup, outcome } = readJsonEnvelope(jsonText);
  return markup ? parseText(markup, envelopeDepth + 1) : { outcome };
}

function parseText(text, envelopeDepth) {
  if (envelopeDepth > MAX_ENVELOPE_DEPTH) return { outcome: 'unknown_layout' };
  if (JSON_OBJECT_PATTERN.test(text)) return parseEnvelope(text.trim(), envelopeDepth);

  const page = new MarkupIndex(text);
  for (const layout of LAYOUTS) {
    const rows = layout.findItemRows(page);
    if (rows.length === 0) continue;
    if (rows.length > MAX_RECEIPT_ITEMS) return { outcome: 'too_large' };
    return isCancelled(page)
      ? { outcome: 'cancelled' }
      : validateReceipt(layout.readReceipt(page, rows), page);
  }

  // A browser shows a JSON response as the text of a `pre` element.
  const innerText = JSON_OBJECT_PATTERN.test(page.text) ? page.text : findEscapedMarkup(page);
  return innerText ? parseText(innerText, envelopeDepth + 1) : { outcome: classifyFailure(page) };
}

/**
 * Parses a portal's response. The result holds no data about the buyer. The access key, CNPJ and
 * GTINs are as printed; the caller validates them.
 *
 * @param {{ body: Buffer|string, contentType?: string }} response A string `body` is already decoded.
 * @returns {{ outcome: 'receipt', receipt: object } | { outcome: 'captcha'|'not_found'|'cancelled'|
 *   'portal_error'|'redirect'|'incomplete'|'unknown_layout'|'too_large' }}
 */
export function parseReceiptPage({ body, contentType }) {
  if (Buffer.byteLength(body) > MAX_PAGE_BYTES) return { outcome: 'too_large' };
  const transportLayerEncodingLabel = CHARSET_PATTERN.exec(contentType)?.[1];
  const text =
    typeof body === 'string'
      ? body
      : decodeBuffer(body, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' });
  try {
    return parseText(text, 0);
  } catch (error) {
    if (error instanceof MarkupLimitError) return { outcome: 'too_large' };
    throw error;
  }
}
