const MAX_STATEMENT_COUNT = 100;

// Finalizing reports the statement's last error again, which its caller has already received.
const finalizeStatement = (statement) => statement.finalizeAsync().catch(() => {});

/**
 * Keeps the most recently used statements of `database` prepared, which cuts a query from five asynchronous
 * calls to two. A statement leaves the cache while it runs, so overlapping calls never share one.
 */
export function createStatementCache(database) {
  // In order of last use.
  const statementsBySql = new Map();

  return {
    async execute(sql, params = []) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.delete(sql);
      let result;
      try {
        const cursor = await statement.executeAsync(params);
        result = { changes: cursor.changes, rows: await cursor.getAllAsync() };
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
      // Evicts the least recently used statement, or the one that an overlapping call cached for `sql`.
      const [evictedSql] =
        statementsBySql.size >= MAX_STATEMENT_COUNT && !statementsBySql.has(sql)
          ? statementsBySql.keys()
          : [sql];
      const evictedStatement = statementsBySql.get(evictedSql);
      statementsBySql.delete(evictedSql);
      statementsBySql.set(sql, statement);
      if (evictedStatement) await finalizeStatement(evictedStatement);
      return result;
    },

    async clear() {
      await Promise.all([...statementsBySql.values()].map(finalizeStatement));
      statementsBySql.clear();
    },
  };
}
