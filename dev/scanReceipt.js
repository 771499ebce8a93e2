import { randomUUID } from 'node:crypto';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { invokeCallable } from '../functions/callable.js';
import { confirmReceiptCallable } from '../functions/receipts/confirmReceipt.js';
import { saveDraft } from '../functions/receipts/drafts.js';
import { normalizeReceipt } from '../functions/receipts/normalizeReceipt.js';
import { fetchFromPortal } from '../functions/receipts/portal/fetchFromPortal.js';
import { firestore } from './admin.js';
import { portalOrigin } from './environment.js';
import { standIns } from './functions/standIns.js';
import { publishReceipt } from './portal/client.js';
import { createDevTransport } from './portal/transport.js';

// The receipt pipeline, run in this process: it starts no emulator worker and never reaches a live portal.

/** Publishes `printedReceipt` (from `createReceipt`) on the dev portal, then fetches and parses its page. */
export async function fetchPrintedReceipt(printedReceipt, { verified = true } = {}) {
  await publishReceipt(portalOrigin, printedReceipt);
  const qrCode = parseQrCode(printedReceipt.qrUrl);
  const { outcome, receipt } = await fetchFromPortal(qrCode, { transport: createDevTransport(portalOrigin) });
  if (outcome !== 'receipt') throw new Error(`The dev portal of ${qrCode.uf} answered with ${outcome}`);
  return { receipt: normalizeReceipt(receipt, { verified }), rawUrl: qrCode.url };
}

/** Confirms the result of `fetchPrintedReceipt` for the user `uid`, which spends one scan. */
export async function confirmFetchedReceipt(uid, { receipt, rawUrl }) {
  await saveDraft({ firestore, uid, receipt, rawUrl, nowMs: standIns.getNowMs() });
  const data = { accessKey: receipt.accessKey, transactionId: randomUUID() };
  return invokeCallable(confirmReceiptCallable, { ...standIns, firestore }, { auth: { uid }, data });
}
