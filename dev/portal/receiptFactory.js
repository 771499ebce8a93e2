import { randomBytes, randomInt } from 'node:crypto';
import { NFCE_MODEL, computeCheckDigit } from '@sobrou/domain/nfce/accessKey';
import { PORTALS } from '@sobrou/domain/nfce/portals';
import { GROCERY_LINES } from './groceryLines.js';

// prettier-ignore
const STATE_CAPITALS = {
  AC: 'Rio Branco', AL: 'Maceió', AM: 'Manaus', AP: 'Macapá', BA: 'Salvador', CE: 'Fortaleza', DF: 'Brasília',
  ES: 'Vitória', GO: 'Goiânia', MA: 'São Luís', MG: 'Belo Horizonte', MS: 'Campo Grande', MT: 'Cuiabá',
  PA: 'Belém', PB: 'João Pessoa', PE: 'Recife', PI: 'Teresina', PR: 'Curitiba', RJ: 'Rio de Janeiro',
  RN: 'Natal', RO: 'Porto Velho', RR: 'Boa Vista', RS: 'Porto Alegre', SC: 'Florianópolis', SE: 'Aracaju',
  SP: 'São Paulo', TO: 'Palmas',
};

function generateDigits(length) {
  return String(randomInt(10 ** (length - 1), 10 ** length));
}

function appendCheckDigit(characters) {
  return characters + computeCheckDigit(characters);
}

/** Returns a valid head-office CNPJ with the 8-character `root`. */
export function createCnpj(root = generateDigits(8)) {
  return appendCheckDigit(appendCheckDigit(`${root}0001`));
}

/** Formats `instant` as ISO 8601 with the local time and UTC offset of `timeZone`. */
function formatLocalTimestamp(instant, timeZone) {
  // The Swedish locale prints `2027-01-07 20:30:00 GMT−03:00`.
  const text = new Date(instant).toLocaleString('sv', { timeZone, timeZoneName: 'longOffset' });
  return text.replace(' ', 'T').replace(/ GMT./, '-');
}

function createItem({ rawName, quantity = 1, unit = 'UN', unitPrice, gtin = null, lineTotalCents }) {
  return {
    rawName,
    quantity,
    unit,
    unitPrice: unitPrice ?? lineTotalCents / 100 / quantity,
    gtin,
    lineTotalCents: lineTotalCents ?? Math.round(quantity * unitPrice * 100),
  };
}

function createQrUrl({ uf, accessKey, issuedAt, totalCents, isOffline }) {
  const digest = Buffer.from(randomBytes(20).toString('base64')).toString('hex');
  const offlineFields = isOffline ? [issuedAt.slice(8, 10), (totalCents / 100).toFixed(2), digest] : [];
  const fields = [accessKey, 2, 1, ...offlineFields, 1, randomBytes(20).toString('hex').toUpperCase()];
  return `${PORTALS[uf].url}?p=${fields.join('|')}`;
}

/**
 * Returns an invented receipt in the shape that `parseReceiptPage` produces, plus its `qrUrl`.
 *
 * `store` may be partial and has a random CNPJ by default. `issuedAt` is an instant, or ISO 8601 text with
 * the state's offset. Each of `items` needs `rawName` and either `unitPrice` or `lineTotalCents`; without
 * `items` there are `itemCount` grocery lines. The access key is random unless `number` and the CNPJ are given.
 */
export function createReceipt({
  uf = 'SP',
  store = {},
  issuedAt: issueTime = Date.now(),
  itemCount = 5,
  items: lines = Array.from({ length: itemCount }, (_, index) => GROCERY_LINES[index % GROCERY_LINES.length]),
  discountCents = 0,
  surchargeCents = 0,
  isOffline = false,
  number = generateDigits(9),
} = {}) {
  const { ibgeCode, timeZone } = PORTALS[uf];
  const {
    cnpj = createCnpj(),
    name = 'SUPERMERCADO BOA COLHEITA LTDA',
    address = `Rua das Acácias, 120, Centro, ${STATE_CAPITALS[uf]}, ${uf}`,
  } = store;
  const issuedAt = typeof issueTime === 'string' ? issueTime : formatLocalTimestamp(issueTime, timeZone);
  const yearAndMonth = issuedAt.slice(2, 4) + issuedAt.slice(5, 7);
  const paddedNumber = String(number).padStart(9, '0');
  const accessKey = appendCheckDigit(
    [
      ibgeCode,
      yearAndMonth,
      cnpj,
      NFCE_MODEL,
      '001',
      paddedNumber,
      isOffline ? 9 : 1,
      paddedNumber.slice(1),
    ].join(''),
  );
  const items = lines.map(createItem);
  const totalCents = items.reduce((sum, item) => sum + item.lineTotalCents, surchargeCents - discountCents);
  const qrUrl = createQrUrl({ uf, accessKey, issuedAt, totalCents, isOffline });
  return { accessKey, store: { cnpj, name, address }, issuedAt, totalCents, discountCents, items, qrUrl };
}
