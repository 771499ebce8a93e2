/** A phone decodes QR codes in the camera module and needs no preparation. */
export function prepareBarcodeDecoder() {}
