import { formatAmount } from '@sobrou/domain/money';
import { formatAccessKey, formatCnpj, formatDecimal, formatLocalTime } from './format.js';
import { createHtmlResponse, markup } from './markup.js';
import { describeBuyer, listSummaryRows } from './tabresult.js';

function renderItem(item, index) {
  return markup`<li class="list-group-item">
<div class="row"><p class="h6">${item.rawName}<small> (Cód: ${index + 101}) </small></p><p class="h6">Vl. Total</p></div>
<div class="row">
<div class="col-9"><span><strong>Qtde.: </strong>${item.quantity.toFixed(4)}<strong> UN: </strong>${item.unit}
<strong>Vl. Unit.: </strong>${formatDecimal(item.unitPrice, 2)}</span></div>
<div class="col-3"><span>${formatAmount(item.lineTotalCents)}</span></div>
</div>
</li>`;
}

function renderRow([label, value]) {
  return markup`<li class="list-group-item"><strong>${label}</strong> <span>${value}</span></li>`;
}

function renderCard(header, rows) {
  return markup`<div class="card"><div class="card-header">${header}</div><ul class="list-group">${rows}</ul></div>`;
}

export function renderDecvisualizador(receipt) {
  const { name, cnpj, address } = receipt.store;
  return createHtmlResponse([
    renderCard(
      markup`<div class="col">${name}</div><div>CNPJ: ${formatCnpj(cnpj)}</div><div>${address}</div>`,
      [receipt.items.map(renderItem), listSummaryRows(receipt).map(renderRow)],
    ),
    renderCard('Consumidor', renderRow(['', describeBuyer(receipt.buyer)])),
    renderCard('Informações gerais da Nota', [
      renderRow(['Chave de acesso:', formatAccessKey(receipt.accessKey)]),
      renderRow(['Emissão:', formatLocalTime(receipt.issuedAt)]),
    ]),
  ]);
}
