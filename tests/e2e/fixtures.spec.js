// Verifies that the checks applied to every other browser test can fail.
import { expect, test } from './fixtures.js';
import { findAccessibilityViolations, findLargeTextViolations } from './support/accessibility.js';

const TRUNCATED_STYLE = 'width: 40px; overflow: hidden; white-space: nowrap';

function renderBody(page, body) {
  return page.setContent(`<!doctype html><html lang="en"><title>Fixture</title><main>${body}</main></html>`);
}

test('records external requests, console errors and page errors', async ({ page, browserErrors }) => {
  // The route answers the request, so it never reaches the network.
  await page.route('https://external.invalid/', (route) => route.fulfill({ body: '' }));
  await page.goto('https://external.invalid/');
  await renderBody(page, '<script>console.error("logged"); throw new Error("thrown");</script>');

  await expect
    .poll(() => browserErrors)
    .toEqual([
      'Request outside loopback: https://external.invalid/',
      'Console error: logged',
      expect.stringContaining('Page error: Error: thrown'),
    ]);
  browserErrors.length = 0;
});

test('reports low contrast, small touch targets and clipped text', async ({ page }) => {
  await renderBody(
    page,
    `<p style="color: #ccc">Low contrast</p>
     <button style="width: 60px; height: 43px">Small</button>
     <p style="${TRUNCATED_STYLE}">Cut without an ellipsis</p>
     <p style="${TRUNCATED_STYLE}; text-overflow: ellipsis">R$ 9.999.999,99</p>
     <p style="margin-left: 350px; white-space: nowrap">Outside the viewport</p>`,
  );
  expect(await findAccessibilityViolations(page)).toEqual([
    expect.stringMatching(/^color-contrast: .*Low contrast/),
    expect.stringMatching(/^Touch target of 60x43 px: .*Small/),
    expect.stringMatching(/^Clipped text: .*Cut without/),
    expect.stringMatching(/^Clipped text: .*9\.999\.999,99/),
    expect.stringMatching(/^Clipped text: .*Outside the viewport/),
  ]);
});

test('reports a broken word and vertical overflow with large text', async ({ page }) => {
  await renderBody(
    page,
    '<p style="width: 110px; overflow-wrap: anywhere">Supermercado</p><p style="height: 20px">Tall</p>',
  );
  expect(await findLargeTextViolations(page)).toEqual([
    expect.stringMatching(/^Broken word "Supermercado"/),
    expect.stringMatching(/^Vertical overflow: .*Tall/),
  ]);
});

test('accepts a truncated name, a horizontal scroller and hidden controls', async ({ page }) => {
  await renderBody(
    page,
    `<button style="width: 44px; height: 44px">OK</button>
     <button hidden>Hidden</button>
     <p style="${TRUNCATED_STYLE}; text-overflow: ellipsis">A long store name</p>
     <div tabindex="0" style="overflow-x: auto; white-space: nowrap">${'Category '.repeat(30)}</div>`,
  );
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
