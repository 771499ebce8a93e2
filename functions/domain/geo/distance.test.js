import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { computeDistanceKm, findNearestPoint } from './distance.js';

test('measures São Paulo to Rio de Janeiro', () => {
  const distanceKm = computeDistanceKm({ lat: -23.5505, lng: -46.6333 }, { lat: -22.9068, lng: -43.1729 });
  assert.equal(Math.round(distanceKm), 361);
});

test('findNearestPoint agrees with a full scan', () => {
  const degrees = fc.double({ min: -60, max: 5, noNaN: true });
  const position = fc.record({ lat: degrees, lng: degrees });
  const property = fc.property(position, fc.array(position, { minLength: 1 }), (origin, points) => {
    const expectedKm = Math.min(...points.map((point) => computeDistanceKm(origin, point)));
    assert.ok(computeDistanceKm(origin, findNearestPoint(origin, points)) - expectedKm < 1e-9);
    assert.equal(findNearestPoint(origin, points, expectedKm / 2), null);
  });
  fc.assert(property, { seed: 1 });
});
