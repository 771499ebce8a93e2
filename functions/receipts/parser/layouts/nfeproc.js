// The NF-e XML itself, standalone or in Pernambuco's envelope. Tag names are indexed in lower case.
import { formatAddress, parseCents, parseGtin, parseOptionalCents, parsePointDecimal } from '../fields.js';

const SELECTIVE_TAX_START_DATE = '2027-01-01';
const IBS_CBS_START_DATE = '2027-03-01';

/** Returns a function that gives the text of a leaf descendant of the first `groupName` element. */
function createGroupReader(page, groupName, scope) {
  const group = page.find(groupName, scope);
  return (tagName) => {
    const element = group && page.find(tagName, group);
    return element && element.endIndex === element.index + 1 ? page.getText(element) : '';
  };
}

function readItem(page, row) {
  const readField = createGroupReader(page, 'prod', row);
  return {
    rawName: readField('xprod'),
    quantity: parsePointDecimal(readField('qcom')),
    unit: readField('ucom'),
    unitPrice: parsePointDecimal(readField('vuncom')),
    gtin: parseGtin(readField('cean')),
    lineTotalCents: parseCents(readField('vprod')),
    lineDiscountCents: parseOptionalCents(readField('vdesc')),
  };
}

function readStore(page) {
  // Without its end tag, `emit` would contain the buyer's group, which has the same field names.
  const issuer = page.find('emit');
  if (!issuer || page.find('det', issuer)) return {};
  if (page.find('xnome', issuer)?.index > page.find('enderemit', issuer)?.index) return {};
  const readField = createGroupReader(page, 'emit');
  return {
    cnpj: readField('cnpj') || readField('cpf'),
    name: readField('xnome'),
    address: formatAddress(
      ...['xlgr', 'nro', 'xcpl', 'xbairro'].map(readField),
      readField('cep').replace(/^(\d{5})(\d{3})$/, '$1-$2'),
      ...['xmun', 'uf'].map(readField),
    ),
  };
}

/**
 * `vNF` excludes the tax reform's IS, IBS and CBS, and `vNFTot` includes them. Issuers disagree on
 * when each is charged, so the payment selects the total, and the legal calendar is the default.
 */
function readAmountPayable(page, issueTime) {
  const readTotalsField = createGroupReader(page, 'total');
  const baseCents = parseCents(readTotalsField('vnf'));
  const withSelectiveTaxCents = baseCents + parseOptionalCents(readTotalsField('vis'));
  const withAllTaxesCents = parseCents(readTotalsField('vnftot')) || withSelectiveTaxCents;
  const paidCents =
    page.findTexts('vpag').reduce((sumCents, amount) => sumCents + parseCents(amount), 0) -
    parseOptionalCents(page.findText('vtroco'));
  if ([baseCents, withSelectiveTaxCents, withAllTaxesCents].includes(paidCents)) return paidCents;
  if (issueTime >= IBS_CBS_START_DATE) return withAllTaxesCents;
  return issueTime >= SELECTIVE_TAX_START_DATE ? withSelectiveTaxCents : baseCents;
}

export function findItemRows(page) {
  const invoice = page.find('infnfe');
  return invoice ? page.findInnermost('det', invoice) : [];
}

export function readReceipt(page, rows) {
  const invoice = page.find('infnfe');
  const readTotalsField = createGroupReader(page, 'icmstot');
  const printedIssueTime = page.findText('dhemi');
  return {
    accessKey: invoice.attributes.id?.trim().replace(/^NFe/, '') ?? page.findText('chnfe'),
    store: readStore(page),
    printedIssueTime,
    items: rows.map((row) => readItem(page, row)),
    grossCents: parseCents(readTotalsField('vprod')),
    discountCents: parseOptionalCents(readTotalsField('vdesc')),
    totalCents: readAmountPayable(page, printedIssueTime),
    isTruncated: invoice.endIndex === Infinity,
  };
}
