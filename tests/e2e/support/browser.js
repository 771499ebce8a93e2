import { getOrigin } from '../../../dev/environment.js';
import { findChromium } from '../../../dev/runner/prerequisites.js';

export const ACTION_TIMEOUT_MS = 30_000;

export const CONTEXT_OPTIONS = {
  baseURL: getOrigin('app'),
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Sao_Paulo',
  reducedMotion: 'reduce',
};

export function createLaunchOptions(extraArgs = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      ...extraArgs,
    ],
  };
}
