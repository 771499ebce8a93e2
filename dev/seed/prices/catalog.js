import { createCnpj } from '../../portal/receiptFactory.js';

/** Each row is `[base price in reais, sale unit, ...spellings]`. A store prints one of the spellings. */
// prettier-ignore
export const SEED_PRODUCTS = [
  [5.29, 'UN', 'LEITE UHT ITALAC INTEGRAL 1L', 'LEITE ITALAC INT 1L TP', 'LEITE L VIDA ITALAC INTEG 1LT'],
  [26.9, 'UN', 'ARROZ CAMIL TIPO 1 5KG', 'ARR CAMIL T1 5KG', 'ARROZ BCO CAMIL TP1 PCT 5 KG'],
  [8.49, 'UN', 'FEIJAO CARIOCA KICALDO 1KG', 'FEIJ CARIOCA KICALDO 1KG', 'FEIJAO KICALDO CARIOC T1 1KG'],
  [19.9, 'UN', 'CAFE PILAO TRADICIONAL 500G', 'CAFE PILAO TRAD 500G', 'CAFE PO PILAO TRAD 500GR'],
  [7.99, 'KG', 'TOMATE ITALIANO KG', 'TOMATE ITAL', 'TOMATE ITALIANO GRANEL'],
  [7.29, 'UN', 'OLEO DE SOJA LIZA 900ML', 'OLEO SOJA LIZA 900ML', 'OLEO LIZA SOJA PET 900ML'],
  [4.69, 'UN', 'ACUCAR REFINADO UNIAO 1KG', 'ACUC REF UNIAO 1KG', 'ACUCAR UNIAO REFIN 1KG'],
  [6.49, 'KG', 'BANANA PRATA KG', 'BANANA PRATA', 'BANANA PRATA GRANEL'],
  [2.59, 'UN', 'DETERGENTE YPE NEUTRO 500ML', 'DET YPE NEUTRO 500ML', 'DETERG LIQ YPE NEUTRO 500ML'],
  [21.9, 'UN', 'PAPEL HIGIENICO NEVE C/12', 'PAP HIG NEVE C/12', 'PAPEL HIG NEVE FD 12UN'],
  [6.39, 'UN', 'ARROZ TIO JOAO TIPO 1 1KG', 'ARR TIO JOAO T1 1KG', 'ARROZ BCO TIO JOAO 1KG'],
  [5.79, 'UN', 'LEITE UHT PIRACANJUBA DESNATADO 1L', 'LEITE PIRACANJUBA DESN 1L', 'LEITE DESNAT PIRACANJUBA 1LT'],
  [3.49, 'UN', 'CREME DE LEITE ITALAC 200G', 'CR LEITE ITALAC 200G', 'CREME LEITE ITALAC TP 200G'],
  [4.29, 'UN', 'MACARRAO ESPAGUETE RENATA 500G', 'MAC RENATA ESPAG 500G', 'MACARRAO RENATA ESPAGUETE 500GR'],
  [12.9, 'UN', 'OVOS BRANCOS GRANDES C/12', 'OVO BCO GDE C/12', 'OVOS BRANCO 12UN'],
  [18.9, 'KG', 'FILE DE PEITO DE FRANGO KG', 'FILE PEITO FGO KG', 'FILE PEITO FRANGO RESF'],
];

const SAO_PAULO = { uf: 'SP', city: 'São Paulo', municipalityCode: '3550308' };
const RECIFE = { uf: 'PE', city: 'Recife', municipalityCode: '2611606' };

/** Invented stores. `missingIndexes` are rows of SEED_PRODUCTS that nobody has bought there. */
// prettier-ignore
export const SEED_STORES = [
  [SAO_PAULO, 'SUPERMERCADO JABUTICABA LTDA', 'Rua Maria Paula, 210, Bela Vista', -23.5523, -46.6391, 1, []],
  [SAO_PAULO, 'ATACADISTA TUCANO S/A', 'Avenida Rangel Pestana, 1500, Brás', -23.5454, -46.6201, 0.89, []],
  [SAO_PAULO, 'MERCADO FLOR DE MANACÁ LTDA', 'Rua da Glória, 640, Liberdade', -23.5594, -46.6322, 0.96, [1, 9]],
  [SAO_PAULO, 'EMPORIO VILA SERENA LTDA', 'Alameda Santos, 1800, Cerqueira César', -23.5617, -46.6581, 1.16, []],
  [SAO_PAULO, 'MERCADINHO SEU BENTO LTDA ME', 'Rua das Palmeiras, 300, Santa Cecília', -23.5372, -46.6512, 1.05, [3, 4, 7], false],
  [SAO_PAULO, 'HIPERMERCADO GIRASSOL LTDA', 'Rua Tuiuti, 2100, Tatuapé', -23.5421, -46.5752, 0.86, []],
  [RECIFE, 'SUPERMERCADO JANGADA LTDA', 'Rua do Hospício, 400, Boa Vista', -8.0592, -34.8845, 0.98, []],
  [RECIFE, 'ATACADISTA CAJUEIRO S/A', 'Avenida Cruz Cabugá, 900, Santo Amaro', -8.0467, -34.8772, 0.88, [7]],
  [RECIFE, 'MERCADO PONTE VELHA LTDA', 'Rua da Concórdia, 350, São José', -8.0671, -34.8822, 0.95, [1]],
  [RECIFE, 'EMPORIO MANGABEIRA LTDA', 'Rua do Futuro, 500, Graças', -8.0408, -34.9003, 1.14, []],
  [RECIFE, 'MERCADINHO DONA LIA LTDA ME', 'Rua Real da Torre, 700, Madalena', -8.0519, -34.9089, 1.04, [2, 8, 9], false],
  [RECIFE, 'HIPERMERCADO CORAIS LTDA', 'Rua Padre Carapuceiro, 600, Boa Viagem', -8.1178, -34.9012, 0.9, []],
].map(([{ uf, city, municipalityCode }, name, street, lat, lng, priceFactor, missingIndexes, verified = true], storeIndex) => ({
  uf,
  cnpj: createCnpj(String(99002200 + storeIndex)),
  name,
  address: `${street}, ${city}, ${uf}`,
  location: { lat, lng, municipalityCode },
  priceFactor,
  missingIndexes,
  verified,
}));
