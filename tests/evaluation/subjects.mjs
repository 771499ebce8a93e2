export { parseQrCode } from '@sobrou/domain/nfce/qrCode';
export { geocodeAddress } from '../../functions/stores/geocodeAddress.js';
export { parseReceiptPage } from '../../functions/receipts/parser/parseReceiptPage.js';
export { parseAmountCents } from '@sobrou/domain/money';
export { cleanProductName } from '@sobrou/domain/products/cleanName';
export { matchesListItem } from '@sobrou/domain/products/matching';
