// `npm run dev`: starts the emulators, the dev portal and Expo. docs/development.md describes the flags.
import { statSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { relative, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST, ports } from './environment.js';
import { startBackend } from './runner/backend.js';
import { emulatorLogPath } from './runner/emulators.js';
import { checkPortsAvailable } from './runner/prerequisites.js';
import { runExpo, runMain, SetupError } from './runner/processes.js';
import { seedDatabase } from './runner/seedDatabase.js';
import { watchFunctions } from './runner/watchFunctions.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const POLL_INTERVAL_MS = 250;
const OPTIONS = {
  'backend-only': { type: 'boolean' },
  lan: { type: 'boolean' },
  'live-portals': { type: 'boolean' },
  'no-seed': { type: 'boolean' },
  pages: { type: 'string' },
};

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new SetupError('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

function resolvePagesDirectory(path) {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    throw new SetupError(`--pages ${path} is not a directory.`);
  }
  return resolve(path);
}

/** Resolves once Expo answers. The polling does not keep the process alive after Expo fails. */
async function waitForExpo() {
  const requestStatus = () => fetch(`http://localhost:${ports.app}/status`).catch(() => null);
  while (!(await requestStatus())) await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
}

function printSummary(hostname, flags) {
  console.log('\nSobrou is running. Press Ctrl-C to stop it.\n');
  if (!flags['backend-only']) {
    console.log(`  App              http://localhost:${ports.app}`);
    if (flags.lan) console.log(`  App on a phone   exp://${hostname}:${ports.app}`);
  }
  console.log(`  Sample receipts  http://${hostname}:${ports.portal}`);
  console.log(`  Server log       ${relative('.', emulatorLogPath)}\n`);
  if (flags['no-seed']) return;
  console.log(`  Test logins (password ${TEST_PASSWORD})`);
  for (const [name, { email, plan }] of Object.entries(TEST_LOGINS)) {
    console.log(`    ${email.padEnd(26)}${name === plan ? `${plan} plan` : 'empty account'}`);
  }
  console.log();
}

await runMain(async () => {
  const { values: flags } = parseArgs({ options: OPTIONS });
  const hostname = flags.lan ? process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress() : 'localhost';
  const pagesDirectory = flags.pages && resolvePagesDirectory(flags.pages);
  if (!flags['backend-only']) await checkPortsAvailable(['app']);

  const backend = await startBackend({
    host: flags.lan ? '0.0.0.0' : LOOPBACK_HOST,
    hasLivePortals: flags['live-portals'],
    pagesDirectory,
  });
  if (!flags['no-seed']) await seedDatabase();
  await watchFunctions();

  const backendFailure = backend.exitCode.then((exitCode) => {
    throw new SetupError(`The emulators exited with code ${exitCode}: see ${emulatorLogPath}.`);
  });
  if (flags['backend-only']) {
    printSummary(hostname, flags);
    return backendFailure;
  }
  const expoArgs = ['start', 'dev', '--port', String(ports.app), flags.lan ? '--lan' : '--localhost'];
  const expoEnv = flags.lan ? { REACT_NATIVE_PACKAGER_HOSTNAME: hostname } : {};
  waitForExpo().then(() => printSummary(hostname, flags));
  return Promise.race([runExpo(expoArgs, expoEnv), backendFailure]);
});
