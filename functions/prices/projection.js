// Reads and writes `priceProjections/{cnpj}-{pageIndex}`. A Store holds its `projectionPageCount`.
import { getOldestValidDate } from '@sobrou/domain/comparison/priceHistory';
import { isGtinProductId } from './productId.js';
import { decodePage, encodePages, getIdBucket, getItemBuckets } from './projectionFormat.js';

function getPageReferences(firestore, { id, projectionPageCount }) {
  return Array.from({ length: projectionPageCount }, (_, pageIndex) =>
    firestore.collection('priceProjections').doc(`${id}-${pageIndex}`),
  );
}

function decodeSnapshots(snapshots) {
  return snapshots.flatMap((snapshot) => decodePage(snapshot.id.split('-')[0], snapshot.data() ?? {}));
}

/** Reads the price histories at `stores` that the ListItems in `items` need: at most two reads per page. */
export async function readPriceHistories(firestore, stores, items) {
  const references = stores.flatMap((store) => getPageReferences(firestore, store));
  const readBuckets = async (buckets) =>
    references.length > 0 && buckets.length > 0
      ? decodeSnapshots(await firestore.getAll(...references, { fieldMask: [...new Set(buckets)] }))
      : [];

  const histories = await readBuckets(items.flatMap(getItemBuckets));
  // The median of a GTIN includes the stores that print it under an unrelated name.
  const gtins = new Set(histories.map(([point]) => point.productId).filter(isGtinProductId));
  const gtinHistories = await readBuckets([...gtins].map(getIdBucket));
  return [
    ...histories.filter(([point]) => !gtins.has(point.productId)),
    ...gtinHistories.filter(([point]) => gtins.has(point.productId)),
  ];
}

/** Locks the projection of the Store `storeId` in `transaction` and returns the operations on it. */
export async function openProjection({ firestore, transaction, storeId, today }) {
  const storeReference = firestore.collection('stores').doc(storeId);
  const projectionPageCount = (await transaction.get(storeReference)).get('projectionPageCount');
  const references = getPageReferences(firestore, { id: storeId, projectionPageCount });
  const oldestValidDate = getOldestValidDate(today);

  function writePoints(pricePoints) {
    const pages = encodePages(pricePoints.filter((point) => point.observedAt >= oldestValidDate));
    getPageReferences(firestore, { id: storeId, projectionPageCount: pages.length }).forEach(
      (reference, pageIndex) => transaction.set(reference, pages[pageIndex]),
    );
    references.slice(pages.length).forEach((reference) => transaction.delete(reference));
    if (pages.length !== projectionPageCount) {
      transaction.update(storeReference, { projectionPageCount: pages.length });
    }
  }

  async function addPoints(pricePoints) {
    const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
    writePoints([...decodeSnapshots(snapshots).flat(), ...pricePoints]);
  }

  /** Replaces the projection with the store's current PricePoints, at one read each. */
  async function rebuildPages() {
    const [pricePoints, pendingJobs] = await Promise.all([
      transaction.get(
        firestore
          .collection('pricePoints')
          .where('storeId', '==', storeId)
          .where('observedAt', '>=', oldestValidDate),
      ),
      transaction.get(firestore.collection('priceJobs').where('store.cnpj', '==', storeId).select()),
    ]);
    writePoints(pricePoints.docs.map((snapshot) => snapshot.data()));
    // The points of these jobs were just read, so the jobs must not add them again.
    pendingJobs.forEach((snapshot) => transaction.update(snapshot.ref, { isProjected: true }));
  }

  return { addPoints, rebuildPages };
}
