/**
 * A sync reconciler. When this device has split an entry that another one split into a different count,
 * the queued split wins, as any later edit does, and the other's installments are deleted.
 */
export async function removeSupersededInstallments(transaction, { changedCollections }) {
  if (!changedCollections.has('transactions')) return;
  const rows = await transaction.query(
    `SELECT later.id FROM outbox
     CROSS JOIN transactions AS head ON head.id = outbox.id
     CROSS JOIN transactions AS later ON later.seriesId = head.id
     WHERE collection = 'transactions' AND later.installmentCount != head.installmentCount`,
  );
  const ids = rows.map(({ id }) => id);
  await transaction.remove('transactions', ids);
}
