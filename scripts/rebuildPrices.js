// Usage: npm run prices:rebuild -- PROJECT_ID [CNPJ...]
// Rebuilds the given stores, or all of them, with the operator's Application Default Credentials.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { rebuildStore } from '../functions/prices/rebuildStore.js';

const [projectId, ...requestedStoreIds] = process.argv.slice(2);
if (!projectId) {
  console.error('Usage: npm run prices:rebuild -- PROJECT_ID [CNPJ...]');
  process.exit(2);
}
const firestore = getFirestore(initializeApp({ projectId }));

async function listStoreIds() {
  const stores = await firestore.collection('stores').select().get();
  const pendingJobs = await firestore.collection('priceJobs').select('store.cnpj').get();
  return new Set([
    ...stores.docs.map((store) => store.id),
    ...pendingJobs.docs.map((job) => job.get('store.cnpj')),
  ]);
}

for (const storeId of requestedStoreIds.length > 0 ? requestedStoreIds : await listStoreIds()) {
  await rebuildStore({ firestore, nowMs: Date.now() }, storeId);
  console.log(`Rebuilt store ${storeId}`);
}
