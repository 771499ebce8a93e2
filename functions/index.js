import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';

const app = initializeApp();
const hashSecret = defineSecret('RECEIPT_HASH_SECRET');

function getHashSecret() {
  const value = hashSecret.value();
  if (!value) throw new Error(`The secret ${hashSecret.name} is not set; see docs/deployment.md.`);
  return value;
}

// Without a store billing adapter no purchase token can be verified.
async function rejectPurchase() {
  return null;
}

export const {
  createProfile,
  deleteAccount,
  verifyPurchase,
  fetchReceipt,
  confirmReceipt,
  deleteScannedExpenses,
  comparePrices,
  nearbyStores,
  processPriceJob,
  runMaintenance,
} = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  getNowMs: Date.now,
  getHashSecret,
  secrets: [hashSecret],
  transport: fetch,
  verifyPurchase: rejectPurchase,
});
