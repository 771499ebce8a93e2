import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { createTestDatabase, createTestStore } from '../../tests/support/createTestStore.js';
import { MIGRATIONS, migrateDatabase } from './migrate.js';

test('each collection has a table with exactly its fields', async () => {
  const store = await createTestStore();
  for (const [collection, { fields }] of Object.entries(COLLECTIONS)) {
    const columns = await store.query("SELECT name FROM pragma_table_info(?) WHERE name != 'searchText'", [
      collection,
    ]);
    assert.deepEqual(columns.map(({ name }) => name).sort(), ['id', ...Object.keys(fields)].sort());
  }
});

test('checking an up-to-date database costs one statement', async (context) => {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  const getAllAsync = context.mock.fn(database.getAllAsync);
  await migrateDatabase({ getAllAsync });
  assert.equal(getAllAsync.mock.callCount(), 1);
});

test('a failed migration changes nothing, and its corrected version keeps the rows', async () => {
  const database = await createTestDatabase();
  const store = await createTestStore({ database });
  await store.setLocalValue('key', 1);
  const addColumnSql = 'ALTER TABLE localValues ADD COLUMN extra INTEGER DEFAULT 2;';
  await assert.rejects(
    migrateDatabase(database, [...MIGRATIONS, `${addColumnSql} INVALID;`]),
    /syntax error/,
  );
  await migrateDatabase(database, [...MIGRATIONS, addColumnSql]);
  assert.deepEqual(await store.query('SELECT * FROM localValues'), [{ key: 'key', value: '1', extra: 2 }]);
});

test('a database from a newer app version is refused', async () => {
  const database = await createTestDatabase();
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await assert.rejects(migrateDatabase(database), /newer than supported/);
});
