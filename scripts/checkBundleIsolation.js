// Usage: node scripts/checkBundleIsolation.js EXPORT_DIRECTORY
// Fails when a bundle written by `expo export --source-maps` contains development or server code.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { glob } from 'tinyglobby';

// Metro writes each source path relative to the workspace root.
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|scripts|functions(?!\/domain\/))\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.js$/;

function listSources({ sources = [], sections = [] }) {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

const exportDirectory = process.argv[2] ?? 'dist';
const mapPaths = await glob('**/*.map', { cwd: exportDirectory });
const sources = new Set(
  mapPaths.flatMap((mapPath) =>
    listSources(JSON.parse(readFileSync(join(exportDirectory, mapPath), 'utf8'))),
  ),
);

const failures = [...sources]
  .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
  .map((source) => `A production bundle contains ${source}`);
// Without this, missing source maps or another path format would pass unnoticed.
if (![...sources].some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
  failures.push(`No source map in ${exportDirectory} lists the production entry point, index.js`);
}

console.log(
  failures.join('\n') || `${mapPaths.length} bundles, ${sources.size} modules, no development or server code`,
);
process.exitCode = failures.length > 0 ? 1 : 0;
