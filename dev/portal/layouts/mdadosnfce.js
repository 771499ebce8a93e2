import { formatAmount } from '@sobrou/domain/money';
import { formatCnpj, formatDecimal, formatLocalTime } from './format.js';
import { createHtmlResponse, markup } from './markup.js';

function renderRow(cells) {
  return markup`<tr><td></td>${cells.map((cell) => markup`<td><span>${cell}</span></td>`)}</tr>`;
}

function renderItem({ rawName, quantity, unit, unitPrice, lineTotalCents }, index) {
  const sequenceNumber = String(index + 1).padStart(3, '0');
  return renderRow([
    sequenceNumber,
    rawName,
    formatDecimal(quantity, 1),
    unit,
    formatDecimal(unitPrice, 2),
    formatAmount(lineTotalCents),
  ]);
}

export function renderMdadosnfce(receipt) {
  const { store, buyer } = receipt;
  return createHtmlResponse(markup`<div id="divConteudoDanfe">
<div class="bloco"><b>Emitente:</b><br>
<span id="lblRazaoSocialEmitente">RAZÃO SOCIAL: ${store.name}</span><br>
<span id="lblCPFCNPJEmitente">CNPJ: ${formatCnpj(store.cnpj)}</span><br>
<span id="lblEnderecoEmitente">ENDEREÇO: ${store.address}</span></div>
<div class="bloco"><b>Destinatário:</b><br>
<span id="lblNomeRazaoSocialDestinatario">NOME: ${buyer?.name}</span><br>
<span id="lblCPFCNPJDestinatario">CPF: ${buyer?.cpf}</span></div>
<table id="tbItensList">
${renderRow(['Item', 'Descrição', 'Qtde.', 'Unid.', 'Vl. unid.', 'Vl. total'])}
${receipt.items.map(renderItem)}
</table>
<table>
${renderRow(['Valor Total dos Produtos (R$)', formatAmount(receipt.grossCents)])}
${renderRow(['Valor Descontos (R$)', formatAmount(receipt.discountCents)])}
${renderRow(['Valor Pago (R$)', formatAmount(receipt.totalCents)])}
${renderRow(['Forma Pagamento', markup`<span id="lblFormaPagamento">Cartão de Débito</span>`])}
</table>
<div class="bloco"><b>CHAVE DE ACESSO NFC-e</b><br><span id="lblChave">${receipt.accessKey}</span><br>
<span id="lblDataEmissao">Data de Emissão: ${formatLocalTime(receipt.issuedAt)}</span><br>
<span id="lblSituacao">Situação: Autorizada</span></div>
</div>`);
}
