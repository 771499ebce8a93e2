import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PAGE_BYTES } from '@sobrou/domain/nfce/limits';
import {
  buildRecordedRows,
  createDraft,
  createNetworkError,
  createRefusalError,
  createScanDevice,
} from '../../tests/support/createScanDevice.js';
import { writeServerRows } from '../../tests/support/createTestStore.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { deletePendingReceipt, getPendingReceipt } from '../repositories/pendingReceipts.js';
import { pendingReceiptsQuery, scanQuery } from '../repositories/scanQueries.js';
import { MAX_AUTOMATIC_FETCHES_PER_HOUR } from './receiptFetcher.js';

const MINUTE_MS = 60_000;
const PAGE = { text: '<html></html>' };

async function fetchDueOutcomes(device, includeNetworkFailures = false) {
  const outcomes = [];
  await device.fetcher.fetchDueReceipts({
    includeNetworkFailures,
    onResult: ({ outcome }) => outcomes.push(outcome),
  });
  return outcomes;
}

/** Starts a server fetch, and returns a function that answers it and waits for its end. */
async function startSlowFetch(device, accessKey) {
  let respond;
  device.responses.push(new Promise((resolve) => (respond = resolve)));
  const attempt = device.fetcher.fetchFromServer(accessKey);
  await waitUntil(() => device.calls.length === 1);
  return (response) => {
    respond(response);
    return attempt;
  };
}

test('an offline scan survives a restart and is fetched once after reconnecting', async () => {
  const device = await createScanDevice();
  device.connectivity.setState(false);
  const receipt = await device.saveScan();
  assert.equal(await device.fetcher.fetchFromServer(receipt.accessKey), 'offline');
  await device.saveScan(receipt);
  await device.restart();
  assert.deepEqual(await fetchDueOutcomes(device, true), []);

  device.connectivity.setState(true);
  device.responses.push({ outcome: 'receipt', receipt });
  assert.deepEqual(await Promise.all([fetchDueOutcomes(device), fetchDueOutcomes(device, true)]), [
    ['receipt'],
    [],
  ]);
  assert.equal((await getPendingReceipt(device.store, receipt.accessKey)).status, 'ready');
  assert.deepEqual(device.calls, [{ name: 'fetchReceipt', data: { url: receipt.qrUrl, page: null } }]);
});

test('the backoff doubles, and returning to the app does not shorten it', async () => {
  const device = await createScanDevice();
  await device.saveScan();
  device.responses = Array(10).fill({ outcome: 'not_found' });
  const attemptMinutes = [];
  for (let minute = 0; minute < 70; minute += 1, device.nowMs += MINUTE_MS) {
    if ((await fetchDueOutcomes(device, true)).length > 0) attemptMinutes.push(minute);
  }
  assert.deepEqual(attemptMinutes, [0, 1, 3, 7, 15, 31, 63]);
});

test('a reconnection skips the backoff of a network failure', async () => {
  const device = await createScanDevice();
  const receipt = await device.saveScan();
  device.responses = [createNetworkError(), { outcome: 'receipt', receipt }];
  assert.deepEqual(await fetchDueOutcomes(device, true), ['network']);
  assert.deepEqual(await fetchDueOutcomes(device), []);
  assert.deepEqual(await fetchDueOutcomes(device, true), ['receipt']);
});

test('automatic fetches use half of the hourly limit at most, across restarts', async () => {
  const device = await createScanDevice();
  for (let index = 0; index < 40; index += 1) await device.saveScan();
  device.responses = Array(200).fill({ outcome: 'portal_error' });
  for (let minute = 0; minute < 59; minute += 1, device.nowMs += MINUTE_MS) {
    await device.restart();
    await fetchDueOutcomes(device, true);
  }
  assert.equal(device.calls.length, MAX_AUTOMATIC_FETCHES_PER_HOUR);
  assert.equal(await device.fetcher.fetchFromServer((await device.saveScan()).accessKey), 'portal_error');

  device.nowMs += MINUTE_MS;
  await fetchDueOutcomes(device);
  assert.equal(new Set(device.calls.map(({ data }) => data.url)).size, 41);
});

test('a rate-limited receipt is not due before retryAtMs', async () => {
  const device = await createScanDevice();
  const receipt = await device.saveScan();
  const retryAtMs = device.nowMs + 40 * MINUTE_MS;
  device.responses = [createRefusalError('rate_limited', { retryAtMs }), { outcome: 'receipt', receipt }];
  assert.deepEqual(await fetchDueOutcomes(device), ['rate_limited']);
  device.nowMs = retryAtMs - 1;
  assert.deepEqual(await fetchDueOutcomes(device, true), []);
  device.nowMs = retryAtMs;
  assert.deepEqual(await fetchDueOutcomes(device), ['receipt']);
});

for (const [outcome, expectedStatus] of [
  ['captcha', 'pending'],
  ['unknown_layout', 'pending'],
  ['cancelled', 'failed'],
  ['too_large', 'failed'],
]) {
  test(`outcome ${outcome} keeps the row as ${expectedStatus} without an automatic retry`, async () => {
    const device = await createScanDevice();
    const { accessKey } = await device.saveScan();
    device.responses.push({ outcome });
    assert.deepEqual(await fetchDueOutcomes(device), [outcome]);
    device.nowMs += 1000 * MINUTE_MS;
    assert.deepEqual(await fetchDueOutcomes(device, true), []);
    assert.equal((await getPendingReceipt(device.store, accessKey)).status, expectedStatus);
  });
}

