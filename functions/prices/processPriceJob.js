import { toSaoPauloDate } from '@sobrou/domain/dates';
import { geocodeAddress } from '../stores/geocodeAddress.js';
import { saveStore } from '../stores/saveStore.js';
import { openProjection } from './projection.js';
import { saveProducts } from './saveProducts.js';

// A job holds several copies of its store's projection in memory, so few may share an instance.
export const PRICE_JOB_LIMITS = { memory: '1GiB', concurrency: 4 };

/** Deleting the job in the same transaction makes a repeated delivery add nothing. */
function projectPrices({ firestore, today }, jobId, job) {
  const jobReference = firestore.collection('priceJobs').doc(jobId);
  return firestore.runTransaction(async (transaction) => {
    const jobSnapshot = await transaction.get(jobReference);
    if (!jobSnapshot.exists) return;
    if (!jobSnapshot.get('isProjected')) {
      const projection = await openProjection({ firestore, transaction, storeId: job.store.cnpj, today });
      await (job.replacesUnverified ? projection.rebuildPages() : projection.addPoints(job.pricePoints));
    }
    transaction.delete(jobReference);
  });
}

/**
 * Applies one confirmed receipt to the shared Store, projection and Products. Jobs may run repeatedly,
 * concurrently and in any order.
 */
export async function processPriceJob({ firestore, nowMs }, jobId, job) {
  await Promise.all([
    saveStore({ firestore, geocodeAddress }, job.store),
    saveProducts(firestore, job.pricePoints),
  ]);
  await projectPrices({ firestore, today: toSaoPauloDate(nowMs) }, jobId, job);
}
