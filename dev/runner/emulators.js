import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ports, PROJECT_ID, rootDirectory } from '../environment.js';
import { checkBackendPrerequisites, checkPortsAvailable } from './prerequisites.js';
import { registerCleanup, SetupError, startProcess } from './processes.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
// The first start downloads the Firestore emulator.
const START_TIMEOUT_SECONDS = 600;
const POLL_INTERVAL_MS = 200;

const logDirectory = join(rootDirectory, '.cache', `emulators-${ports.app}`);
export const emulatorLogPath = join(logDirectory, 'output.log');

/** The Firebase CLI takes hosts and ports only from a file, and resolves paths against its directory. */
function writeLocalConfig(host) {
  const config = JSON.parse(readFileSync(join(rootDirectory, 'firebase.dev.json'), 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name] = { host, port: ports[name] };
  config.emulators.firestore.websocketPort = ports.firestoreWebSocket;

  const configPath = join(rootDirectory, `firebase.local-${ports.app}.json`);
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  registerCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

async function waitUntilReady(emulatorProcess) {
  const deadline = Date.now() + START_TIMEOUT_SECONDS * 1000;
  for (;;) {
    await sleep(POLL_INTERVAL_MS);
    const output = readFileSync(emulatorLogPath, 'utf8');
    // The CLI reports readiness even when the functions' entry point throws.
    const hasFailed = emulatorProcess.hasExited() || output.includes('Failed to load function definition');
    if (hasFailed || Date.now() > deadline) throw new SetupError(`The emulators did not start:\n${output}`);
    if (output.includes('All emulators ready')) return;
  }
}

/** Starts the Auth, Firestore and Functions emulators and resolves when they accept requests. */
export async function startEmulators({ host, hasLivePortals }) {
  checkBackendPrerequisites();
  await checkPortsAvailable([...EMULATOR_NAMES, 'firestoreWebSocket']);
  console.log('Starting the emulators...');

  // The hub's locator file is named after the project, so each instance needs its own TMPDIR.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'sobrou-'));
  registerCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));
  mkdirSync(logDirectory, { recursive: true });
  const logFile = openSync(emulatorLogPath, 'w');

  const args = [
    '--config',
    writeLocalConfig(host),
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
  ];
  const emulatorProcess = startProcess('firebase', ['emulators:start', ...args], {
    cwd: logDirectory,
    stdio: ['ignore', logFile, logFile],
    // A second SIGINT, from the terminal, would make the CLI exit without stopping Java.
    detached: true,
    env: {
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SECONDS),
      JAVA_TOOL_OPTIONS: `-Xms128m -Xmx3g -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      SOBROU_LIVE_PORTALS: hasLivePortals ? '1' : '',
      SOBROU_PORT: String(ports.app),
      TMPDIR: temporaryDirectory,
    },
  });
  await waitUntilReady(emulatorProcess);
  return emulatorProcess;
}
