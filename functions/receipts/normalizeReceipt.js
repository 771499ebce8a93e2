import { parseAccessKey } from '@sobrou/domain/nfce/accessKey';
import { MAX_RECEIPT_ITEMS } from '@sobrou/domain/nfce/limits';
import { cleanProductName } from '@sobrou/domain/products/cleanName';
import { normalizeGtin } from '@sobrou/domain/products/identity';
import { getReadableStoreName } from '@sobrou/domain/stores/storeName';
import { z } from 'zod';
import { getProductId } from '../prices/productId.js';

// The lengths are at or above the NF-e schema's, so only a forged page is truncated.
const defineText = (maxLength) =>
  z
    .string()
    .nullish()
    .transform((text) => (text ?? '').slice(0, maxLength).toWellFormed());
const centsSchema = z.int().nonnegative();
const decimalSchema = z.number().nonnegative().max(Number.MAX_SAFE_INTEGER);

// Parsing drops every field that is not listed here.
const parsedReceiptSchema = z.object({
  accessKey: z.string(),
  store: z.object({ name: defineText(120), address: defineText(400) }),
  issuedAt: z.iso.datetime({ offset: true }).startsWith('20').max(35),
  totalCents: centsSchema,
  discountCents: centsSchema,
  items: z
    .array(
      z.object({
        rawName: defineText(120),
        unit: defineText(12),
        gtin: defineText(20),
        quantity: decimalSchema,
        unitPrice: decimalSchema,
        lineTotalCents: centsSchema,
      }),
    )
    .min(1)
    .max(MAX_RECEIPT_ITEMS),
});

function normalizeItem(item, lineIndex) {
  return {
    ...item,
    lineIndex,
    gtin: normalizeGtin(item.gtin),
    cleanName: cleanProductName(item.rawName),
    productId: getProductId(item),
  };
}

/** Converts the parser's output to the shape of a draft, or returns null when a value is out of range. */
export function normalizeReceipt(parsedReceipt, { verified }) {
  const { data } = parsedReceiptSchema.safeParse(parsedReceipt);
  if (!data) return null;
  const { store, items, ...fields } = data;
  // The key's check digit covers its CNPJ, so a page cannot attribute its prices to another store.
  const { cnpj } = parseAccessKey(fields.accessKey);
  return {
    ...fields,
    storeId: cnpj,
    storeName: getReadableStoreName({ cnpj, name: store.name }),
    storeLegalName: store.name,
    storeAddress: store.address,
    date: fields.issuedAt.slice(0, 10),
    verified,
    items: items.map(normalizeItem),
  };
}
