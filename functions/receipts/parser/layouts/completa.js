// The tabbed detailed view. Labels repeat across tabs, so each field is read within its own tab.
import {
  findAccessKey,
  formatAddress,
  parseCents,
  parseCommaDecimal,
  parseGtin,
  parseOptionalCents,
  removePunctuation,
} from '../fields.js';
import { MarkupIndex } from '../markupIndex.js';

const UF_LABEL_PATTERN = /^UF:?$/;

/** Returns the value in `cell` after its `label`, if it has one. Most states wrap the value in a span. */
function readValue(page, cell, label) {
  const scope = { index: (label ?? cell).index, endIndex: cell.endIndex };
  const textEnd = page.find('label', scope)?.textStart ?? cell.textEnd;
  return page.getText(page.find('span', scope) ?? { textStart: label?.textEnd ?? cell.textStart, textEnd });
}

function readCellValue(page, cell) {
  return cell ? readValue(page, cell, page.find('label', cell)) : '';
}

/** Returns a function that gives the value after the first label in `scope` that matches a pattern. */
function createFieldReader(page, scope) {
  const labels = scope ? page.findAll('label', scope) : [];
  return (labelPattern) => {
    const label = labels.find((element) => labelPattern.test(page.getText(element)));
    return label ? readValue(page, label.parent, label) : '';
  };
}

function findTab(page, selector, titlePattern) {
  return (
    page.findAll(selector).find((tab) => page.find('label', tab)) ??
    page.findAll('legend').find((legend) => titlePattern.test(page.getText(legend)))?.parent
  );
}

function readItem(page, scope) {
  const readField = createFieldReader(page, scope);
  const readCell = (columnName) => readCellValue(page, page.find(`.fixo-prod-serv-${columnName}`, scope));
  return {
    rawName: readCell('descricao'),
    quantity: parseCommaDecimal(readCell('qtd')),
    unit: readCell('uc'),
    unitPrice: parseCommaDecimal(readField(/^Valor unit\S{1,4}rio de comercializa/i)),
    gtin: parseGtin(readField(/^C\S{1,4}digo (?:EAN|GTIN) Comercial/i)),
    lineTotalCents: parseCents(readCell('vb')),
    lineDiscountCents: parseOptionalCents(readField(/^Valor do Desconto/i)),
  };
}

function readStore(page) {
  const issuerTab = findTab(page, '#Emitente', /^Dados do Emitente/i);
  if (!issuerTab) return {};
  // Without its end tag, the tab contains the buyer's, which has the same labels. UF is the last field read.
  const ufLabel = page
    .findAll('label', issuerTab)
    .find((label) => UF_LABEL_PATTERN.test(page.getText(label)));
  const endIndex = Math.min(
    page.find('#DestRem', issuerTab)?.index ?? issuerTab.endIndex,
    ufLabel ? ufLabel.index + 1 : Infinity,
  );
  const readField = createFieldReader(page, { index: issuerTab.index, endIndex });
  // Bahia prints some place names escaped twice (`FEDERA&amp;Ccedil;&amp;Atilde;O`).
  const readPlaceName = (labelPattern) =>
    new MarkupIndex(readField(labelPattern).replaceAll('<', '&lt;')).text;
  return {
    cnpj: removePunctuation(readField(/^(?:CNPJ|CPF)/)),
    name: readField(/Raz\S{1,4}o Social/i),
    address: formatAddress(
      readField(/^Endere/i),
      readPlaceName(/^Bairro/i),
      readField(/^CEP:?$/),
      readPlaceName(/^Munic\S{1,4}pio:?$/i),
      readField(UF_LABEL_PATTERN).slice(0, 2),
    ),
  };
}

export function findItemRows(page) {
  // The header row's cells have a label and no value.
  return page
    .findAll('.fixo-prod-serv-descricao')
    .filter((cell) => page.find('span', cell) ?? readCellValue(page, cell))
    .map((cell) => cell.parent);
}

export function readReceipt(page, rows) {
  const readDocumentField = createFieldReader(page, findTab(page, '#NFe', /^Dados da NF/i));
  const totalsTab = findTab(page, '#Totais', /^Totais/i);
  const readTotalsField = createFieldReader(page, totalsTab);
  const productsTab = findTab(page, '#Prod', /^Dados dos Produtos/i);
  // An item's details follow its row, up to the next row.
  const items = rows.map((row, index) =>
    readItem(page, { index: row.index, endIndex: rows[index + 1]?.index ?? Infinity }),
  );
  const totalCents = parseCents(readTotalsField(/^Valor Total da NF/i) || readDocumentField(/^Valor.Total/i));
  const discountCents = totalsTab
    ? parseOptionalCents(readTotalsField(/^Valor (?:Total )?d[eo]s? Descontos?/i))
    : items.reduce((sumCents, item) => sumCents + item.lineDiscountCents, 0);
  return {
    accessKey: findAccessKey(page.text),
    store: readStore(page),
    printedIssueTime: readDocumentField(/^Data(?:\/Hora)?(?: d[ae])? Emiss/i),
    items,
    grossCents: totalsTab
      ? parseCents(readTotalsField(/^Valor Total dos Produtos/i))
      : totalCents + discountCents,
    discountCents,
    totalCents,
    // Either tab can come last, depending on the state.
    isTruncated: [totalsTab, productsTab].some((tab) => tab?.endIndex === Infinity),
  };
}
