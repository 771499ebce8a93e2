import { writeFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { signIn } from './support/app.js';
import { createLaunchOptions } from './support/browser.js';
import { monitorContext } from './support/monitorContext.js';
import { renderQrVideo } from './support/qrVideo.js';

export { expect };
export { captureScreen, expectAccessible } from './support/accessibility.js';
export { openTab, setOffline, signIn } from './support/app.js';

async function openMonitoredPage(context, browserErrors, account) {
  monitorContext(context, browserErrors);
  const page = await context.newPage();
  if (account) await signIn(page, account);
  return page;
}

export const test = baseTest.extend({
  /** The external requests, page errors and console errors of every device. Any entry fails the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  browserErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors, 'Browser errors').toEqual([]);
  },

  context: async ({ context, browserErrors }, provide) => {
    monitorContext(context, browserErrors);
    await provide(context);
  },

  /** `openDevice(account, contextOptions)` returns a page with its own storage, signed in unless `account` is null. */
  openDevice: async ({ browser, browserErrors }, provide) => {
    const contexts = [];
    await provide(async (account, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      return openMonitoredPage(context, browserErrors, account);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** `openCameraDevice(account, qrText, contextOptions)` is `openDevice` with a camera that shows `qrText`. */
  openCameraDevice: async ({ playwright, browserErrors }, provide, testInfo) => {
    const browsers = [];
    await provide(async (account, qrText, contextOptions) => {
      const videoPath = testInfo.outputPath(`camera-${crypto.randomUUID()}.y4m`);
      await writeFile(videoPath, renderQrVideo(qrText));
      const browser = await playwright.chromium.launch(
        createLaunchOptions([`--use-file-for-fake-video-capture=${videoPath}`]),
      );
      browsers.push(browser);
      const context = await browser.newContext({ permissions: ['camera'], ...contextOptions });
      return openMonitoredPage(context, browserErrors, account);
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});
