// The production local store on real SQLite (sql.js), for node:test, Jest and the benchmarks.
import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { PROFILE_ID, openLocalStore } from '../../services/database/localStore.js';
import { applyServerRows } from '../../services/database/serverRows.js';

/** Returns an in-memory database with the expo-sqlite methods that the store uses. */
export async function createTestDatabase() {
  const { Database } = await initSqlJs();
  const database = new Database();

  async function prepareAsync(sql) {
    const statement = database.prepare(sql);
    return {
      async executeAsync(params) {
        statement.bind(Array.isArray(params) ? params.map((value) => value ?? null) : params);
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return { changes: database.getRowsModified(), getAllAsync: async () => rows };
      },
      finalizeAsync: async () => statement.free(),
    };
  }

  return {
    prepareAsync,
    async getAllAsync(sql, params = []) {
      const statement = await prepareAsync(sql);
      return (await statement.executeAsync(params).finally(statement.finalizeAsync)).getAllAsync();
    },
    async execAsync(sql) {
      database.exec(sql);
    },
    closeAsync: async () => database.close(),
  };
}

/** Stores `{ collection: rowOrRows }` as a pull does: server-written collections too, and no outbox entry. */
export function writeServerRows(store, rowsByCollection) {
  return store.write(async (transaction) => {
    for (const [collection, rowOrRows] of Object.entries(rowsByCollection)) {
      const documents = [rowOrRows].flat().map((row) => ({
        createdAt: store.getNowMs(),
        ...row,
        id: collection === 'profile' ? PROFILE_ID : (row.id ?? store.generateId()),
      }));
      await applyServerRows(transaction, collection, documents);
    }
  });
}

export async function createTestStore({ database, generateId = randomUUID, getNowMs = Date.now } = {}) {
  return openLocalStore({ database: database ?? (await createTestDatabase()), generateId, getNowMs });
}
