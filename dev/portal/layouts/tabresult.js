import { formatAmount } from '@sobrou/domain/money';
import { formatAccessKey, formatCnpj, formatDecimal, formatLocalTime } from './format.js';
import { createHtmlResponse, markup } from './markup.js';

function renderItem(item, index) {
  return markup`<tr id="Item + ${index + 1}">
<td><span class="txtTit">${item.rawName}</span> <span class="RCod">(Código: ${index + 101})</span><br>
<span class="Rqtd"><strong>Qtde.:</strong>${formatDecimal(item.quantity)}</span>
<span class="RUN"><strong>UN: </strong>${item.unit}</span>
<span class="RvlUnit"><strong>Vl. Unit.:</strong>&nbsp;${formatDecimal(item.unitPrice)}</span></td>
<td class="txtTit noWrap">Vl. Total<br><span class="valor">${formatAmount(item.lineTotalCents)}</span></td>
</tr>`;
}

/** Returns the `[label, value]` rows of the national DANFE summary. */
export function listSummaryRows({ items, grossCents, discountCents, surchargeCents, totalCents }) {
  return [
    ['Qtd. total de itens:', items.length],
    (discountCents > 0 || surchargeCents > 0) && ['Valor total R$:', formatAmount(grossCents)],
    discountCents > 0 && ['Descontos R$:', formatAmount(discountCents)],
    surchargeCents > 0 && ['Acréscimos R$:', formatAmount(surchargeCents)],
    ['Valor a pagar R$:', formatAmount(totalCents)],
    ['Forma de pagamento:', 'Valor pago R$:'],
    ['Cartão de Débito', formatAmount(totalCents)],
  ].filter(Boolean);
}

function renderSummaryRow([label, value]) {
  return markup`<div id="linhaTotal"><label>${label}</label> <span class="totalNumb">${value}</span></div>`;
}

export function describeBuyer(buyer) {
  return buyer ? `CPF: ${buyer.cpf} Nome: ${buyer.name}` : 'Consumidor não identificado';
}

export function renderTabresultFragment(receipt) {
  const { store } = receipt;
  return markup`<div data-role="content">
<div id="conteudo">
<div id="avisos"></div>
<div class="txtCenter">
<div id="u20" class="txtTopo">${store.name}</div>
<div class="text">CNPJ: ${formatCnpj(store.cnpj)}</div>
<div class="text">${store.address}</div>
</div>
<table id="tabResult">${receipt.items.map(renderItem)}</table>
<div id="totalNota">${listSummaryRows(receipt).map(renderSummaryRow)}</div>
</div>
<div id="infos">
<h4>Informações gerais da Nota</h4>
<ul><li><strong>Número: </strong>1<strong> Série: </strong>1
<strong>Emissão: </strong>${formatLocalTime(receipt.issuedAt)} - Via Consumidor</li></ul>
<h4>Chave de acesso</h4>
<ul><li><span class="chave">${formatAccessKey(receipt.accessKey)}</span></li></ul>
<h4>Consumidor</h4>
<ul><li>${describeBuyer(receipt.buyer)}</li></ul>
</div>
</div>`;
}

export function renderTabresult(receipt) {
  return createHtmlResponse(renderTabresultFragment(receipt));
}
