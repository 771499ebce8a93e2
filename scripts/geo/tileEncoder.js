import GeoJSONVT from 'geojson-vt';

const BUFFER = 8;
const SIMPLIFICATION_TOLERANCE = 0.7;
const POLYGON_TYPE = 3;

/** Encodes a ring or line as relative SVG path data, which the app draws without decoding. */
function encodePath(points, isClosed) {
  const steps = points
    .slice(1)
    .map(([x, y], index) => `${x - points[index][0]} ${y - points[index][1]}`)
    .filter((step) => step !== '0 0');
  if (isClosed) steps.pop();
  if (steps.length < (isClosed ? 2 : 1)) return '';
  return `M${points[0].join(' ')}l${steps.join(' ')}${isClosed ? 'z' : ''}`.replaceAll(' -', '-');
}

function encodeFeatures(features) {
  return features
    .flatMap(({ type, geometry }) => geometry.map((part) => encodePath(part, type === POLYGON_TYPE)))
    .join('');
}

/**
 * Inverts land into water under the even-odd rule, so that the coastline can be drawn over the
 * coarse urban areas. A land ring that covers the whole tile cancels the tile's outline.
 */
function encodeWater(landFeatures, extent) {
  const [min, max] = [-BUFFER, extent + BUFFER];
  const corners = [min, max, max, min, min].map((x, index) => [x, index === 2 || index === 3 ? max : min]);
  const isOnEdge = (value) => value === min || value === max;
  const isOutline = (ring) =>
    ring.every(([x, y]) => isOnEdge(x) || isOnEdge(y)) &&
    corners.every((corner) => ring.some(([x, y]) => x === corner[0] && y === corner[1]));
  const rings = landFeatures.flatMap(({ geometry }) => geometry);
  const geometry = rings.some(isOutline) ? rings.filter((ring) => !isOutline(ring)) : [corners, ...rings];
  return encodeFeatures([{ type: POLYGON_TYPE, geometry }]);
}

/** Returns `encodeTile(tile)` for one level: path data by layer name, or null on the open sea. */
export function createTileEncoder(layers, { zoom, extent }) {
  const options = { extent, buffer: BUFFER, maxZoom: zoom + 1, tolerance: SIMPLIFICATION_TOLERANCE };
  const indexes = layers.map(([name, geometries]) => [
    name,
    new GeoJSONVT({ type: 'GeometryCollection', geometries }, options),
  ]);

  return function encodeTile({ x, y }) {
    const { land, ...overlays } = Object.fromEntries(
      indexes.map(([name, index]) => [name, index.getTile(zoom, x, y)?.features ?? []]),
    );
    if (land.length === 0) return null;
    const paths = [
      ['water', encodeWater(land, extent)],
      ...Object.entries(overlays).map(([name, features]) => [name, encodeFeatures(features)]),
    ];
    return Object.fromEntries(paths.filter(([, data]) => data));
  };
}
