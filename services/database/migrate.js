import { INITIAL_SCHEMA } from './migrations/001-initialSchema.js';
import { runInTransaction } from './runInTransaction.js';

// A released migration is never edited: append a new one. `PRAGMA user_version` counts those applied.
export const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies each of `migrations` that `database` lacks, in its own transaction. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: currentVersion }] = await database.getAllAsync('PRAGMA user_version', []);
  if (currentVersion > migrations.length) {
    throw new Error(
      `Database version ${currentVersion} is newer than supported version ${migrations.length}`,
    );
  }
  // The journal mode is stored in the file and cannot change inside a transaction.
  if (currentVersion === 0) await database.execAsync('PRAGMA journal_mode = WAL');
  for (let version = currentVersion + 1; version <= migrations.length; version += 1) {
    await runInTransaction(database, () =>
      database.execAsync(`${migrations[version - 1]} PRAGMA user_version = ${version};`),
    );
  }
}
