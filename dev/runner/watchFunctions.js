import { utimesSync, watch } from 'node:fs';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { rootDirectory } from '../environment.js';

/** The emulator watches only dev/functions/, so an edit under functions/ touches the entry point there. */
export async function watchFunctions() {
  const entryPath = join(rootDirectory, 'dev/functions/index.js');
  const directories = await glob('functions/**', {
    cwd: rootDirectory,
    absolute: true,
    onlyDirectories: true,
    ignore: ['**/node_modules', '**/imported'],
  });
  for (const directory of directories) {
    watch(directory, (eventType, fileName) => {
      if (/(?<!\.test)\.js$/.test(fileName)) utimesSync(entryPath, new Date(), new Date());
    });
  }
}
