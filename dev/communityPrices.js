import { getReadableStoreName } from '@sobrou/domain/stores/storeName';
import { saveStore } from '../functions/stores/saveStore.js';
import { firestore } from './admin.js';
import { waitUntil } from './waitUntil.js';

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

/**
 * Resolves when the `processPriceJob` trigger has applied every confirmed receipt of the store `cnpj`. It polls,
 * because closing a listener in the emulator can fail another client's write.
 */
export async function waitForPriceJobs(cnpj) {
  const pendingJobs = firestore.collection('priceJobs').where('store.cnpj', '==', cnpj).select().limit(1);
  await waitUntil(async () => (await pendingJobs.get()).empty, { timeoutMs: 60_000, intervalMs: 50 });
}
