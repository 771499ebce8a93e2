// The production local store on real SQLite (sql.js), for node:test, Jest and the benchmarks.
import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { PROFILE_ID, openLocalStore } from '../../services/database/localStore.js';
import { applyServerRows } from '../../services/database/serverRows.js';

/** Returns an in-memory database with the expo-sqlite methods that the store uses. */
export async function createTestDatabase() {
  const { Database } = await initSqlJs();
  const database = new Database();

  async function getAllAsync(sql, params = []) {
    const statement = database.prepare(sql);
    try {
      statement.bind(Array.isArray(params) ? params.map((value) => value ?? null) : params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    async runAsync(sql, params) {
      await getAllAsync(sql, params);
      return { changes: database.getRowsModified() };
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
