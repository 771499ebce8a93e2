import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { findLayoutViolations } from './findLayoutViolations.js';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_FONT_SCALE = 1.5;
const FAILING_IMPACTS = ['serious', 'critical'];

/** Resolves once the DOM has been unchanged for several frames. A looping animation ends it at the limit. */
function waitForStableLayout(page) {
  return page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (let index = 0; index < maxFrameCount && unchangedFrameCount < stableFrameCount; index += 1) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: 10, maxFrameCount: 90 },
  );
}

/** Returns a description of each serious axe violation, small touch target and clipped text. */
export async function findAccessibilityViolations(page) {
  await waitForStableLayout(page);
  // Legacy mode analyses in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const axeViolations = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );
  return [...axeViolations, ...(await page.evaluate(findLayoutViolations))];
}

/** Fails the test on any violation, but lets it continue so that one run reports every screen. */
export async function expectAccessible(page, screenName = 'the screen') {
  expect.soft(await findAccessibilityViolations(page), `Accessibility of ${screenName}`).toEqual([]);
}

async function setFontScale(page, fontScale) {
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
    window.dispatchEvent(new Event('resize'));
  }, fontScale * 100);
  await waitForStableLayout(page);
}

/** Enlarges the text and returns the layout violations, including vertical overflow and broken words. */
export async function findLargeTextViolations(page) {
  await setFontScale(page, LARGE_FONT_SCALE);
  return page.evaluate(findLayoutViolations, { checksWrapping: true });
}

async function saveScreenshot(page, screenName) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  const { width, height } = page.viewportSize();
  if (directory) await page.screenshot({ path: join(directory, `${screenName}-${width}x${height}.png`) });
}

/**
 * Checks the screen, and its layout on a small phone with normal and large text. Saves each as a PNG in
 * SCREENSHOT_DIRECTORY, if set.
 */
export async function captureScreen(page, screenName) {
  await expectAccessible(page, screenName);
  await saveScreenshot(page, screenName);

  const originalViewport = page.viewportSize();
  await page.setViewportSize(SMALL_VIEWPORT);
  await waitForStableLayout(page);
  expect
    .soft(await page.evaluate(findLayoutViolations), `Layout of ${screenName} on a small phone`)
    .toEqual([]);
  await saveScreenshot(page, screenName);

  await setFontScale(page, LARGE_FONT_SCALE);
  expect.soft(await findLargeTextViolations(page), `Layout of ${screenName} with large text`).toEqual([]);
  await saveScreenshot(page, `${screenName}-large-text`);

  await page.setViewportSize(originalViewport);
  await setFontScale(page, 1);
}
