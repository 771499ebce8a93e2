import { HttpsError } from 'firebase-functions/https';

// Columns: gRPC status code, message. The app translates `details.reason` and never shows the message.
const REFUSALS = {
  unauthenticated: ['unauthenticated', 'The request has no valid ID token.'],
  invalid_input: ['invalid-argument', 'The request data does not match the input schema.'],
  profile_missing: ['failed-precondition', 'The caller has no Profile; call createProfile first.'],
  account_deleted: ['failed-precondition', 'The account is deleted or is being deleted.'],
  recent_sign_in_required: ['failed-precondition', 'auth_time is too old; reauthenticate first.'],
  plan_required: ['permission-denied', 'The current plan does not include this feature.'],
  invalid_qr_code: ['invalid-argument', 'url is not an NFC-e QR code.'],
  duplicate: ['already-exists', 'A Receipt with this accessKey is already recorded.'],
  no_scans_left: ['resource-exhausted', 'No plan scan or extra scan credit is left.'],
  rate_limited: ['resource-exhausted', 'The hourly fetch limit is reached; retry at retryAtMs.'],
  draft_missing: ['failed-precondition', 'accessKey has no current draft; call fetchReceipt first.'],
  invalid_total: ['failed-precondition', 'totalCents is zero or exceeds the maximum amount.'],
  transaction_deleted: ['failed-precondition', 'transactionId refers to a deleted Transaction.'],
  transaction_conflict: ['failed-precondition', 'transactionId is an income or has another Receipt.'],
  purchase_rejected: ['permission-denied', 'purchaseToken failed verification.'],
  purchase_already_used: ['already-exists', 'storeTransactionId was granted to another account.'],
};

/** Returns the HttpsError for `reason`, with `{ reason, ...details }` as its details. */
export function createRefusal(reason, details = {}) {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, { reason, ...details });
}
