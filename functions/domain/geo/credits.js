/**
 * The sources of the bundled and imported geographic data, which their licences require the app to
 * credit. `license` is null for the public domain; `usage` is 'cities', 'addresses' or 'map'.
 */
export const DATA_CREDITS = [
  { name: 'GeoNames', usage: 'cities', license: 'CC BY 4.0', url: 'https://www.geonames.org/' },
  {
    name: 'IBGE, Brazilian Utils',
    usage: 'cities',
    license: 'MIT',
    url: 'https://brazilian-utils.com.br/',
  },
  {
    name: 'IBGE, Censo Demográfico 2022 (CNEFE)',
    usage: 'addresses',
    license: null,
    url: 'https://www.ibge.gov.br/',
  },
  {
    name: 'CEP Aberto (Eduardo Mucelli Rezende Oliveira)',
    usage: 'addresses',
    license: 'ODbL 1.0',
    url: 'https://www.cepaberto.com/',
  },
  {
    name: 'cep-geodata-br',
    usage: 'addresses',
    license: 'ODbL 1.0',
    url: 'https://github.com/edumartinsrib/cep-geodata-br',
  },
  {
    name: '© OpenStreetMap contributors',
    usage: 'map',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'Natural Earth', usage: 'map', license: null, url: 'https://www.naturalearthdata.com/' },
];
