import { compareByDistance } from '@sobrou/domain/comparison/compareList';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from '@sobrou/domain/comparison/radius';
import { computeDistanceKm, KM_PER_DEGREE, toRadians } from '@sobrou/domain/geo/distance';
import { z } from 'zod';
import { findMunicipalityCode } from './findMunicipalityCode.js';

// Makes the bounding box contain the whole circle despite rounding and the convergence of meridians.
const BOUNDING_BOX_MARGIN = 1.01;

/** The caller's position. It is used for queries only, and is never stored or logged. */
export const searchAreaSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  // The callable protocol sends an undefined property as null.
  radius: z
    .number()
    .min(MIN_RADIUS_KM)
    .max(MAX_RADIUS_KM)
    .nullish()
    .transform((radius) => radius ?? DEFAULT_RADIUS_KM),
  municipalityCode: z
    .string()
    .regex(/^\d{7}$/)
    .nullish(),
});

async function readStores(query) {
  return (await query.get()).docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

async function findLocatedStores(firestore, { lat, lng, radius }) {
  const latDelta = (radius * BOUNDING_BOX_MARGIN) / KM_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(toRadians(lat));
  const stores = await readStores(
    firestore
      .collection('stores')
      .where('locationPrecision', 'in', ['street', 'neighborhood'])
      .where('lat', '>=', lat - latDelta)
      .where('lat', '<=', lat + latDelta)
      .where('lng', '>=', lng - lngDelta)
      .where('lng', '<=', lng + lngDelta),
  );
  return stores
    .map((store) => ({ ...store, distanceKm: Number(computeDistanceKm({ lat, lng }, store).toFixed(3)) }))
    .filter((store) => store.distanceKm <= radius);
}

async function findMunicipalityStores(firestore, searchArea) {
  const municipalityCode = searchArea.municipalityCode ?? (await findMunicipalityCode(searchArea));
  if (!municipalityCode) return [];
  const stores = await readStores(
    firestore
      .collection('stores')
      .where('locationPrecision', '==', 'municipality')
      .where('municipalityCode', '==', municipalityCode),
  );
  return stores.map((store) => ({ ...store, distanceKm: null }));
}

/**
 * Returns the Stores within the radius, nearest first, then those located only by the municipality of
 * the search, whose `distanceKm` is null.
 */
export async function findStoresInRange(firestore, searchArea) {
  const storeGroups = await Promise.all([
    findLocatedStores(firestore, searchArea),
    findMunicipalityStores(firestore, searchArea),
  ]);
  return storeGroups.flat().sort(compareByDistance);
}

/** Returns the fields of a store in range that callables send to the app. */
export function describeStore({ id, name, address, lat, lng, locationPrecision, distanceKm }) {
  return { id, name, address, lat, lng, locationPrecision, distanceKm };
}
