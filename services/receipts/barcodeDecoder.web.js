import { Asset } from 'expo-asset';
import wasmAsset from 'zxing-wasm/reader/zxing_reader.wasm';

// The default location is a CDN. The library loads the module once for equal overrides.
const overrides = { locateFile: () => Asset.fromModule(wasmAsset).uri };

/** Loads the decoder that expo-camera uses in a browser, so that a later scan needs no connection. */
export function prepareBarcodeDecoder() {
  // This also defines the global BarcodeDetector where the browser has none.
  const { prepareZXingModule, purgeZXingModule } = require('barcode-detector');
  prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {
    // The rejection would stay cached. After this, the next use loads the module again.
    purgeZXingModule();
    prepareZXingModule({ overrides });
  });
}
