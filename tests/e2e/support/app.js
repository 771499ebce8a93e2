import { statSync } from 'node:fs';
import { join } from 'node:path';
import { getOrigin } from '../../../dev/environment.js';
import { webBuildDirectory } from '../../../dev/runner/webBuild.js';

const APP_URL_PATTERN = `${getOrigin('app')}/**`;

/** Opens the app, signs in through the form and waits for Home. */
export async function signIn(page, { email, password }) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('password-input').fill(password);
  await page.getByTestId('submit-button').click();
  await page.getByTestId('home-balance').waitFor();
}

/** @param {'Home'|'Transactions'|'Shopping'|'Dreams'|'More'} tabName */
export async function openTab(page, tabName) {
  await page.getByTestId(`tab-${tabName}`).click();
}

function fulfillFromBuild(route) {
  const path = join(webBuildDirectory, decodeURIComponent(new URL(route.request().url()).pathname));
  const isFile = statSync(path, { throwIfNoEntry: false })?.isFile();
  return route.fulfill({ path: isFile ? path : join(webBuildDirectory, 'index.html') });
}

/**
 * Disconnects or reconnects the device. The app's own files stay available, as they do on a phone, so
 * `page.reload()` is an offline restart.
 */
export async function setOffline(page, isOffline) {
  const context = page.context();
  if (isOffline) {
    // Chromium treats a fulfilled document as a public site, which needs this to reach the emulators later.
    await context.grantPermissions(['local-network-access']);
    await context.route(APP_URL_PATTERN, fulfillFromBuild);
  }
  await context.setOffline(isOffline);
  if (!isOffline) await context.unroute(APP_URL_PATTERN, fulfillFromBuild);
}
