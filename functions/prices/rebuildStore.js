import { toSaoPauloDate } from '@sobrou/domain/dates';
import { geocodeAddress } from '../stores/geocodeAddress.js';
import { locateStore } from '../stores/saveStore.js';
import { processPriceJob } from './processPriceJob.js';
import { openProjection } from './projection.js';

/** Completes the store's leftover jobs, geocodes it again and rebuilds its projection from the PricePoints. */
export async function rebuildStore({ firestore, nowMs }, storeId) {
  const pendingJobs = await firestore.collection('priceJobs').where('store.cnpj', '==', storeId).get();
  for (const snapshot of pendingJobs.docs)
    await processPriceJob({ firestore, nowMs }, snapshot.id, snapshot.data());

  const storeSnapshot = await firestore.collection('stores').doc(storeId).get();
  if (!storeSnapshot.exists) throw new Error(`No Store has the id ${storeId}`);
  const location = await locateStore(geocodeAddress, storeSnapshot.get('address'));
  await firestore.runTransaction(async (transaction) => {
    const address = (await transaction.get(storeSnapshot.ref)).get('address');
    const projection = await openProjection({
      firestore,
      transaction,
      storeId,
      today: toSaoPauloDate(nowMs),
    });
    await projection.rebuildPages();
    if (location && address === storeSnapshot.get('address')) transaction.update(storeSnapshot.ref, location);
  });
}
