// A camera is `{ x, y, zoom }`: the world coordinates of the viewport's centre and a fractional zoom level.
import { getKmPerWorldUnit, getWorldSize, projectPosition, TILE_SIZE } from '@sobrou/domain/geo/projection';
import { WORLD_BOUNDS } from '@sobrou/domain/geo/tiles';

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 16;

const FIT_FRACTION = 0.88;
const MAX_SCALE_BAR_WIDTH = 100;
const SCALE_STEPS_KM = [100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];

function clampValue(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the camera after the map is dragged by `deltaX` and `deltaY` points. */
export function panCamera({ x, y, zoom }, deltaX, deltaY) {
  'worklet';
  const worldSize = TILE_SIZE * 2 ** zoom;
  const { topLeft, bottomRight } = WORLD_BOUNDS;
  return {
    x: clampValue(x - deltaX / worldSize, topLeft.x, bottomRight.x),
    y: clampValue(y - deltaY / worldSize, topLeft.y, bottomRight.y),
    zoom,
  };
}

/** Magnifies the map by `scale` around the point at `offsetX` and `offsetY` from the viewport's centre. */
export function zoomCamera(camera, scale, offsetX = 0, offsetY = 0) {
  'worklet';
  const zoom = clampValue(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panCamera({ x: camera.x, y: camera.y, zoom }, offsetX * shift, offsetY * shift);
}

/** Returns the view transform that shows a layer drawn for `drawnCamera` as seen by `liveCamera`. */
export function getLayerTransform(drawnCamera, liveCamera) {
  'worklet';
  const worldSize = TILE_SIZE * 2 ** liveCamera.zoom;
  return [
    { translateX: (drawnCamera.x - liveCamera.x) * worldSize },
    { translateY: (drawnCamera.y - liveCamera.y) * worldSize },
    { scale: 2 ** (liveCamera.zoom - drawnCamera.zoom) },
  ];
}

/** Returns the camera that shows the whole circle of `radiusKm` around `position`. */
export function fitCamera(position, radiusKm, { width, height }) {
  const center = projectPosition(position);
  const diameter = (2 * radiusKm) / getKmPerWorldUnit(center.y);
  const zoom = Math.log2((FIT_FRACTION * Math.max(1, Math.min(width, height))) / (diameter * TILE_SIZE));
  return { ...center, zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM) };
}

/** Converts world coordinates to points from the top left of a surface centred on `camera`. */
export function toScreenPoint(point, camera, { width, height }) {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + width / 2,
    y: (point.y - camera.y) * worldSize + height / 2,
  };
}

export function getVisibleBounds({ x, y, zoom }, { width, height }) {
  const [halfWidth, halfHeight] = [width, height].map((length) => length / 2 / getWorldSize(zoom));
  return {
    topLeft: { x: x - halfWidth, y: y - halfHeight },
    bottomRight: { x: x + halfWidth, y: y + halfHeight },
  };
}

export function getPointsPerKm({ y, zoom }) {
  return getWorldSize(zoom) / getKmPerWorldUnit(y);
}

/** Returns the longest round distance that fits the scale bar, and its width in points. */
export function computeScaleBar(camera) {
  const pointsPerKm = getPointsPerKm(camera);
  const distanceKm = SCALE_STEPS_KM.find((stepKm) => stepKm * pointsPerKm <= MAX_SCALE_BAR_WIDTH);
  return { distanceKm, width: distanceKm * pointsPerKm };
}
