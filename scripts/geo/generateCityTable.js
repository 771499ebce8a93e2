// Joins the IBGE municipality list with GeoNames coordinates. See docs/places.md for the inputs.
import { createRequire } from 'node:module';
import path from 'node:path';
import { foldText } from '@sobrou/domain/text';
import {
  APP_DATA_DIRECTORY,
  exitWithError,
  readJson,
  roundCoordinate,
  SERVER_DATA_DIRECTORY,
  writeJson,
} from './files.js';

/** Approximate seats (model-labelled) of the municipalities that GeoNames lacks, by IBGE code. */
const MISSING_SEATS = {
  1100148: { lat: -11.72, lng: -62.31 },
  2104701: { lat: -5.41, lng: -44.33 },
  2410009: { lat: -6.27, lng: -38.04 },
  2507705: { lat: -7.07, lng: -36.58 },
  2513653: { lat: -6.48, lng: -38.48 },
  2513901: { lat: -6.49, lng: -37.45 },
  2607109: { lat: -7.68, lng: -37.46 },
  2701506: { lat: -9.96, lng: -36.79 },
  2702108: { lat: -8.91, lng: -35.72 },
  2706307: { lat: -9.41, lng: -36.63 },
  3151107: { lat: -21.66, lng: -42.34 },
  3166600: { lat: -19.44, lng: -45.8 },
  3302858: { lat: -22.78, lng: -43.43 },
  3507209: { lat: -22.27, lng: -50.54 },
  5005681: { lat: -23.94, lng: -54.28 },
  5201207: { lat: -18.33, lng: -48.22 },
};

const [citiesDirectory, utilsDirectory] = process.argv.slice(2);
if (!utilsDirectory) {
  exitWithError('Usage: node scripts/geo/generateCityTable.js CITIES_DIRECTORY UTILS_DIRECTORY');
}

const { getMunicipalities, getStates } = createRequire(import.meta.url)(path.resolve(utilsDirectory));
const municipalities = getMunicipalities();
const ufByCode = new Map(municipalities.map(({ code, stateCode }) => [code, stateCode]));
const ufByStateKey = new Map(getStates().map(({ name, code }) => [getNameKey(name), code]));
const ufByRegionCode = new Map(
  readJson(citiesDirectory, 'admin1.json').map(({ code, name }) => [
    code,
    name === 'Federal District' ? 'DF' : ufByStateKey.get(getNameKey(name)),
  ]),
);
const places = readJson(citiesDirectory, 'cities.json')
  .filter(({ country }) => country === 'BR')
  .map((place) => ({
    ...place,
    key: getNameKey(place.name),
    uf: ufByRegionCode.get(`BR.${place.admin1}`),
  }));

function getNameKey(name) {
  return foldText(name).replace(/[^a-z]/g, '');
}

/** GeoNames files some seats under a neighbouring municipality, so the name outranks `admin2`. */
function findSeat({ code, name, stateCode }) {
  const key = getNameKey(name);
  const namesakes = places.filter((place) => place.key === key);
  const seat =
    MISSING_SEATS[code] ??
    namesakes.findLast(({ admin2 }) => admin2 === code) ??
    namesakes.find(({ uf }) => uf === stateCode) ??
    places.find(({ admin2 }) => admin2 === code);
  if (!seat) exitWithError(`No coordinates for ${name} (${code}); add them to MISSING_SEATS`);
  return seat;
}

function encodePlace(code, name, { lat, lng }) {
  return [code, name, ufByCode.get(code), roundCoordinate(lat), roundCoordinate(lng)];
}

const municipalityKeys = new Set(municipalities.map(({ name, stateCode }) => stateCode + getNameKey(name)));
const seats = municipalities.map(findSeat);
const seatKeys = new Set(seats.map(({ admin2, key }) => admin2 + key));
const table = {
  stateNames: Object.fromEntries(getStates().map(({ code, name }) => [code, name])),
  municipalities: municipalities.map(({ code, name }, index) => encodePlace(code, name, seats[index])),
  localities: places
    .filter(({ admin2, uf }) => ufByCode.get(admin2) === uf)
    .filter(({ admin2, uf, key }) => !(seatKeys.has(admin2 + key) && municipalityKeys.has(uf + key)))
    .map((place) => encodePlace(place.admin2, place.name, place)),
};

// Cloud Functions deploys only functions/, and the app reads its copy as a Metro asset.
writeJson(path.join(SERVER_DATA_DIRECTORY, 'generated/cities.json'), table);
writeJson(path.join(APP_DATA_DIRECTORY, 'generated/cities.geodata'), table);
console.log(`${table.municipalities.length} municipalities, ${table.localities.length} localities`);
