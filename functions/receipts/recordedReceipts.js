/** Returns the ids of the Transactions that reference `receiptId`, the first installment first. */
export async function listReferencingTransactionIds(transaction, profileRef, receiptId) {
  const query = profileRef.collection('transactions').where('receiptId', '==', receiptId);
  const { docs } = await transaction.get(query.select('installmentNumber'));
  return docs
    .toSorted((left, right) => left.get('installmentNumber') - right.get('installmentNumber'))
    .map(({ id }) => id);
}

/** Returns `{ receiptId, transactionId }` when the user has recorded `accessKey`, otherwise null. */
export async function findRecordedReceipt(transaction, profileRef, accessKey) {
  // A tombstone has no accessKey, so a deleted Receipt does not match.
  const query = profileRef.collection('receipts').where('accessKey', '==', accessKey);
  const { docs } = await transaction.get(query.select().limit(1));
  if (docs.length === 0) return null;
  const receiptId = docs[0].id;
  const [transactionId = null] = await listReferencingTransactionIds(transaction, profileRef, receiptId);
  return { receiptId, transactionId };
}
