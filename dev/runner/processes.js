import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { join } from 'node:path';
import { rootDirectory } from '../environment.js';

/** A failure that the developer can correct. It is printed without a stack trace. */
export class SetupError extends Error {}

const cleanupCallbacks = [];
let shutdownPromise;

/** Runs `callback` before the process exits, in reverse order of registration. */
export function registerCleanup(callback) {
  cleanupCallbacks.push(callback);
}

function shutDown(exitCode) {
  shutdownPromise ??= (async () => {
    while (cleanupCallbacks.length > 0) {
      await Promise.resolve().then(cleanupCallbacks.pop()).catch(console.error);
    }
    process.exit(exitCode);
  })();
  return shutdownPromise;
}

function reportFailure(error) {
  const isExpected = error instanceof SetupError || String(error.code).startsWith('ERR_PARSE_ARGS');
  if (!shutdownPromise) console.error(isExpected ? error.message : error);
  return shutDown(1);
}

/** Runs `main`, which returns the exit code, and cleans up on completion, failure or a signal. */
export function runMain(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', reportFailure);
  return main().then(shutDown, reportFailure);
}

/** Starts a child process that is stopped at shutdown. `exitCode` is a promise. */
export function startProcess(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: rootDirectory,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const exitCode = once(child, 'exit').then(([code]) => code ?? 1);
  registerCleanup(() => child.kill('SIGINT') && exitCode);
  return { exitCode, hasExited: () => child.exitCode !== null || child.signalCode !== null };
}

/** Runs the executable `name` of an installed package and returns its exit code. */
export function runPackageBinary(name, args, options) {
  return startProcess(join(rootDirectory, 'node_modules/.bin', name), args, options).exitCode;
}

/** Runs the Expo CLI without an Expo account or any request to Expo's servers. */
export function runExpo(args, env) {
  return runPackageBinary('expo', args, { env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env } });
}
