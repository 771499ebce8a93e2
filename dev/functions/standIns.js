import { portalOrigin } from '../environment.js';
import { verifyFakePurchase } from '../fakePurchaseToken.js';
import { createDevTransport } from '../portal/transport.js';

/** The dependencies of `createFunctions` that development replaces. */
export const standIns = {
  getNowMs: Date.now,
  getHashSecret: () => 'sobrou-development-hash-secret',
  transport: process.env.SOBROU_LIVE_PORTALS ? fetch : createDevTransport(portalOrigin),
  verifyPurchase: verifyFakePurchase,
};
