// Predeploy hook. Without street tables, most stores would be located only by municipality.
import {
  FORMAT_VERSION,
  IMPORTED_DIRECTORY,
  readImportedTable,
} from '../../functions/stores/geocoding/importedTables.js';
import { exitWithError } from './files.js';

const FULL_PARTITION_COUNT = 98;

const [directory = IMPORTED_DIRECTORY] = process.argv.slice(2);
const manifest = readImportedTable(directory, 'manifest', (value) => value);
if (manifest?.formatVersion !== FORMAT_VERSION) {
  exitWithError(
    [
      `The street tables in ${directory} are ${manifest ? 'outdated' : 'missing'}. Import them first:`,
      '  git clone --depth 1 https://github.com/edumartinsrib/cep-geodata-br ../cep-geodata-br',
      '  npm run geo:import -- ../cep-geodata-br',
    ].join('\n'),
  );
}
if (manifest.partitionCount < FULL_PARTITION_COUNT) {
  console.warn(
    `The street tables cover ${manifest.partitionCount} of ${FULL_PARTITION_COUNT} CEP partitions`,
  );
}
