// The purchase token that dev/fakeBilling.js issues and the development functions accept.
const TOKEN_PATTERN = /^fake-store:([\w-]+):(\w+):(\d+):(\d*)$/;

export function createFakePurchaseToken({ storeTransactionId, productId, purchasedAt, expiresAt }) {
  return ['fake-store', storeTransactionId, productId, purchasedAt, expiresAt].join(':');
}

export async function verifyFakePurchase(purchaseToken) {
  const match = TOKEN_PATTERN.exec(purchaseToken);
  if (!match) return null;
  const [, storeTransactionId, productId, purchasedAt, expiresAt] = match;
  return {
    storeTransactionId,
    productId,
    purchasedAt: Number(purchasedAt),
    expiresAt: expiresAt ? Number(expiresAt) : null,
  };
}
