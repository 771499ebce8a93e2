import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDistanceKm } from '@sobrou/domain/geo/distance';
import { projectPosition } from '@sobrou/domain/geo/projection';
import fc from 'fast-check';
import {
  computeScaleBar,
  fitCamera,
  getLayerTransform,
  panCamera,
  toScreenPoint,
  zoomCamera,
} from './camera.js';

const SIZE = { width: 400, height: 600 };
const CENTER = { lat: -30, lng: -51 };
const NEARBY = { lat: -30.01, lng: -50.98 };
const CAMERA = fitCamera(CENTER, 5, SIZE);
const scaleArbitrary = fc.double({ min: 0.001, max: 1000, noNaN: true });

function assertClose(actual, expected, tolerance = 0.01) {
  assert.ok(Math.abs(actual - expected) < tolerance, `${actual} is not close to ${expected}`);
}

function getOffset(camera) {
  return toScreenPoint(projectPosition(NEARBY), camera, { width: 0, height: 0 });
}

test('the scale bar agrees with ground distance at every zoom', () => {
  const property = fc.property(scaleArbitrary, (scale) => {
    const camera = zoomCamera(CAMERA, scale);
    const { distanceKm, width } = computeScaleBar(camera);
    const { x, y } = getOffset(camera);
    assertClose((Math.hypot(x, y) / width) * distanceKm, computeDistanceKm(CENTER, NEARBY));
  });
  fc.assert(property, { seed: 1, examples: [[0.001], [1000]] });
});

test('a pinch keeps its focal point still, also at the zoom limits', () => {
  const { x, y } = getOffset(CAMERA);
  const property = fc.property(scaleArbitrary, (scale) => {
    const offset = getOffset(zoomCamera(CAMERA, scale, x, y));
    assertClose(Math.hypot(offset.x - x, offset.y - y), 0);
  });
  fc.assert(property, { seed: 1 });
});

test('the transformed layer matches the map redrawn after the gesture', () => {
  const liveCamera = zoomCamera(panCamera(CAMERA, 70, -30), 1.7, 20, 50);
  const { translateX, translateY, scale } = Object.assign({}, ...getLayerTransform(CAMERA, liveCamera));
  assertClose(getOffset(CAMERA).x * scale + translateX, getOffset(liveCamera).x);
  assertClose(getOffset(CAMERA).y * scale + translateY, getOffset(liveCamera).y);
});
