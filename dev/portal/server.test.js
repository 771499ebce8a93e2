import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { fetchFromPortal } from '../../functions/receipts/portal/fetchFromPortal.js';
import { publishReceipt } from './client.js';
import { renderReceiptPage } from './layouts/index.js';
import { createReceipt } from './receiptFactory.js';
import { startPortalServer } from './server.js';
import { createDevTransport } from './transport.js';

async function startServer(context, options) {
  const { origin, close } = await startPortalServer(options);
  context.after(close);
  const transport = createDevTransport(origin);
  return { origin, fetchQrUrl: (qrUrl) => fetchFromPortal(parseQrCode(qrUrl), { transport }) };
}

test('each link on the index page behaves as its card says', async (context) => {
  const { origin, fetchQrUrl } = await startServer(context);
  const html = await (await fetch(origin)).text();
  const results = await Promise.all(
    [...html.matchAll(/value="([^"]+)"/g)].map(([, qrUrl]) => fetchQrUrl(qrUrl)),
  );
  assert.deepEqual(
    results.map(({ outcome }) => outcome),
    ['receipt', 'receipt', 'captcha', 'receipt', 'blocked', 'not_found'],
  );
});

for (const encoding of ['utf8', 'latin1']) {
  test(`serves a page saved as ${encoding} by its access key`, async (context) => {
    const pagesDirectory = await mkdtemp(path.join(tmpdir(), 'sobrou-pages-'));
    context.after(() => rm(pagesDirectory, { recursive: true }));
    const receipt = createReceipt({ items: [{ rawName: 'MAÇÃ GALA', unitPrice: 9.9 }] });
    await writeFile(
      path.join(pagesDirectory, 'saved.html'),
      renderReceiptPage('tabresult', receipt).body,
      encoding,
    );
    await writeFile(path.join(pagesDirectory, 'other.html'), '<p>No receipt</p>');

    const { fetchQrUrl } = await startServer(context, { pagesDirectory });
    assert.equal((await fetchQrUrl(receipt.qrUrl)).receipt.items[0].rawName, 'MAÇÃ GALA');
  });
}

test('refuses a publication with an unknown failure', async (context) => {
  const { origin } = await startServer(context);
  await assert.rejects(publishReceipt(origin, createReceipt(), { failure: 'typo' }), /failure is "typo"/);
});
