import { formatAmount } from '@sobrou/domain/money';
import { formatCnpj, formatLocalTime, formatPointAmount } from './format.js';
import { createHtmlResponse, markup } from './markup.js';

function renderItem(item, index) {
  return markup`<tr>
<td><h7>${item.rawName}</h7>(Código: ${index + 101})</td>
<td>Qtde total de ítens: ${item.quantity.toFixed(4)}</td>
<td>UN: ${item.unit}</td>
<td>Valor total R$: R$ ${formatAmount(item.lineTotalCents)}</td>
</tr>`;
}

function renderSummaryRow(label, value) {
  return markup`<div class="row"><div><strong>${label}</strong></div><div><strong>${value}</strong></div></div>`;
}

function renderTable(valuesByHeader) {
  return markup`<table class="table table-hover">
<thead><tr>${Object.keys(valuesByHeader).map((header) => markup`<th>${header}</th>`)}</tr></thead>
<tbody><tr>${Object.values(valuesByHeader).map((value) => markup`<td>${value}</td>`)}</tr></tbody>
</table>`;
}

function punctuateAccessKey(accessKey) {
  return accessKey.replace(
    /^(..)(..)(..)(.{14})(..)(...)(.{9})/,
    (_, state, year, month, cnpj, model, series, number) =>
      `${state}-${year}/${month}-${formatCnpj(cnpj)}-${model}-${series}-${number}-`,
  );
}

export function renderPortalsped({ accessKey, store, buyer, issuedAt, items, totalCents }) {
  return createHtmlResponse(markup`<table class="table text-center">
<thead><tr><th>Nota Fiscal de Consumidor Eletrônica (NFC-e)</th></tr><tr><th><h4>${store.name}</h4></th></tr></thead>
<tbody><tr><td>CNPJ: ${store.cnpj} -, Inscrição Estadual: 0010000000001</td></tr><tr><td>${store.address}</td></tr></tbody>
</table>
<table class="table table-striped"><tbody id="myTable">${items.map(renderItem)}</tbody></table>
${renderSummaryRow('Qtde total de ítens', items.length)}
${renderSummaryRow('Valor total R$', formatPointAmount(totalCents))}
${renderSummaryRow('Valor pago R$', formatPointAmount(totalCents))}
<h4>Consumidor</h4>
${renderTable({ 'Nome / Razão Social': buyer?.name, CPF: buyer?.cpf })}
<h4>Chave de acesso</h4>
<table><tr><td>${punctuateAccessKey(accessKey)}</td></tr></table>
<h4>Informações gerais da Nota</h4>
${renderTable({ Modelo: 65, 'Data Emissão': formatLocalTime(issuedAt) })}
${renderTable({ 'Valor total do serviço': `R$ ${formatAmount(totalCents)}`, 'Valor ICMS': 'R$ 0,00' })}`);
}
