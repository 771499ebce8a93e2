// Usage: node tests/run.js [unit|component|server|e2e [ARGUMENT...]]
// Without a stage name, runs every stage. The arguments go to the stage's test runner.
import { existsSync, readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { glob } from 'tinyglobby';
import { ensureBackend } from '../dev/runner/backend.js';
import { findChromium } from '../dev/runner/prerequisites.js';
import { runMain, runPackageBinary, SetupError, startProcess } from '../dev/runner/processes.js';
import { serveWebBuild } from '../dev/runner/webBuild.js';

const SERVER_TEST_PATTERN = 'tests/{rules,functions,sync}/**/*.test.js';
const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';
const OTHER_TIME_ZONES = ['America/Rio_Branco', 'UTC'];
const DATE_USAGE_PATTERN = /\bDate\b|\b\d{4}-\d{2}\b/;
const CONCURRENCY = Math.min(4, availableParallelism());

/** Splits `args` into test files (directories expanded; `pattern` when there are none) and runner flags. */
async function selectTests(args, pattern, excludedPatterns = []) {
  const paths = args.filter((arg) => !arg.startsWith('-'));
  const missingPath = paths.find((path) => !existsSync(path));
  if (missingPath) throw new SetupError(`${missingPath} does not exist. Write runner flags as --name=value.`);

  const patterns = paths.map((path) => (statSync(path).isDirectory() ? `${path}/**/*.test.js` : path));
  const files = await (patterns.length > 0
    ? glob(patterns, { ignore: '**/node_modules' })
    : glob(pattern, { ignore: ['**/node_modules', ...excludedPatterns] }));
  if (files.length === 0) throw new SetupError(`No test file matches ${patterns.join(' ') || pattern}.`);
  return { files: files.sort(), flags: args.filter((arg) => arg.startsWith('-')) };
}

function runNodeTests({ files, flags }, { concurrency, timeZone = DEFAULT_TIME_ZONE, reporter = 'spec' }) {
  const hasReporter = flags.some((flag) => flag.startsWith('--test-reporter='));
  const args = [
    '--test',
    `--test-concurrency=${concurrency}`,
    ...(hasReporter ? [] : [`--test-reporter=${reporter}`]),
  ];
  return startProcess(process.execPath, [...args, ...flags, ...files], { env: { TZ: timeZone } }).exitCode;
}

async function runUnitTests(args) {
  const { files, flags } = await selectTests(args, '**/*.test.js', [SERVER_TEST_PATTERN, 'tests/component']);
  let exitCode = await runNodeTests({ files, flags }, { concurrency: CONCURRENCY });

  const dateFiles = files.filter((file) => DATE_USAGE_PATTERN.test(readFileSync(file, 'utf8')));
  for (const timeZone of OTHER_TIME_ZONES) {
    if (exitCode !== 0 || dateFiles.length === 0) break;
    console.log(`\nRepeating ${dateFiles.length} files that use dates with TZ=${timeZone}`);
    exitCode = await runNodeTests(
      { files: dateFiles, flags },
      { concurrency: CONCURRENCY, timeZone, reporter: 'dot' },
    );
  }
  return exitCode;
}

function runComponentTests(args) {
  return runPackageBinary('jest', args, { env: { TZ: DEFAULT_TIME_ZONE } });
}

async function runServerTests(args) {
  const selection = await selectTests(args, SERVER_TEST_PATTERN);
  await ensureBackend();
  // The emulators need the remaining cores.
  return runNodeTests(selection, { concurrency: 2 });
}

async function runBrowserTests(args) {
  findChromium();
  await Promise.all([ensureBackend(), serveWebBuild()]);
  return runPackageBinary('playwright', ['test', ...args], { env: { TZ: DEFAULT_TIME_ZONE } });
}

const STAGES = {
  unit: runUnitTests,
  component: runComponentTests,
  server: runServerTests,
  e2e: runBrowserTests,
};

async function runAllStages() {
  const results = [];
  for (const [stage, runStage] of Object.entries(STAGES)) {
    console.log(`\n=== ${stage} tests ===`);
    const startMs = Date.now();
    const passed = (await runStage([])) === 0;
    results.push({ stage, passed, seconds: Math.round((Date.now() - startMs) / 1000) });
  }
  console.table(results);
  return results.every(({ passed }) => passed) ? 0 : 1;
}

await runMain(async () => {
  const [stage, ...args] = process.argv.slice(2);
  if (stage === undefined) return runAllStages();
  if (!Object.hasOwn(STAGES, stage)) {
    throw new SetupError(`Unknown stage "${stage}": expected one of ${Object.keys(STAGES).join(', ')}.`);
  }
  return STAGES[stage](args);
});
