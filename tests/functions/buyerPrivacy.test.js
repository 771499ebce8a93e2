import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createAccount } from '../../dev/accounts.js';
import { portalOrigin } from '../../dev/environment.js';
import { publishReceipt } from '../../dev/portal/client.js';
import { LAYOUT_NAMES } from '../../dev/portal/layouts/index.js';
import { createReceipt } from '../../dev/portal/receiptFactory.js';
import { emulatorLogPath } from '../../dev/runner/emulators.js';
import { processPriceJob } from '../../functions/prices/processPriceJob.js';
import { assertRefused, createIsolatedBackend } from '../support/isolatedBackend.js';
import { createDevicePage, recordReceipt } from '../support/receiptCalls.js';
import { waitUntil } from '../../dev/waitUntil.js';

const BUYER = { cpf: '111.444.777-35', name: 'COMPRADORA INVENTADA' };
const BUYER_PATTERN = /111\.?444\.?777-?35|COMPRADORA/i;

/** The version 3 QR code of an offline receipt carries the buyer's CPF. */
async function publishReceiptWithBuyer(layout) {
  const receipt = { ...createReceipt({ isOffline: true, itemCount: 2 }), buyer: BUYER };
  const { accessKey, issuedAt, totalCents } = receipt;
  const total = (totalCents / 100).toFixed(2);
  const fields = [
    accessKey,
    3,
    1,
    issuedAt.slice(8, 10),
    total,
    2,
    BUYER.cpf.replace(/\D/g, ''),
    'c2lnbmF0dXJl',
  ];
  await publishReceipt(portalOrigin, receipt, { layout });
  return { ...receipt, qrUrl: receipt.qrUrl.replace(/p=.*/, `p=${fields.join('|')}`) };
}

test("the buyer is stored only in the owner's rawUrl, and no shared document identifies the scan", async () => {
  const { firestore, createAccount: createIsolatedAccount, dumpDatabase } = createIsolatedBackend();
  const account = await createIsolatedAccount({ profile: { extraScanCredits: LAYOUT_NAMES.length } });
  const identifiers = [account.uid];
  for (const layout of LAYOUT_NAMES) {
    const receipt = await publishReceiptWithBuyer(layout);
    identifiers.push(
      receipt.accessKey,
      receipt.issuedAt,
      ...Object.values(await recordReceipt(account, receipt)),
    );
  }
  const lines = await dumpDatabase();
  for (const job of (await firestore.collection('priceJobs').get()).docs) {
    await processPriceJob({ firestore, nowMs: Date.now() }, job.id, job.data());
  }
  lines.push(...(await dumpDatabase()));

  assert.ok(
    lines.some((line) => line.startsWith('stores/')) && lines.some((line) => BUYER_PATTERN.test(line)),
  );
  for (const line of lines) {
    const isPersonal = line.startsWith(account.profileRef.path);
    assert.doesNotMatch(isPersonal ? line.replace(/"rawUrl":"[^"]*"/, '') : line, BUYER_PATTERN);
    assert.ok(isPersonal || !identifiers.some((identifier) => line.includes(identifier)), line);
  }
});

test("the functions' log has neither the buyer nor the access key", async () => {
  const logOffset = readFileSync(emulatorLogPath).length;
  const readLog = () => readFileSync(emulatorLogPath).subarray(logOffset).toString();
  const account = await createAccount({ plan: 'strategist' });
  const [receipt, deviceReceipt] = [await publishReceiptWithBuyer(), await publishReceiptWithBuyer()];
  await recordReceipt(account, receipt);
  await assertRefused(account.call('fetchReceipt', { url: receipt.qrUrl }), 'duplicate');
  const page = createDevicePage(deviceReceipt);
  assert.match(page.text, BUYER_PATTERN);
  await account.call('fetchReceipt', { url: deviceReceipt.qrUrl, page });

  await waitUntil(() => readLog().includes('"route":"device"'));
  assert.doesNotMatch(readLog(), BUYER_PATTERN);
  assert.doesNotMatch(readLog(), new RegExp(`${receipt.accessKey}|${deviceReceipt.accessKey}`));
});
