/** Commits the statements of `operation` together and returns its result, or rolls back and rethrows. */
export async function runInTransaction(database, operation) {
  await database.execAsync('BEGIN');
  try {
    const result = await operation();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK itself fails.
    await database.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
