import { formatPointAmount, splitAddress } from './format.js';
import { createXmlResponse, markup } from './markup.js';

function renderItem(item, index) {
  return markup`<det nItem="${index + 1}"><prod>
<cProd>${index + 101}</cProd><cEAN>${item.gtin ?? 'SEM GTIN'}</cEAN><xProd>${item.rawName}</xProd>
<uCom>${item.unit}</uCom><qCom>${item.quantity.toFixed(4)}</qCom><vUnCom>${item.unitPrice.toFixed(6)}</vUnCom>
<vProd>${formatPointAmount(item.lineTotalCents)}</vProd>
${item.lineDiscountCents > 0 && markup`<vDesc>${formatPointAmount(item.lineDiscountCents)}</vDesc>`}
</prod></det>`;
}

function renderStore({ name, cnpj, address }) {
  const fields = splitAddress(address);
  return markup`<emit><CNPJ>${cnpj}</CNPJ><xNome>${name}</xNome><enderEmit>
<xLgr>${fields.street}</xLgr><nro>${fields.number}</nro><xCpl>${fields.complement}</xCpl>
<xBairro>${fields.neighborhood}</xBairro><xMun>${fields.municipality}</xMun><UF>${fields.uf}</UF>
<CEP>${fields.cep?.replace('-', '')}</CEP>
</enderEmit></emit>`;
}

export function renderNfeproc(receipt) {
  const { buyer } = receipt;
  const total = formatPointAmount(receipt.totalCents);
  return createXmlResponse(markup`<nfeProc xmlns="http://www.portalfiscal.inf.br/nfe"><erro></erro>
<proc><nfeProc versao="4.00"><NFe><infNFe Id="NFe${receipt.accessKey}" versao="4.00">
<ide><mod>65</mod><dhEmi>${receipt.issuedAt}</dhEmi></ide>
${renderStore(receipt.store)}
${buyer && markup`<dest><CPF>${buyer.cpf}</CPF><xNome>${buyer.name}</xNome></dest>`}
${receipt.items.map(renderItem)}
<total><ICMSTot><vProd>${formatPointAmount(receipt.grossCents)}</vProd>
<vDesc>${formatPointAmount(receipt.discountCents)}</vDesc>
<vOutro>${formatPointAmount(receipt.surchargeCents)}</vOutro><vNF>${total}</vNF></ICMSTot></total>
<pag><detPag><tPag>04</tPag><vPag>${total}</vPag></detPag></pag>
</infNFe></NFe><protNFe><infProt><cStat>100</cStat></infProt></protNFe></nfeProc></proc>null</nfeProc>`);
}
