import { KM_PER_DEGREE, toRadians } from './distance.js';

/** Side of a map tile on screen, in points, at the tile's own zoom level. */
export const TILE_SIZE = 256;

/** Projects a position to Web Mercator world coordinates, where both axes run from 0 to 1. */
export function projectPosition({ lat, lng }) {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI) };
}

/** Returns the side of the world, in points, at `zoom`. */
export function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the ground length of one world unit at the latitude of the world coordinate `y`. */
export function getKmPerWorldUnit(y) {
  return (360 * KM_PER_DEGREE) / Math.cosh((0.5 - y) * 2 * Math.PI);
}
