// States and stylesheet versions differ in details of the same layout.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderReceiptPage } from '../../../dev/portal/layouts/index.js';
import { createReceipt } from '../../../dev/portal/receiptFactory.js';
import { parseReceiptPage } from './parseReceiptPage.js';

const ITEMS = [
  { rawName: 'TOMATE KG', quantity: 1.255, unit: 'KG', unitPrice: 8 },
  { rawName: 'ARROZ 5KG', unitPrice: 25 },
];

const VARIANTS = [
  ['completa', 'values outside a span', /<(\/?)span>/g, '<$1p>'],
  ['completa', 'another issue time label', 'Data de Emissão', 'Data/Hora Emissão:'],
  ['completa', 'a colon after each label', /<\/label>/g, ':$&'],
  [
    'completa',
    'tab buttons that share the ids of the tabs',
    '<div id="NFe">',
    '<a id="NFe"></a><a id="Emitente"></a><a id="Totais"></a>$&',
  ],
  [
    'completa',
    'no totals tab',
    /(<div id="NFe">.*?<tr>)(.*)<div id="Totais">.*?<\/div>/s,
    '$1<td><label>Valor Total da Nota Fiscal</label><span>33,04</span></td>$2',
  ],
  ['mdadosnfce', 'an empty copy of the item table', '<table id="tbItensList">', '$&</table>$&'],
  ['mdadosnfce', 'store fields without labels', /(Emitente">)[^:<]+: /g, '$1'],
  ['mdadosnfce', 'a total that is net of the discount', '35,04', '33,04'],
  ['tabresult', 'a decimal point in a quantity', '1,255', '1.255'],
  ['nfcdetalhe', 'a decimal point in a quantity', '1,255', '1.255'],
];

for (const [layoutName, description, pattern, replacement] of VARIANTS) {
  test(`reads ${layoutName} with ${description}`, () => {
    const receipt = createReceipt({ items: ITEMS, discountCents: 200 });
    receipt.items[1].lineDiscountCents = 200;
    // A cash payment may include change, so it cannot supply the total.
    const body = renderReceiptPage(layoutName, receipt).body.replace('Cartão de Débito', 'Dinheiro');
    const variantBody = body.replace(pattern, replacement);
    assert.notEqual(variantBody, body);
    assert.deepEqual(parseReceiptPage({ body: variantBody }), {
      outcome: 'receipt',
      receipt: parseReceiptPage({ body }).receipt,
    });
  });
}
