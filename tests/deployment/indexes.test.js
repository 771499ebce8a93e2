// The emulator runs any query, but hosted Firestore refuses one that has no index.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { globSync } from 'tinyglobby';
import { rootDirectory } from '../../dev/environment.js';
import { listClientConstraints, listServerQueries } from './listQueries.js';

const readText = (path) => readFileSync(join(rootDirectory, path), 'utf8');
const { indexes, fieldOverrides } = JSON.parse(readText('firestore.indexes.json'));

function readQuerySources(pattern) {
  return globSync(pattern, { cwd: rootDirectory, ignore: ['**/node_modules', '**/*.test.js'] })
    .map(readText)
    .filter((source) => /\b(where|orderBy)\(/.test(source));
}

function getIndexMode(operator) {
  if (operator.startsWith('array-contains')) return { arrayConfig: 'CONTAINS' };
  return { order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

/** An index has the equality fields first, then the others in the query's order. */
function getRequiredIndex({ collectionGroup, queryScope, constraints }) {
  const isEquality = ({ operator }) => /^(==|in|array-contains.*)$/.test(operator);
  const operatorsByPath = new Map(
    constraints
      .toSorted((left, right) => isEquality(right) - isEquality(left))
      .map(({ fieldPath, operator }) => [fieldPath, operator]),
  );
  const fields = [...operatorsByPath].map(([fieldPath, operator]) => ({
    fieldPath,
    ...getIndexMode(operator),
  }));
  return { collectionGroup, queryScope, fields };
}

/** A field inherits the override of its enclosing map, and then that of its collection. */
function findOverride(collectionGroup, fieldPath) {
  const override = fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
  );
  if (override || fieldPath === '*') return override;
  return findOverride(collectionGroup, fieldPath.split('.').slice(0, -1).join('.') || '*');
}

function isIndexDeployed(index) {
  const { collectionGroup, queryScope, fields } = index;
  if (fields.length > 1) return indexes.some((entry) => isDeepStrictEqual(entry, index));
  const [{ fieldPath, ...mode }] = fields;
  const override = findOverride(collectionGroup, fieldPath);
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((entry) => isDeepStrictEqual(entry, { ...mode, queryScope }));
}

const listMissingIndexes = (queries) =>
  queries.map(getRequiredIndex).filter((index) => !isIndexDeployed(index));
const serverQueries = readQuerySources('{functions,scripts}/**/*.js').flatMap(listServerQueries);

test('every server query has its index', () => {
  assert.deepEqual(listMissingIndexes(serverQueries), []);
});

test('every composite index serves a query', () => {
  const requiredIndexes = serverQueries.map(getRequiredIndex);
  const isUnused = (index) => !requiredIndexes.some((entry) => isDeepStrictEqual(entry, index));
  assert.deepEqual(indexes.filter(isUnused), []);
});

test("the app's only query, the pull, has its index in every collection", () => {
  const constraints = readQuerySources('services/**/*.js').flatMap(listClientConstraints);
  assert.deepEqual(constraints, [{ fieldPath: 'revision', operator: 'asc' }]);
  const queries = Object.keys(COLLECTIONS).map((collectionGroup) => ({
    collectionGroup,
    queryScope: 'COLLECTION',
    constraints,
  }));
  assert.deepEqual(listMissingIndexes(queries), []);
});

for (const [description, source] of Object.entries({
  'an exempt field': "user.collection('transactions').where('date', '>=', date)",
  'a field of an exempt map': "firestore.collection('users').where('revisions.profile', '==', 1)",
  'an undeclared direction': "user.collection('receipts').orderBy('revision', 'desc')",
  'an undeclared collection group': "firestore.collectionGroup('dreams').where('title', '==', title)",
  'an undeclared pair of fields': "firestore.collection('stores').where('name', '==', name).orderBy('lat')",
})) {
  test(`a query on ${description} is reported`, () => {
    assert.equal(listMissingIndexes(listServerQueries(source)).length, 1);
  });
}

test('a query that cannot be read from its source is rejected', () => {
  assert.throws(() => listServerQueries("stores.where('name', '==', name)"), /must be one chain/);
  assert.throws(() => listServerQueries("user.collection(name).orderBy('date')"), /must be a literal/);
});
