import { parseReceiptPage } from '../parser/parseReceiptPage.js';

/** Parses `page`, from a portal or a device, and refuses a receipt other than the one that `qrCode` names. */
export function parseScannedPage(qrCode, page) {
  const result = parseReceiptPage(page);
  const isOtherReceipt = result.outcome === 'receipt' && result.receipt.accessKey !== qrCode.accessKey;
  return isOtherReceipt ? { outcome: 'unknown_layout' } : result;
}
