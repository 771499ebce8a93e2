import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../../tests/support/createTestStore.js';
import { createStatementCache } from './statementCache.js';

async function createObservedCache() {
  const database = await createTestDatabase();
  const counts = { prepared: 0, finalized: 0 };
  const cache = createStatementCache({
    async prepareAsync(sql) {
      const statement = await database.prepareAsync(sql);
      counts.prepared += 1;
      return {
        ...statement,
        finalizeAsync: () => statement.finalizeAsync().then(() => (counts.finalized += 1)),
      };
    },
  });
  return { cache, counts };
}

test('a repeated query is prepared once and takes new parameters', async () => {
  const { cache, counts } = await createObservedCache();
  assert.deepEqual((await cache.execute('SELECT ? AS value', [1])).rows, [{ value: 1 }]);
  assert.deepEqual((await cache.execute('SELECT ? AS value', [2])).rows, [{ value: 2 }]);
  assert.equal(counts.prepared, 1);
});

test('a statement that failed is replaced', async () => {
  const { cache, counts } = await createObservedCache();
  await assert.rejects(cache.execute('SELECT json(?) AS value', ['{']), /malformed JSON/);
  assert.deepEqual((await cache.execute('SELECT json(?) AS value', ['{}'])).rows, [{ value: '{}' }]);
  assert.deepEqual(counts, { prepared: 2, finalized: 1 });
});

test('overlapping calls get their own rows, and no statement leaks', async () => {
  const { cache, counts } = await createObservedCache();
  for (let index = 0; index < 150; index += 1) {
    const results = await Promise.all(
      [1, 2].map((value) => cache.execute(`SELECT ? + ${index} AS sum`, [value])),
    );
    assert.deepEqual(
      results.map(({ rows }) => rows[0].sum),
      [index + 1, index + 2],
    );
  }
  assert.equal(counts.prepared - counts.finalized, 100);
  await cache.clear();
  assert.equal(counts.finalized, counts.prepared);
});
