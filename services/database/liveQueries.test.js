import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createTestStore } from '../../tests/support/createTestStore.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { getCurrentResult, observeQuery } from './liveQueries.js';

const PARAMS_JSON = JSON.stringify({ key: 'radius' });

async function observeLocalValue() {
  const store = await createTestStore();
  await store.setLocalValue('radius', { km: 5 });
  const query = { tables: ['localValues'], run: mock.fn((reader, { key }) => reader.getLocalValue(key)) };
  const results = [];
  const addObserver = () => observeQuery(store, query, PARAMS_JSON, (result) => results.push(result));
  const stopObserving = addObserver();
  await waitUntil(() => results.length === 1);
  return { store, query, results, addObserver, stopObserving };
}

test('a second observer gets the result at once, without another run', async () => {
  const { query, results, addObserver } = await observeLocalValue();
  addObserver();
  assert.deepEqual(results[1].data, { km: 5 });
  assert.equal(query.run.mock.callCount(), 1);
});

test('a result keeps its identity until its data changes', async () => {
  const { store, results } = await observeLocalValue();
  await store.setLocalValue('unrelated', 1);
  await waitUntil(() => results.length === 2);
  assert.equal(results[1], results[0]);
  await store.setLocalValue('radius', { km: 8 });
  await waitUntil(() => results.length === 3);
  assert.deepEqual(results[2].data, { km: 8 });
});

test('an outdated result is not offered to a new observer', async () => {
  const { store, query } = await observeLocalValue();
  query.run.mock.mockImplementationOnce(() => new Promise(() => {}));
  await store.setLocalValue('radius', { km: 8 });
  assert.equal(getCurrentResult(store, query, PARAMS_JSON), null);
});

test('a new observer runs a failed query again', async () => {
  const { store, query, results, addObserver } = await observeLocalValue();
  query.run.mock.mockImplementationOnce(() => Promise.reject(new Error('disk I/O error')));
  await store.setLocalValue('radius', { km: 8 });
  await waitUntil(() => results.at(-1).error);
  addObserver();
  await waitUntil(() => !results.at(-1).error);
  assert.deepEqual(results.at(-1).data, { km: 8 });
});

test('a query without observers stops running', async () => {
  const { store, query, stopObserving } = await observeLocalValue();
  stopObserving();
  await store.setLocalValue('radius', { km: 8 });
  assert.equal(query.run.mock.callCount(), 1);
});