test('a browser-only state sends only a page within the size limit', async () => {
  const device = await createScanDevice();
  const receipt = await device.saveScan(createDraft({ uf: 'MG' }));
  assert.equal(await device.fetcher.fetchFromServer(receipt.accessKey), 'captcha');
  assert.equal(
    await device.fetcher.submitPage(receipt.accessKey, { text: ' '.repeat(MAX_PAGE_BYTES + 1) }),
    'too_large',
  );
  device.responses.push({ outcome: 'receipt', receipt });
  assert.equal(await device.fetcher.submitPage(receipt.accessKey, PAGE), 'receipt');
  assert.deepEqual(device.calls, [{ name: 'fetchReceipt', data: { url: receipt.qrUrl, page: PAGE } }]);
});

test('without a scan nothing is requested, and the receipt is due once there is one', async () => {
  const device = await createScanDevice();
  const receipt = await device.saveScan();
  await device.setScanCredits(0);
  assert.equal(await device.fetcher.fetchFromServer(receipt.accessKey), 'no_scans_left');
  await fetchDueOutcomes(device);
  assert.deepEqual(device.calls, []);

  await device.setScanCredits(1);
  device.responses.push({ outcome: 'receipt', receipt });
  assert.deepEqual(await fetchDueOutcomes(device), ['receipt']);
});

test('a late server failure does not replace the result of a device fetch', async () => {
  const device = await createScanDevice();
  const receipt = await device.saveScan();
  const finishFetch = await startSlowFetch(device, receipt.accessKey);
  device.responses.push({ outcome: 'receipt', receipt });
  await device.fetcher.submitPage(receipt.accessKey, PAGE);
  await finishFetch({ outcome: 'timeout' });
  assert.equal((await getPendingReceipt(device.store, receipt.accessKey)).status, 'ready');
});

test('a receipt discarded during its fetch stays discarded', async () => {
  const device = await createScanDevice();
  const receipt = await device.saveScan();
  const finishFetch = await startSlowFetch(device, receipt.accessKey);
  await deletePendingReceipt(device.store, receipt.accessKey);
  assert.equal(await finishFetch({ outcome: 'receipt', receipt }), 'absent');
  assert.equal(await getPendingReceipt(device.store, receipt.accessKey), null);
});

test('a recorded receipt does not stay pending, and a rescan after its deletion pushes the deletion first', async () => {
  const device = await createScanDevice();
  const receipt = createDraft();
  await writeServerRows(device.store, buildRecordedRows(receipt, 'expense'));
  await device.saveScan(receipt);
  assert.equal(await device.fetcher.fetchFromServer(receipt.accessKey), 'absent');
  assert.equal(await getPendingReceipt(device.store, receipt.accessKey), null);

  device.calls = [];
  await device.store.write((transaction) =>
    transaction.remove('transactions', 'expense', { undoToken: 'undo' }),
  );
  await device.saveScan(receipt);
  device.responses.push({ outcome: 'receipt', receipt });
  assert.equal(await device.fetcher.fetchFromServer(receipt.accessKey), 'receipt');
  assert.deepEqual(device.calls[0], { name: 'flush', data: { includeHeld: true } });
});

test('a receipt confirmed on another device leaves the pending table', async () => {
  const device = await createScanDevice();
  const receipt = await device.saveScan();
  await writeServerRows(device.store, buildRecordedRows(receipt, 'expense'));
  assert.deepEqual(await fetchDueOutcomes(device), []);
  assert.equal(await getPendingReceipt(device.store, receipt.accessKey), null);
});

/** Returns a `device` that scanned a recorded `receipt`, and the flush that pulls its deletion. */
async function createStaleDevice() {
  const device = await createScanDevice();
  const receipt = createDraft();
  const rows = buildRecordedRows(receipt, 'expense');
  await writeServerRows(device.store, rows);
  await device.saveScan(receipt);
  device.responses.push({ outcome: 'receipt', receipt });
  const pullDeletion = () =>
    writeServerRows(device.store, {
      transactions: { id: 'expense', deleted: true },
      receipts: { id: rows.receipts.id, deleted: true },
    });
  return { device, receipt, pullDeletion };
}

test('a scan is fetched when a sync shows that its receipt was deleted elsewhere', async () => {
  const { device, receipt, pullDeletion } = await createStaleDevice();
  device.syncEngine.flush = pullDeletion;
  assert.equal(await device.fetcher.fetchFromServer(receipt.accessKey), 'receipt');
});

for (const isOnline of [false, true]) {
  test(`a duplicate shows its expense and is kept ${isOnline ? 'while syncs fail' : 'offline'}`, async () => {
    const { device, receipt, pullDeletion } = await createStaleDevice();
    device.connectivity.setState(isOnline);
    device.syncEngine.flush = () => Promise.reject(createNetworkError());
    assert.equal(await device.fetcher.fetchFromServer(receipt.accessKey), 'absent');
    assert.deepEqual(await fetchDueOutcomes(device), []);
    assert.equal((await scanQuery.run(device.store, receipt)).recorded.transactionId, 'expense');
    assert.deepEqual(await pendingReceiptsQuery.run(device.store), []);

    device.connectivity.setState(true);
    device.syncEngine.flush = pullDeletion;
    assert.deepEqual(await fetchDueOutcomes(device), ['receipt']);
  });
}
