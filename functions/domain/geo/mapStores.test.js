import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasPin, joinVisits, reuseNearbyStores } from './mapStores.js';

const stores = [
  { id: 'near', lat: -10, lng: -50, distanceKm: 0 },
  { id: 'far', lat: -10.1, lng: -50, distanceKm: 11 },
  { id: 'unlocated', lat: -10.1, lng: -50, distanceKm: null },
];
const listIds = (rows) => rows.map(({ id }) => id);

test('an earlier result is cut to the new area, and its unlocated stores to their municipality', () => {
  const result = { stores, municipalityCode: '1' };
  const location = { lat: -10.1, lng: -50 };
  assert.deepEqual(listIds(reuseNearbyStores(result, location, 5)), ['far']);
  assert.deepEqual(listIds(reuseNearbyStores(result, { ...location, municipalityCode: '1' }, 20)), [
    'far',
    'near',
    'unlocated',
  ]);
});

test('the visited filter lists a store outside the area without a pin', () => {
  const visits = [{ storeId: 'elsewhere' }, { storeId: 'far' }];
  assert.deepEqual(listIds(joinVisits(stores, visits, false)), listIds(stores));
  assert.deepEqual(listIds(joinVisits(stores, visits, true)), ['far', 'elsewhere']);
  assert.deepEqual(listIds(joinVisits(stores, visits, true).filter(hasPin)), ['far']);
});
