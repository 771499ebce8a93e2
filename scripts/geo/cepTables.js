import { computeDistanceKm, findNearestPoint } from '@sobrou/domain/geo/distance';
import { tokenizeName, tokenizeStreet } from '../../functions/stores/geocoding/names.js';
import { groupByNonEmptyKey } from './groupByNonEmptyKey.js';

const NEIGHBORHOOD_RADIUS_KM = 6;
const SAME_STREET_DISTANCE_KM = 2;
const SAMPLE_CELLS_PER_DEGREE = 50;

/** Returns the record nearest to the median position, which a few misplaced records cannot move. */
function findCentralRecord(records) {
  const getMedian = (axis) =>
    records.map((record) => record[axis]).sort((left, right) => left - right)[records.length >> 1];
  return findNearestPoint({ lat: getMedian('lat'), lng: getMedian('lng') }, records);
}

/** Splits `records` into clusters, since one city can have distant neighbourhoods of one name. */
function splitClusters(records) {
  if (records.length === 0) return [];
  const center = findCentralRecord(records);
  const isNear = (record) => computeDistanceKm(center, record) <= NEIGHBORHOOD_RADIUS_KM;
  const distantRecords = records.filter((record) => !isNear(record));
  return [{ center, records: records.filter(isNear) }, ...splitClusters(distantRecords)];
}

/** Returns the neighbourhoods of one municipality's `records`, largest first. */
export function buildNeighborhoods(records) {
  const groups = groupByNonEmptyKey(records, ({ neighborhood }) =>
    tokenizeName(neighborhood ?? '').join(' '),
  );
  return [...groups]
    .flatMap(([key, group]) =>
      splitClusters(group)
        .filter((cluster) => cluster.records.length >= group.length / 10)
        .map((cluster) => ({ key, ...cluster })),
    )
    .sort((left, right) => right.records.length - left.records.length);
}

function getStreetKey(street) {
  const { type, tokens } = tokenizeStreet(street ?? '');
  return tokens.length > 0 && `${type}|${tokens.join(' ')}`;
}

/** Returns the neighbourhoods that only the census names, since receipts use those names too. */
function buildCensusNeighborhoods(records, postalNeighborhoods) {
  const postalKeys = new Set(postalNeighborhoods.map(({ key }) => key));
  return buildNeighborhoods(
    records.map((record) => ({ ...record, neighborhood: record.censusNeighborhood })),
  ).filter(({ key }) => !postalKeys.has(key));
}

/** Drops segments that inherited a street's mean position when measured ones are nearby. */
function selectMeasuredSegments(segments) {
  const measured = segments.filter(({ addressCount }) => addressCount > 0);
  return segments.filter(
    (segment) => segment.addressCount > 0 || !findNearestPoint(segment, measured, SAME_STREET_DISTANCE_KM),
  );
}

/** Returns `[key, segments]` for each postal street name and for each other name in the census. */
function groupStreets(records) {
  const postalStreets = groupByNonEmptyKey(records, ({ street }) => getStreetKey(street));
  const censusStreets = groupByNonEmptyKey(records, (record) => {
    const key = getStreetKey(record.censusStreet);
    return !findNearestPoint(record, postalStreets.get(key) ?? [], SAME_STREET_DISTANCE_KM) && key;
  });
  return [...postalStreets, ...censusStreets].map(([key, segments]) => [
    key,
    selectMeasuredSegments(segments),
  ]);
}

/** Encodes the table that functions/stores/geocoding/streetTable.js reads. */
export function buildStreetTable(records, postalNeighborhoods) {
  const neighborhoodIndexes = new Map(
    postalNeighborhoods.flatMap((place, index) => place.records.map((record) => [record, index])),
  );
  const neighborhoods = [...postalNeighborhoods, ...buildCensusNeighborhoods(records, postalNeighborhoods)];
  const encodeSegment = (record) => {
    const { cep, lat, lng, addressCount, streetCount, numberRange } = record;
    const neighborhoodIndex = neighborhoodIndexes.get(record) ?? -1;
    return [cep, lat, lng, neighborhoodIndex, addressCount, streetCount, ...numberRange];
  };
  return {
    neighborhoods: neighborhoods.map(({ key, center }) => [key, center.lat, center.lng]),
    streets: groupStreets(records).map(([key, segments]) => [...key.split('|'), segments.map(encodeSegment)]),
  };
}

/** Returns one `[municipalityCode, lat, lng]` per 2 km cell in which a municipality has streets. */
export function buildMunicipalitySamples(records) {
  const getCellIndex = (degrees) => Math.floor(degrees * SAMPLE_CELLS_PER_DEGREE);
  const cells = groupByNonEmptyKey(
    records,
    ({ street, lat, lng }) => street && `${getCellIndex(lat)}:${getCellIndex(lng)}`,
  );
  return [...cells.values()]
    .filter((cell) => cell.length >= 3)
    .map(findCentralRecord)
    .map(({ municipalityCode, lat, lng }) => [municipalityCode, lat, lng]);
}

/** Returns `[firstCep, lastCep, municipalityCode, lat, lng]` for each five-digit CEP prefix. */
export function buildCepPrefixes(records) {
  return [...groupByNonEmptyKey(records, ({ cep }) => Math.floor(cep / 1000)).values()].map((group) => {
    const streetRecords = group.filter(({ street }) => street);
    const row = [group[0].cep, group.at(-1).cep, group[0].municipalityCode];
    // A town's single CEP is centred on its whole territory, so the seat is the better position.
    if (streetRecords.length === 0) return row;
    const { lat, lng } = findCentralRecord(streetRecords);
    return [...row, lat, lng];
  });
}
