/**
 * Expands the rows written by scripts/geo/generateCityTable.js into objects.
 * A locality is a district, a village or another spelling of a municipality's seat.
 */
export function decodeCityTable({ stateNames, municipalities, localities }) {
  const decodePlace = ([municipalityCode, name, uf, lat, lng]) => {
    return { municipalityCode, name, uf, stateName: stateNames[uf], lat, lng };
  };
  return {
    stateNames,
    municipalities: municipalities.map(decodePlace),
    localities: localities.map(decodePlace),
  };
}
