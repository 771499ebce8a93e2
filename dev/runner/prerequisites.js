import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, ports } from '../environment.js';
import { SetupError } from './processes.js';

const MINIMUM_NODE_VERSION = '20.19.4';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const findExecutable = (command) => which.sync(command, { nothrow: true });

export function checkBackendPrerequisites() {
  if (process.versions.node.localeCompare(MINIMUM_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new SetupError(
      `Node ${process.versions.node} is too old: install ${MINIMUM_NODE_VERSION} or newer.`,
    );
  }
  // macOS has a `java` stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is missing: install Java 17 or newer, which the Firestore emulator needs.');
  }
  if (!findExecutable('firebase')) {
    throw new SetupError('The Firebase CLI is missing: run `npm install --global firebase-tools@14`.');
  }
}

export function findChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium is missing: install it, or set CHROMIUM_PATH to a Chrome executable.');
  }
  return executablePath;
}

/** Throws when the port of any of `serviceNames` (keys of `ports`) cannot be bound. */
export async function checkPortsAvailable(serviceNames) {
  for (const serviceName of serviceNames) {
    const port = ports[serviceName];
    const server = createServer();
    try {
      await once(server.listen(port, LOOPBACK_HOST), 'listening');
    } catch (error) {
      const cause = error.code === 'EADDRINUSE' ? 'is in use' : `is not usable (${error.code})`;
      throw new SetupError(
        `Port ${port} (${serviceName}) ${cause}: set SOBROU_PORT to the first of 10 free ports.`,
      );
    }
    await once(server.close(), 'close');
  }
}
