/** Counts the deleted entries whose id starts with `idPrefix`. A deleted id can never be written again. */
export async function countDeletedEntries(transaction, idPrefix) {
  const { deletedCount } = await transaction.queryFirst(
    `SELECT count(*) AS deletedCount
     FROM (SELECT collection, id FROM tombstones UNION SELECT collection, id FROM outbox WHERE isDeleted)
     WHERE collection = 'transactions' AND id GLOB ?`,
    [`${idPrefix}*`],
  );
  return deletedCount;
}
