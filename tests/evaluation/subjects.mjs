export { parseQrCode } from '@sobrou/domain/nfce/qrCode';
export { geocodeAddress } from '../../functions/stores/geocodeAddress.js';
