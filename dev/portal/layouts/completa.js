import { formatAmount } from '@sobrou/domain/money';
import { formatAccessKey, formatCnpj, formatDecimal, formatLocalTime, splitAddress } from './format.js';
import { createHtmlResponse, markup } from './markup.js';

function renderFields(valuesByLabel) {
  const cells = Object.entries(valuesByLabel).map(
    ([label, value]) => markup`<td><label>${label}</label> <span>${value}</span></td>`,
  );
  return markup`<table class="box"><tr>${cells}</tr></table>`;
}

function renderTab(id, title, content) {
  return markup`<div id="${id}"><fieldset><legend>${title}</legend>${content}</fieldset></div>`;
}

function renderItem(item, index) {
  const details = renderFields({
    'Valor do Desconto': item.lineDiscountCents > 0 && formatAmount(item.lineDiscountCents),
    'Código EAN Comercial': item.gtin ?? 'SEM GTIN',
    'Valor unitário de comercialização': formatDecimal(item.unitPrice, 10),
  });
  return markup`<table class="toggle box"><tr>
<td class="fixo-prod-serv-numero"><span>${index + 1}</span></td>
<td class="fixo-prod-serv-descricao"><span>${item.rawName}</span></td>
<td class="fixo-prod-serv-qtd"><span>${formatDecimal(item.quantity, 4)}</span></td>
<td class="fixo-prod-serv-uc"><span>${item.unit}</span></td>
<td class="fixo-prod-serv-vb"><span>${formatAmount(item.lineTotalCents)}</span></td>
</tr></table>${details}`;
}

function renderStore({ name, cnpj, address }) {
  const { street, number, complement, neighborhood, cep, municipality, uf } = splitAddress(address);
  return renderFields({
    'Nome / Razão Social': name,
    CNPJ: formatCnpj(cnpj),
    Endereço: [street, number, complement].filter(Boolean).join(', '),
    'Bairro / Distrito': neighborhood,
    CEP: cep,
    Município: municipality,
    UF: uf,
  });
}

export function renderCompleta(receipt) {
  const { buyer, issuedAt } = receipt;
  const totals = renderFields({
    'Valor Total dos Produtos': formatAmount(receipt.grossCents),
    'Outras Despesas Acessórias': formatAmount(receipt.surchargeCents),
    'Valor Total da NFe': formatAmount(receipt.totalCents),
    'Valor Total dos Descontos': formatAmount(receipt.discountCents),
  });
  return createHtmlResponse([
    renderFields({ 'Chave de Acesso': formatAccessKey(receipt.accessKey) }),
    renderTab(
      'NFe',
      'Situação Atual: AUTORIZADA',
      renderFields({ 'Data de Emissão': formatLocalTime(issuedAt) + issuedAt.slice(-6) }),
    ),
    renderTab('Emitente', 'Dados do Emitente', renderStore(receipt.store)),
    renderTab(
      'DestRem',
      'Dados do Destinatário',
      renderFields({ 'Nome / Razão Social': buyer?.name, CPF: buyer?.cpf }),
    ),
    renderTab('Totais', 'Totais', totals),
    renderTab('Prod', 'Dados dos Produtos e Serviços', receipt.items.map(renderItem)),
  ]);
}
