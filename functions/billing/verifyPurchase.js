import { hash } from 'node:crypto';
import { applySubscriptionPeriod, findBillingProduct } from '@sobrou/domain/billing';
import { z } from 'zod';
import { getProfileRef, requireActiveProfile } from '../accounts/profiles.js';
import { queueSyncedWrites } from '../accounts/syncedWrites.js';
import { createRefusal } from '../refusals.js';

const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

function buildGrantChanges({ profile, product, purchase, grantId, nowMs }) {
  const { plan, packSize } = product;
  const { storeTransactionId, purchasedAt, expiresAt } = purchase;
  if (plan) return { profile: applySubscriptionPeriod(profile, { plan, expiresAt }, nowMs) };
  return {
    profile: { extraScanCredits: profile.extraScanCredits + packSize },
    scanPurchases: [{ id: grantId, packSize, storeTransactionId, purchasedAt }],
  };
}

/** Grants the product that the store reports for `purchaseToken`, once per store transaction. */
async function grantPurchase({ firestore, verifyPurchase, uid, input, nowMs }) {
  const purchase = await verifyPurchase(input.purchaseToken);
  const product = purchase && findBillingProduct(purchase.productId);
  if (!product) throw createRefusal('purchase_rejected');

  const { productId } = product;
  const grantId = hash('sha256', purchase.storeTransactionId);
  const profileRef = getProfileRef(firestore, uid);
  // The shared record names no account, so it can outlive the buyer's; the personal one proves ownership.
  const grantRefs = [firestore, profileRef].map((parent) => parent.collection('purchaseGrants').doc(grantId));

  return firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, sharedGrant, personalGrant] = await transaction.getAll(profileRef, ...grantRefs);
    const profile = requireActiveProfile(profileSnapshot);
    if (personalGrant.exists) return { productId, isNew: false };
    if (sharedGrant.exists) throw createRefusal('purchase_already_used');

    for (const grantRef of grantRefs) transaction.create(grantRef, { productId });
    const changes = buildGrantChanges({ profile, product, purchase, grantId, nowMs });
    queueSyncedWrites(transaction, profileSnapshot, changes);
    return { productId, isNew: true };
  });
}

export const verifyPurchaseCallable = {
  inputSchema: z.object({ purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH) }),
  handle: grantPurchase,
};
