export { parseQrCode } from '@sobrou/domain/nfce/qrCode';
