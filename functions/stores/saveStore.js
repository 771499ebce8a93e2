import { warn } from 'firebase-functions/logger';

/** Verified details outrank unverified ones; between equals, the later receipt wins. */
function canOverwrite(storedStore, printedStore) {
  if (!storedStore) return true;
  if (storedStore.verified !== printedStore.verified) return printedStore.verified;
  return printedStore.observedAt >= storedStore.observedAt;
}

function isUpToDate(storedStore, printedStore) {
  return (
    Boolean(storedStore?.locationPrecision) &&
    ['name', 'address', 'verified'].every((field) => storedStore[field] === printedStore[field])
  );
}

/** Returns the location fields of a Store at `address`, or null when it cannot be located. */
export async function locateStore(geocodeAddress, address) {
  try {
    const location = await geocodeAddress(address);
    if (!location) return null;
    const { lat, lng, precision: locationPrecision, municipalityCode } = location;
    return { lat, lng, locationPrecision, municipalityCode };
  } catch (error) {
    warn('geocodeAddress failed; the next receipt of the store retries it.', error);
    return null;
  }
}

/**
 * Creates or updates the Store from the details on a receipt: `{ cnpj, name, address, observedAt,
 * verified }`. A located Store with the same details is neither geocoded nor written again.
 */
export async function saveStore({ firestore, geocodeAddress }, printedStore) {
  const reference = firestore.collection('stores').doc(printedStore.cnpj);
  const needsWrite = (snapshot) =>
    canOverwrite(snapshot.data(), printedStore) && !isUpToDate(snapshot.data(), printedStore);
  if (!needsWrite(await reference.get())) return;

  const location = await locateStore(geocodeAddress, printedStore.address);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    // A page with a missing or unreadable address must not remove a known store from the map.
    const losesLocation =
      !location && snapshot.get('locationPrecision') && snapshot.get('verified') === printedStore.verified;
    if (!needsWrite(snapshot) || losesLocation) return;
    transaction.set(reference, {
      ...printedStore,
      ...(location ?? { lat: null, lng: null, locationPrecision: null, municipalityCode: null }),
      projectionPageCount: snapshot.get('projectionPageCount') ?? 0,
    });
  });
}
