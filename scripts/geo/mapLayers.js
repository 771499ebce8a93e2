import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseShp } from 'shpjs';
import { isInMapBounds } from '@sobrou/domain/geo/tiles';
import { readJson } from './files.js';

/** About 1 km². The source reduces smaller lakes to misplaced triangles. */
const MIN_LAKE_AREA_SQUARE_DEGREES = 0.00008;
const SHAPEFILES = {
  urban: 'cultural/ne_10m_urban_areas.shp',
  rivers: 'physical/ne_10m_rivers_lake_centerlines.shp',
  borders: 'cultural/ne_10m_admin_0_boundary_lines_land.shp',
  roads: 'cultural/ne_10m_roads.shp',
};

function hasPointInBounds(node) {
  return Array.isArray(node[0]) ? node.some(hasPointInBounds) : isInMapBounds({ lng: node[0], lat: node[1] });
}

/** One pass of Chaikin's algorithm. A ring stays closed, and a line keeps its end points. */
function cutCorners(points, isRing) {
  const interpolatePoint = (near, far) => near.map((value, axis) => value * 0.75 + far[axis] * 0.25);
  const cuts = points
    .slice(1)
    .flatMap((point, index) => [
      interpolatePoint(points[index], point),
      interpolatePoint(point, points[index]),
    ]);
  return isRing ? [...cuts, cuts[0]] : [points[0], ...cuts, points.at(-1)];
}

/** Rounds the corners that the sources show when magnified to a neighbourhood. */
function smoothCoordinates(node, isRing) {
  if (Array.isArray(node[0][0])) return node.map((child) => smoothCoordinates(child, isRing));
  return cutCorners(cutCorners(cutCorners(node, isRing), isRing), isRing);
}

function computeRingArea(ring) {
  const crossProducts = ring.slice(1).map(([x, y], index) => ring[index][0] * y - x * ring[index][1]);
  return Math.abs(crossProducts.reduce((sum, value) => sum + value, 0)) / 2;
}

function readLandPolygons(landDirectory) {
  return readJson(landDirectory, 'map.geo.json')
    .features.flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? [coordinates] : coordinates,
    )
    .map(([outline, ...lakes]) => ({
      type: 'Polygon',
      coordinates: [
        outline,
        ...lakes.filter((ring) => computeRingArea(ring) >= MIN_LAKE_AREA_SQUARE_DEGREES),
      ],
    }));
}

/** Returns `[layerName, geometries]` entries with the GeoJSON geometries around Brazil. */
export function readLayers(landDirectory, naturalEarthDirectory) {
  const overlays = Object.entries(SHAPEFILES).map(([name, file]) => [
    name,
    parseShp(readFileSync(path.join(naturalEarthDirectory, file))),
  ]);
  return [['land', readLandPolygons(landDirectory)], ...overlays].map(([name, geometries]) => [
    name,
    geometries
      .filter((geometry) => geometry && hasPointInBounds(geometry.coordinates))
      .map(({ type, coordinates }) => ({
        type,
        coordinates: smoothCoordinates(coordinates, type.endsWith('Polygon')),
      })),
  ]);
}
