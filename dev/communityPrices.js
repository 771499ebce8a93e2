import { getReadableStoreName } from '@sobrou/domain/stores/storeName';
import { saveStore } from '../functions/stores/saveStore.js';
import { firestore } from './admin.js';

/**
 * Gives an invented store exact coordinates, which no geocoder can derive from its invented street. Later
 * receipts with the same printed `name`, `address` and `verified` keep them.
 */
export function saveStoreAt(
  { cnpj, name, address, verified = true },
  { lat, lng, precision = 'street', municipalityCode = null },
) {
  return saveStore(
    { firestore, geocodeAddress: () => ({ lat, lng, precision, municipalityCode }) },
    { cnpj, name: getReadableStoreName({ cnpj, name }), address, verified, observedAt: '2000-01-01' },
  );
}

/** Resolves when the `processPriceJob` trigger has applied every confirmed receipt of the store `cnpj`. */
export function waitForPriceJobs(cnpj, timeoutMs = 60_000) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => finish(new Error(`Store ${cnpj} has pending priceJobs after ${timeoutMs} ms`)),
      timeoutMs,
    );
    const unsubscribe = firestore
      .collection('priceJobs')
      .where('store.cnpj', '==', cnpj)
      .onSnapshot((snapshot) => snapshot.empty && finish(), finish);

    function finish(error) {
      clearTimeout(timer);
      unsubscribe();
      if (error) reject(error);
      else resolve();
    }
  });
}
