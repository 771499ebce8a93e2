import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCalendarDate } from '@sobrou/domain/dates';
import {
  buildRecordedRows,
  createDraft,
  createNetworkError,
  createRefusalError,
  createScanDevice,
} from '../../tests/support/createScanDevice.js';
import { writeServerRows } from '../../tests/support/createTestStore.js';
import { getPendingReceipt } from '../repositories/pendingReceipts.js';
import { recordTotalOnly } from '../repositories/totalOnlyExpenses.js';
import { confirmPendingReceipt } from './confirmPendingReceipt.js';

async function createReadyDevice() {
  const device = await createScanDevice();
  const receipt = await device.saveReadyScan(createDraft({ issuedAt: '2026-11-30T23:30:00-03:00' }));
  return {
    device,
    receipt,
    confirmReceipt: (input) =>
      confirmPendingReceipt(device, { accessKey: receipt.accessKey, categoryId: 'groceries', ...input }),
    getPendingRow: () => getPendingReceipt(device.store, receipt.accessKey),
    listCallNames: () => device.calls.map(({ name }) => name),
  };
}

test('a confirmation repeats its transactionId after a lost response, a restart and a rescan', async () => {
  const { device, receipt, confirmReceipt, getPendingRow } = await createReadyDevice();
  device.responses = [createNetworkError(), {}];
  await assert.rejects(confirmReceipt(), { code: 'functions/internal' });
  await device.restart();
  await device.saveScan(receipt);
  const transactionId = await confirmReceipt();
  assert.deepEqual(
    device.calls.map(({ data }) => data.transactionId),
    [transactionId, transactionId],
  );
  assert.equal(await getPendingRow(), null);
});

test('a lost response is a success when the pull brings the expense', async () => {
  const { device, receipt, confirmReceipt, getPendingRow } = await createReadyDevice();
  const { transactionId } = await getPendingRow();
  device.responses = [createNetworkError()];
  device.syncEngine.synchronizeData = () =>
    writeServerRows(device.store, buildRecordedRows(receipt, transactionId));
  assert.equal(await confirmReceipt(), transactionId);
});

test('an expired draft is fetched again and confirmed', async () => {
  const { device, receipt, confirmReceipt, listCallNames } = await createReadyDevice();
  device.responses = [createRefusalError('draft_missing'), { outcome: 'receipt', receipt }, {}];
  assert.ok(await confirmReceipt());
  assert.deepEqual(listCallNames(), ['confirmReceipt', 'fetchReceipt', 'confirmReceipt']);
});

test('a renewed draft with another total needs a new confirmation', async () => {
  const { device, receipt, confirmReceipt, getPendingRow, listCallNames } = await createReadyDevice();
  device.responses = [
    createRefusalError('draft_missing'),
    { outcome: 'receipt', receipt: { ...receipt, totalCents: 1 } },
  ];
  await assert.rejects(confirmReceipt(), { code: 'receipt_changed' });
  assert.deepEqual(listCallNames(), ['confirmReceipt', 'fetchReceipt']);
  assert.equal(JSON.parse((await getPendingRow()).previewJson).totalCents, 1);
});

test('an expired draft that cannot be fetched is pending again', async () => {
  const { device, confirmReceipt, getPendingRow } = await createReadyDevice();
  device.responses = [createRefusalError('draft_missing'), { outcome: 'portal_error' }];
  assert.equal(await confirmReceipt(), null);
  const { status, failureReason } = await getPendingRow();
  assert.deepEqual([status, failureReason], ['pending', 'portal_error']);
});

test('an unpushed total-only expense is flushed and receives the receipt', async () => {
  const { device, receipt, confirmReceipt, listCallNames } = await createReadyDevice();
  await recordTotalOnly(device.store, receipt.accessKey, {
    amountCents: 100,
    date: receipt.date,
    categoryId: 'groceries',
  });
  const [expense] = await device.store.find('transactions');
  assert.equal(await confirmReceipt(), expense.id);
  assert.deepEqual(listCallNames(), ['flush', 'confirmReceipt']);
});

test('a total-only expense takes the printed date unless the user chose one', async () => {
  for (const chosenDate of [null, '2026-12-05']) {
    const { device, receipt, confirmReceipt } = await createReadyDevice();
    const date = chosenDate ?? toCalendarDate(device.nowMs);
    await recordTotalOnly(device.store, receipt.accessKey, {
      amountCents: 100,
      date,
      categoryId: 'groceries',
    });
    const expense = await device.store.get('transactions', await confirmReceipt());
    assert.equal(expense.date, chosenDate ?? '2026-11-30');
  }
});

test('a deleted total-only expense is replaced by a new id', async () => {
  const { device, confirmReceipt } = await createReadyDevice();
  device.responses = [createRefusalError('transaction_deleted'), {}];
  const transactionId = await confirmReceipt();
  assert.deepEqual(
    device.calls.map(({ data }) => data.transactionId === transactionId),
    [false, true],
  );
});

test('a deleted typed expense is reported instead of being replaced', async () => {
  const { device, confirmReceipt, getPendingRow, listCallNames } = await createReadyDevice();
  device.responses = [createRefusalError('transaction_deleted')];
  await assert.rejects(confirmReceipt({ attachedExpenseId: 'typed' }), { message: 'transaction_deleted' });
  assert.deepEqual(listCallNames(), ['confirmReceipt']);
  assert.equal((await getPendingRow()).status, 'ready');
});
