import { formatAmount } from '@sobrou/domain/money';
import { formatAccessKey, formatCnpj, formatDecimal, formatLocalTime } from './format.js';
import { createHtmlResponse, markup } from './markup.js';
import { describeBuyer } from './tabresult.js';

function renderCells(...cells) {
  return cells.map((cell) => markup`<td class="NFCDetalhe_Item">${cell}</td>`);
}

function renderItem(item, index) {
  const cells = renderCells(
    String(index + 101).padStart(18, '0'),
    item.rawName,
    formatDecimal(item.quantity),
    item.unit,
    formatDecimal(item.unitPrice),
    formatAmount(item.lineTotalCents),
  );
  return markup`<tr id="Item + ${index + 1}">${cells}</tr>`;
}

export function renderNfcdetalhe(receipt) {
  const { store } = receipt;
  return createHtmlResponse(markup`<table class="NFCCabecalho">
<tr><td class="NFCCabecalho_SubTitulo">${store.name}</td></tr>
<tr><td class="NFCCabecalho_SubTitulo1">CNPJ: ${formatCnpj(store.cnpj)} Inscrição Estadual: 0010000001</td></tr>
<tr><td class="NFCCabecalho_SubTitulo1">${store.address}</td></tr>
<tr><td class="NFCCabecalho_SubTitulo">Série: 1 Data de Emissão: ${formatLocalTime(receipt.issuedAt)}</td></tr>
<tr><td class="NFCCabecalho_SubTitulo">CHAVE DE ACESSO</td></tr>
<tr><td class="NFCCabecalho_SubTitulo">${formatAccessKey(receipt.accessKey)}</td></tr>
<tr><td class="NFCCabecalho_SubTitulo">${describeBuyer(receipt.buyer)}</td></tr>
</table>
<table class="NFCCabecalho">
<tr>${renderCells('Código', 'Descrição', 'Qtde', 'Un', 'Vl Unit', 'Vl Total')}</tr>
${receipt.items.map(renderItem)}
</table>
<table class="NFCCabecalho">
<tr>${renderCells('Valor total R$', formatAmount(receipt.totalCents))}</tr>
<tr>${renderCells('Valor descontos R$', formatAmount(receipt.discountCents))}</tr>
<tr>${renderCells('FORMA PAGAMENTO', 'VALOR PAGO R$')}</tr>
<tr>${renderCells('Cartão de Débito', formatAmount(receipt.totalCents))}</tr>
</table>`);
}
