import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/createFunctions.js';
import { standIns } from './standIns.js';

const app = initializeApp();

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
} = createFunctions({ firestore: getFirestore(app), auth: getAuth(app), ...standIns });
