// Converts the open CEP data set into the street, CEP and label tables. See docs/places.md.
import path from 'node:path';
import { IMPORTED_DIRECTORY } from '../../functions/stores/geocoding/importedTables.js';
import { APP_DATA_DIRECTORY, exitWithError } from './files.js';
import { writeImportedTables } from './writeImportedTables.js';

const [directory] = process.argv.slice(2);
if (!directory) exitWithError('Usage: npm run geo:import -- DIRECTORY');

try {
  const { cepCount, municipalityCount, partitionCount } = writeImportedTables({
    // npm runs scripts in the project root; INIT_CWD is where the command was typed.
    datasetDirectory: path.resolve(process.env.INIT_CWD ?? '.', directory),
    serverDirectory: IMPORTED_DIRECTORY,
    appDirectory: path.join(APP_DATA_DIRECTORY, 'imported'),
  });
  console.log(
    `Imported ${cepCount} CEPs of ${municipalityCount} municipalities from ${partitionCount} partitions`,
  );
} catch (error) {
  exitWithError(`Import failed: ${error.message}`);
}
