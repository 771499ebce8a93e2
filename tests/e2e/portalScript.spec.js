import { buildPortalUrl } from '@sobrou/domain/nfce/portals';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { publishReceipt } from '../../dev/portal/client.js';
import { LAYOUT_NAMES, renderReceiptPage } from '../../dev/portal/layouts/index.js';
import { createReceipt } from '../../dev/portal/receiptFactory.js';
import { startPortalServer } from '../../dev/portal/server.js';
import { parseReceiptPage } from '../../functions/receipts/parser/parseReceiptPage.js';
import { POLL_INTERVAL_MS, createPortalScript } from '../../services/receipts/portalScript.js';
import { expect, test } from './fixtures.js';
import { passCaptcha } from './support/portal.js';

// A browser reaches the JSON envelope only through the application of CE.
const LAYOUTS = LAYOUT_NAMES.filter((layout) => layout !== 'json-envelope');

let portalServer;
test.beforeAll(async () => {
  portalServer = await startPortalServer();
});
test.afterAll(() => portalServer.close());

/** Publishes a receipt, opens it in the WebView substitute and returns it. */
async function openReceipt(
  page,
  { uf = 'PR', receipt = createReceipt({ uf, itemCount: 12 }), ...publication } = {},
) {
  await publishReceipt(portalServer.origin, receipt, publication);
  await page.clock.install();
  await page.addInitScript(() => {
    globalThis.postedPages = [];
    globalThis.addEventListener('message', ({ data: message }) => {
      if (message.type === 'message') globalThis.postedPages.push(JSON.parse(message.data));
    });
  });
  const query = new URLSearchParams({ uf, url: buildPortalUrl(parseQrCode(receipt.qrUrl)) });
  await page.goto(`${portalServer.origin}/webview?${query}`);
  return receipt;
}

/** Runs 20 more polls, then returns the parser's result for every page posted so far. */
async function parsePostedPages(page) {
  await page.clock.runFor(20 * POLL_INTERVAL_MS);
  return (await page.evaluate(() => globalThis.postedPages)).map(({ text, contentType }) => {
    const { outcome, receipt } = parseReceiptPage({ body: Buffer.from(text), contentType });
    return receipt ? summarizeReceipt(receipt) : outcome;
  });
}

function summarizeReceipt({ accessKey, totalCents, items }) {
  return { accessKey, totalCents, names: items.map(({ rawName }) => rawName) };
}

async function expectOnlyPost(page, expectedResult) {
  await expect.poll(() => page.evaluate(() => globalThis.postedPages.length)).toBeGreaterThan(0);
  expect(await parsePostedPages(page)).toEqual([expectedResult]);
}

function setPortalMarkup(page, markup) {
  return page
    .frameLocator('iframe')
    .locator('body')
    .evaluate((body, html) => void (body.innerHTML = html), markup);
}

test.describe('portal script @scanning', () => {
  for (const layout of LAYOUTS) {
    test(`posts a receipt in the ${layout} layout once`, async ({ page }) => {
      await expectOnlyPost(page, summarizeReceipt(await openReceipt(page, { layout })));
    });
  }

  for (const [uf, description] of [
    ['AM', 'an ISO-8859-1 page'],
    ['BA', 'a page after a redirect'],
    ['CE', 'markup that an API returns after the load'],
    ['GO', 'a same-origin frame'],
    ['PA', 'an application that reads the URL fragment'],
    ['RJ', 'a page after an unattended challenge'],
  ]) {
    test(`reads ${description} (${uf})`, async ({ page }) => {
      const receipt = createReceipt({ uf, items: [{ rawName: 'PÃO DE AÇÚCAR', unitPrice: 4.5 }] });
      await openReceipt(page, { uf, receipt });
      await expectOnlyPost(page, summarizeReceipt(receipt));
    });
  }

  test('reads the XML source when the browser shows other markup for it', async ({ page }) => {
    const styledPage = { contentType: 'text/html', body: '<p>Output of a stylesheet</p>' };
    await page.route('**/nfce/consulta?*', (route) => route.fulfill(styledPage), { times: 1 });
    await expectOnlyPost(page, summarizeReceipt(await openReceipt(page, { uf: 'PE' })));
  });

  for (const options of [{ uf: 'MG' }, { uf: 'SP', failure: 'captcha' }]) {
    test(`posts nothing until the captcha of ${options.uf} is passed`, async ({ page }) => {
      const receipt = await openReceipt(page, options);
      expect(await parsePostedPages(page)).toEqual([]);
      await passCaptcha(page);
      await expectOnlyPost(page, summarizeReceipt(receipt));
    });
  }

  test('reads a receipt that the portal refuses only to servers', async ({ page }) => {
    const receipt = await openReceipt(page, { failure: 'slow', serverOnly: true });
    await expectOnlyPost(page, summarizeReceipt(receipt));
  });

  for (const failure of ['not_found', 'cancelled']) {
    test(`posts the ${failure} message once`, async ({ page }) => {
      await openReceipt(page, { failure });
      await expectOnlyPost(page, failure);
    });
  }

  test('posts nothing for an outage, help text, a hidden notice or a partial receipt', async ({ page }) => {
    const receipt = await openReceipt(page, { failure: 'outage' });
    expect(await parsePostedPages(page)).toEqual([]);

    const { body } = renderReceiptPage('tabresult', receipt);
    for (const markup of [
      '<div data-sitekey="key"></div><p>Se a nota não foi encontrada, aguarde 24 horas.</p>',
      '<div class="alert-danger" hidden>NFC-e não encontrada</div>',
      `<table id="tabResult"></table><span class="chave">${receipt.accessKey}</span>`,
      body.slice(0, body.length / 2),
    ]) {
      await setPortalMarkup(page, markup);
      expect(await parsePostedPages(page), markup).toEqual([]);
    }

    await setPortalMarkup(page, body);
    await expectOnlyPost(page, summarizeReceipt(receipt));
  });

  test('does not post again after a second injection or a change around the receipt', async ({ page }) => {
    const receipt = await openReceipt(page);
    await expectOnlyPost(page, summarizeReceipt(receipt));
    await page.frames()[1].evaluate(createPortalScript('PR'));
    await setPortalMarkup(page, `${renderReceiptPage('tabresult', receipt).body}<p>Consulta às 10:00:01</p>`);
    await expectOnlyPost(page, summarizeReceipt(receipt));
  });
});
