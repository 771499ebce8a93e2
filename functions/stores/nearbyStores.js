import { describeStore, findStoresInRange, searchAreaSchema } from './findStoresInRange.js';

async function listNearbyStores({ firestore, input }) {
  return { stores: (await findStoresInRange(firestore, input)).map(describeStore) };
}

export const nearbyStoresCallable = {
  requiredFeature: 'shoppingMap',
  inputSchema: searchAreaSchema,
  handle: listNearbyStores,
};
