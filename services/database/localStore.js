// One account's SQLite database: reads, atomic writes with their outbox entries, and change notifications.
import { migrateDatabase } from './migrate.js';
import { createMutations } from './mutations.js';
import { restoreHeldEntries } from './outbox.js';
import { runInTransaction } from './runInTransaction.js';
import { createStatementCache } from './statementCache.js';
import { findRows, upsertRecords } from './tables.js';

export { UNDO_WINDOW_MS } from './outbox.js';
export const PROFILE_ID = 'current';

// The views and trigger-maintained tables that change with a table.
const DERIVED_TABLE_NAMES = {
  transactions: ['monthlyTotals', 'recordedReceipts'],
  receipts: ['recordedReceipts'],
};

// In a browser each page read or written is a costly file call, so pages are large and stay cached. With
// SQLite's defaults a first download is many times slower. `page_size` applies only to a new database.
const CONNECTION_PRAGMAS = `PRAGMA page_size = 32768; PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 200;`;

function createReader(query) {
  const reader = {
    query,
    queryFirst: async (sql, params) => (await query(sql, params))[0] ?? null,
    /** Returns decoded rows. `whereSql` may end with ORDER BY and LIMIT clauses. */
    find: (collection, whereSql, params) => findRows(reader, collection, whereSql, params),
    get: async (collection, id) => (await reader.find(collection, 'id = ?', [id]))[0] ?? null,
    async getLocalValue(key) {
      const record = await reader.queryFirst('SELECT value FROM localValues WHERE key = ?', [key]);
      return record && JSON.parse(record.value);
    },
  };
  return reader;
}

/** Migrates `database`, an open expo-sqlite database, and returns the store that owns it from then on. */
export async function openLocalStore({ database, generateId, getNowMs }) {
  try {
    await database.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
  } catch (error) {
    // On Android a retry would share this connection, and lose it when `database` is garbage-collected.
    await database.closeAsync();
    throw error;
  }
  const subscriptions = new Set();
  const statements = createStatementCache(database);
  const runQuery = async (sql, params) => (await statements.execute(sql, params)).rows;
  let queueTail = Promise.resolve();

  // There is one connection, so a read outside the queue would see another caller's uncommitted rows.
  function enqueueOperation(operation) {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => {});
    return result;
  }

  function createTransaction(changedTables) {
    const transaction = {
      ...createReader(runQuery),
      execute(sql, params = [], changedTableNames = []) {
        for (const tableName of changedTableNames) {
          changedTables.add(tableName);
          DERIVED_TABLE_NAMES[tableName]?.forEach((derivedName) => changedTables.add(derivedName));
        }
        return statements.execute(sql, params);
      },
      setLocalValue: (key, value) =>
        upsertRecords(transaction, 'localValues', ['key', 'value'], [[key, JSON.stringify(value ?? null)]]),
    };
    return { ...transaction, ...createMutations(transaction, { generateId, getNowMs }) };
  }

  function notifySubscribers(changedTables) {
    for (const { tableNames, listener } of [...subscriptions]) {
      try {
        if (tableNames.some((tableName) => changedTables.has(tableName))) listener();
      } catch (error) {
        // The write is committed, so a listener's failure must not make it look failed.
        console.error('A local store listener failed', error);
      }
    }
  }

  /** Runs `operation` atomically. It must use its `transaction` argument: a call to the store would deadlock. */
  function write(operation) {
    return enqueueOperation(async () => {
      const changedTables = new Set();
      const result = await runInTransaction(database, () => operation(createTransaction(changedTables)));
      notifySubscribers(changedTables);
      return result;
    });
  }

  return {
    ...createReader((sql, params) => enqueueOperation(() => runQuery(sql, params))),
    generateId,
    getNowMs,
    write,
    setLocalValue: (key, value) => write((transaction) => transaction.setLocalValue(key, value)),
    undoRemoval: (undoToken) => write((transaction) => restoreHeldEntries(transaction, undoToken)),
    subscribe(tableNames, listener) {
      const subscription = { tableNames, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    close: () => enqueueOperation(() => statements.clear().then(() => database.closeAsync())),
  };
}
