import { cleanProductName } from '@sobrou/domain/products/cleanName';
import { isGtinProductId } from './productId.js';

function createProduct({ productId, rawName, unit, verified }) {
  return {
    gtin: isGtinProductId(productId) ? productId : null,
    cleanName: cleanProductName(rawName),
    unit,
    verified,
  };
}

/** Creates the absent Products of `pricePoints`, and replaces unverified ones from verified points. */
export async function saveProducts(firestore, pricePoints) {
  const pointsById = new Map(pricePoints.map((point) => [point.productId, point]));
  const isOutdated = (snapshot) =>
    !snapshot.exists || (pointsById.get(snapshot.id).verified && !snapshot.get('verified'));
  const selectOutdated = async (reader, references) =>
    (await reader.getAll(...references)).filter(isOutdated).map((snapshot) => snapshot.ref);
  if (pointsById.size === 0) return;

  // The first read takes no lock, so a popular Product, which exists already, causes no contention.
  const allReferences = [...pointsById.keys()].map((productId) =>
    firestore.collection('products').doc(productId),
  );
  const references = await selectOutdated(firestore, allReferences);
  if (references.length === 0) return;
  await firestore.runTransaction(async (transaction) => {
    for (const reference of await selectOutdated(transaction, references)) {
      transaction.set(reference, createProduct(pointsById.get(reference.id)));
    }
  });
}
