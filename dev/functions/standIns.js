import { verifyFakePurchase } from '../fakePurchaseToken.js';

/** The dependencies of `createFunctions` that development replaces. */
export const standIns = {
  getNowMs: Date.now,
  getHashSecret: () => 'sobrou-development-hash-secret',
  verifyPurchase: verifyFakePurchase,
};
