import { createHmac } from 'node:crypto';
import { toSaoPauloDate } from '@sobrou/domain/dates';
import { MAX_AMOUNT_CENTS } from '@sobrou/domain/money';
import { normalizeSaleUnit } from '@sobrou/domain/products/identity';
import { getProductId } from './productId.js';

// The limit of the NFC-e `xProd` field. Only a forged page exceeds it.
const MAX_RAW_NAME_LENGTH = 120;
// Brazil's easternmost time zone is one hour ahead of America/Sao_Paulo.
const MAX_TIME_ZONE_LEAD_MS = 60 * 60 * 1000;

function computeHmac(hashSecret, message) {
  if (!hashSecret) throw new Error('hashSecret is required to compute sourceReceiptHash');
  return createHmac('sha256', hashSecret).update(message).digest('hex');
}

/** Returns the id of the PricePoint of the receipt line at `lineIndex`. */
function computeSourceReceiptHash({ hashSecret, accessKey, lineIndex }) {
  return computeHmac(hashSecret, `${accessKey}:${lineIndex}`);
}

/** Returns the PricePoint fields of `item`, or null when its price or date cannot be real. */
function createPricePoint(receipt, item, latestDate) {
  const isPriceInRange = item.unitPrice > 0 && item.unitPrice * 100 <= MAX_AMOUNT_CENTS;
  if (!isPriceInRange || receipt.date > latestDate) return null;
  return {
    productId: getProductId(item),
    storeId: receipt.storeId,
    rawName: item.rawName.slice(0, MAX_RAW_NAME_LENGTH),
    unit: normalizeSaleUnit(item.unit),
    unitPrice: item.unitPrice,
    observedAt: receipt.date,
    verified: receipt.verified,
  };
}

/**
 * Reads, inside `transaction`, whether `receipt` has contributed prices before, and returns a function
 * that queues its PricePoints and one `priceJobs` document. Every document involved belongs to this
 * receipt alone; `processPriceJob` updates the shared Store, Products and projection afterwards.
 */
export async function prepareCommunityWrites({ firestore, transaction, receipt, hashSecret, nowMs }) {
  const { accessKey, items, verified } = receipt;
  const sourceReference = firestore.collection('priceSources').doc(computeHmac(hashSecret, accessKey));
  const previousSource = (await transaction.get(sourceReference)).data();
  const replacesUnverified = previousSource?.verified === false && verified;
  if (previousSource && !replacesUnverified) return () => {};

  const latestDate = toSaoPauloDate(nowMs + MAX_TIME_ZONE_LEAD_MS);
  const pricePoints = items.map((item) => createPricePoint(receipt, item, latestDate));
  const previousLineCount = previousSource?.lineCount ?? 0;

  return function queueCommunityWrites() {
    for (let lineIndex = 0; lineIndex < Math.max(items.length, previousLineCount); lineIndex += 1) {
      const sourceReceiptHash = computeSourceReceiptHash({ hashSecret, accessKey, lineIndex });
      const reference = firestore.collection('pricePoints').doc(sourceReceiptHash);
      if (pricePoints[lineIndex])
        transaction.set(reference, { ...pricePoints[lineIndex], sourceReceiptHash });
      else if (lineIndex < previousLineCount) transaction.delete(reference);
    }
    transaction.set(sourceReference, { verified, lineCount: items.length });
    transaction.create(firestore.collection('priceJobs').doc(), {
      replacesUnverified,
      isProjected: false,
      store: {
        cnpj: receipt.storeId,
        name: receipt.storeName,
        address: receipt.storeAddress,
        observedAt: receipt.date > latestDate ? latestDate : receipt.date,
        verified,
      },
      pricePoints: pricePoints.filter(Boolean),
    });
  };
}
