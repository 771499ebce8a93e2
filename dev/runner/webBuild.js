import { once } from 'node:events';
import { statSync, utimesSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { glob } from 'tinyglobby';
import { LOOPBACK_HOST, ports, rootDirectory } from '../environment.js';
import { checkPortsAvailable } from './prerequisites.js';
import { registerCleanup, runExpo, SetupError } from './processes.js';

const SOURCE_PATTERNS = [
  '{App.js,app.json,package-lock.json,*.config.cjs}',
  '{assets,components,config,contexts,dev,hooks,locales,navigation,screens,services,utils}/**',
  'functions/domain/**',
];
const UNBUNDLED_PATTERNS = ['**/node_modules', '**/*.test.js', 'dev/{dist,functions,runner,seed}'];

export const webBuildDirectory = join(rootDirectory, 'dev/dist');
const indexPath = join(webBuildDirectory, 'index.html');

async function isBuildCurrent() {
  const buildTimeMs = statSync(indexPath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const sourcePaths = await glob(SOURCE_PATTERNS, {
    cwd: rootDirectory,
    absolute: true,
    ignore: UNBUNDLED_PATTERNS,
  });
  return sourcePaths.every((sourcePath) => statSync(sourcePath).mtimeMs < buildTimeMs);
}

async function exportWebBuild() {
  const startTime = new Date();
  const exitCode = await runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  if (exitCode !== 0) throw new SetupError(`expo export exited with code ${exitCode}.`);
  // A file edited during the export must count as newer than the build.
  utimesSync(indexPath, startTime, startTime);
}

/** Serves an optimized web build of the dev entry point on the app port, exporting it first if stale. */
export async function serveWebBuild() {
  await checkPortsAvailable(['app']);
  if (!(await isBuildCurrent())) await exportWebBuild();
  // Exported asset paths can contain dot directories.
  const server = createServer(sirv(webBuildDirectory, { single: true, etag: true, dotfiles: true }));
  await once(server.listen(ports.app, LOOPBACK_HOST), 'listening');
  registerCleanup(() => server.close());
}
