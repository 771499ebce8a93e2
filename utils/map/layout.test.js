import assert from 'node:assert/strict';
import { test } from 'node:test';
import { projectPosition } from '@sobrou/domain/geo/projection';
import fc from 'fast-check';
import { fitCamera } from './camera.js';
import { layOutLabels, layOutPins, PIN_SIZE } from './layout.js';

const size = { width: 400, height: 600 };
const camera = fitCamera({ lat: -30, lng: -51 }, 5, size);

test('every store is in exactly one pin, and touch targets never overlap', () => {
  const offset = fc.integer({ min: -300, max: 300 }).map((value) => value / 1e4);
  const property = fc.property(fc.array(fc.tuple(offset, offset), { size: 'medium' }), (offsets) => {
    const stores = offsets.map(([north, east], id) => ({ id, lat: -30 + north, lng: -51 + east }));
    const pins = layOutPins(stores, camera, size);
    assert.deepEqual(
      pins.flatMap((pin) => pin.stores).sort((left, right) => left.id - right.id),
      stores,
    );
    pins.forEach((pin, index) => {
      for (const other of pins.slice(index + 1)) {
        assert.ok(Math.max(Math.abs(pin.x - other.x), Math.abs(pin.y - other.y)) >= PIN_SIZE);
      }
    });
  });
  fc.assert(property, { seed: 1 });
});

test('a city label moves clear of the position marker, and labels without room are dropped', () => {
  const point = projectPosition({ lat: -30, lng: -51 });
  const places = ['First', 'Second', 'Third'].map((name) => ({ ...point, kind: 'city', name }));
  const labels = layOutLabels({ pins: [], places, origin: { x: 200, y: 300 }, camera, size });
  assert.deepEqual(
    labels.map(({ text, y }) => `${text} ${y}`),
    ['First 324', 'Second 276'],
  );
});
