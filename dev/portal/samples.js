import { toSaoPauloDate } from '@sobrou/domain/dates';
import { GROCERY_LINES } from './groceryLines.js';
import { createPublication } from './publications.js';
import { createCnpj, createReceipt } from './receiptFactory.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const SAMPLES = [
  {
    note: 'A weekly shop with a discount',
    uf: 'SP',
    name: 'SUPERMERCADO BOA COLHEITA LTDA',
    address: 'Rua Augusta, 1200, Consolação, São Paulo, SP',
    ageDays: 0,
    itemCount: 14,
    priceFactor: 1,
    discountCents: 750,
  },
  {
    note: 'The same products, cheaper',
    uf: 'SP',
    name: 'ATACADO IPÊ AMARELO S/A',
    address: 'Rua Vergueiro, 900, Liberdade, São Paulo, SP',
    ageDays: 2,
    itemCount: 24,
    priceFactor: 0.91,
  },
  {
    note: 'The portal asks for a captcha',
    uf: 'MG',
    name: 'EMPORIO SERRA AZUL LTDA',
    address: 'Rua da Bahia, 1100, Centro, Belo Horizonte, MG',
    ageDays: 1,
    itemCount: 8,
    priceFactor: 1.08,
  },
  {
    note: 'The portal answers with XML',
    uf: 'PE',
    name: 'MERCADINHO VENTO LESTE LTDA ME',
    address: 'Rua da Aurora, 300, Boa Vista, Recife, PE',
    ageDays: 5,
    itemCount: 6,
    priceFactor: 0.97,
  },
  {
    note: 'The portal blocks the server, so the app opens it',
    uf: 'SP',
    name: 'MERCEARIA DONA ZILDA LTDA',
    address: 'Rua Treze de Maio, 500, Bela Vista, São Paulo, SP',
    ageDays: 3,
    itemCount: 5,
    priceFactor: 1.12,
    failure: 'blocked',
    serverOnly: true,
  },
  {
    note: 'Issued offline and not at the portal yet, so it stays pending',
    uf: 'PR',
    name: 'MERCADO GRALHA AZUL LTDA',
    address: 'Rua Riachuelo, 250, Centro, Curitiba, PR',
    ageDays: 0,
    itemCount: 4,
    priceFactor: 1.03,
    isOffline: true,
    failure: 'not_found',
  },
];

/** Returns the index page's publications. Their access keys are the same throughout one day. */
export function createSamplePublications(nowMs) {
  return SAMPLES.map(
    ({ note, name, address, ageDays, itemCount, priceFactor, failure, serverOnly, ...options }, index) => {
      const issuedAt = nowMs - ageDays * DAY_MS;
      const receipt = createReceipt({
        ...options,
        issuedAt,
        number: toSaoPauloDate(issuedAt).replaceAll('-', ''),
        store: { cnpj: createCnpj(`9900110${index}`), name, address },
        items: GROCERY_LINES.slice(0, itemCount).map((line) => ({
          ...line,
          unitPrice: Number((line.unitPrice * priceFactor).toFixed(2)),
        })),
      });
      return { ...createPublication({ receipt, failure, serverOnly }), note };
    },
  );
}
